import { ControlError, type SimulatedListing, type SimulatedOrder } from '@reseller/sandbox';
import type { Shop } from './market.ts';
import type { Scene } from './scene.ts';

export const listingsIn = async (shop: Shop) =>
  (await shop.control<{ items: SimulatedListing[] }>('GET', '/listings')).items;

export const salesIn = async (shop: Shop) => (await shop.control<{ items: SimulatedOrder[] }>('GET', '/orders')).items;

const anyShop = ({ market, random }: Pick<Scene, 'market' | 'random'>): Shop =>
  random.pick(random.pick(market.resellers).shops);

/** A platform refuses what has just sold out or shipped, and not every one can split a parcel. */
function unlessRefused(error: unknown): void {
  if (!(error instanceof ControlError)) throw error;
}

export async function buy(scene: Scene): Promise<void> {
  const { random } = scene;
  const shop = anyShop(scene);
  const lines = random
    .shuffle((await listingsIn(shop)).filter(({ stock }) => stock > 0))
    .slice(0, random.between(1, 2))
    .map(({ barcode, stock }) => ({ barcode, qty: random.between(1, Math.min(stock, 2)) }));
  if (lines.length > 0) await shop.control('POST', '/orders', { lines }).catch(unlessRefused);
}

/** Cancels a recent sale or one unit of it, or splits that unit into a parcel of its own. */
export async function changeSale(scene: Scene): Promise<void> {
  const { random } = scene;
  const shop = anyShop(scene);
  const open = (await salesIn(shop)).filter(({ status }) => status === 'ready' || status === 'accepted');
  if (open.length === 0) return;
  const { number, lines } = random.pick(open.slice(-5));
  const oneUnit = [{ barcode: random.pick(lines).barcode, qty: 1 }];
  const act = random.pick([
    { action: 'cancel' },
    { action: 'cancel', lines: oneUnit },
    { action: 'split', lines: oneUnit },
  ]);
  await shop.control('POST', `/orders/${number}`, act).catch(unlessRefused);
}
