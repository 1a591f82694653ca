import { fold } from '@reseller/core';
import { api } from '../../api/index.ts';

/** Only whole codes count: the search also finds beginnings, and a near miss would ship the wrong parcel. */
export async function ordersWithCode(typed: string) {
  const plain = (code: string) => fold(code).replace(/^#/, '');
  const { items } = await api('GET /admin/orders', { query: { q: typed } });
  return items.filter((order) =>
    [order.number, order.platformNumber, order.trackingNo].some((code) => code && plain(code) === plain(typed)),
  );
}
