import { type RawBuilder, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { type Context, rowsOf, type Tx, tell } from '../../infra/context.ts';
import type { ListingRef } from '../../platforms/connector.ts';
import type { Change, Listing, ListingRow } from './tables.ts';
import { type DueWork, wake } from './wake.ts';

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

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
} satisfies Record<keyof Change, string>;

type Column = keyof typeof COLUMN_TYPES;

const LISTING_COLUMNS = sql`
  id, integration_id, user_id, platform, product_id, sku, barcode, ids, state, submitted_at, commission_bps,
  has_wrong_price, price, stock, withheld, break_even, is_losing, sent_price, sent_stock, held_price,
  batch_id, is_sending_stock, zero_batch_id, is_overtaken, revision, attempts, doubt, awaited`;

export const refOf = ({ sku, barcode, ids }: ListingRef): ListingRef => ({ sku, barcode, ids });

export const withIds = (ids: string[]) => sql`id = any(${ids}::uuid[])`;

/** Always in id order, so that two transactions never wait for each other. */
export const lockListings = (tx: Tx, where: RawBuilder<unknown>): Promise<Listing[]> =>
  rowsOf(tx, sql<Listing>`select ${LISTING_COLUMNS} from listings where ${where} order by id for no key update`);

/** The listings of one write share a few times, and formatting them is most of what it costs to make their JSON. */
const timeTexts = new LRUCache<number, string>({ max: 100, memoMethod: (ms) => new Date(ms).toISOString() });

/** A listing's id and some of its columns, as JSON can hold them. */
export function recordOf(id: string, columns: Partial<ListingRow>): Record<string, unknown> {
  const record: Record<string, unknown> = { id, ...columns };
  for (const name in record) {
    const value = record[name];
    // A platform's words may have been cut in the middle of a character, which Postgres refuses in JSON.
    if (typeof value === 'string') record[name] = value.toWellFormed();
    else if (typeof value === 'bigint') record[name] = String(value);
    else if (value instanceof Date) record[name] = timeTexts.memo(value.getTime());
  }
  return record;
}

type Written = DueWork & Pick<Listing, 'userId' | 'platform'>;

/** These changes all name the same columns. Answers when each connection's changed listings next have work. */
function writeAlike(tx: Tx, changes: { listing: Listing; change: Change }[]): Promise<Written[]> {
  const columns = Object.keys(changes[0]?.change ?? {}) as Column[];
  const list = (textOf: (name: Column) => string) => sql.raw(columns.map(textOf).join(', '));
  return rowsOf(
    tx,
    sql<Written>`
      with written as (
        update listings l set ${list((name) => `${snakeCase(name)} = changed."${name}"`)}
        from json_to_recordset(${JSON.stringify(changes.map(({ listing, change }) => recordOf(listing.id, change)))})
          as changed (id uuid, ${list((name) => `"${name}" ${COLUMN_TYPES[name]}`)})
        where l.id = changed.id
        returning integration_id, user_id, platform, zero_due_at, write_due_at, read_due_at)
      select integration_id, user_id, platform,
        min(zero_due_at) as zero, min(write_due_at) as write, min(read_due_at) as read
      from written group by integration_id, user_id, platform`,
  );
}

/**
 * Writes a change to each of these locked listings, and wakes whatever work that makes due, with `otherWork`.
 * A listing whose change is undefined is left alone.
 */
export async function changeListings(
  tx: Tx,
  locked: Listing[],
  changeOf: (listing: Listing) => Change | undefined,
  otherWork: DueWork[] = [],
): Promise<void> {
  const changes = locked.flatMap((listing) => {
    const change = changeOf(listing);
    return change ? { listing, change } : [];
  });
  const alike = Map.groupBy(changes, ({ change }) => Object.keys(change).join());
  const written = (await Promise.all([...alike.values()].map((some) => writeAlike(tx, some)))).flat();
  wake(tx, [...written, ...otherWork]);
  for (const connection of written) tellListingsChanged(tx, connection);
  const answered = changes.filter(({ listing, change }) => listing.awaited && change.awaited === null);
  for (const integrationId of new Set(answered.map(({ listing }) => listing.integrationId))) {
    tx.publish('listingsAnswered', { integrationId });
  }
}

export const tellListingsChanged = (ctx: Context, { userId, platform }: Pick<Listing, 'userId' | 'platform'>): void =>
  tell(ctx, userId, { type: 'listing', id: platform });
