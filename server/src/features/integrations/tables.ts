import type { Bps, Minor, PlatformId, PriceRuleText } from '@reseller/core';
import type { Generated, Selectable } from 'kysely';
import type { Json, JsonWithDefault, Tables } from '../../infra/db.ts';
import type { Booking } from './quota-plan.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    integrations: {
      id: Generated<string>;
      userId: string;
      platform: PlatformId;
      shopId: string;
      claimed: Generated<boolean>;
      keysVersion: Generated<number>;
      status: Generated<'untested' | 'ok' | 'failed'>;
      commissionBps: Bps | null;
      parcelFee: Minor | null;
      cargoCost: Minor | null;
      stockCap: number;
      priceRule: Json<PriceRuleText>;
      lastError: string | null;
      lastTestAt: Date | null;
      lastSyncAt: Date | null;
      syncingSince: Date | null;
      removingSince: Date | null;
      removedAt: Date | null;
      createdAt: Generated<Date>;
    };
    integrationKeys: { integrationId: string; sealed: Buffer };
    quotaBookings: { name: string; bookings: JsonWithDefault<Booking[]> };
  }
}

export type Integration = Selectable<Tables['integrations']>;
