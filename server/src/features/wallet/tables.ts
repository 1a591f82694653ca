import type { Minor } from '@reseller/core';
import type { Generated } from 'kysely';

export type EntryType = 'topup' | 'order_debit' | 'refund' | 'adjustment';

declare module '../../infra/db.ts' {
  interface Tables {
    wallets: {
      userId: string;
      balance: Generated<Minor>;
      lastPosition: Generated<number>;
      lastEntryAt: Generated<Date>;
    };
    ledgerEntries: {
      userId: string;
      position: number;
      id: string;
      type: EntryType;
      amount: Minor;
      balanceAfter: Minor;
      cause: string;
      ref: string;
      orderId: string | null;
      at: Date;
    };
  }
}
