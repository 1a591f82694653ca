import { type Bps, type FeeSchedule, toPercent } from '@reseller/core';

/** n11 takes these from every sale, on top of the commission that it states. Only an order line gives their rates. */
export const USUAL_FEES = { marketingBps: 120, marketplaceBps: 80 };
const TYPICAL_COMMISSION_BPS = 1500;

/** Everything that n11 keeps of a price, which is what floors and profits must allow for. */
export const withFees = (commissionBps: Bps, { marketingBps, marketplaceBps } = USUAL_FEES): Bps =>
  commissionBps + marketingBps + marketplaceBps;

export const fees: FeeSchedule = {
  validFrom: '2026-01-01',
  commissionPct: toPercent(withFees(TYPICAL_COMMISSION_BPS)),
  parcelFee: '0',
  withholdingPct: '1',
  cargo: null,
};
