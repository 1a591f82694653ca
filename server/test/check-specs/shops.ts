import { connectorStory } from '../support/connector-story.ts';

/** A new shop on a simulator, with every request and its reply kept in `exchanges`. */
export async function recordedShop(rig, connector) {
  const seller = await rig.seller();
  const exchanges = [];
  const { http } = seller.shop;
  async function send(request) {
    const reply = await http.send(request);
    // As the wire carries it: without undefined fields, and safe from later changes.
    exchanges.push({ request: JSON.parse(JSON.stringify(request)), reply });
    return reply;
  }
  const shop = { ...seller.shop, http: { ...http, send } };
  return { ...seller, ...connectorStory(connector, shop), shop, exchanges };
}

/**
 * A shop that reaches no host. A request gets the body of the first route whose name is part of its address.
 * A body may be a function of the request; one with a `statusCode` or a numeric `status` is sent with that status.
 */
export function cannedShop(connector, routes) {
  async function send(request) {
    const route = Object.keys(routes).find((name) => request.url.includes(name));
    if (!route) throw new Error(`No reply is canned for ${request.url}`);
    const json = typeof routes[route] === 'function' ? routes[route](request) : routes[route];
    const status = [json.statusCode, json.status].find(Number.isInteger) ?? 200;
    const text = JSON.stringify(json);
    return { status, ok: status < 300, headers: {}, bytes: Buffer.from(text), text, json };
  }
  return {
    keys: Object.fromEntries(connector.keyFields.map(({ name }) => [name, '1'])),
    http: { send, pause: async () => {} },
    remember: async (_name, load) => (await load()).value,
    forget() {},
  };
}

export async function ordersIn(connector, shop, open = []) {
  const pages = await Array.fromAsync(connector.readOrders(shop, { since: new Date(0), open }));
  return [...new Map(pages.flat().map((part) => [part.id, part])).values()];
}

export const kurus = (lira) => BigInt(Math.round(lira * 100));
