import { type } from 'arktype';
import { type Request, Router } from 'express';
import { queryText } from '../common/http.ts';
import { readOr } from '../common/reading.ts';
import { omsRefusal, route } from './gate.ts';
import { cargoBarcodeOf, orderDesk } from './order-desk.ts';
import { CARRIER } from './order-feeds.ts';
import type { Context, Line, Parcel, Seller } from './state.ts';

const packRequest = type({
  lineItemRequests: type({ id: 'string', quantity: 'number.integer > 0' }).array().atLeastLength(1),
});
const cancelRequest = type({ reasonId: 'number.integer' });
const ownShipment = type({ shippedDate: 'string', trackingNumber: 'string > 0' });
const PARCEL_STATUS = { packed: 'Open', shipped: 'InTransit', delivered: 'Delivered', unpacked: 'Unpacked' };

export const invalid = (message: string) => omsRefusal(400, 'InvalidRequest', message);

function openLine(seller: Seller, id: unknown): Line {
  const line = seller.lines.get(String(id));
  if (!line) throw omsRefusal(404, 'LineItemNotFound', `cannot find line item ${id}`);
  if (line.stage !== 'open') throw omsRefusal(409, 'InvalidLineItemStatus', `line item ${id} is ${line.stage}`);
  return line;
}

function parcelOf(seller: Seller, req: Request, stage?: Parcel['stage']): Parcel {
  const parcel = seller.parcels.get(String(req.params.packageNumber));
  if (!parcel) throw omsRefusal(404, '1004', `cannot find package with package number ${req.params.packageNumber}`);
  if (stage && parcel.stage !== stage) throw omsRefusal(409, 'InvalidPackageStatus', `package is ${parcel.stage}`);
  return parcel;
}

function packageableWith(seller: Seller, req: Request) {
  const line = openLine(seller, req.params.lineId);
  const others = line.order.lines.filter((other) => other !== line && other.stage === 'open');
  if (others.length === 0) throw omsRefusal(404, 'LineItemNotFound', 'no other line item can be packed with it');
  return {
    lineItems: others.map(({ id, order, qty }) => ({ lineItemId: id, orderNumber: order.number, quantity: qty })),
  };
}

function tracking(seller: Seller, req: Request) {
  const parcel = parcelOf(seller, req);
  const hasLeft = parcel.stage === 'shipped' || parcel.stage === 'delivered';
  const code = hasLeft ? (parcel.trackingNo ?? cargoBarcodeOf(parcel)) : null;
  return [
    {
      packageNumber: parcel.number,
      barcode: cargoBarcodeOf(parcel),
      status: PARCEL_STATUS[parcel.stage],
      cargoCompany: CARRIER,
      trackingInfoCode: code,
      trackingInfoUrl: code && `https://kargo.example/${code}`,
    },
  ];
}

function label(seller: Seller, req: Request) {
  const zpl = `^XA^FO40,40^BCN,120^FD${cargoBarcodeOf(parcelOf(seller, req))}^FS^XZ`;
  const format = queryText(req, 'format')?.toLowerCase();
  if (format !== 'zpl' && format !== 'base64zpl') throw invalid('format must be zpl or base64zpl');
  return { data: [format === 'zpl' ? zpl : btoa(zpl)], format, hasMerchantMutualBarcode: true };
}

export function packingRoutes(context: Context): Router {
  function pack(seller: Seller, req: Request) {
    const { lineItemRequests } = readOr(packRequest, req.body, invalid);
    const wanted = new Map(lineItemRequests.map(({ id, quantity }) => [openLine(seller, id), quantity]));
    if (wanted.entries().some(([line, qty]) => qty > line.qty)) throw invalid('quantity is more than was ordered');
    const desk = orderDesk(context, seller);
    const parcel = desk.pack([...wanted].map(([line, qty]) => desk.carve(line, qty)));
    return { packageNumber: parcel.number, barcode: cargoBarcodeOf(parcel) };
  }

  function cancel(seller: Seller, req: Request): void {
    readOr(cancelRequest, req.body, invalid);
    const line = openLine(seller, req.params.lineId);
    orderDesk(context, seller).cancel(line, 'Merchant');
    const listing = seller.listings.get(line.hbSku);
    if (listing) listing.stock = 0;
  }

  function ship(seller: Seller, req: Request): void {
    const parcel = parcelOf(seller, req, 'packed');
    parcel.trackingNo = readOr(ownShipment, req.body, invalid).trackingNumber;
    orderDesk(context, seller).moveParcel(parcel, 'shipped');
  }

  const unpack = (seller: Seller, req: Request) => orderDesk(context, seller).unpack(parcelOf(seller, req, 'packed'));
  const deliver = (seller: Seller, req: Request) =>
    orderDesk(context, seller).moveParcel(parcelOf(seller, req, 'shipped'), 'delivered');
  const onePackage = '/packages/merchantid/:merchantId/packagenumber/:packageNumber';
  return Router()
    .get('/lineitems/merchantid/:merchantId/packageablewith/lineitemid/:lineId', route(packageableWith))
    .post('/lineitems/merchantid/:merchantId/id/:lineId/cancelbymerchant', route(cancel))
    .post('/packages/merchantid/:merchantId', route(pack))
    .get(onePackage, route(tracking))
    .get(`${onePackage}/labels`, route(label))
    .post(`${onePackage}/unpack`, route(unpack))
    .post(`${onePackage}/intransit`, route(ship))
    .post(`${onePackage}/deliver`, route(deliver));
}
