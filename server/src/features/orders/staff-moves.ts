import { ApiError } from '@reseller/core';
import type { BodyOf, ReplyOf } from '@reseller/core/api';
import type { Context } from '../../infra/context.ts';
import { askToCancel, cancelOrder } from './cancel.ts';
import { assertCanMove, moveForward, setTracking } from './moves.ts';
import { changeOrder, withOrder } from './order.ts';
import { returnEverything } from './returns.ts';

export function moveAsStaff(ctx: Context, id: string, move: BodyOf<'POST /admin/orders/{id}/status'>): Promise<void> {
  const { status, note, force } = move;
  return withOrder(ctx, { id }, async (tx, wallet, order) => {
    switch (status) {
      case 'cancelled':
        return (force ? cancelOrder : askToCancel)(tx, wallet, order, 'staff', note);
      case 'returned':
        return returnEverything(tx, wallet, order, note);
      case 'new':
      case 'awaiting_balance':
        return assertCanMove(order, status, 'staff');
      default:
        if (force && order.cancelling) changeOrder(tx, order, { cancelling: false, flag: null });
        setTracking(tx, order, move);
        // A tracking number entered after the move has still to reach the platform.
        if (order.platform && order.status === 'shipped') changeOrder(tx, order, { unsentToPlatform: true });
        return moveForward(tx, order, status, 'staff', note);
    }
  });
}

export async function moveManyAsStaff(ctx: Context, { ids, status }: BodyOf<'POST /admin/orders/moves'>) {
  const refused: ReplyOf<'POST /admin/orders/moves'>['refused'] = [];
  for (const id of ids) {
    await moveAsStaff(ctx, id, { status }).catch((error) => {
      if (!(error instanceof ApiError)) throw error;
      refused.push({ id, message: error.message });
    });
  }
  return { moved: ids.length - refused.length, refused };
}
