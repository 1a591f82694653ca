import { type } from 'arktype';
import { PlatformError } from '../errors.ts';
import { type OrderPart, parcelEvents, streetAddress } from '../orders.ts';
import { amount, id, percent, read } from '../replies.ts';
import { USUAL_FEES, withFees } from './fees.ts';

const STATUSES: Record<string, OrderPart['status']> = {
  created: 'ready',
  picking: 'accepted',
  shipped: 'shipped',
  delivered: 'delivered',
  cancelled: 'cancelled',
  canceled: 'cancelled',
  unsupplied: 'cancelled',
  unpacked: 'superseded',
};
const statusNamed = (name?: string | null) => STATUSES[name?.trim().toLowerCase() ?? ''];

const STEPS = { shipped: 'shipped', delivered: 'delivered' } as const;

const shipmentPackage = type({
  'id?': id.or('null'),
  orderNumber: id,
  shipmentPackageStatus: 'string',
  'shippingAddress?': type({
    'fullName?': 'string | null',
    'gsm?': id.or('null'),
    'address?': 'string | null',
    'neighborhood?': 'string | null',
    'district?': 'string | null',
    'city?': 'string | null',
  }).or('null'),
  'customerfullName?': 'string | null',
  'cargoProviderName?': 'string | null',
  'cargoTrackingNumber?': id.or('null'),
  'cargoTrackingLink?': 'string | null',
  lastModifiedDate: 'number',
  'agreedDeliveryDate?': 'number | null',
  'packageHistories?': type({ createdDate: 'number', status: 'string' }).array().or('null'),
  lines: type({
    orderLineId: id,
    stockCode: id,
    quantity: 'number.integer > 0',
    sellerInvoiceAmount: amount,
    'commissionRate?': percent.or('null'),
    'sellerCampaignCommissionRate?': percent.or('null'),
    'netMarketingFeeRate?': percent.or('null'),
    'netMarketplaceFeeRate?': percent.or('null'),
    'orderItemLineItemStatusName?': 'string | null',
  })
    .array()
    .atLeastLength(1),
});

export const lineIdsOf = ({ handle }: OrderPart): string[] => handle.lineIds?.split(',').filter(Boolean) ?? [];

function commissionOf(line: (typeof shipmentPackage.infer)['lines'][number]) {
  if (line.commissionRate == null) return undefined;
  return withFees(line.commissionRate - (line.sellerCampaignCommissionRate ?? 0), {
    marketingBps: line.netMarketingFeeRate ?? USUAL_FEES.marketingBps,
    marketplaceBps: line.netMarketplaceFeeRate ?? USUAL_FEES.marketplaceBps,
  });
}

export function partOf(row: unknown): OrderPart {
  const parcel = read(shipmentPackage, row);
  const status = statusNamed(parcel.shipmentPackageStatus);
  if (!status) throw new PlatformError('unreadable', `n11 gave the unknown status "${parcel.shipmentPackageStatus}"`);
  const standing = parcel.lines.filter((line) => statusNamed(line.orderItemLineItemStatusName) !== 'cancelled');
  const lines = status === 'cancelled' ? parcel.lines : standing;
  const history = parcel.packageHistories ?? [];
  const to = parcel.shippingAddress ?? {};
  return {
    // A package for location-based delivery has no id.
    id: parcel.id ?? `line-${parcel.lines[0]?.orderLineId}`,
    orderNumber: parcel.orderNumber,
    replaces: [],
    status,
    // Cancelling some of its units may cancel the package and move the rest to a new one.
    mayBeReplaced: status === 'cancelled' && lines.some((line) => line.quantity > 1 || lines.length > 1),
    // There is no order date but the first entry of the history.
    placedAt: new Date(Math.min(parcel.lastModifiedDate, ...history.map((entry) => entry.createdDate))),
    changedAt: new Date(parcel.lastModifiedDate),
    shipBy: parcel.agreedDeliveryDate ? new Date(parcel.agreedDeliveryDate) : undefined,
    lines: lines.map((line) => ({
      sku: line.stockCode,
      qty: line.quantity,
      revenue: line.sellerInvoiceAmount,
      commissionBps: commissionOf(line),
    })),
    recipient: {
      name: to.fullName || parcel.customerfullName || '',
      phone: to.gsm ?? '',
      address: streetAddress(to.neighborhood, to.address),
      district: to.district ?? '',
      city: to.city ?? '',
    },
    platformBillsParcel: true,
    carrier: parcel.cargoProviderName || undefined,
    // The campaign code, under which the carrier takes the parcel.
    trackingNo: parcel.cargoTrackingNumber || undefined,
    trackingUrl: parcel.cargoTrackingLink || undefined,
    history: parcelEvents(
      STEPS,
      history.map((entry) => ({ at: new Date(entry.createdDate), text: entry.status.trim() })),
    ),
    handle: { lineIds: lines.map((line) => line.orderLineId).join(',') },
  };
}
