import { buyerNumber } from '../../taxonomy.ts';
import { ISTANBUL_OFFSET_MS } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import type { Package, PackageLine } from '../common/packages.ts';
import type { Seller } from './state.ts';

declare global {
  interface JSON {
    rawJSON(text: string): unknown;
  }
}

const DISPATCH_WITHIN_MS = 2 * 86_400_000;

/** A JSON number, however many digits it has. */
export const wireNumber = (digits: string): unknown => JSON.rawJSON(digits);

/** Ends in the package's id. One in three has 20 digits, more than a float holds. */
export const trackingNoOf = ({ id }: Package): string => `${id % 3 === 0 ? '7330000000' : '733000'}${id}`;

const unitDiscounts = (line: PackageLine) => line.discounts.slice(0, line.qty);
const discountOf = (line: PackageLine) => unitDiscounts(line).reduce((sum, discount) => sum + discount, 0n);

function lineView(line: PackageLine, { status }: Package, seller: Seller) {
  const averageDiscount = discountOf(line) / BigInt(line.qty);
  return {
    lineId: line.lineId,
    barcode: line.barcode,
    stockCode: line.stockCode,
    contentId: line.productId,
    sellerId: Number(seller.id),
    productName: line.title,
    quantity: line.qty,
    vatRate: line.vatRate,
    commission: seller.commissionPct,
    orderLineItemStatusName: status,
    lineGrossAmount: toLira(line.salePrice),
    lineSellerDiscount: toLira(averageDiscount),
    lineTyDiscount: 0,
    lineTotalDiscount: toLira(averageDiscount),
    lineUnitPrice: toLira(line.salePrice - averageDiscount),
    discountDetails: unitDiscounts(line).map((discount, unit) => ({
      lineItemId: String(unit + 1),
      lineItemPrice: toLira(line.salePrice - discount),
      lineItemSellerDiscount: toLira(discount),
      lineItemTyDiscount: 0,
    })),
    cancelledBy: status === 'Cancelled' ? 'customer' : '',
  };
}

function addressOf({ orderNumber, status }: Package) {
  const { firstName, lastName, address, district, city, postalCode } = buyerNumber(Number(orderNumber));
  const shown = (text: string) => (status === 'Awaiting' ? '***' : text);
  return {
    firstName: shown(firstName),
    lastName: shown(lastName),
    fullName: shown(`${firstName} ${lastName}`),
    address1: shown(address),
    address2: '',
    neighborhood: '',
    district,
    city,
    postalCode,
    countryCode: 'TR',
    fullAddress: shown(`${address} ${district} ${city}`),
    phone: status === 'Awaiting' ? '***' : null,
  };
}

export function packageView(parcel: Package, seller: Seller) {
  const { orderNumber, status, lines, origin } = parcel;
  const gross = lines.reduce((sum, line) => sum + line.salePrice * BigInt(line.qty), 0n);
  const discount = lines.reduce((sum, line) => sum + discountOf(line), 0n);
  const address = addressOf(parcel);
  return {
    shipmentPackageId: status === 'Awaiting' ? 0 : parcel.id,
    orderNumber,
    supplierId: Number(seller.id),
    status,
    shipmentPackageStatus: status,
    orderDate: parcel.placedAt + ISTANBUL_OFFSET_MS,
    lastModifiedDate: parcel.modifiedAt,
    agreedDeliveryDate: parcel.placedAt + DISPATCH_WITHIN_MS,
    currencyCode: 'TRY',
    packageGrossAmount: toLira(gross),
    packageSellerDiscount: toLira(discount),
    packageTyDiscount: 0,
    packageTotalDiscount: toLira(discount),
    packageTotalPrice: toLira(gross - discount),
    customerFirstName: address.firstName,
    customerLastName: address.lastName,
    customerEmail: `pf+${orderNumber}@example.com`,
    shipmentAddress: address,
    invoiceAddress: address,
    cargoProviderName: 'Trendyol Express',
    cargoTrackingNumber: wireNumber(trackingNoOf(parcel)),
    cargoTrackingLink: `https://kargo.example/${trackingNoOf(parcel)}`,
    deliveryAddressType: 'Shipment',
    commercial: false,
    micro: false,
    createdBy: origin?.by ?? 'order-creation',
    originPackageIds: origin && [origin.packageId],
    packageHistories: parcel.history,
    lines: parcel.malformed ? undefined : lines.map((line) => lineView(line, parcel, seller)),
  };
}
