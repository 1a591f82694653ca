import type { Day, Minor } from '@reseller/core';
import type { Generated } from 'kysely';

declare module '../../infra/db.ts' {
  interface Tables {
    topUps: {
      id: string;
      userId: string;
      requestKey: string;
      requestHash: string;
      method: 'transfer' | 'card';
      status: 'pending' | 'approved' | 'rejected' | 'paid' | 'failed';
      amount: Minor;
      credited: Minor | null;
      reason: string | null;
      senderName: string | null;
      transferDate: Day | null;
      paymentRef: string | null;
      paymentId: string | null;
      paymentUrl: string | null;
      startedOnPhone: Generated<boolean>;
      nextCheckAt: Date | null;
      createdAt: Date;
    };
  }
}
