import { hash } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ApiError, dayOf, invalidField, toMinor } from '@reseller/core';
import type { QueryOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { Call, FileReply, SignedInUser } from '../../http/handlers.ts';
import type { Context } from '../../infra/context.ts';
import { newestFirstPage } from '../../infra/cursor.ts';
import { newId } from '../../infra/db.ts';
import { hashRequest } from '../../infra/idempotency.ts';
import { reencodePicture } from '../../infra/pictures.ts';
import { transferReference } from '../members/index.ts';
import { notify } from '../notifications/index.ts';
import { getSettings } from '../settings/index.ts';
import {
  changeTopUp,
  creditTopUp,
  findTwin,
  getOwnTopUp,
  missingTopUp,
  saveTopUp,
  type TopUp,
  toReply,
  withTopUp,
} from './top-up.ts';

const MOST_PENDING_NOTICES = 100;
/** Small print stays readable on a long screenshot. */
const RECEIPT_SIDE_PX = 3000;
const JPEG_OR_PNG = /^(ffd8|8950)/;

const receiptPath = (ctx: Context, { userId, id }: Pick<TopUp, 'userId' | 'id'>) =>
  join(ctx.config.dataDir, 'receipts', userId, `${id}.jpg`);

/** Null until the operator has entered an IBAN. */
export async function transferDetails(ctx: Context, userId: string) {
  const [{ iban, accountName }, { number }] = await Promise.all([
    getSettings(ctx),
    ctx.db.selectFrom('users').select('number').where('id', '=', userId).executeTakeFirstOrThrow(),
  ]);
  return iban ? { iban, accountName, reference: transferReference(number) } : null;
}

export async function sendTransferNotice(ctx: Context, call: Call<'POST /top-ups/transfers'>): Promise<TopUp> {
  const { senderName, transferDate } = call.query;
  const photo = await buffer(call.upload);
  if (transferDate > dayOf(ctx.now())) throw invalidField('transferDate', 'future_date', 'must not be in the future');
  const requestHash = hashRequest({ ...call.query, receipt: hash('sha256', photo) });
  const request = { userId: call.user.id, requestKey: call.idempotencyKey, requestHash };
  const twin = await findTwin(ctx, request);
  if (twin) return twin;
  await assertRoomForNotice(ctx, request.userId);

  // The file comes first: a crash between the two leaves a stray picture, never a notice without its receipt.
  const notice = { ...request, id: newId(), senderName, transferDate, amount: toMinor(call.query.amount) };
  const path = receiptPath(ctx, notice);
  await storeReceipt(path, photo);
  let saved: TopUp;
  try {
    saved = await saveTopUp(ctx, { ...notice, method: 'transfer', status: 'pending' });
  } catch (error) {
    // After any other failure the row may have been committed, and would need its file.
    if (error instanceof ApiError) await rm(path);
    throw error;
  }
  if (saved.id !== notice.id) await rm(path);
  return saved;
}

async function assertRoomForNotice(ctx: Context, userId: string): Promise<void> {
  const last = await selectNotices(ctx)
    .where('userId', '=', userId)
    .where('t.status', '=', 'pending')
    .offset(MOST_PENDING_NOTICES - 1)
    .limit(1)
    .executeTakeFirst();
  if (last)
    throw new ApiError('too_many_requests', `${MOST_PENDING_NOTICES} notices are already waiting for the operator`);
}

async function storeReceipt(path: string, photo: Buffer): Promise<void> {
  if (!JPEG_OR_PNG.test(photo.toString('hex', 0, 2))) {
    throw new ApiError('unsupported_file', 'The receipt must be a JPEG or PNG picture');
  }
  const receipt = await reencodePicture(photo, { format: 'jpeg', longestSidePx: RECEIPT_SIDE_PX });
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, receipt, { mode: 0o600, flush: true });
}

export async function readReceipt(ctx: Context, reader: SignedInUser, id: string): Promise<FileReply> {
  const topUp = await (reader.role === 'staff' ? getNotice(ctx, id) : getOwnTopUp(ctx, reader.id, id));
  return { contentType: 'image/jpeg', content: { path: receiptPath(ctx, topUp) } };
}

const selectNotices = (ctx: Context) =>
  ctx.db
    .selectFrom('topUps as t')
    .innerJoin('users as u', 'u.id', 't.userId')
    .selectAll('t')
    .select(['u.username', 'u.number'])
    // A literal, so that a prepared statement can use the partial indexes.
    .where(sql<boolean>`method = 'transfer'`);

const getNotice = (ctx: Context, id: string) =>
  selectNotices(ctx).where('t.id', '=', id).executeTakeFirstOrThrow(missingTopUp);

function toStaffReply(notice: Awaited<ReturnType<typeof getNotice>>) {
  const { userId, username, number } = notice;
  return { ...toReply(notice), userId, username, reference: transferReference(number) };
}

export function listNotices(ctx: Context, { status, cursor }: QueryOf<'GET /admin/top-ups'>) {
  const notices = status ? selectNotices(ctx).where('t.status', '=', status) : selectNotices(ctx);
  return newestFirstPage(notices, 't.id', cursor, toStaffReply);
}

const alreadyDecided = ({ status }: TopUp) => new ApiError('already_decided', `This notice has already been ${status}`);

/** Approving again for the same amount changes nothing. */
export async function approveNotice(ctx: Context, id: string, received: string | undefined) {
  const notice = await getNotice(ctx, id);
  const amount = received === undefined ? notice.amount : toMinor(received);
  return withTopUp(ctx, notice, async (tx, topUp, wallet) => {
    const ref = `${transferReference(notice.number)} · ${notice.senderName}`;
    if (topUp.status === 'pending') await creditTopUp(tx, topUp, wallet, { amount, ref });
    else if (topUp.credited !== amount) throw alreadyDecided(topUp);
    return toStaffReply(await getNotice(tx, id));
  });
}

export async function rejectNotice(ctx: Context, id: string, reason: string) {
  return withTopUp(ctx, await getNotice(ctx, id), async (tx, topUp) => {
    if (topUp.status === 'approved') throw alreadyDecided(topUp);
    if (topUp.status === 'pending') {
      await changeTopUp(tx, topUp, { status: 'rejected', reason });
      await notify(tx, topUp.userId, { kind: 'topup_rejected', params: { reason }, targetId: id });
    }
    return toStaffReply(await getNotice(tx, id));
  });
}
