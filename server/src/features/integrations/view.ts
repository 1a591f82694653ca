import { PLATFORM_IDS, type PlatformId, toDecimal, toPercent } from '@reseller/core';
import type { QueryOf, ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowOf } from '../../infra/context.ts';
import { idCursor, LOWEST_ID, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { connectors } from '../../platforms/index.ts';
import { feesInForce } from '../pricing/index.ts';
import { findConnection, NEW_CONNECTION_TERMS } from './connection.ts';
import type { Integration } from './tables.ts';

type View = ReplyOf<'GET /integrations/{platform}'>;

const SHOWN_CHARACTERS = 4;

/** A value must hide at least as much as it shows. */
const masked = (value: string | undefined) =>
  value === undefined ? null : value.length < 2 * SHOWN_CHARACTERS ? '' : value.slice(-SHOWN_CHARACTERS);

function statusOf({
  status,
  removingSince,
  syncingSince,
}: Pick<Integration, 'status' | 'removingSince' | 'syncingSince'>): View['status'] {
  if (removingSince) return 'removing';
  return syncingSince ? 'syncing' : status;
}

const orNull = <T, Shown>(value: T | null | undefined, show: (value: T) => Shown) =>
  value == null ? null : show(value);
const asText = (moment: Date) => moment.toISOString();

async function countListings(ctx: Context, integrationId: string): Promise<number> {
  return (
    await rowOf(ctx, sql<{ count: number }>`select count(*)::int from listings where integration_id = ${integrationId}`)
  ).count;
}

export async function describeConnection(ctx: Context, userId: string, platform: PlatformId): Promise<View> {
  const [connection, fees] = await Promise.all([findConnection(ctx, userId, platform), feesInForce(ctx, platform)]);
  const { keyFields, buybox, cancel, readReturns } = connectors[platform];
  const keys = connection?.openKeys() ?? {};
  return {
    platform,
    status: connection ? statusOf(connection) : 'none',
    keyFields: keyFields.map(({ name, secret = false, optional = false }) => ({
      name,
      secret,
      optional,
      masked: masked(keys[name]),
    })),
    commissionPct: orNull(connection?.commissionBps, toPercent),
    parcelFee: orNull(connection?.parcelFee, toDecimal),
    cargoCost: orNull(connection?.cargoCost, toDecimal),
    stockCap: (connection ?? NEW_CONNECTION_TERMS).stockCap,
    defaults: { commissionPct: fees.commissionPct, parcelFee: fees.parcelFee, billsCargo: fees.cargo !== null },
    hasBuybox: buybox !== undefined,
    byHand: [...(cancel ? [] : ['cancel' as const]), ...(readReturns ? [] : ['returns' as const])],
    listingCount: connection ? await countListings(ctx, connection.id) : 0,
    lastTestAt: orNull(connection?.lastTestAt, asText),
    lastSyncAt: orNull(connection?.lastSyncAt, asText),
    lastError: connection?.lastError ?? null,
  };
}

export const describeConnections = (ctx: Context, userId: string): Promise<View[]> =>
  Promise.all(PLATFORM_IDS.map((platform) => describeConnection(ctx, userId, platform)));

export async function listConnectionsForStaff(
  ctx: Context,
  { failing, userId, cursor }: QueryOf<'GET /admin/connections'>,
) {
  let connections = ctx.db
    .selectFrom('integrations as i')
    .innerJoin('users as u', 'u.id', 'userId')
    .select([
      'i.id',
      'userId',
      'username',
      'platform',
      'i.status',
      'removingSince',
      'syncingSince',
      'lastError',
      'lastSyncAt',
    ])
    .where('removedAt', 'is', null)
    .where('i.id', '>', idCursor(cursor, LOWEST_ID))
    .orderBy('i.id')
    .limit(PAGE_ROWS);
  if (failing) connections = connections.where('i.status', '=', sql.lit('failed'));
  if (userId) connections = connections.where('userId', '=', userId);
  return pageOf(
    await connections.execute(),
    ({ id }) => id,
    ({ removingSince, syncingSince, ...row }) => ({
      ...row,
      status: statusOf({ status: row.status, removingSince, syncingSince }),
      lastSyncAt: orNull(row.lastSyncAt, asText),
    }),
  );
}
