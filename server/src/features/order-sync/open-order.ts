import { cargoAt, divideRounded, highestOf, type Minor, shareOf, sumOf } from '@reseller/core';
import { sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';
import { unitCount } from '../../platforms/orders.ts';
import type { Connection } from '../integrations/index.ts';
import type { Units } from '../inventory/index.ts';
import { type MarketplaceSale, openMarketplaceOrder } from '../orders/index.ts';
import { loadPricing, type Pricing } from '../pricing/index.ts';
import type { Wallet } from '../wallet/index.ts';
import { type KnownPart, NO_RECIPIENT, standing } from './parts.ts';
import { isInWarehouse, type Sale } from './sale.ts';

type Line = MarketplaceSale['lines'][number];

function lineOf({ variantId, qty }: Units, parts: KnownPart[], pricing: Pricing): Line {
  const sold = parts.flatMap(({ lines }) => lines).filter((line) => line.variantId === variantId);
  const share = (amounts: Minor[]) => divideRounded(sumOf(amounts) * BigInt(qty), BigInt(unitCount(sold)));
  const commissions = sold.map(
    ({ commission, revenue, commissionBps }) => commission ?? shareOf(revenue, commissionBps ?? pricing.commissionBps),
  );
  return { variantId, qty, revenue: share(sold.map(({ revenue }) => revenue)), commission: share(commissions) };
}

/** By the tariff for the whole parcel. Where none is known, our own shipping cost is the best guess at the bill. */
async function platformCargoOf(tx: Tx, lines: Line[], pricing: Pricing): Promise<Minor> {
  const goods = await tx.db
    .selectFrom('variants')
    .innerJoin('products', 'products.id', 'productId')
    .select(['variants.id', 'desi', 'shippingCost'])
    .where(sql<boolean>`variants.id = any(${lines.map(({ variantId }) => variantId)})`)
    .execute();
  const desiOf = ({ variantId, qty }: Line) => qty * (goods.find(({ id }) => id === variantId)?.desi ?? 0);
  const cargo = pricing.cargoOf(lines.reduce((desi, line) => desi + desiOf(line), 0));
  return cargo
    ? cargoAt(cargo, sumOf(lines.map(({ revenue }) => revenue)))
    : highestOf(0n, ...goods.map(({ shippingCost }) => shippingCost));
}

async function parcelOf(tx: Tx, sale: Sale, lines: Line[], pricing: Pricing) {
  // Late goods join a parcel that is still here, and that one has been charged for.
  if (sale.orders.some(isInWarehouse)) return { platformCargo: 0n, parcelFee: 0n };
  const isBilledByPlatform = standing(sale.parts).every((part) => part.platformBillsParcel);
  const platformCargo = isBilledByPlatform ? await platformCargoOf(tx, lines, pricing) : null;
  return { platformCargo, parcelFee: pricing.parcelFee };
}

export function earliestShipBy(parts: KnownPart[]): Date | null {
  const deadlines = parts.flatMap(({ shipBy }) => shipBy?.getTime() || []);
  return deadlines.length > 0 ? new Date(Math.min(...deadlines)) : null;
}

/** Freezes what the sale earns and costs, and answers the new order's id. */
export async function openOrderFor(tx: Tx, wallet: Wallet, connection: Connection, sale: Sale, units: Units[]) {
  const pricing = await loadPricing(tx, connection);
  const parts = standing(sale.parts);
  const lines = units.map((some) => lineOf(some, parts, pricing));
  const { id } = await openMarketplaceOrder(tx, wallet, {
    platform: sale.platform,
    number: sale.number,
    shipBy: earliestShipBy(parts),
    recipient: sale.recipient ?? sale.orders[0]?.recipient ?? NO_RECIPIENT,
    lines,
    ...(await parcelOf(tx, sale, lines, pricing)),
  });
  const awaitsErasure = connection.connector.recipientRetentionDays !== undefined;
  await tx.db.insertInto('orderLinks').values({ orderId: id, platformOrderId: sale.id, awaitsErasure }).execute();
  return id;
}
