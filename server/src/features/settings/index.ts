import type { ReplyOf } from '@reseller/core/api';
import type { Context } from '../../infra/context.ts';
import type { Json } from '../../infra/db.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    settings: { name: string; value: Json<unknown> };
  }
}

export type Settings = ReplyOf<'GET /admin/settings'>;

const DEFAULTS: Settings = {
  iban: '',
  accountName: '',
  defaultCommissionPct: '15',
  defaultBrand: 'Markasız',
  defaultShippingCost: '0.00',
  holdHours: 72,
  stockBuffer: 0,
  lowStockAt: 5,
};

export async function getSettings(ctx: Context): Promise<Settings> {
  const rows = await ctx.db.selectFrom('settings').selectAll().execute();
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
}
