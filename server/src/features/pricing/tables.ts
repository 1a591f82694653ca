import type { Day, FeeSchedule, PlatformId } from '@reseller/core';
import type { Generated } from 'kysely';
import type { Json } from '../../infra/db.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    feeSchedules: { platform: PlatformId; validFrom: Day; schedule: Json<FeeSchedule>; applied: Generated<boolean> };
  }
}
