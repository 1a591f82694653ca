import { ApiError, DEFAULT_PRICE_RULE, PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';
import type { Connector } from '../../platforms/connector.ts';
import { connectors } from '../../platforms/index.ts';
import type { Integration } from './tables.ts';

export type Keys = Record<string, string>;

/** A member's link to one shop, as it stood when it was loaded. */
export interface Connection extends Integration {
  connector: Connector;
  /** Another member's keys opened this shop first, so no call is made to it. */
  isShopTaken: boolean;
  /** A function, so that a connection that is logged or sent takes no key with it. */
  openKeys(): Keys;
}

/** Null leaves a fee to the platform's schedule. */
export const NEW_CONNECTION_TERMS = {
  commissionBps: null,
  parcelFee: null,
  cargoCost: null,
  stockCap: 100,
  priceRule: DEFAULT_PRICE_RULE,
};

const isShopTaken = sql<boolean>`not integrations.claimed and exists (
  select from integrations other
  where other.platform = integrations.platform and other.shop_id = integrations.shop_id
    and other.claimed and other.removed_at is null)`;

export const selectConnections = (ctx: Context) =>
  ctx.db
    .selectFrom('integrations')
    .innerJoin('integrationKeys', 'integrationId', 'id')
    .selectAll('integrations')
    .select(['sealed', isShopTaken.as('isShopTaken')])
    .where('removedAt', 'is', null);

export async function connectionsOf(ctx: Context, query: ReturnType<typeof selectConnections>): Promise<Connection[]> {
  return (await query.execute()).map(({ sealed, ...row }) => ({
    ...row,
    connector: connectors[row.platform],
    openKeys: () => JSON.parse(ctx.keyring.open(sealed, row.id)),
  }));
}

/** Undefined once it has been removed. */
export async function loadConnection(ctx: Context, id: string): Promise<Connection | undefined> {
  return (await connectionsOf(ctx, selectConnections(ctx).where('id', '=', id)))[0];
}

/** Those that have been removed are left out. */
export const loadConnections = (ctx: Context, ids: string[]): Promise<Connection[]> =>
  connectionsOf(ctx, selectConnections(ctx).where('id', '=', sql<string>`any(${ids}::uuid[])`));

export async function findConnection(ctx: Context, userId: string, platform: PlatformId) {
  const query = selectConnections(ctx).where('userId', '=', userId).where('platform', '=', platform);
  return (await connectionsOf(ctx, query)).at(0);
}

export async function requireConnection(ctx: Context, userId: string, platform: PlatformId): Promise<Connection> {
  const connection = await findConnection(ctx, userId, platform);
  if (!connection) throw new ApiError('not_connected', `No keys are saved for ${PLATFORM_NAMES[platform]}`);
  return connection;
}
