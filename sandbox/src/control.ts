import { type ArkErrors, type } from 'arktype';
import { Router } from 'express';
import { FAULT_KINDS, type Faults } from './faults.ts';
import { readOr } from './marketplaces/common/reading.ts';
import { ControlError, type Marketplace } from './simulator.ts';

export const readControlBody = <T>(reader: (body: unknown) => T | ArkErrors, body: unknown): T =>
  readOr(reader, body ?? {}, (why) => new ControlError(400, why));

export const priceText = type('number > 0 | string.numeric').pipe((price) => Number(price).toFixed(2));

const line = type({ barcode: 'string', qty: 'number.integer > 0', 'foreign?': 'boolean' });
const newSeller = type({ 'commissionPct?': 'number | string.numeric' });
const listingEdit = type({
  'price?': priceText,
  'stock?': 'number.integer >= 0',
  'sku?': 'string',
  'deleted?': 'boolean',
});
const newOrder = type({
  lines: line.array().atLeastLength(1),
  'unpaid?': 'boolean',
  'oversell?': 'boolean',
  'malformed?': 'boolean',
  'placedAt?': 'number',
});
const orderAct = type({ action: "'pay' | 'ship' | 'deliver' | 'cancel' | 'split' | 'return'", 'lines?': line.array() });
const newFault = type({
  kind: type.enumerated(...FAULT_KINDS),
  times: 'number.integer > 0 = 1',
  'match?': 'string',
  'delayMs?': 'number',
});

/** The routes under `/control/{platform}` that every marketplace shares. */
export function marketplaceControl(marketplace: Marketplace, faults: Faults): Router {
  const router = Router();
  router.param('id', (_req, _res, next, id) => {
    next(marketplace.sellerIds().includes(id) ? undefined : new ControlError(404, `No seller ${id}`));
  });
  router.get('/sellers', (_req, res) => res.json({ items: marketplace.sellerIds().map((id) => ({ id })) }));
  router.post('/sellers', (req, res) => {
    const { commissionPct = 15 } = readControlBody(newSeller, req.body);
    res.status(201).json(marketplace.createSeller({ commissionPct: Number(commissionPct) }));
  });
  router.delete('/sellers/:id/keys', (req, res) => {
    marketplace.revokeKeys(req.params.id);
    res.json({});
  });
  router.get('/sellers/:id/listings', (req, res) => res.json({ items: marketplace.listings(req.params.id) }));
  router.patch('/sellers/:id/listings/:barcode', (req, res) => {
    marketplace.editListing(req.params.id, req.params.barcode, readControlBody(listingEdit, req.body));
    res.json({});
  });
  router.get('/sellers/:id/orders', (req, res) => res.json({ items: marketplace.orders(req.params.id) }));
  router.post('/sellers/:id/orders', (req, res) => {
    res.status(201).json(marketplace.placeOrder(req.params.id, readControlBody(newOrder, req.body)));
  });
  router.post('/sellers/:id/orders/:number', (req, res) => {
    marketplace.actOnOrder(req.params.id, req.params.number, readControlBody(orderAct, req.body));
    res.json({});
  });
  router.post('/sellers/:id/faults', (req, res) => {
    faults.add(req.params.id, readControlBody(newFault, req.body));
    res.status(201).json({});
  });
  router.delete('/sellers/:id/faults', (req, res) => {
    faults.clear(req.params.id);
    res.json({});
  });
  router.get('/sellers/:id/calls', (req, res) => res.json(faults.callsOf(req.params.id)));
  return router;
}
