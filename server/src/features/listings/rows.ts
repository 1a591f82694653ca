import { type RawBuilder, sql } from 'kysely';
import { type Context, rowsOf, type Tx, tell } from '../../infra/context.ts';
import type { ListingRef } from '../../platforms/connector.ts';
import type { Change, Listing } from './tables.ts';
import { type DueWork, wake } from './wake.ts';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The columns that change, with their types. */
const COLUMN_TYPES = {
  ids: 'jsonb',
  state: 'text',
  reason: 'text',
  detail: 'text',
  submittedAt: 'timestamptz',
  commissionBps: 'integer',
  undercutPrice: 'bigint',
  hasWrongPrice: 'boolean',
  price: 'bigint',
  stock: 'integer',
  pricedBy: 'text',
  withheld: 'text',
  breakEven: 'bigint',
  isLosing: 'boolean',
  goods: 'text',
  sentPrice: 'bigint',
  sentStock: 'integer',
  heldPrice: 'bigint',
  syncedAt: 'timestamptz',
  batchId: 'uuid',
  isSendingStock: 'boolean',
  zeroBatchId: 'uuid',
  isOvertaken: 'boolean',
  revision: 'integer',
  attempts: 'integer',
  doubt: 'text',
  retryAt: 'timestamptz',
  zeroRetryAt: 'timestamptz',
  readAt: 'timestamptz',
  awaited: 'text',
  failure: 'text',
  failureDetail: 'text',
  sku: 'text',
  barcode: 'text',
} satisfies Partial<Record<keyof Listing, string>>;

const COLUMNS = Object.keys(COLUMN_TYPES) as (keyof typeof COLUMN_TYPES)[];
const FIXED_COLUMNS = ['id', 'integrationId', 'variantId', 'userId', 'platform', 'productId'];

const columnList = (names: readonly string[]) => sql.raw(names.map(snakeCase).join(', '));
const LISTING_COLUMNS = columnList([...FIXED_COLUMNS, ...COLUMNS]);

export const refOf = ({ sku, barcode, ids }: ListingRef): ListingRef => ({ sku, barcode, ids });

export const withIds = (ids: string[]) => sql`id = any(${ids}::uuid[])`;

/** Always in id order, so that two transactions never wait for each other. */
export const lockListings = (tx: Tx, where: RawBuilder<unknown>): Promise<Listing[]> =>
  rowsOf(tx, sql<Listing>`select ${LISTING_COLUMNS} from listings where ${where} order by id for no key update`);

/**
 * Writes a change to each of these locked listings in one statement, and wakes whatever work that makes due.
 * A listing whose change is undefined is left alone. Answers the changed listings.
 */
export async function changeListings(
  tx: Tx,
  locked: Listing[],
  changeOf: (listing: Listing) => Change | undefined,
  otherWork: DueWork[] = [],
): Promise<Listing[]> {
  const changed: Listing[] = [];
  const answered = new Set<string>();
  const named = new Set<string>(['revision']);
  for (const listing of locked) {
    const change = changeOf(listing);
    if (!change) continue;
    changed.push({ ...listing, ...change });
    for (const name in change) named.add(name);
    if (listing.awaited && change.awaited === null) answered.add(listing.integrationId);
  }
  if (changed.length === 0) {
    await wake(tx, otherWork);
    return changed;
  }

  // Only the columns that some change names are sent. `revision` keeps the list from being empty.
  const columns = COLUMNS.filter((name) => named.has(name));
  const values = columns.map((name) => sql`${changed.map((row) => row[name])}::${sql.raw(COLUMN_TYPES[name])}[]`);
  const due = await rowsOf(
    tx,
    sql<DueWork & Pick<Listing, 'userId' | 'platform'>>`
      with written as (
        update listings l set (${columnList(columns)}) = row(${columnList(columns.map((name) => `changed.${name}`))})
        from unnest(${changed.map(({ id }) => id)}::uuid[], ${sql.join(values)}) as changed (id, ${columnList(columns)})
        where l.id = changed.id
        returning integration_id, user_id, platform, zero_due_at, write_due_at, read_due_at)
      select integration_id, user_id, platform,
        min(zero_due_at) as zero, min(write_due_at) as write, min(read_due_at) as read
      from written group by integration_id, user_id, platform`,
  );
  await wake(tx, [...due, ...otherWork]);
  for (const { userId, platform } of due) tellListingsChanged(tx, { userId, platform });
  for (const integrationId of answered) tx.publish('listingsAnswered', { integrationId });
  return changed;
}

export const tellListingsChanged = (ctx: Context, { userId, platform }: Pick<Listing, 'userId' | 'platform'>): void =>
  tell(ctx, userId, { type: 'listing', id: platform });
