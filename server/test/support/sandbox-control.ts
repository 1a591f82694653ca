/** The sandbox's control routes for one new seller on one platform. */
export async function newSeller(sandboxUrl, platform, options = {}) {
  async function call(method, path, body?) {
    const response = await fetch(`${sandboxUrl}/control/${platform}${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const reply = await response.json();
    if (!response.ok) throw new Error(`${method} ${path}: ${reply.error.message}`);
    return reply;
  }
  const { id, keys } = await call('POST', '/sellers', options);
  const base = `/sellers/${id}`;
  const listings = async () => (await call('GET', `${base}/listings`)).items;
  const orders = async () => (await call('GET', `${base}/orders`)).items;
  return {
    id,
    keys,
    platform,
    call,
    listings,
    orders,
    listing: async (barcode) => (await listings()).find((listing) => listing.barcode === barcode),
    order: async (number) => (await orders()).find((order) => order.number === number),
    editListing: (barcode, edit) => call('PATCH', `${base}/listings/${barcode}`, edit),
    buy: async (lines, rest = {}) => (await call('POST', `${base}/orders`, { lines, ...rest })).number,
    act: (number, action, lines?) => call('POST', `${base}/orders/${number}`, { action, lines }),
    fault: (kind, rest = {}) => call('POST', `${base}/faults`, { kind, ...rest }),
    clearFaults: () => call('DELETE', `${base}/faults`),
    revokeKeys: () => call('DELETE', `${base}/keys`),
    calls: () => call('GET', `${base}/calls`),
  };
}
