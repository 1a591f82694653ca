import type { BuyboxDecision, Minor } from '@reseller/core';

export interface BuyboxCheck {
  listingId: string;
  id: string;
  ourPrice: Minor;
  bestPrice: Minor | null;
  hasBuybox: boolean | null;
  newPrice: Minor | null;
  floor: Minor;
  decision: BuyboxDecision;
  checkedAt: Date;
}

declare module '../../infra/db.ts' {
  interface Tables {
    buyboxChecks: BuyboxCheck;
  }
}
