const ACCOUNT = {
  id: 'account-1',
  username: 'ayse',
  email: 'ayse@example.com',
  role: 'reseller',
  currency: 'TRY',
  locale: 'en-GB',
  notifyOrders: true,
  notifyAnnouncements: true,
  hasSecondFactor: false,
};

export const SESSION = { token: 'token-1', sessionId: 'session-1', user: ACCOUNT };

export const refuse = (code, fields?) => Response.json({ error: { code, message: code, fields } }, { status: 400 });

/**
 * Stands in for the network, for what only a phone can show; the browser tests meet the real server.
 * `routes` answers by method and path, and anything else is not found.
 */
export function fakeServer(routes = {}) {
  const server = {
    routes: { 'POST /sessions': () => SESSION, 'GET /me': () => ACCOUNT, ...routes },
    calls: [],
    sockets: [],
    callsTo: (route) => server.calls.filter((call) => call.route === route),
    announce: (event) => server.sockets.at(-1).onmessage({ data: JSON.stringify(event) }),
  };
  globalThis.fetch = async (url, { method, headers, body }) => {
    const route = `${method} ${url.replace(/^.*\/api\/v1|\?.*$/g, '')}`;
    const query = Object.fromEntries(new URL(url).searchParams);
    const call = { route, query, headers, body: typeof body === 'string' ? JSON.parse(body) : body };
    server.calls.push(call);
    const reply = (await server.routes[route]?.(call)) ?? refuse('not_found');
    return reply instanceof Response ? reply : Response.json(reply);
  };
  globalThis.WebSocket = class {
    constructor() {
      server.sockets.push(this);
    }
    close() {}
  };
  return server;
}
