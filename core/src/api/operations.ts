import * as s from './shapes.ts';

const settingFields = {
  /** Both are empty until the operator sets them, and members then see no transfer option. */
  iban: s.text(42, 0),
  accountName: s.text(100, 0),
  defaultCommissionPct: s.commissionPct,
  /** For products that have none of their own. */
  defaultBrand: s.text(100),
  defaultShippingCost: s.charge,
  /** How long an order may wait for balance. */
  holdHours: s.integer(1, 720),
  /** Units of each variant that are never offered on a marketplace. */
  stockBuffer: s.integer(0, 1000),
  lowStockAt: s.integer(0, 10_000),
};

const settings = s.object(settingFields);

export const operationRoutes = {
  'GET /health': {
    summary: 'Say whether the server and its database answer',
    access: 'public',
    reply: s.object({ status: s.oneOf(['ok']) }),
  },
  'GET /openapi.json': { summary: 'Read this document', access: 'public', reply: s.file('application/json') },
  'GET /admin/settings': { summary: 'Read the settings', access: 'staff', reply: settings },
  'PATCH /admin/settings': { summary: 'Change settings', access: 'staff', body: s.partial(settings), reply: settings },
  'GET /admin/today': {
    summary: 'Count what needs doing, up to 1000 of each kind',
    access: 'staff',
    reply: s.object({
      toPack: s.count,
      dueToday: s.count,
      transfers: s.count,
      returns: s.count,
      flaggedOrders: s.count,
      unreadableOrders: s.count,
      failingConnections: s.count,
      lowStock: s.count,
      heldImports: s.count,
    }),
  },
  'GET /admin/log': {
    summary:
      'List what staff did, newest first. `outcome` is `ok` or an error code; null if the server stopped meanwhile',
    access: 'staff',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(
      s.object({
        id: s.id,
        username: s.string,
        /** A route of this document, such as `POST /admin/users`. */
        action: s.string,
        /** Its parameters and body as JSON, without passwords. */
        input: s.string,
        /** What it acted on, as that is called today: a username, a name, a SKU or up to ten order numbers. */
        subjects: s.list(s.string),
        outcome: s.nullable(s.string),
        at: s.moment,
      }),
    ),
  },
} satisfies s.Routes;
