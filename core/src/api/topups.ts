import { LIMITS, TOP_UP_RANGE } from '../limits.ts';
import { toDecimal } from '../money.ts';
import * as s from './shapes.ts';

const topUpAmount = s.amountIn(toDecimal(TOP_UP_RANGE.min), toDecimal(TOP_UP_RANGE.max));
const status = s.oneOf(['pending', 'approved', 'rejected', 'paid', 'failed']);

const topUpFields = {
  id: s.id,
  method: s.oneOf(['transfer', 'card']),
  status,
  amount: s.amount,
  /** What reached the balance. */
  credited: s.nullable(s.amount),
  senderName: s.nullable(s.string),
  transferDate: s.nullable(s.day),
  hasReceipt: s.boolean(),
  /** Why it was rejected or failed. */
  reason: s.nullable(s.string),
  createdAt: s.moment,
};

const topUp = s.object(topUpFields);
const staffTopUp = s.object({ ...topUpFields, userId: s.id, username: s.string, reference: s.string });

export const topUpRoutes = {
  'GET /top-ups/methods': {
    summary: 'Read where to transfer money, and whether cards are taken',
    access: 'member',
    reply: s.object({
      transfer: s.nullable(s.object({ iban: s.string, accountName: s.string, reference: s.string })),
      card: s.oneOf(['available', 'unreachable', 'none']),
    }),
  },
  'GET /top-ups': {
    summary: 'List top-ups, newest first',
    access: 'member',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(topUp),
  },
  'GET /top-ups/{id}': { summary: 'Read a top-up', access: 'member', reply: topUp },
  'POST /top-ups/transfers': {
    summary: "Send a transfer notice. The body is the receipt's JPEG or PNG, so a notice never exists without one",
    access: 'member',
    query: s.object({ amount: topUpAmount, senderName: s.text(100), transferDate: s.day }),
    uploadBytes: LIMITS.imageBytes,
    reply: topUp,
    status: 201,
    idempotent: true,
    perMinute: 60,
  },
  'GET /top-ups/{id}/receipt': {
    summary: 'Fetch a receipt, as its owner or as staff',
    access: 'signedIn',
    reply: s.file('image/jpeg'),
  },
  'POST /top-ups/cards': {
    summary:
      'Start a card payment. `paymentUrl` opens in a browser sheet, which ends at `reseller://top-ups/{id}` on a phone',
    access: 'member',
    body: s.object({ amount: topUpAmount }),
    reply: s.object({ ...topUpFields, paymentUrl: s.string }),
    status: 201,
    idempotent: true,
    perMinute: 60,
  },
  'GET /admin/top-ups': {
    summary: "List everyone's transfer notices, newest first",
    access: 'staff',
    query: s.object({ status: s.optional(status), cursor: s.cursor }),
    reply: s.page(staffTopUp),
  },
  'POST /admin/top-ups/{id}/approve': {
    summary: 'Credit a transfer, once. `amount` is what the bank received, when it differs from the notice',
    access: 'staff',
    body: s.object({ amount: s.optional(topUpAmount) }),
    reply: staffTopUp,
  },
  'POST /admin/top-ups/{id}/reject': {
    summary: 'Reject a transfer notice',
    access: 'staff',
    body: s.object({ reason: s.text(300) }),
    reply: staffTopUp,
  },
} satisfies s.Routes;
