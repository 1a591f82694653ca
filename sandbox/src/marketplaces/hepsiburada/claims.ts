import { type } from 'arktype';
import { type Request, Router } from 'express';
import { type Clock, QUEUE_DELAY_MS } from '../../clock.ts';
import { queryNumber } from '../common/http.ts';
import { istanbulTime } from '../common/istanbul-time.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { readOr } from '../common/reading.ts';
import { omsRefusal, route } from './gate.ts';
import { limitOf, queryDate } from './order-feeds.ts';
import { invalid } from './packing.ts';
import type { Claim, Seller } from './state.ts';

const knownStatus = type(
  "'NewRequest' | 'AwaitingPreApproval' | 'AwaitingAction' | 'InDispute' | 'Accepted' | 'Rejected' | 'Refunded' | 'Cancelled' | undefined",
);
const acceptance = type({ FinalizedWith: "'Refund' | 'Change'" });

export function claimRoutes(clock: Clock): Router {
  /** The parcel takes one queue delay to reach the seller. */
  function statusOf({ acceptedAt, createdAt }: Claim): string {
    if (acceptedAt) return 'Accepted';
    return clock.hasPassed(createdAt, QUEUE_DELAY_MS) ? 'AwaitingAction' : 'NewRequest';
  }

  function claimView(claim: Claim) {
    const { id, number, line, qty, acceptedAt } = claim;
    const total = toLira(line.price * BigInt(qty));
    return {
      id,
      number,
      status: statusOf(claim),
      claimType: 'Return',
      claimDate: istanbulTime(claim.createdAt),
      orderNumber: line.order.number,
      sku: line.hbSku,
      quantity: qty,
      explanation: 'Beğenmedim',
      priceAmount: toLira(line.price),
      totalPriceAmount: total,
      refundAmount: acceptedAt ? total : 0,
      refundDate: acceptedAt && istanbulTime(acceptedAt),
      lineItemId: line.id,
      MerchantSku: line.merchantSku,
    };
  }

  function list(seller: Seller, req: Request) {
    const status = readOr(knownStatus, req.params.status, () => invalid('Wrong Claim Status'));
    const [begin = 0, end = Infinity] = [queryDate(req, 'beginDate'), queryDate(req, 'endDate')];
    const claims = seller.claims
      .values()
      .filter((claim) => claim.createdAt >= begin && claim.createdAt <= end && (!status || statusOf(claim) === status));
    return sliceOf(claims, queryNumber(req, 'offset') ?? 0, limitOf(req, 100)).map(claimView);
  }

  function accept(seller: Seller, req: Request): void {
    readOr(acceptance, req.body, invalid);
    const claim = seller.claims.get(String(req.params.number));
    if (!claim) throw omsRefusal(404, 'ClaimNotFound', `cannot find claim ${req.params.number}`);
    if (statusOf(claim) !== 'AwaitingAction') throw invalid(`claim is ${statusOf(claim)}`);
    claim.acceptedAt = clock.now();
  }

  return Router()
    .get('/claims/merchantid/:merchantId{/status/:status}', route(list))
    .post('/claims/number/:number/accept', route(accept));
}
