import * as s from './shapes.ts';

export const orderSyncRoutes = {
  'GET /admin/orders/{id}/label': {
    summary: "Fetch the marketplace's own cargo label, as ZPL or PDF, where it has one",
    access: 'staff',
    reply: s.file('application/octet-stream'),
  },
  'GET /admin/unreadable-orders': {
    summary: 'List marketplace orders that could not be read',
    access: 'staff',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(
      s.object({
        id: s.id,
        username: s.string,
        platform: s.platform,
        platformNumber: s.nullable(s.string),
        problem: s.string,
        at: s.moment,
      }),
    ),
  },
  'DELETE /admin/unreadable-orders/{id}': { summary: 'Mark one as dealt with', access: 'staff', reply: s.nothing },
} satisfies s.Routes;
