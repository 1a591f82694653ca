import { type } from 'arktype';
import { Router } from 'express';
import { isUnshipped, PLATFORM_CARRIER, stageOf } from './buyer.ts';
import { listOrders, listReturns } from './order-lists.ts';
import { answer, type Context, limited, read, refusal } from './protocol.ts';
import { type Line, type Seller, STATUS } from './state.ts';

const CARRIERS: Record<number, string> = {
  1: 'MNG Kargo',
  2: PLATFORM_CARRIER,
  25: 'Sürat Kargo',
  43: 'Aras Kargo',
  44: 'PTT Kargo',
  45: 'UPS Kargo',
  46: 'Horoz Lojistik',
  55: 'Ceva Lojistik',
  59: 'Sendeo',
  116: 'kargomSENDE',
  117: 'Kolay Gelsin',
  118: 'Arvato',
};
const NOT_FOUND = 'Order not found!';
const WRONG_STATUS = 'Order not available for this status!';

const lineIds = type({ orderItemIds: 'number.integer[] > 0' });
const parcels = type({ orderItemsGroup: lineIds.array().atLeastLength(1) });
const statusUpdate = type({
  orderItemId: 'number.integer',
  orderItemStatusId: '2 | 3 | 5 | 7 | 11',
  'cargoBusinessId?': 'number.integer | null',
  'shipmentNumber?': 'string | null',
  'shipmentTrackingUrl?': 'string | null',
});
const statusUpdates = type({ orderItems: statusUpdate.array().atLeastLength(1) });
const evaluation = type({ orderItemId: 'number.integer', process: '1 | 3' });

function lineOf(seller: Seller, id: number): Line | undefined {
  const order = seller.orderOfLine.get(id);
  return order?.paid ? order.lines.find((line) => line.id === id) : undefined;
}

function requireCargoModel(seller: Seller, model: Seller['switches']['cargoModel']): void {
  if (seller.switches.cargoModel !== model)
    throw refusal("This branch's integration type is not supported this method");
}

const outcome = (problem?: string) => ({ isSuccess: !problem, message: problem ?? null });

export function orderRoutes(context: Context): Router {
  const move = (line: Line, changes: Partial<Line>) =>
    Object.assign(line, changes, { modifiedAt: context.clock.now() });

  function readyParcel(seller: Seller, ids: number[]) {
    const lines = ids.flatMap((id) => lineOf(seller, id) ?? []);
    const failed = (problem: string) => ({ ...outcome(problem), orderItems: [] });
    if (lines.length < ids.length) return failed(NOT_FOUND);
    if (new Set(ids.map((id) => seller.orderOfLine.get(id))).size > 1) return failed('A group holds one order only!');
    if (lines.some((line) => stageOf(line) !== 'ready')) return failed(WRONG_STATUS);
    const partialNumber = `${ids[0]}-10`;
    for (const line of lines) move(line, { statusId: STATUS.readyForCarrier, partialNumber });
    const orderItems = ids.map((orderItemId) => ({ orderItemId, partialNumber, cargoCompany: PLATFORM_CARRIER }));
    return { ...outcome(), orderItems };
  }

  function updateStatus(line: Line | undefined, update: typeof statusUpdate.infer): string | undefined {
    const { orderItemStatusId: statusId, shipmentNumber: number, shipmentTrackingUrl: url } = update;
    if (!line) return NOT_FOUND;
    if (stageOf(line) === 'delivered') return 'Order delivered!';
    const isAllowed = statusId === STATUS.delivered ? stageOf(line) === 'shipped' : isUnshipped(line);
    if (!isAllowed || statusId === line.statusId) return WRONG_STATUS;
    const company = CARRIERS[update.cargoBusinessId ?? 0];
    if (statusId === STATUS.shipped) {
      if (!company || !number || !url) return 'Cargo company, shipment number and tracking URL are required!';
      line.cargo = { company, number, url };
    }
    if (statusId === STATUS.readyForCarrier && company === PLATFORM_CARRIER) line.partialNumber = `${line.id}-10`;
    move(line, { statusId });
  }

  function receiveReturn(line: Line | undefined): string | undefined {
    if (line?.statusId !== STATUS.returnBegun) return line ? WRONG_STATUS : NOT_FOUND;
    move(line, { statusId: STATUS.returnAtSeller });
  }

  function decideReturn(line: Line | undefined, approves: boolean): string | undefined {
    if (line?.statusId !== STATUS.returnAtSeller || !line.claim || line.claim.decision) {
      return line ? WRONG_STATUS : NOT_FOUND;
    }
    move(line, { claim: { ...line.claim, decision: approves ? 'approved' : 'rejected' } });
  }

  const router = Router();
  function route(method: 'post' | 'put', name: string, reply: (seller: Seller, body: unknown) => object) {
    const limit = limited(context, { seconds: 5, repeatMinutes: name === 'GetOrders' ? 1 : undefined });
    const respond = answer((seller, req) => reply(seller, req.body));
    router[method](`/Order/${name}`, limit, respond).all(`/Order/${name}`, (_req, res) => res.status(405).end());
  }

  route('post', 'GetOrders', listOrders);
  route('post', 'getcanceledorders', (seller, body) => listReturns(seller, body, context.clock.now()));
  route('put', 'readyforcargowithcsintegration', (seller, body) => {
    requireCargoModel(seller, 'platform');
    const groups = read(parcels, body).orderItemsGroup;
    return { statusUpdateResponse: groups.map(({ orderItemIds }) => readyParcel(seller, orderItemIds)) };
  });
  route('put', 'statusupdatewithsupplierintegration', (seller, body) => {
    requireCargoModel(seller, 'own');
    const orderItems = read(statusUpdates, body).orderItems.map((update) => {
      const line = lineOf(seller, update.orderItemId);
      const result = outcome(updateStatus(line, update));
      return { orderItemId: update.orderItemId, ...result, partialNumber: line?.partialNumber ?? null };
    });
    return { orderItems };
  });
  route('post', 'refundprocessstartreceivedprocess', (seller, body) => ({
    orderItems: read(lineIds, body).orderItemIds.map((orderItemId) => {
      const { isSuccess, message } = outcome(receiveReturn(lineOf(seller, orderItemId)));
      return { orderItemId, isSuccess, validation: message };
    }),
  }));
  route('post', 'cancelevaluation', (seller, body) => {
    const { orderItemId, process } = read(evaluation, body);
    return outcome(decideReturn(lineOf(seller, orderItemId), process === 1));
  });
  return router;
}
