import { dayOf, monthOf, type PlatformId, toDecimal } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import type { SignedInUser } from '../../http/handlers.ts';
import { type Context, rowOf } from '../../infra/context.ts';
import { latestAnnouncements } from '../announcements/index.ts';
import { countUnread } from '../notifications/index.ts';
import { waitingTotals } from '../orders/index.ts';
import { netProfit } from '../reports/index.ts';
import { latestTransactions } from '../statement/index.ts';

type Dashboard = ReplyOf<'GET /dashboard'>;

const TRANSACTIONS_SHOWN = 5;
const ANNOUNCEMENTS_SHOWN = 3;

export async function readDashboard(ctx: Context, user: SignedInUser): Promise<Dashboard> {
  const [transactions, waiting, announcements, unreadNotifications, selling] = await Promise.all([
    latestTransactions(ctx, user.id, TRANSACTIONS_SHOWN),
    waitingTotals(ctx, user.id),
    latestAnnouncements(ctx, user.id, ANNOUNCEMENTS_SHOWN),
    countUnread(ctx, user.id),
    user.role === 'reseller' ? readSelling(ctx, user.id) : {},
  ]);
  return {
    // From the newest entry, so that the balance always agrees with the list beneath it.
    balance: transactions[0]?.balanceAfter ?? toDecimal(0n),
    awaitingTotal: toDecimal(waiting.total),
    awaitingCount: waiting.count,
    topUpNeeded: toDecimal(waiting.topUpNeeded),
    transactions,
    announcements,
    unreadNotifications,
    ...selling,
  };
}

async function readSelling(ctx: Context, userId: string) {
  const [monthProfit, { failingPlatforms, ...firstSteps }] = await Promise.all([
    netProfit(ctx, userId, monthOf(dayOf(ctx.now()))),
    rowOf(
      ctx,
      sql<Required<Dashboard>['firstSteps'] & { failingPlatforms: PlatformId[] }>`
        with connected as (
          select id, platform, status from integrations where user_id = ${userId} and removed_at is null
        )
        select exists (select from store_items where user_id = ${userId}) as has_store_item,
          exists (select from connected where status = 'ok') as has_connection,
          exists (select from connected c, lateral (select from listings where integration_id = c.id limit 1) l) as has_listing,
          array(select platform from connected where status = 'failed' order by platform) as failing_platforms`,
    ),
  ]);
  return { monthProfit: toDecimal(monthProfit), firstSteps, failingPlatforms };
}
