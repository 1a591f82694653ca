import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { askToCancel } from './cancel.ts';
import { deadlineSweep } from './deadlines.ts';
import { getOrder, getOrderForStaff } from './detail.ts';
import { countOrders, listOrders, listOrdersForStaff } from './lists.ts';
import { addTrackingEvents } from './moves.ts';
import { changeOrder, withOrder } from './order.ts';
import { placeOrder } from './place.ts';
import { getReturn, listReturns } from './return-lists.ts';
import { confirmReturn, rejectReturn, requestReturn, withReturn } from './returns.ts';
import { slipsFor } from './slips.ts';
import { moveAsStaff, moveManyAsStaff } from './staff-moves.ts';

export const orders: Feature = {
  routes: {
    'POST /orders': (ctx, { user, body, idempotencyKey }) => placeOrder(ctx, user, body, idempotencyKey),
    'GET /orders': (ctx, { user, query }) => listOrders(ctx, user.id, query),
    'GET /orders/counts': (ctx, { user }) => countOrders(ctx, user.id),
    'GET /orders/{id}': (ctx, { user, params }) => getOrder(ctx, user, params.id),
    'POST /orders/{id}/cancel': async (ctx, { user, params: { id } }) => {
      await withOrder(ctx, { id, ownerId: user.id }, (tx, wallet, order) => askToCancel(tx, wallet, order, 'member'));
      return getOrder(ctx, user, id);
    },
    'POST /orders/{id}/returns': async (ctx, { user, params: { id }, body }) => {
      await withOrder(ctx, { id, ownerId: user.id }, (tx, _wallet, order) => requestReturn(tx, order, body));
      return getOrder(ctx, user, id);
    },

    'GET /admin/orders': (ctx, { query }) => listOrdersForStaff(ctx, query),
    'GET /admin/orders/{id}': (ctx, { params }) => getOrderForStaff(ctx, params.id),
    'POST /admin/orders/{id}/status': async (ctx, { params: { id }, body }) => {
      await moveAsStaff(ctx, id, body);
      return getOrderForStaff(ctx, id);
    },
    'POST /admin/orders/moves': (ctx, { body }) => moveManyAsStaff(ctx, body),
    'POST /admin/orders/slips': async (ctx, { body }) => wholeList(await slipsFor(ctx, body.ids)),
    'POST /admin/orders/{id}/tracking-events': async (ctx, { params: { id }, body }) => {
      await withOrder(ctx, { id }, (tx, _wallet, order) =>
        addTrackingEvents(tx, order, [{ ...body, step: null, at: tx.now() }]),
      );
      return getOrderForStaff(ctx, id);
    },
    'DELETE /admin/orders/{id}/flag': async (ctx, { params: { id } }) => {
      await withOrder(ctx, { id }, (tx, _wallet, order) => changeOrder(tx, order, { flag: null }));
      return getOrderForStaff(ctx, id);
    },

    'POST /admin/orders/{id}/returns': async (ctx, { params: { id }, body }) => {
      await withOrder(ctx, { id }, (tx, _wallet, order) => requestReturn(tx, order, body));
      return getOrderForStaff(ctx, id);
    },
    'GET /admin/returns': (ctx, { query }) => listReturns(ctx, query),
    'POST /admin/returns/{id}/confirm': async (ctx, { params: { id }, body }) => {
      await withReturn(ctx, id, (tx, wallet, order) => confirmReturn(tx, wallet, order, id, body));
      return getReturn(ctx, id);
    },
    'POST /admin/returns/{id}/reject': async (ctx, { params: { id }, body }) => {
      await withReturn(ctx, id, (tx, _wallet, order) => rejectReturn(tx, order, id, body.note));
      return getReturn(ctx, id);
    },
  },
  jobs: [deadlineSweep],
};
