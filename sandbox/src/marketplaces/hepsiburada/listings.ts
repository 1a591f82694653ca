import { randomUUID } from 'node:crypto';
import { type } from 'arktype';
import { type Request, Router } from 'express';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { spendAllowance } from '../common/allowance.ts';
import { queryNumber, queryText, Refusal } from '../common/http.ts';
import { toKurus, toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { takeDue } from '../common/queue.ts';
import { faultOf, ItemFault, readOr } from '../common/reading.ts';
import { route } from './gate.ts';
import {
  type Context,
  isInBand,
  isSalable,
  type Listing,
  listingOfSku,
  PRICE_BAND,
  type Seller,
  type Upload,
} from './state.ts';

const MOST_UNFINISHED_UPLOADS = 5;
const DAILY_ROWS_PER_LISTING = 10;
const uploadRows = type('Record<string, unknown>').array().atLeastLength(1).atMostLength(4000);
const unlockRequest = type({ hbSkuList: 'string[]' });

const refusal = (message: string, status = 400) => new Refusal(status, { errors: [message] });

function targetOf(seller: Seller, { hepsiburadaSku, merchantSku }: Record<string, unknown>): Listing {
  const listing = hepsiburadaSku
    ? seller.listings.get(String(hepsiburadaSku))
    : listingOfSku(seller, String(merchantSku));
  if (!listing) throw new ItemFault(hepsiburadaSku ? 'ProductNotFound' : 'ListingDeletedRecently');
  if (merchantSku && merchantSku !== listing.product.merchantSku) throw new ItemFault('MismatchingSkusSpecified');
  return listing;
}

function setStock(listing: Listing, stock: unknown): void {
  if (typeof stock !== 'number' || !Number.isInteger(stock) || stock < 0) throw new ItemFault('InvalidAvailableStock');
  listing.stock = stock;
}

function setPrice(listing: Listing, lira: unknown): void {
  if (typeof lira !== 'number' || lira < 0 || toLira(toKurus(lira)) !== lira) throw new ItemFault('InvalidPrice');
  const price = toKurus(lira);
  listing.lockedPrice = price === 0n || isInBand(price) ? null : price;
  if (listing.lockedPrice === null) listing.price = price;
}

const lockNotice = (price: bigint) => ({
  type: price < PRICE_BAND.min ? 'MinLock' : 'MaxLock',
  minPrice: toLira(PRICE_BAND.min),
  maxPrice: toLira(PRICE_BAND.max),
  description: 'Fiyat, kategorinin aralığı dışında olduğu için ürün kilitlendi.',
});

export function runUploads({ clock }: Context, seller: Seller): void {
  for (const upload of takeDue(seller.uploadQueue, ({ queuedAt }) => clock.hasPassed(queuedAt, QUEUE_DELAY_MS))) {
    const seen = new Set<Listing>();
    for (const [index, row] of upload.rows.splice(0).entries()) {
      const { hepsiburadaSku = null, merchantSku = null } = row;
      const element = { elementNo: index + 1, hepsiburadaSku, merchantSku };
      const fault = faultOf(() => {
        const listing = targetOf(seller, row);
        if (seen.has(listing))
          throw new ItemFault(`Duplicate${hepsiburadaSku ? 'Hepsiburada' : 'Merchant'}SkuSpecified`);
        seen.add(listing);
        if (upload.kind === 'stock') return setStock(listing, row.availableStock);
        setPrice(listing, row.price);
        if (listing.lockedPrice) upload.priceValidations.push({ ...element, ...lockNotice(listing.lockedPrice) });
      });
      if (fault) upload.errors.push({ ...element, errors: [fault] });
    }
  }
}

const uploadResult = (kind: Upload['kind']) => (seller: Seller, req: Request) => {
  const upload = seller.uploads.get(String(req.params.uploadId));
  if (upload?.kind !== kind) throw refusal('Upload not found', 404);
  return {
    id: req.params.uploadId,
    status: upload.rows.length > 0 ? 'Ready' : 'Done',
    createdAt: new Date(upload.queuedAt).toISOString(),
    total: upload.total,
    errors: upload.errors.length > 0 ? upload.errors : null,
    ...(kind === 'price' && { priceValidations: upload.priceValidations }),
  };
};

function listingView(listing: Listing) {
  const { price, stock, lockedPrice } = listing;
  const lockReason =
    lockedPrice && lockedPrice < PRICE_BAND.min ? 'PriceIsLessThanThreshold' : 'PriceIsHigherThanThreshold';
  return {
    listingId: listing.id,
    hepsiburadaSku: listing.hbSku,
    merchantSku: listing.product.merchantSku,
    price: toLira(price),
    availableStock: stock,
    dispatchTime: 1,
    cargoCompany1: 'Aras Kargo',
    shippingProfileName: '',
    pricings: [],
    isSalable: isSalable(listing),
    deactivationReasons: [
      ...(price > 0n ? [] : ['PriceIsLessThanOrEqualToZero']),
      ...(stock > 0 ? [] : ['StockIsLessThanOrEqualToZero']),
    ],
    isSuspended: listing.isSuspended,
    isLocked: lockedPrice !== null,
    lockReasons: lockedPrice === null ? [] : [lockReason],
    isFrozen: false,
    freezeReasons: [],
    isFulfilledByHB: false,
    priceIncreaseDisabled: false,
    priceDecreaseDisabled: false,
    stockDecreaseDisabled: false,
  };
}

function skusOf(req: Request, name: string, most: number): string[] | undefined {
  const skus = queryText(req, name)?.split(',');
  if (skus && skus.length > most) throw refusal(`${name} takes at most ${most} SKUs`);
  return skus;
}

function list(seller: Seller, req: Request) {
  const [offset, limit] = [queryNumber(req, 'offset'), queryNumber(req, 'limit')];
  if (offset === undefined || !limit) throw refusal('offset and limit are required');
  const named =
    skusOf(req, 'merchantSkuList', 50)?.flatMap((sku) => listingOfSku(seller, sku) ?? []) ??
    skusOf(req, 'hbSkuList', 50)?.flatMap((sku) => seller.listings.get(sku) ?? []);
  const rows = named ? new Set(named) : seller.listings;
  const page = sliceOf(rows.values(), offset, limit);
  return { listings: page.length > 0 ? page.map(listingView) : null, totalCount: rows.size, limit, offset };
}

function unlock(seller: Seller, req: Request): void {
  for (const hbSku of readOr(unlockRequest, req.body, refusal).hbSkuList) {
    const listing = seller.listings.get(hbSku);
    if (listing?.lockedPrice) Object.assign(listing, { price: listing.lockedPrice, lockedPrice: null });
  }
}

const suspend = (isSuspended: boolean) => (seller: Seller, req: Request) => {
  const listing = seller.listings.get(String(req.params.hbSku));
  if (!listing) throw refusal('ProductNotFound', 404);
  if (!isSuspended && (listing.price === 0n || listing.stock === 0))
    throw refusal('Price and stock must be above zero');
  listing.isSuspended = isSuspended;
};

export function listingRoutes(context: Context, catchUp: (seller: Seller) => Seller): Router {
  const startUpload = (kind: Upload['kind']) => (seller: Seller, req: Request) => {
    const rows = readOr(uploadRows, req.body, refusal);
    if (seller.uploadQueue.length >= MOST_UNFINISHED_UPLOADS) {
      throw refusal('There are too many ongoing/waiting inventory uploads at the moment. Please try again later.');
    }
    const allowance = { rows: DAILY_ROWS_PER_LISTING * Math.max(1, seller.listings.size), perMs: 86_400_000 };
    if (!spendAllowance(context, seller.uploadedRows, rows.length, allowance)) {
      throw refusal(`Merchant ${seller.id} exceeds his inventory upload limit`, 200);
    }
    const id = randomUUID();
    const upload = { kind, queuedAt: context.clock.now(), total: rows.length, rows, errors: [], priceValidations: [] };
    seller.uploadQueue.push(upload);
    if (!context.losesBatch(seller.id)) seller.uploads.set(id, upload);
    return { id };
  };

  function buybox(_seller: Seller, req: Request) {
    const skus = skusOf(req, 'skuList', 10);
    if (!skus) throw refusal('skuList cannot be empty');
    const sellers = [...context.state.sellers.values()].map(catchUp);
    const variants = skus.map((sku) => ({
      sku,
      buyboxOrders: sellers
        .flatMap(({ id, listings }) => {
          const listing = listings.get(sku);
          return listing && isSalable(listing)
            ? { merchantName: `Mağaza ${id.slice(0, 8)}`, price: toLira(listing.price) }
            : [];
        })
        .sort((a, b) => a.price - b.price)
        .map((offer, index) => ({ rank: index + 1, ...offer, dispatchTime: 1, merchantRating: 9 })),
    }));
    return { variants };
  }

  const base = '/listings/merchantid/:merchantId';
  return Router({ caseSensitive: true })
    .get(base, route(list))
    .post(`${base}/price-uploads`, route(startUpload('price')))
    .post(`${base}/stock-uploads`, route(startUpload('stock')))
    .get(`${base}/price-uploads/id/:uploadId`, route(uploadResult('price')))
    .get(`${base}/stock-uploads/id/:uploadId`, route(uploadResult('stock')))
    .post(`${base}/bulk-unlock`, route(unlock))
    .post(`${base}/sku/:hbSku/activate`, route(suspend(false)))
    .post(`${base}/sku/:hbSku/deactivate`, route(suspend(true)))
    .get('/buybox-orders/merchantid/:merchantId', route(buybox))
    .use(() => {
      throw refusal('Bad Request');
    });
}
