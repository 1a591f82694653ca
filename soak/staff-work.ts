import { toDecimal } from '@reseller/core';
import { unless } from './client.ts';
import type { Variant } from './market.ts';
import type { Scene } from './scene.ts';

const NEXT_STATUS = { new: 'preparing', preparing: 'shipped', shipped: 'delivered' } as const;

export async function moveOrder({ market, receipts, random }: Scene): Promise<void> {
  const from = random.pick(['new', 'new', 'preparing', 'shipped'] as const);
  const { items } = await market.staff.api('GET /admin/orders', { query: { status: from } });
  if (items.length === 0) return;
  const { id, number } = random.pick(items);
  const status = NEXT_STATUS[from];
  const body = { status, ...(status === 'shipped' && { carrier: 'Aras Kargo', trackingNo: `73300${number}` }) };
  const moved = await market.staff
    .api('POST /admin/orders/{id}/status', { params: { id }, body })
    .catch(unless('move_not_allowed'));
  if (moved) receipts.moves.push({ orderId: id, status });
}

export async function editCost({ market, random, alone }: Scene): Promise<void> {
  const variant = random.pick(market.variants);
  const cost = BigInt(random.between(80_00, 140_00));
  await alone(variant.id, async () => {
    const body = { resellerPrice: toDecimal(cost) };
    await market.staff.api('PATCH /admin/variants/{id}', { params: { id: variant.id }, body });
    variant.cost = cost;
  });
}

export async function editStock(scene: Scene): Promise<void> {
  const { market, random, alone } = scene;
  const variant = random.pick(market.variants);
  if (!variant.isScarce) return alone(variant.id, () => receiveGoods(scene, variant, random.between(1, 40)));
  const body = { stock: random.between(0, 9) };
  await market.staff.api('PATCH /admin/variants/{id}', { params: { id: variant.id }, body });
}

/** Adding to a count cannot safely be sent twice, so it carries a mark, the customer price, that tells if it landed. */
async function receiveGoods({ market: { staff } }: Scene, variant: Variant, qty: number): Promise<void> {
  const params = { id: variant.id };
  // An empty edit reads under the row's lock, and so waits for a commit that is still under way.
  const read = () => staff.api('PATCH /admin/variants/{id}', { params, body: {} });
  const { stock } = await read();
  const customerPrice = `${variant.received + qty}.00`;
  const body = { stock: stock + qty, expectedStock: stock, customerPrice };
  const reply = await staff
    .attempt((api) => api('PATCH /admin/variants/{id}', { params, body }))
    .catch(unless('stock_changed'));
  if ((reply ?? (await read())).customerPrice === customerPrice) variant.received += qty;
}
