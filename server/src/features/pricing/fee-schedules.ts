import { type CargoTariff, dayOf, type FeeSchedule, type PlatformId, toDecimal, toMinor } from '@reseller/core';
import { CHORES, type Context, type Job, type Tx, transaction } from '../../infra/context.ts';
import { connectors } from '../../platforms/index.ts';
import { noteOfferChange } from '../offer-changes/index.ts';

const twoDecimals = (amount: string) => toDecimal(toMinor(amount));

/** The rates are looked up smallest first, in whatever order staff typed them. */
const tidyTariff = ({ priceBands, desiRates }: CargoTariff): CargoTariff => ({
  priceBands: priceBands
    .map((band) => ({ ...band, belowPrice: twoDecimals(band.belowPrice), cost: twoDecimals(band.cost) }))
    .sort((a, b) => Number(a.belowPrice) - Number(b.belowPrice) || a.maxDesi - b.maxDesi),
  desiRates: desiRates
    .map((rate) => ({ ...rate, cost: twoDecimals(rate.cost) }))
    .sort((a, b) => a.upToDesi - b.upToDesi),
});

const tidy = (schedule: FeeSchedule): FeeSchedule => ({
  ...schedule,
  parcelFee: twoDecimals(schedule.parcelFee),
  cargo: schedule.cargo && tidyTariff(schedule.cargo),
});

/** Newest first: the operator's own, and the connector's unless one of theirs starts on the same day. */
export async function listFeeSchedules(ctx: Context, platform: PlatformId): Promise<FeeSchedule[]> {
  const rows = await ctx.db.selectFrom('feeSchedules').select('schedule').where('platform', '=', platform).execute();
  const schedules = [connectors[platform].fees, ...rows.map((row) => row.schedule)];
  const byDay = new Map(schedules.map((schedule) => [schedule.validFrom, tidy(schedule)]));
  return [...byDay.values()].sort((a, b) => b.validFrom.localeCompare(a.validFrom));
}

export async function feesInForce(ctx: Context, platform: PlatformId): Promise<FeeSchedule> {
  const today = dayOf(ctx.now());
  const schedules = await listFeeSchedules(ctx, platform);
  return schedules.find(({ validFrom }) => validFrom <= today) ?? connectors[platform].fees;
}

async function repriceForDueSchedules(tx: Tx): Promise<void> {
  const due = await tx.db
    .updateTable('feeSchedules')
    .set({ applied: true })
    .where('applied', '=', false)
    .where('validFrom', '<=', dayOf(tx.now()))
    .returning('platform')
    .execute();
  for (const { platform } of due) noteOfferChange(tx, { platform });
}

export function saveFeeSchedule(ctx: Context, platform: PlatformId, schedule: FeeSchedule): Promise<void> {
  const row = { platform, validFrom: schedule.validFrom, schedule: JSON.stringify(schedule), applied: false };
  return transaction(ctx, async (tx) => {
    await tx.db
      .insertInto('feeSchedules')
      .values(row)
      .onConflict((conflict) => conflict.columns(['platform', 'validFrom']).doUpdateSet(row))
      .execute();
    await repriceForDueSchedules(tx);
  });
}

export const applyDueFees: Job = {
  name: 'apply-due-fees',
  lane: CHORES,
  everyMs: ({ sandbox }) => (sandbox ? 2000 : 30_000),
  run: (ctx) => transaction(ctx, repriceForDueSchedules),
};
