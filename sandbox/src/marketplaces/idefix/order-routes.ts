import { type } from 'arktype';
import { type Request, Router } from 'express';
import { CARRIER } from './lookups.ts';
import { listClaims, listShipments } from './order-lists.ts';
import { answer, type Context, type Handler, read, refusal } from './protocol.ts';
import { AT_SELLER, moveTo, withdraw } from './shipments.ts';
import type { Seller, Shipment, ShipmentStatus, Unit } from './state.ts';

const NO_SHIP_REASONS = [
  { id: 701, name: 'Stok tükendi', reasonType: 'noship' },
  { id: 702, name: 'Ürün hasarlı', reasonType: 'noship' },
];
const DECLINE_REASONS = [{ id: 801, name: 'Ürün kullanılmış' }];

const statusBody = type({ status: "'picking'" }).or({ status: "'invoiced'", invoiceNumber: 'string > 0' });
const trackingBody = type({ trackingNumber: 'string > 0', trackingUrl: 'string.url' });
const unsuppliedBody = type({
  items: type({ id: 'number.integer', reasonId: 'number.integer' }).array().atLeastLength(1),
});
const approvalBody = type({ claimLineIds: 'string[] > 0' });
const declineBody = type({
  claimLines: type({ id: 'number.integer', claimDeclineReasonId: 'number.integer' }).array().atLeastLength(1),
});

function shipmentAt(statuses: ShipmentStatus[], seller: Seller, req: Request): Shipment {
  const shipment = seller.shipments.get(Number(req.params.id));
  if (!shipment) throw refusal('SHIPMENT_NOT_FOUND');
  if (!statuses.includes(shipment.status)) throw refusal('SHIPMENT_STATUS_NOT_VALID');
  return shipment;
}

function requireReason(reasons: { id: number }[], reasonId: number): void {
  if (!reasons.some(({ id }) => id === reasonId)) throw refusal('REASON_NOT_FOUND');
}

function decideClaim(seller: Seller, req: Request, lineIds: number[], state: Unit['returnState']): void {
  const lines = seller.claims.get(Number(req.params.id))?.lines;
  const units = lineIds.map((lineId) => {
    const unit = lines?.find(({ id }) => id === lineId)?.unit;
    if (unit?.returnState !== 'waiting_vendor_approve')
      throw refusal(unit ? 'CLAIM_STATUS_NOT_VALID' : 'CLAIM_NOT_FOUND');
    return unit;
  });
  for (const unit of units) unit.returnState = state;
}

const approveClaim: Handler = (seller, req) =>
  decideClaim(seller, req, read(approvalBody, req).claimLineIds.map(Number), 'approved');

const declineClaim: Handler = (seller, req) => {
  const { claimLines } = read(declineBody, req);
  for (const line of claimLines) requireReason(DECLINE_REASONS, line.claimDeclineReasonId);
  const lineIds = claimLines.map(({ id }) => id);
  decideClaim(seller, req, lineIds, 'vendor_decline_request');
};

const noShipReasons: Handler = () => NO_SHIP_REASONS;
const declineReasons: Handler = () => DECLINE_REASONS;

export function orderRoutes(context: Context): Router {
  const updateStatus: Handler = (seller, req) => {
    const { status } = read(statusBody, req);
    const shipment = shipmentAt([status === 'picking' ? 'shipment_ready' : 'shipment_picking'], seller, req);
    moveTo(context, shipment, `shipment_${status}`);
  };

  const updateTracking: Handler = (seller, req) => {
    const { trackingNumber: number, trackingUrl: url } = read(trackingBody, req);
    const shipment = shipmentAt(AT_SELLER, seller, req);
    if (!`.${URL.parse(url)?.hostname}`.endsWith(`.${CARRIER.domain}`)) throw refusal('TRACKING_URL_NOT_VALID');
    Object.assign(shipment, { tracking: { number, url }, usesOwnCargo: true, cargoKey: null });
    moveTo(context, shipment, 'shipment_in_cargo');
  };

  const markUnsupplied: Handler = (seller, req) => {
    const { items } = read(unsuppliedBody, req);
    const shipment = shipmentAt(AT_SELLER, seller, req);
    for (const { id, reasonId } of items) {
      requireReason(NO_SHIP_REASONS, reasonId);
      if (!shipment.units.some((unit) => unit.id === id)) throw refusal('SHIPMENT_ITEM_NOT_FOUND');
    }
    withdraw(context, seller, shipment, new Set(items.map(({ id }) => id)), 'shipment_unsupplied');
  };

  return Router()
    .get('/:vendor/list', answer(listShipments))
    .get('/:vendor/reasons/noship', answer(noShipReasons))
    .post('/:vendor/:id/update-shipment-status', answer(updateStatus))
    .post('/:vendor/:id/update-tracking-number', answer(updateTracking))
    .post('/:vendor/:id/unsupplied', answer(markUnsupplied))
    .get('/:vendor/claim-list', answer(listClaims))
    .get('/claim-decline-reasons', answer(declineReasons))
    .post('/:vendor/:id/claim-approve', answer(approveClaim))
    .post('/:vendor/:id/claim-decline-request', answer(declineClaim));
}
