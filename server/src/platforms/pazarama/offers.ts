import { fold } from '@reseller/core';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingRef, OfferUpdate, Shop, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { id, read, toLira } from '../replies.ts';
import { call, type Keys, quotas } from './client.ts';

export const OFFERS_PER_REQUEST = 3000;
const APPLIED = 0;
const PROCESSING = 3;
const WITH_STAFF = 5;
const STAFF_REVIEW_MS = 3_600_000;

/** Stock and price are separate writes, ten seconds apart. */
const WRITES = [
  {
    field: 'stock',
    path: '/product/updateStock-v2',
    itemOf: ({ barcode, stock }: OfferUpdate) => ({ code: barcode, stockCount: stock }),
  },
  {
    field: 'price',
    path: '/product/updatePrice-v2',
    itemOf: ({ barcode, price }: OfferUpdate) => ({
      code: barcode,
      listPrice: toLira(price),
      salePrice: toLira(price),
    }),
  },
] as const;

const receipt = type({ data: 'string > 0' });
const operation = type({ status: 'number', 'operationDetail?': 'string | null' }).or('null');
const resultRow = type({ code: id, 'price?': operation, 'stock?': operation, 'operationStatusText?': 'string | null' });
const resultRows = resultRow.array().or('null');
const resultPage = type({ data: 'unknown' });
const nestedRows = type({ data: resultRows });
type Row = typeof resultRow.infer;

/** The platform reports a value that it holds already as a failure. */
const isNoChange = (text: string) => /onceki\s+degerleriyle\s+ayni/.test(fold(text));

/** What a failed write means for one of its items, given that another write may have gone through. */
function afterFailure(sku: string, { kind, message, retryAfterMs }: PlatformError): ItemResult {
  if (kind === 'throttled') {
    return { sku, outcome: 'later', reason: message, afterMs: retryAfterMs ?? quotas.offers.perMs };
  }
  // A request refused as no change does not say which of its items was.
  const isRefused = kind === 'refused' && !isNoChange(message);
  return isRefused ? { sku, outcome: 'refused', reason: message } : { sku, outcome: 'unsure' };
}

export async function updateOffers(shop: Shop<Keys>, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const ticket: Handle = {};
  const results = new Map<string, ItemResult>();
  // Stock goes first, unless that would put goods on sale at their old price.
  const isPriceFirst = offers.some(({ stock, changed }) => stock > 0 && changed.stock && changed.price);
  for (const { field, path, itemOf } of isPriceFirst ? WRITES.toReversed() : WRITES) {
    const changed = offers.filter((offer) => offer.changed[field]);
    if (changed.length === 0) continue;
    try {
      const reply = await call(shop, {
        method: 'POST',
        path,
        json: { items: changed.map<object>(itemOf) },
        quota: 'offers',
      });
      ticket[`${field}Batch`] = read(receipt, reply).data;
      ticket[`${field}Count`] = String(changed.length);
    } catch (error) {
      if (!(error instanceof PlatformError) || !(ticket.stockBatch || ticket.priceBatch || isNoChange(error.message)))
        throw error;
      for (const { sku } of changed) results.set(sku, afterFailure(sku, error));
    }
  }
  return { results: [...results.values()], ...(results.size < offers.length && { ticket }) };
}

/** Undefined when the platform no longer knows the batch. */
async function rowsOf(shop: Shop<Keys>, batchId: string): Promise<Row[] | undefined> {
  const path = `/listing-state/batch-id/${batchId}/lake-projections`;
  const query = { page: 1, pageSize: OFFERS_PER_REQUEST };
  const reply = await call(shop, { path, query, quota: 'reads' }).catch(caught('refused'));
  if (reply instanceof PlatformError) return undefined;
  const { data } = read(resultPage, reply);
  return (data === null || Array.isArray(data) ? read(resultRows, data) : read(nestedRows, data).data) ?? [];
}

/** Undefined while the write is being processed. */
function resultOf(sku: string, row: Row): ItemResult | undefined {
  const { status = PROCESSING, operationDetail } = row.price ?? row.stock ?? {};
  const reason = operationDetail || row.operationStatusText || 'Pazarama gave no reason';
  if (status === PROCESSING) return undefined;
  if (status === WITH_STAFF || /onaya|onay bekl/.test(fold(row.operationStatusText ?? ''))) {
    return { sku, outcome: 'later', reason: row.operationStatusText || reason, afterMs: STAFF_REVIEW_MS };
  }
  if (status === APPLIED || isNoChange(reason)) return { sku, outcome: 'accepted' };
  return /urun bulunamadi/.test(fold(reason)) ? { sku, outcome: 'missing' } : { sku, outcome: 'refused', reason };
}

export async function checkOffers(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const rows: Row[] = [];
  for (const { field } of WRITES) {
    const batchId = ticket[`${field}Batch`];
    if (!batchId) continue;
    const batchRows = await rowsOf(shop, batchId);
    if (!batchRows) return { results: [] };
    if (batchRows.length < Number(ticket[`${field}Count`])) return { results: [], ticket };
    rows.push(...batchRows);
  }
  const rowsByBarcode = Map.groupBy(rows, ({ code }) => code);
  const results = waiting.flatMap(({ sku, barcode }): ItemResult[] => {
    const writes = rowsByBarcode.get(barcode)?.map((row) => resultOf(sku, row)) ?? [];
    if (writes.includes(undefined)) return [];
    return [writes.find((write) => write?.outcome !== 'accepted') ?? writes[0] ?? { sku, outcome: 'unsure' }];
  });
  return { results, ...(results.length < waiting.length && { ticket }) };
}
