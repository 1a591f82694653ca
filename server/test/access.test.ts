import { SIGNED_OUT_CLOSE_CODE, today } from '@reseller/core';
import jwt from 'jsonwebtoken';
import { expect, test } from 'vitest';
import { routeList } from '../src/http/route-list.ts';
import { openSocket } from './support/client.ts';
import { resellerWithEverything, send } from './support/every-resource.ts';
import { editVariant } from './support/selling.ts';
import { sendTransferNotice } from './support/top-ups.ts';
import { eventually, startWorld } from './support/world.ts';

const world = await startWorld();
const { reseller: owner, shop, product, ids } = await resellerWithEverything(world);
const [stranger, customer, revoked, disabled] = [
  await world.reseller(),
  await world.customer(),
  await world.reseller(),
  await world.reseller(),
];
await revoked.api('DELETE /sessions/{id}', { params: { id: revoked.sessionId } });
await world.staff.api('PATCH /admin/users/{id}', { params: { id: disabled.id }, body: { status: 'disabled' } });

/** Stated here a second time, by address, so that a wrong `access` in the contract cannot pass. */
const RULES = [
  [/^(POST \/sessions|GET \/(health|openapi\.json|images\/.*))$/, ['nobody', 'customer', 'reseller', 'staff']],
  [/ \/admin\/| \/me\/second-factor$/, ['staff']],
  [/ \/(integrations|store|publish-jobs|publish-checks|listings|buybox|reports)\b|\/terms$/, ['reseller']],
  [/ \/(sessions|me|categories|products)\b|^GET \/announcements|\/receipt$/, ['customer', 'reseller', 'staff']],
  [
    / \/(dashboard|statement|orders|top-ups|favorites|announcements|notifications|device-token)\b/,
    ['customer', 'reseller'],
  ],
];

/** Whose row a member's route names. `null` is one that every member may use. */
const OWNED = [
  [/ \/sessions\//, ids.session],
  [/ \/orders\//, ids.shippedOrder],
  [/ \/top-ups\//, ids.topUp],
  [/ \/publish-jobs\//, ids.job],
  [/ \/buybox\//, ids.listing],
  [/ \/(products|favorites|store|announcements|images)\//, null],
];

const ruleOf = (rules, route) => rules.find(([pattern]) => pattern.test(route))?.[1];

function call({ method, path, body }, token, id = crypto.randomUUID(), json = { unexpected: true }) {
  const filled = path.replace('{platform}', 'idefix').replace(/\{\w+\}/g, id);
  return send(world.url, method.toUpperCase(), filled, { token, body: body && JSON.stringify(json) });
}

test.each(routeList)('$route admits exactly those that its rule names', async (spec) => {
  const allowed = ruleOf(RULES, spec.route);
  expect(allowed, 'Add a rule for this route').toBeDefined();
  const callers = { nobody: undefined, customer: customer.token, reseller: stranger.token, staff: world.staff.token };
  for (const [who, token] of Object.entries(callers)) {
    const { status, error } = await call(spec, token);
    if (!allowed.includes(who)) expect(error.code, who).toBe(token ? 'forbidden' : 'not_signed_in');
    else
      expect([401, 403, 500].includes(status) || error?.message === 'No such route', `${who} got ${status}`).toBe(
        false,
      );
  }
  if (allowed.includes('nobody')) return;
  expect((await call(spec, revoked.token)).error.code).toBe('session_ended');
  expect((await call(spec, disabled.token)).error.code).toBe('account_disabled');
});

const namingARow = routeList.filter(({ path }) => /\{(id|\w+Id)\}/.test(path) && !path.startsWith('/admin'));

test.each(namingARow)("$route does not show or touch another member's row", async (spec) => {
  const id = ruleOf(OWNED, spec.route);
  expect(id, 'Say whose row this route names').not.toBeUndefined();
  if (id === null) return;
  const body = { reason: 'Mine now' };
  expect((await call(spec, stranger.token, id, body)).error?.code).toBe('not_found');
  expect((await call(spec, owner.token, id, body)).status).not.toBe(404);
});

test("no list shows a member another's rows", async () => {
  const secrets = [owner.id, ids.order, ids.shippedOrder, ids.topUp, ids.job, ids.listing, owner.sessionId];
  const lists = routeList.filter(({ method, path }) => method === 'get' && !/\{|^\/admin/.test(path));
  const read = async ({ token }) => {
    const replies = lists.map(({ path, query }) =>
      send(world.url, 'GET', query?.properties.from ? `${path}?from=${today()}&to=${today()}` : path, { token }),
    );
    const text = (await Promise.all(replies)).map((reply) => reply.text).join();
    return secrets.filter((secret) => text.includes(secret));
  };
  expect([await read(owner), await read(stranger), await read(customer)]).toEqual([secrets, [], []]);
});

test('a forged, unsigned or expired token is refused', async () => {
  const claims = { sid: owner.sessionId };
  const tokens = [
    jwt.sign(claims, 'a guess', { expiresIn: 60 }),
    jwt.sign(claims, '', { algorithm: 'none', expiresIn: 60 }),
    jwt.sign(claims, world.ctx.signingKey, { expiresIn: -1 }),
  ];
  for (const token of tokens) expect((await send(world.url, 'GET', '/me', { token })).error.code).toBe('not_signed_in');
});

test('each socket topic reaches its owner alone, and announcements reach every member', async () => {
  for (const [token, reason] of [
    ['', 'not_signed_in'],
    [revoked.token, 'session_ended'],
    [disabled.token, 'account_disabled'],
  ]) {
    const { closed, events } = await openSocket(world.url, token);
    expect([await closed, events]).toEqual([{ code: SIGNED_OUT_CLOSE_CODE, reason }, []]);
  }
  const sockets = await Promise.all([owner, stranger, customer].map((member) => member.socket()));
  const topicsOf = ({ events }) => [...new Set(events.map(({ type }) => type))].sort();
  await world.moveOrder(await owner.order(product), 'preparing');
  await sendTransferNotice(owner);
  await editVariant(world, product, { stock: 3 });
  await shop.publish([product], 'update');
  await shop.setRule({ value: '5' });
  const own = ['integration', 'job', 'listing', 'notification', 'order', 'ready', 'topup', 'wallet'];
  await eventually(() => expect(topicsOf(sockets[0])).toEqual(own));
  expect(sockets.slice(1).map(topicsOf)).toEqual([['ready'], ['ready']]);

  await world.staff.api('POST /admin/announcements', { body: { title: 'Kargo', body: 'Bugün erken çıkıyor' } });
  await eventually(() => sockets.map((socket) => expect(topicsOf(socket)).toContain('announcement')));
});
