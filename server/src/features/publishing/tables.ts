import type { PlatformId } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';

export type Selection = BodyOf<'POST /publish-jobs'>;
export type Mode = Selection['mode'];

/** The products of one job on one connection. */
export interface Part {
  integrationId: string;
  platform: PlatformId;
  productIds: string[];
}

declare module '../../infra/db.ts' {
  interface Tables {
    publishJobs: { id: string; userId: string; mode: Mode; createdAt: Date };
  }
}
