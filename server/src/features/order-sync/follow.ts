import { isDeepStrictEqual } from 'node:util';
import type { Tx } from '../../infra/context.ts';
import {
  addTrackingEvents,
  cancelUnits,
  changeOrder,
  loadOrder,
  moveForward,
  releaseWaitingOrders,
  setTracking,
} from '../orders/index.ts';
import type { Wallet } from '../wallet/index.ts';
import type { Difference } from './difference.ts';
import { dutyOf } from './duty.ts';
import { earliestShipBy } from './open-order.ts';
import { hasLeft, type KnownPart, unitsIn } from './parts.ts';
import { changeLink, flagOnce, isInWarehouse, type LinkedOrder, partsOf, type Sale } from './sale.ts';

/** Brings one order of ours in line with the platform's parts. Doing it again changes nothing. */
export async function follow(tx: Tx, wallet: Wallet, sale: Sale, order: LinkedOrder, difference: Difference) {
  if (order.status === 'cancelled') return;
  await followCancellations(tx, wallet, order, difference);
  const parts = partsOf(sale, order);
  if (order.link.cancelledByPlatform || parts.length === 0) return;
  if (isInWarehouse(order)) followDetails(tx, sale, order, parts);
  await followTracking(tx, order, parts);
  await followProgress(tx, order, parts);
  // A split makes new parts, which want accepting in their turn.
  const duty = dutyOf(sale, order);
  if (duty && !order.unsentToPlatform) changeOrder(tx, order, { unsentToPlatform: true });
}

async function followCancellations(tx: Tx, wallet: Wallet, order: LinkedOrder, { excess, inDoubt }: Difference) {
  const holds = (variantId: string) => unitsIn([order], variantId) > 0;
  const gone = excess.filter(({ variantId }) => holds(variantId));
  if (!isInWarehouse(order)) return gone.length > 0 ? flagOnce(tx, order, 'cancelled_after_handover') : undefined;

  await cancelUnits(tx, wallet, order, gone);
  if (!isInWarehouse(order)) return changeLink(tx, order, { cancelledByPlatform: true, isHeld: false });

  const mustWait = inDoubt.some(holds);
  const isChanging = mustWait ? !order.cancelling : order.link.isHeld;
  if (!isChanging) return;
  changeOrder(tx, order, { cancelling: mustWait });
  await changeLink(tx, order, { isHeld: mustWait });
  await releaseWaitingOrders(tx, wallet);
  // The release worked on its own copy of this order, and may have paid it.
  Object.assign(order, await loadOrder(tx, order.id));
}

/** Buyers correct addresses, and platforms move deadlines. A field that is withheld now keeps what it had. */
function followDetails(tx: Tx, sale: Sale, order: LinkedOrder, parts: KnownPart[]) {
  const given = Object.entries(sale.recipient ?? {}).filter(([, text]) => text);
  const details = {
    recipient: { ...order.recipient, ...Object.fromEntries(given) },
    shipBy: earliestShipBy(parts) ?? order.shipBy,
  };
  if (!isDeepStrictEqual(details, { recipient: order.recipient, shipBy: order.shipBy })) {
    changeOrder(tx, order, details);
  }
}

/** Under the platform's label its code is the truth. Under our own, what staff typed is. */
async function followTracking(tx: Tx, order: LinkedOrder, parts: KnownPart[]) {
  const agreesWithUs = ({ trackingNo }: KnownPart) => !order.trackingNo || order.trackingNo === trackingNo;
  const believed = parts.filter((part) => part.platformBillsParcel || (hasLeft(part) && agreesWithUs(part)));
  const parcel = believed.find(({ trackingNo }) => trackingNo) ?? believed[0];
  if (parcel) setTracking(tx, order, parcel);
  await addTrackingEvents(
    tx,
    order,
    parts.flatMap(({ history }) => history ?? []),
  );
}

async function followProgress(tx: Tx, order: LinkedOrder, parts: KnownPart[]) {
  if (order.link.isHeld || !parts.every(hasLeft)) return;
  if (order.status === 'awaiting_balance') return flagOnce(tx, order, 'shipped_unpaid');
  // Nobody here packed it, so staff decide what became of it.
  if (order.flag === 'shipped_unpaid' && isInWarehouse(order)) return;
  if (order.status === 'new') await moveForward(tx, order, 'preparing', 'platform');
  if (order.status === 'preparing') await moveForward(tx, order, 'shipped', 'platform');
  if (order.status === 'shipped' && parts.every(({ status }) => status === 'delivered')) {
    await moveForward(tx, order, 'delivered', 'platform');
  }
  if (order.flag === 'ship_by_hand' || order.flag === 'cancel_by_hand') changeOrder(tx, order, { flag: null });
}
