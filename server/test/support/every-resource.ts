import { openShop } from './selling.ts';
import { sendTransferNotice } from './top-ups.ts';

/** A reseller who owns one of everything that a route can name, and the ids of what everyone shares. */
export async function resellerWithEverything(world) {
  const shop = await openShop(world, 'trendyol', { balance: '5000' });
  const { reseller } = shop;
  const product = await shop.sell({ stock: 500 });
  const order = await reseller.order(product);
  const shipped = await reseller.order(product);
  await world.moveOrder(shipped, 'preparing', 'shipped');
  const { returns } = await reseller.api('POST /orders/{id}/returns', {
    params: { id: shipped.id },
    body: { reason: 'Kırık' },
  });
  const announcement = await world.staff.api('POST /admin/announcements', {
    body: { title: 'Sayım', body: 'Cumartesi' },
  });
  const ids = {
    session: (await world.signIn(reseller.username)).sessionId,
    order: order.id,
    shippedOrder: shipped.id,
    return: returns[0].id,
    topUp: (await sendTransferNotice(reseller)).id,
    job: (await reseller.api('GET /publish-jobs')).items[0].id,
    listing: (await shop.listings())[0].id,
    product: product.id,
    variant: product.variants[0].id,
    category: product.categoryId,
    image: product.images[0].id,
    announcement: announcement.id,
  };
  return { shop, reseller, product, ids };
}

/** Sends exactly this, with no client to tidy it. */
export async function send(url, method, path, { token = undefined, body = undefined, headers = {} } = {}) {
  const response = await fetch(`${url}/api/v1${path}`, {
    method,
    headers: { 'idempotency-key': crypto.randomUUID(), ...(token && { authorization: `Bearer ${token}` }), ...headers },
    body,
    duplex: 'half',
  });
  const text = await response.text();
  return {
    status: response.status,
    text,
    error: response.ok ? undefined : JSON.parse(text).error,
    headers: response.headers,
  };
}
