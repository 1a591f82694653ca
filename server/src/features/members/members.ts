import { ApiError, CURRENCY, fold, invalidField, notFound, toDecimal } from '@reseller/core';
import type { BodyOf, QueryOf, ReplyOf } from '@reseller/core/api';
import { type Context, transaction } from '../../infra/context.ts';
import { containing, PAGE_ROWS, pageOf } from '../../infra/cursor.ts';
import { violatedUnique } from '../../infra/db.ts';
import { endSessions, hashPassword, removeSecondFactor, setPassword } from '../accounts/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { openWallet } from '../wallet/index.ts';

type Member = ReplyOf<'GET /admin/users/{id}'>;

/** What a member writes on a bank transfer, from their account's `number`. */
export const transferReference = (userNumber: number): string => `BAYI${userNumber}`;

const selectMembers = (ctx: Context) =>
  ctx.db
    .selectFrom('users')
    .leftJoin('wallets', 'userId', 'id')
    .select(['id', 'number', 'username', 'usernameKey', 'email', 'role', 'status', 'balance', 'createdAt']);

type MemberRow = Awaited<ReturnType<ReturnType<typeof selectMembers>['executeTakeFirstOrThrow']>>;

function toMember({ id, username, email, role, status, ...row }: MemberRow): Member {
  const [balance, reference] = [toDecimal(row.balance ?? 0n), transferReference(row.number)];
  return { id, username, email, role, status, balance, reference, createdAt: row.createdAt.toISOString() };
}

export async function getMember(ctx: Context, id: string): Promise<Member> {
  return toMember(
    await selectMembers(ctx)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('account')),
  );
}

export async function listMembers(ctx: Context, { q = '', cursor = '' }: QueryOf<'GET /admin/users'>) {
  const pattern = containing(fold(q));
  const number = Number(fold(q).match(/^(?:bayi)?(\d{1,9})$/)?.[1] ?? 0);
  const rows = await selectMembers(ctx)
    .where((is) =>
      is.or([is('usernameKey', 'like', pattern), is('emailKey', 'like', pattern), is('number', '=', number)]),
    )
    .where('usernameKey', '>', cursor)
    .orderBy('usernameKey')
    .limit(PAGE_ROWS)
    .execute();
  return pageOf(rows, (row) => row.usernameKey, toMember);
}

export async function createMember(ctx: Context, { username, email, password, role }: BodyOf<'POST /admin/users'>) {
  if (username.includes('@'))
    throw invalidField('username', 'invalid', 'must not hold an @, which marks an e-mail address');
  const keys = { usernameKey: fold(username), emailKey: fold(email) };
  const user = { username, email, role, ...keys, currency: CURRENCY, passwordHash: await hashPassword(password) };
  try {
    return await transaction(ctx, async (tx) => {
      const { id } = await tx.db
        .insertInto('users')
        .values({ ...user, createdAt: tx.now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      if (role !== 'staff') await openWallet(tx, id);
      return getMember(tx, id);
    });
  } catch (error) {
    const field = violatedUnique(error)?.match(/username|email/)?.[0];
    throw field ? new ApiError('already_exists', `"${field}" belongs to another account`, { [field]: 'taken' }) : error;
  }
}

export async function updateMember(
  ctx: Context,
  staffId: string,
  id: string,
  changes: BodyOf<'PATCH /admin/users/{id}'>,
) {
  const { status, password } = changes;
  if (status === 'disabled' && id === staffId)
    throw invalidField('status', 'invalid', 'cannot disable your own account');
  await getMember(ctx, id);
  if (password) {
    await setPassword(ctx, id, password);
    if (id !== staffId) await removeSecondFactor(ctx, id);
  }
  if (status) {
    await transaction(ctx, async (tx) => {
      await tx.db.updateTable('users').set({ status }).where('id', '=', id).execute();
      if (status === 'disabled') await endSessions(tx, id);
      noteOfferChange(tx, { userId: id });
    });
  }
  return getMember(ctx, id);
}
