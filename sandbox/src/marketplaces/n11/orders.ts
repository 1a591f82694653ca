import { type } from 'arktype';
import express, { type Request, Router } from 'express';
import { buyerNumber } from '../../taxonomy.ts';
import { queryNumber, queryText, Refusal } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { hasLeft, modifiedBetween, type Package, type PackageLine, packageDesk } from '../common/packages.ts';
import { pageOf } from '../common/paging.ts';
import { readOr } from '../common/reading.ts';
import { restFailure, route } from './gate.ts';
import { activeProduct, type Context, type Seller } from './state.ts';
import { SUCCEEDED } from './tasks.ts';

const DAY_MS = 86_400_000;
const WINDOW_MS = 15 * DAY_MS;
const ID_PREFIX = '11300';
const approval = type({ lines: type({ lineId: 'number' }).array(), status: "'Picking'" });
const splitByLine = type({ splitGroups: type({ orderLineIds: 'number[] > 0' }).array() });
const splitByQuantity = type({
  splitPackages: type({
    packageDetails: type({ orderLineId: 'number', quantities: 'number.integer > 0' }).array().atLeastLength(1),
  })
    .array()
    .atLeastLength(1),
  'cancelledItems?': type({
    orderLineId: 'number',
    quantity: 'number.integer > 0',
    cancelReasonId: '61 <= number.integer <= 65',
  }).array(),
});

export const TOO_MANY_CALLS = { errorCode: 'SELLER_API.accessLimit.reached', errorMessage: 'Erişim limiti aşıldı.' };
const invalid = (message: string) => restFailure('SELLER_API.invalidInput', message);

/** Both the package's id and the code that it is handed to the carrier under. */
const campaignCodeOf = ({ id }: Package) => `${ID_PREFIX}${id}`;
const spelt = (status: Package['status']) => (status === 'UnPacked' ? 'Unpacked' : status);
/** n11 shows an order only once it is paid for. */
const wasPaid = ({ history }: Package) => history.some(({ status }) => status === 'Created' || status === 'Picking');
const totalOf = (line: PackageLine) => line.salePrice * BigInt(line.qty);

export const deskOf = ({ state, clock }: Context, seller: Seller) =>
  packageDesk({
    store: seller.store,
    clock,
    nextId: () => ++state.lastId,
    listingOf: (barcode) => activeProduct(seller, barcode),
    trackingNoOf: campaignCodeOf,
    isAccepted: ({ acceptedAt }) => acceptedAt !== null,
  });

function packageView(parcel: Package, seller: Seller) {
  const { firstName, lastName, phone, ...place } = buyerNumber(Number(parcel.orderNumber));
  const address = { ...place, neighborhood: 'Merkez', fullName: `${firstName} ${lastName}`, gsm: phone.slice(1) };
  const laterSteps = parcel.history.filter(({ status }) => status !== 'Awaiting' && status !== 'Created');
  const lines = parcel.lines.map((line) => ({
    orderLineId: line.lineId,
    productId: line.productId,
    stockCode: line.stockCode,
    productName: line.title,
    quantity: line.qty,
    price: toLira(line.salePrice),
    totalSellerDiscountPrice: 0,
    totalMallDiscountPrice: 0,
    sellerInvoiceAmount: toLira(totalOf(line)),
    dueAmount: toLira(totalOf(line)),
    orderItemLineItemStatusName: spelt(parcel.status),
    vatRate: line.vatRate,
    commissionRate: seller.commissionPct,
    sellerCampaignCommissionRate: 0,
    netMarketingFeeRate: 1.2,
    netMarketplaceFeeRate: 0.8,
    taxDeductionRate: 1,
    variantAttributes: [],
  }));
  return {
    id: campaignCodeOf(parcel),
    orderNumber: parcel.orderNumber,
    shipmentPackageStatus: spelt(parcel.status),
    sellerId: Number(seller.id),
    customerfullName: address.fullName,
    customerEmail: `${parcel.orderNumber}@example.com`,
    tcIdentityNumber: '',
    shippingAddress: address,
    billingAddress: { ...address, invoiceType: 1 },
    cargoTrackingNumber: campaignCodeOf(parcel),
    cargoSenderNumber: hasLeft(parcel) ? `88${parcel.id}` : null,
    cargoTrackingLink: hasLeft(parcel) ? `https://kargo.example/88${parcel.id}` : '',
    shipmentCompanyId: 342,
    cargoProviderName: 'MNG Kargo',
    shipmentMethod: 1,
    lines: parcel.malformed ? undefined : lines,
    totalAmount: toLira(parcel.lines.reduce((sum, line) => sum + totalOf(line), 0n)),
    totalDiscountAmount: 0,
    lastModifiedDate: parcel.modifiedAt,
    agreedDeliveryDate: parcel.placedAt + 3 * DAY_MS,
    packageHistories: [
      { createdDate: parcel.placedAt, status: 'Created' },
      ...laterSteps.map(({ createdDate, status }) => ({ createdDate, status: spelt(status) })),
    ],
  };
}

function requestedPackages({ store }: Seller, req: Request, now: number): Package[] {
  const [number, ids] = [queryText(req, 'orderNumber'), queryText(req, 'packageIds')?.split(',')];
  if (number) return store.orders.get(number)?.packages ?? [];
  if (ids) return ids.flatMap((id) => store.packages.get(Number(id.slice(ID_PREFIX.length))) ?? []);
  const start = queryNumber(req, 'startDate');
  const to = queryNumber(req, 'endDate') ?? (start ?? now - WINDOW_MS) + WINDOW_MS;
  const from = Math.max(start ?? 0, to - WINDOW_MS);
  if (queryText(req, 'orderByField') === 'true') return modifiedBetween(store, from, to);
  return modifiedBetween(store, from, Infinity).filter(({ placedAt }) => placedAt >= from && placedAt <= to);
}

type Share = { lineId: number; qty?: number }[];

/** Takes each share, in turn, out of the approved package that holds the first line. A line without `qty` goes whole. */
export function divideApproved(seller: Seller, shares: Share[]) {
  const parcel = seller.store.packageOfLine.get(shares[0]?.[0]?.lineId ?? 0);
  if (parcel?.status !== 'Picking') throw invalid('Bu işlem yalnızca onaylanmış paketlerde yapılabilir.');
  const left = new Map(parcel.lines.map((line) => [line.lineId, { ...line }]));
  const taken = shares.map((share) =>
    share.map(({ lineId, qty: asked }) => {
      const line = left.get(lineId);
      const qty = asked ?? line?.qty;
      if (!line || !qty || qty > line.qty) throw invalid(`${lineId} numaralı kalem pakette bu adette bulunmuyor.`);
      line.qty -= qty;
      return { ...line, qty };
    }),
  );
  return { parcel, taken, rest: [...left.values()].filter(({ qty }) => qty > 0) };
}

export function orderRoutes(context: Context): Router {
  function list(seller: Seller, req: Request) {
    if (context.overQuota(`${seller.id} orders`, 1000, 60_000)) throw new Refusal(429, TOO_MANY_CALLS);
    const [page, size] = [queryNumber(req, 'page') ?? 0, Math.min(queryNumber(req, 'size') || 100, 100)];
    const status = queryText(req, 'status');
    const rows = requestedPackages(seller, req, context.clock.now()).filter(
      (parcel) => wasPaid(parcel) && (!status || spelt(parcel.status) === status),
    );
    if (queryText(req, 'orderByDirection') === 'DESC') rows.reverse();
    const { content, totalPages } = pageOf(rows, page, size);
    return {
      pageCount: content.length,
      totalPages,
      page,
      size,
      content: content.map((one) => packageView(one, seller)),
    };
  }

  function approve(seller: Seller, req: Request) {
    const { lines } = readOr(approval, req.body, (why) => new Refusal(400, why));
    const approved = new Set<Package>();
    const content = lines.flatMap(({ lineId }) => {
      const parcel = seller.store.packageOfLine.get(lineId);
      if (!parcel) return [];
      if (parcel.status !== 'Created')
        return { lineId, status: 'FAIL', reasons: 'Sipariş onay bekleyen statüde değil.' };
      approved.add(parcel);
      return { lineId, status: 'SUCCESS', reasons: SUCCEEDED };
    });
    for (const parcel of approved) deskOf(context, seller).move(parcel, 'Picking');
    return { content };
  }

  function split(seller: Seller, groups: Share[], cancelled: Share) {
    const { parcel, taken, rest } = divideApproved(seller, [...groups, cancelled]);
    deskOf(context, seller).replace(parcel, 'UnPacked', [...taken.slice(0, -1), rest]);
    return { code: 200, message: 'success' };
  }

  function splitLines(seller: Seller, req: Request) {
    const { splitGroups } = readOr(splitByLine, req.body, invalid);
    return split(
      seller,
      splitGroups.map(({ orderLineIds }) => orderLineIds.map((lineId) => ({ lineId }))),
      [],
    );
  }

  function splitQuantities(seller: Seller, req: Request) {
    const { splitPackages, cancelledItems = [] } = readOr(splitByQuantity, req.body, invalid);
    return split(
      seller,
      splitPackages.map(({ packageDetails }) =>
        packageDetails.map((one) => ({ lineId: one.orderLineId, qty: one.quantities })),
      ),
      cancelledItems.map((one) => ({ lineId: one.orderLineId, qty: one.quantity })),
    );
  }

  return Router()
    .use(express.json())
    .get('/delivery/v1/shipmentPackages', route(list))
    .put('/order/v1/update', route(approve))
    .post('/delivery/v1/splitCombinePackage', route(splitLines))
    .post('/delivery/v1/splitPackageByQuantity', route(splitQuantities));
}
