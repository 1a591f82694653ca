import { decideUndercut, type Minor, undercutFloor, wantedOffer } from '@reseller/core';
import { type Context, tell, transaction } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import type { BuyboxStanding, ListingRef } from '../../platforms/connector.ts';
import { type Connection, shopOf } from '../integrations/index.ts';
import { offersOfListings, setUndercutPrices } from '../listings/index.ts';
import type { BuyboxCheck } from './tables.ts';

type Checked = ListingRef & { id: string };
type Offered = Awaited<ReturnType<typeof offersOfListings>>[number];

/** `undercutPrice` is what the listing keeps until its next check. */
function judge({ id, inputs, offer }: Offered, standing: BuyboxStanding | undefined, checkedAt: Date) {
  const { rule, terms } = inputs;
  const ownPrice = wantedOffer({ ...inputs, undercutPrice: null }).price;
  const { decision, newPrice } = decideUndercut({ price: offer.price, ownPrice, rule, terms }, standing);
  const check: BuyboxCheck = {
    ...{ listingId: id, id: newId(), ourPrice: offer.price, decision, checkedAt },
    bestPrice: standing?.bestPrice ?? null,
    hasBuybox: standing?.holdsBox ?? null,
    newPrice: newPrice ?? null,
    floor: undercutFloor(rule, terms),
  };
  const undercutPrice = !rule.undercut || decision === 'restored' ? null : (newPrice ?? inputs.undercutPrice);
  return { check, undercutPrice };
}

/** One call to the platform. Each listing's check is logged, whether or not its price moves. */
export async function checkListings(ctx: Context, connection: Connection, listings: Checked[]): Promise<void> {
  const standings = (await connection.connector.buybox?.(shopOf(ctx, connection), listings)) ?? [];
  const standingOf = new Map(listings.map(({ id, sku }) => [id, standings.find((standing) => standing.sku === sku)]));

  await transaction(ctx, async (tx) => {
    const prices = new Map<string, Minor | null>();
    const checks = (await offersOfListings(tx, [...standingOf.keys()])).map((offered) => {
      const { check, undercutPrice } = judge(offered, standingOf.get(offered.id), ctx.now());
      if (undercutPrice !== offered.inputs.undercutPrice) prices.set(offered.id, undercutPrice);
      return check;
    });
    if (checks.length === 0) return;
    await setUndercutPrices(tx, prices);
    await tx.db.insertInto('buyboxChecks').values(checks).execute();
    tell(tx, connection.userId, { type: 'listing', id: connection.platform });
  });
}
