import type { NoticeKind } from '@reseller/core';
import { sql } from 'kysely';
import type { Context } from '../../infra/context.ts';

export interface Notice {
  kind: NoticeKind;
  /** Fill the placeholders of the kind's words. */
  params?: Record<string, string>;
  targetId?: string;
}

/** One way of reaching members. It may be called inside a transaction, so it only writes rows. */
export interface Notifier {
  /** `to` is a member's id, or `everyone`. */
  send(ctx: Context, to: string, notice: Notice): Promise<void>;
}

/** Holds for the rows of `users u` that `to` means. */
export const isAddressee = (to: string) =>
  to === 'everyone' ? sql`u.role <> 'staff' and u.status = 'active'` : sql`u.id = ${to}`;

/** The columns `kind, params, target_id`. */
export const noticeValues = ({ kind, params = {}, targetId }: Notice) =>
  sql`${kind}, ${JSON.stringify(params)}::jsonb, ${targetId ?? null}`;
