import { statSync } from 'node:fs';
import { ApiError, invalidField, toDecimal, toMinor } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { newId } from '../../infra/db.ts';
import { advanceImport, readFile } from './advance.ts';
import { applyImport } from './apply.ts';
import type { Layout, Mapping } from './layout.ts';
import { type Preview, readImport } from './previews.ts';
import { unreadable } from './text.ts';
import { fileOf, removeFile, saveFile } from './uploads.ts';

/** A request does this much itself, and leaves more to a worker. */
const WHILE_WAITING = { fileBytes: 10_000_000, applyMs: 10_000 };
const UNDECIDED = sql`status in ('ready', 'held')`;

const alreadyDecided = ({ status }: Preview) => new ApiError('already_decided', `This import is already ${status}`);

export async function receiveFile(ctx: Context, bytes: AsyncIterable<Buffer>, filename: string, isFull: boolean) {
  const id = newId();
  await saveFile(ctx, id, bytes);
  await sql`
    insert into imports (id, filename, is_full, status, created_at)
    values (${id}, ${filename}, ${isFull}, 'reading', ${ctx.now()})`.execute(ctx.db);
  return id;
}

export async function previewOf(ctx: Context, id: string, mostBytes = WHILE_WAITING.fileBytes): Promise<Preview> {
  // The file is gone if a worker was quicker, and found it unreadable.
  const bytes = statSync(fileOf(ctx, id), { throwIfNoEntry: false })?.size ?? 0;
  if (bytes > mostBytes) ctx.enqueue(advanceImport, id, { onceBy: id });
  else await readFile(ctx, id);
  const preview = await readImport(ctx, id);
  if (preview.error) throw unreadable(preview.error);
  return preview;
}

/** Replies carry every amount with two decimals, however it was typed. */
function withTwoDecimals({ rates, shippingCost, ...mapping }: Mapping): Mapping {
  const padded = (amount: string) => toDecimal(toMinor(amount));
  return {
    ...mapping,
    rates: rates && Object.fromEntries(Object.entries(rates).map(([code, rate]) => [code.toUpperCase(), padded(rate)])),
    shippingCost: shippingCost && padded(shippingCost),
  };
}

export async function remap(ctx: Context, id: string, mapping: Mapping): Promise<Preview> {
  const { shape, columns, mapping: before } = await readImport(ctx, id);
  // A feed's saved mapping may name a column that today's file lacks.
  const allowed = new Set([...columns.map(({ name }) => name), ...Object.values(before.fields).flat()]);
  const unknown = Object.values(mapping.fields)
    .flat()
    .find((column) => !allowed.has(column));
  if (unknown) throw invalidField('fields', 'not_found', `names "${unknown}", which is no column of this file`);
  const layout: Layout = { shape, columns, mapping: withTwoDecimals(mapping), mappingFrom: 'saved' };
  const [moved] = await rowsOf(
    ctx,
    sql`update imports set status = 'reading', layout = ${JSON.stringify(layout)}
    where id = ${id} and ${UNDECIDED} returning id`,
  );
  if (!moved) throw alreadyDecided(await readImport(ctx, id));
  return previewOf(ctx, id);
}

/** A repeat of the same decision is no error. */
export async function decide(ctx: Context, id: string, status: 'applying' | 'discarded'): Promise<Preview> {
  await sql`update imports set status = ${status} where id = ${id} and ${UNDECIDED}`.execute(ctx.db);
  const preview = await readImport(ctx, id);
  if (preview.status !== status && !(status === 'applying' && preview.status === 'done')) throw alreadyDecided(preview);
  await removeFile(ctx, id);
  return preview;
}

export async function applyWhileWaiting(ctx: Context, id: string): Promise<Preview> {
  await decide(ctx, id, 'applying');
  await applyImport(ctx, id, AbortSignal.timeout(WHILE_WAITING.applyMs));
  const result = await readImport(ctx, id);
  if (result.status === 'applying') ctx.enqueue(advanceImport, id, { onceBy: id });
  return result;
}
