import { ApiError, type PlatformId } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import type { Context } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { connectors } from '../../platforms/index.ts';
import {
  assertShopIsFree,
  type Connection,
  findConnection,
  mergeKeys,
  saveConnection,
  tryKeys,
} from '../integrations/index.ts';
import { closeShop, retire, stillOnSale } from './remove.ts';

export async function save(
  ctx: Context,
  userId: string,
  platform: PlatformId,
  input: BodyOf<'PUT /integrations/{platform}'>,
) {
  const { keys: typed = {}, ...terms } = input;
  const old = await findConnection(ctx, userId, platform);
  const keys = mergeKeys(connectors[platform], old?.openKeys(), typed);
  const shopId = connectors[platform].shopId(keys);
  await assertShopIsFree(ctx, userId, platform, shopId);
  if (old && old.shopId !== shopId)
    await leaveShop(ctx, old, { ...old, id: newId(), shopId, isShopTaken: false, openKeys: () => keys });
  const callsOffRemoval = Object.values(typed).some(Boolean);
  await saveConnection(ctx, { userId, platform, keys, terms, callsOffRemoval }, retire);
}

/** A mistyped seller id reads as another shop, so listings are given up only for keys that work. */
async function leaveShop(ctx: Context, old: Connection, next: Connection): Promise<void> {
  const hasListings = await ctx.db
    .selectFrom('listings')
    .select('id')
    .where('integrationId', '=', old.id)
    .limit(1)
    .executeTakeFirst();
  if (!hasListings) return;
  const failure = await tryKeys(ctx, next);
  if (failure) {
    const fields = Object.fromEntries(old.connector.keyFields.map(({ name }) => [`keys.${name}`, 'invalid' as const]));
    throw new ApiError('invalid_input', `"keys" are for another shop, and do not work: ${failure.message}`, fields);
  }
  if (!(await closeShop(ctx, old))) throw stillOnSale(old, 'they are being taken off; save the new keys again shortly');
}
