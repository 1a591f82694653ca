import { setTimeout as sleep } from 'node:timers/promises';
import { NOTICE_TARGETS, type NoticeKind, PLATFORM_NAMES } from '@reseller/core';
import { sql } from 'kysely';
import { CHORES, type Context, type Job, rowsOf } from '../../infra/context.ts';
import { knownLocale, wordsOf } from '../../infra/words.ts';
import { idleLimit } from '../accounts/index.ts';
import { dropDeviceTokens } from './device-tokens.ts';
import {
  fetchReceipts,
  MESSAGES_PER_REQUEST,
  type PushMessage,
  type PushOutcome,
  RECEIPTS_PER_REQUEST,
  sendMessages,
} from './expo-gateway.ts';
import { isAddressee, type Notifier, noticeValues } from './notifier.ts';

/** Keeps full requests under Expo's 600 messages a second. */
const PAUSE_BETWEEN_REQUESTS_MS = 200;
const RECEIPT_WAIT = sql`interval '15 minutes'`;

interface Push {
  id: bigint;
  token: string;
  kind: NoticeKind;
  params: Record<string, string>;
  targetId: string | null;
  ticketId: string | null;
  /** Null once the token has left the session that the push was meant for. */
  locale: string | null;
}

/** Top-ups, failed keys and price alerts have no toggle, since missing one costs money. */
const TOGGLES: Record<string, string> = { order: 'u.notify_orders', announcement: 'u.notify_announcements' };

/** Reaches closed apps: leaves a row for each of the addressees' phones, which a job sends. */
export const expoNotifier: Notifier = {
  async send(ctx, to, notice) {
    const isWanted = sql.raw(TOGGLES[NOTICE_TARGETS[notice.kind]] ?? 'true');
    const now = ctx.now();
    const { numAffectedRows } = await sql`
      insert into pushes (session_id, token, kind, params, target_id, due_at, created_at)
      select s.id, s.push_token, ${noticeValues(notice)}, ${now}, ${now}
      from users u join sessions s on s.user_id = u.id and not s.revoked and s.push_token is not null
        and s.last_seen_at > now() - ${idleLimit}
      where ${isAddressee(to)} and ${isWanted}`.execute(ctx.db);
    if (numAffectedRows) wakeSender(ctx);
  },
};

const wakeSender = (ctx: Context) => ctx.enqueue(sendPushes, undefined, { onceBy: 'all' });

export const sendPushes: Job = {
  name: 'send-pushes',
  lane: CHORES,
  async run(ctx, _, stopping) {
    while (!stopping.aborted) {
      const due = await claim(ctx, 'unsent');
      const { wanted = [], orphaned = [] } = Object.groupBy(due, ({ locale }) => (locale ? 'wanted' : 'orphaned'));
      await forget(ctx, orphaned);
      const isSent = await send(ctx, wanted).then(() => true, leaveForLater(ctx));
      if (!isSent || due.length < MESSAGES_PER_REQUEST) return;
      await sleep(PAUSE_BETWEEN_REQUESTS_MS);
    }
  },
};

export const sweepPushes: Job = {
  name: 'sweep-pushes',
  lane: CHORES,
  everyMs: () => 30_000,
  async run(ctx, _, stopping) {
    // By then the news is stale, and Expo has dropped the receipt.
    await sql`delete from pushes where created_at < ${ctx.now()}::timestamptz - interval '1 day'`.execute(ctx.db);
    wakeSender(ctx);
    while (!stopping.aborted) {
      const due = await claim(ctx, 'sent');
      const isRead = await readReceipts(ctx, due).then(() => true, leaveForLater(ctx));
      if (!isRead || due.length < RECEIPTS_PER_REQUEST) return;
    }
  },
};

const leaveForLater = (ctx: Context) => (err: unknown) => {
  ctx.log.warn({ err }, 'the push service failed; trying again later');
  return false;
};

/** Taking rows already books their next try, so one that a crash or an outage leaves behind comes due again. */
function claim(ctx: Context, stage: 'unsent' | 'sent'): Promise<Push[]> {
  const [isAtStage, most, wait] =
    stage === 'unsent'
      ? [sql`ticket_id is null`, MESSAGES_PER_REQUEST, sql`interval '1 minute' * 2 ^ least(attempts, 6)`]
      : [sql`ticket_id is not null`, RECEIPTS_PER_REQUEST, RECEIPT_WAIT];
  const now = ctx.now();
  return rowsOf(
    ctx,
    sql<Push>`
      with due as (
        select id from pushes where ${isAtStage} and due_at <= ${now}
        order by due_at, id limit ${sql.lit(most)} for update skip locked
      ), claimed as (
        update pushes p set due_at = ${now}::timestamptz + ${wait}, attempts = attempts + 1
        from due where p.id = due.id returning p.*
      )
      select p.id, p.token, p.kind, p.params, p.target_id, p.ticket_id, u.locale
      from claimed p
      left join sessions s on s.id = p.session_id and s.push_token = p.token
      left join users u on u.id = s.user_id
      order by p.id`,
  );
}

function toMessage({ token, kind, params, targetId, locale }: Push): PushMessage {
  const platformNames: Record<string, string> = PLATFORM_NAMES;
  const template = wordsOf('notices', knownLocale(locale ?? undefined))(kind);
  const body = template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => {
    const value = params[name] ?? '';
    return name === 'platform' ? (platformNames[value] ?? value) : value;
  });
  return { to: token, body, data: { type: NOTICE_TARGETS[kind], id: targetId } };
}

async function send(ctx: Context, pushes: Push[], { maySplit = true } = {}): Promise<void> {
  if (pushes.length === 0) return;
  const answer = await sendMessages(ctx, pushes.map(toMessage));
  if ('tickets' in answer) return keepTickets(ctx, pushes, answer.tickets);
  for (const tokens of maySplit ? answer.tokensByProject : []) {
    const ofProject = pushes.filter(({ token }) => tokens.includes(token));
    await send(ctx, ofProject, { maySplit: false });
  }
}

async function keepTickets(ctx: Context, pushes: Push[], tickets: PushOutcome[]): Promise<void> {
  await sql`
    update pushes p set ticket_id = t.ticket_id, due_at = ${ctx.now()}::timestamptz + ${RECEIPT_WAIT}
    from unnest(${pushes.map(({ id }) => id)}::bigint[], ${tickets.map(({ id }) => id ?? null)}::text[]) t (id, ticket_id)
    where p.id = t.id and t.ticket_id is not null`.execute(ctx.db);
  await conclude(ctx, pushes, (_, at) => (tickets[at]?.status === 'ok' ? undefined : tickets[at]));
}

async function readReceipts(ctx: Context, pushes: Push[]): Promise<void> {
  if (pushes.length === 0) return;
  const receipts = await fetchReceipts(
    ctx,
    pushes.flatMap(({ ticketId }) => ticketId ?? []),
  );
  await conclude(ctx, pushes, ({ ticketId }) => receipts[ticketId ?? '']);
}

/** Acts on Expo's last word about each push. One that it has none for yet is left as it is. */
async function conclude(ctx: Context, pushes: Push[], outcomeOf: (push: Push, at: number) => PushOutcome | undefined) {
  const verdicts = Object.groupBy(pushes, (push, at) => {
    const outcome = outcomeOf(push, at);
    if (!outcome) return 'open';
    if (outcome.status === 'ok') return 'delivered';
    const error = outcome.details?.error;
    if (error === 'DeviceNotRegistered') return 'dead';
    if (error === 'MessageRateExceeded') return 'throttled';
    ctx.log.warn({ error }, 'a push was refused');
    return 'refused';
  });
  const { delivered = [], dead = [], throttled = [], refused = [] } = verdicts;
  await dropDeviceTokens(
    ctx,
    dead.map(({ token }) => token),
  );
  await forget(ctx, [...delivered, ...dead, ...refused]);
  if (throttled.length > 0)
    await ctx.db.updateTable('pushes').set({ ticketId: null }).where(isAmong(throttled)).execute();
}

const isAmong = (pushes: Push[]) => sql<boolean>`id = any(${pushes.map(({ id }) => id)})`;

async function forget(ctx: Context, pushes: Push[]): Promise<void> {
  if (pushes.length > 0) await ctx.db.deleteFrom('pushes').where(isAmong(pushes)).execute();
}
