import { type } from 'arktype';
import { type Request, Router } from 'express';
import { type Clock, QUEUE_DELAY_MS } from '../../clock.ts';
import { queryNumber, queryText } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import type { Claim, PackageLine } from '../common/packages.ts';
import { pageOf } from '../common/paging.ts';
import { badRequest, type Gate, pagingOf, readBody, refusal } from './gate.ts';
import { wireNumber } from './package-view.ts';
import type { Seller } from './state.ts';

const ACCEPTS_ITSELF_MS = QUEUE_DELAY_MS + 48 * 3_600_000;
const approval = type({ claimLineItemIdList: 'string[] > 0' });

export const isAccepted = (claim: Claim, clock: Clock): boolean =>
  claim.acceptedAt !== null || clock.hasPassed(claim.createdAt, ACCEPTS_ITSELF_MS);

/** The parcel takes one queue delay to reach the seller. */
function statusOf(claim: Claim, clock: Clock) {
  if (isAccepted(claim, clock)) return 'Accepted';
  return clock.hasPassed(claim.createdAt, QUEUE_DELAY_MS) ? 'WaitingInAction' : 'Created';
}

const publicIdOf = ({ id }: Claim) => `c1a10000-0000-4000-8000-${String(id).padStart(12, '0')}`;
const claimOf = (seller: Seller, publicId: string) => seller.store.claims.get(Number(publicId.slice(-12)));
const itemIdsOf = (claim: Claim, line: PackageLine) =>
  Array.from({ length: line.qty }, (_, unit) => `${claim.id}-${line.lineId}-${unit + 1}`);

function claimView(claim: Claim, clock: Clock) {
  const status = statusOf(claim, clock);
  const ageAtLastChange = { Created: 0, WaitingInAction: QUEUE_DELAY_MS, Accepted: ACCEPTS_ITSELF_MS }[status];
  return {
    claimId: publicIdOf(claim),
    orderNumber: claim.parcel.orderNumber,
    orderOutboundPackageId: claim.parcel.id,
    orderShipmentPackageId: 4_400_000_000 + claim.id,
    claimDate: claim.createdAt,
    lastModifiedDate: claim.acceptedAt ?? Math.floor(claim.createdAt + clock.scaled(ageAtLastChange)),
    cargoTrackingNumber: wireNumber(`733${String(claim.id).padStart(17, '0')}`),
    items: claim.lines.map((line) => ({
      orderLine: { id: line.lineId, barcode: line.barcode, price: toLira(line.salePrice), vatRate: line.vatRate },
      claimItems: itemIdsOf(claim, line).map((id, unit) => ({
        id,
        orderLineItemId: unit + 1,
        claimItemStatus: { name: status },
        customerNote: '',
        customerClaimItemReason: { id: '451', name: 'Diğer', code: 'OTHER' },
        resolved: status === 'Accepted',
        autoAccepted: status === 'Accepted' && claim.acceptedAt === null,
        acceptedBySeller: claim.acceptedAt !== null,
      })),
    })),
  };
}

export function claimRoutes(clock: Clock, gate: Gate): Router {
  function matching({ store }: Seller, req: Request): Claim[] {
    const [number, status] = [queryText(req, 'orderNumber'), queryText(req, 'claimItemStatus')];
    const [start = 0, end = Infinity] = [queryNumber(req, 'startDate'), queryNumber(req, 'endDate')];
    return (number ? (store.orders.get(number)?.claims ?? []) : [...store.claims.values()]).filter(
      (claim) => claim.createdAt >= start && claim.createdAt <= end && (!status || statusOf(claim, clock) === status),
    );
  }

  function list(seller: Seller, req: Request) {
    const { page, size } = pagingOf(req, 200);
    const ids = queryText(req, 'claimIds')?.split(',');
    const { content, ...totals } = pageOf(
      ids?.flatMap((id) => claimOf(seller, id) ?? []) ?? matching(seller, req),
      page,
      size,
    );
    return {
      ...totals,
      page,
      size,
      ...(content.length > 0 && { content: content.map((one) => claimView(one, clock)) }),
    };
  }

  function approve(seller: Seller, req: Request): void {
    const claim = claimOf(seller, String(req.params.claimId));
    if (!claim) throw refusal(404, 'claim.not.found', 'İade talebi bulunamadı');
    const itemIds = new Set(claim.lines.flatMap((line) => itemIdsOf(claim, line)));
    if (!itemIds.isSupersetOf(new Set(readBody(approval, req).claimLineItemIdList)))
      throw badRequest('İade kalemi bulunamadı');
    if (statusOf(claim, clock) !== 'WaitingInAction') throw badRequest('İade aksiyon bekleyen statüde değil');
    claim.acceptedAt = clock.now();
  }

  return Router()
    .get('/order/sellers/:sellerId/claims', gate.seller('claimRead', list))
    .put('/order/sellers/:sellerId/claims/:claimId/items/approve', gate.seller('claimApprove', approve));
}
