import { isDeepStrictEqual } from 'node:util';
import { ApiError, type PlatformId, toBps, toMinor } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { type Context, type Tx, tell, transaction } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { type Connection, findConnection, type Keys, NEW_CONNECTION_TERMS } from './connection.ts';
import { SHOP_TAKEN } from './shops.ts';

type Terms = Omit<BodyOf<'PUT /integrations/{platform}'>, 'keys'>;

interface Saving {
  userId: string;
  platform: PlatformId;
  keys: Keys;
  terms: Terms;
  callsOffRemoval: boolean;
}

/** Undefined keeps a column, and null clears it. */
const given = <T>(text: string | null | undefined, read: (text: string) => T) => (text == null ? text : read(text));

export async function assertShopIsFree(
  ctx: Context,
  userId: string,
  platform: PlatformId,
  shopId: string,
): Promise<void> {
  const owner = await ctx.db
    .selectFrom('integrations')
    .select('userId')
    .where((is) => is.and({ platform, shopId, claimed: true, removedAt: null }))
    .executeTakeFirst();
  if (owner && owner.userId !== userId) throw new ApiError('shop_taken', SHOP_TAKEN);
}

async function storeKeys(tx: Tx, integrationId: string, keys: Keys): Promise<void> {
  const sealed = tx.keyring.seal(JSON.stringify(keys), integrationId);
  await tx.db
    .insertInto('integrationKeys')
    .values({ integrationId, sealed })
    .onConflict((conflict) => conflict.column('integrationId').doUpdateSet({ sealed }))
    .execute();
}

/** Its orders stay, and so does its row, which they are traced to. */
export async function forgetConnection(tx: Tx, { id, userId, platform }: Connection): Promise<void> {
  await tx.db
    .updateTable('integrations')
    .set({ removedAt: tx.now() })
    .where((is) => is.and({ id, removedAt: null }))
    .execute();
  await tx.db.deleteFrom('integrationKeys').where('integrationId', '=', id).execute();
  tell(tx, userId, { type: 'integration', id: platform });
}

/** Another shop's keys start a new connection, which keeps the old one's terms and rule. `retire` ends the old one. */
export function saveConnection(
  ctx: Context,
  { userId, platform, keys, terms, callsOffRemoval }: Saving,
  retire: (tx: Tx, old: Connection) => Promise<void>,
): Promise<void> {
  const shopId = connectors[platform].shopId(keys);
  return transaction(ctx, async (tx) => {
    // Two saves at once would otherwise both find no connection.
    await tx.db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
    const old = await findConnection(tx, userId, platform);
    const kept = old?.shopId === shopId ? old : undefined;
    if (old && !kept) await retire(tx, old);
    const id = kept?.id ?? (await insertConnection(tx, { userId, platform, shopId }, old));

    const hasNewKeys = !isDeepStrictEqual(kept?.openKeys(), keys);
    if (hasNewKeys) await storeKeys(tx, id, keys);
    await tx.db
      .updateTable('integrations')
      .set({
        commissionBps: given(terms.commissionPct, toBps),
        parcelFee: given(terms.parcelFee, toMinor),
        cargoCost: given(terms.cargoCost, toMinor),
        stockCap: terms.stockCap,
        removingSince: callsOffRemoval ? null : ({ ref }) => ref('removingSince'),
        ...(kept && hasNewKeys && { keysVersion: kept.keysVersion + 1, status: 'untested', lastError: null }),
      })
      .where('id', '=', id)
      .execute();
    noteOfferChange(tx, { userId, platform });
    tell(tx, userId, { type: 'integration', id: platform });
  });
}

async function insertConnection(tx: Tx, shop: Pick<Connection, 'userId' | 'platform' | 'shopId'>, old?: Connection) {
  const { commissionBps, parcelFee, cargoCost, stockCap, priceRule } = old ?? NEW_CONNECTION_TERMS;
  const { id } = await tx.db
    .insertInto('integrations')
    .values({ ...shop, commissionBps, parcelFee, cargoCost, stockCap, priceRule: JSON.stringify(priceRule) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
