import { type Request, Router } from 'express';
import { queryText } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { badRequest, type Gate, pagingOf, refusal } from './gate.ts';
import { taxonomy } from './reference.ts';
import { isOnSale, type Product, type Seller } from './state.ts';

const REJECTION = { rejectReason: 'Satış Kurallarına Aykırı Ürün', rejectReasonDetail: 'Bu ürünün satışı yasaktır.' };

function statusesOf(product: Product): string[] {
  if (product.stage !== 'approved') return [product.stage];
  return [isOnSale(product) ? 'onSale' : 'notOnSale', ...(product.archivedAt ? ['archived'] : [])];
}

/** The products that a request's filters leave, or undefined when it has none. */
function filtered(seller: Seller, req: Request, isApproved: boolean): Product[] | undefined {
  const barcodes = (queryText(req, 'barcodes') ?? queryText(req, 'barcode'))?.split(',');
  if (barcodes && barcodes.length > 50) throw badRequest('En fazla 50 barkod sorgulanabilir');
  const [stockCode, mainId, contentId, status] = ['stockCode', 'productMainId', 'contentId', 'status'].map((name) =>
    queryText(req, name),
  );
  if (!(barcodes || stockCode || mainId || contentId || status)) return undefined;
  const candidates = barcodes
    ? [...new Set(barcodes)].flatMap((barcode) => seller.products.get(barcode) ?? [])
    : [...(isApproved ? seller.products.values() : seller.unapproved)];
  return candidates.filter(
    (product) =>
      (product.stage === 'approved') === isApproved &&
      (!stockCode || product.stockCode === stockCode) &&
      (!mainId || product.productMainId === mainId) &&
      (!contentId || product.productId === Number(contentId)) &&
      (!status || statusesOf(product).includes(status)),
  );
}

function paged<Row>(
  req: Request,
  largestSize: number,
  rows: { size: number; values(): Iterable<Row> },
  view: (row: Row) => unknown,
) {
  const { page, size } = pagingOf(req, largestSize);
  const token = queryText(req, 'nextPageToken');
  const offset = token ? Number(/^from (\d+)$/.exec(Buffer.from(token, 'base64url').toString())?.[1]) : page * size;
  if (Number.isNaN(offset)) throw badRequest('nextPageToken geçersiz');
  if (!token && offset > 10_000) throw badRequest('10.000 kayıttan sonrası için nextPageToken kullanılmalıdır');
  return {
    totalElements: rows.size,
    totalPages: Math.ceil(rows.size / size),
    page: Math.floor(offset / size),
    size,
    nextPageToken: offset + size < rows.size ? Buffer.from(`from ${offset + size}`).toString('base64url') : null,
    content: sliceOf(rows.values(), offset, size).map(view),
  };
}

const pricesOf = (product: Product) => ({ salePrice: toLira(product.salePrice), listPrice: toLira(product.listPrice) });
const idsOf = ({ variantId, barcode, stockCode }: Product) => ({ variantId, barcode, stockCode });

const pageFields = ({ productMainId, title, brandId, categoryId, images, attributes }: Product) => ({
  productMainId,
  title,
  brand: taxonomy.brands.get(brandId),
  category: { id: categoryId, name: taxonomy.leaves.get(categoryId)?.name },
  images,
  attributes,
});

const fullVariant = (product: Product, seller: Seller) => ({
  ...idsOf(product),
  supplierId: Number(seller.id),
  onSale: isOnSale(product),
  vatRate: product.vatRate,
  commission: seller.commissionPct,
  price: { ...pricesOf(product), priceSeenByCustomer: toLira(product.salePrice) },
  stock: { quantity: product.stock, lastModifiedDate: product.modifiedAt },
  productUrl: `https://trendyol.example/p-${product.productId}`,
  locked: false,
  lockReason: null,
  archived: product.archivedAt !== null,
  blacklisted: false,
  hasViolation: false,
  docNeeded: false,
});

const offerVariant = (product: Product) => ({
  ...idsOf(product),
  ...pricesOf(product),
  quantity: product.stock,
  stockLastModifiedDate: product.modifiedAt,
});

const approvedPages =
  (head: (product: Product) => object, variant: (product: Product, seller: Seller) => object) =>
  (seller: Seller, req: Request) => {
    const products = filtered(seller, req, true);
    const contents = products ? Map.groupBy(products, ({ productId }) => productId) : seller.contents;
    return paged(req, 100, contents, (variants) => ({
      ...(variants[0] && { contentId: variants[0].productId, ...head(variants[0]) }),
      variants: variants.map((product) => variant(product, seller)),
    }));
  };

function unapprovedPage(seller: Seller, req: Request) {
  const products = filtered(seller, req, false);
  return paged(req, 1000, products ? new Set(products) : seller.unapproved, (product) => ({
    ...pageFields(product),
    ...pricesOf(product),
    barcode: product.barcode,
    stockCode: product.stockCode,
    quantity: product.stock,
    vatRate: product.vatRate,
    createDateTime: product.createdAt,
    lastUpdateDate: product.modifiedAt,
    rejectReasonDetails: product.stage === 'rejected' ? [REJECTION] : [],
  }));
}

function oneProduct(seller: Seller, req: Request) {
  const product = seller.products.get(String(req.params.barcode));
  if (!product) throw refusal(404, 'product.not.found', 'Ürün sistemde bulunamadı');
  const approved = product.stage === 'approved';
  return {
    barcode: product.barcode,
    approved,
    approvedDate: approved ? product.createdAt : null,
    archived: product.archivedAt !== null,
    listingId: approved ? String(product.variantId) : null,
    contentId: approved ? product.productId : null,
  };
}

export function listingRoutes(gate: Gate): Router {
  const base = '/product/sellers/:sellerId';
  const offers = approvedPages(({ productMainId }) => ({ productMainId }), offerVariant);
  return Router()
    .get(`${base}/products/approved`, gate.seller('productRead', approvedPages(pageFields, fullVariant)))
    .get(`${base}/products/approved/inventory-and-price`, gate.seller('productRead', offers))
    .get(`${base}/products/unapproved`, gate.seller('productRead', unapprovedPage))
    .get(`${base}/product/:barcode`, gate.seller('productRead', oneProduct));
}
