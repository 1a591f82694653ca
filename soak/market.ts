import { type Minor, PLATFORM_IDS, type PlatformId, toDecimal } from '@reseller/core';
import { callControl, drawReceipt } from '@reseller/sandbox';
import { mapByName } from '../server/src/features/mappings/index.ts';
import { createMember } from '../server/src/features/members/index.ts';
import type { Context } from '../server/src/infra/context.ts';
import type { Client } from './client.ts';
import type { Size } from './plans.ts';

const PASSWORD = 'a soak of the server';
const ATTRIBUTE_FALLBACKS = { Renk: 'Beyaz', Menşei: 'TR', Beden: 'Standart' };
const DESCRIPTION = 'Bulaşık makinesinde yıkanabilen, el yapımı seramik kupa. Hediye kutusuyla gönderilir.';

/** Every shop sells on these terms, so that the checks can work out a floor by themselves. */
export const TERMS = { commissionPct: 15n, parcelFee: 5_00n, cargoCost: 20_00n };

// The fields that change hold what the server last acknowledged.

export interface Variant {
  id: string;
  productId: string;
  barcode: string;
  cost: Minor;
  /** A scarce variant keeps selling out. A plentiful one never does, so each of its units can be accounted for. */
  isScarce: boolean;
  received: number;
}

export interface Shop {
  platform: PlatformId;
  stockCap: number;
  /** Calls a control route of this shop in the sandbox. */
  control<Reply>(method: string, path: string, body?: object): Promise<Reply>;
}

export interface Reseller extends Client {
  id: string;
  shops: Shop[];
  /** By product. */
  salePrices: Map<string, Minor>;
}

export interface Market {
  staff: Client;
  resellers: Reseller[];
  variants: Variant[];
  picture: Blob;
}

interface Setting {
  ctx: Context;
  sandboxUrl: string;
  clientWith(token?: string): Client;
}

async function signUp({ ctx, clientWith }: Setting, login: string, role: 'staff' | 'reseller') {
  const { id } = await createMember(ctx, { username: login, email: `${login}@example.com`, password: PASSWORD, role });
  const body = { login, password: PASSWORD, deviceName: 'Soak', platform: 'web' } as const;
  const { token } = await clientWith().api('POST /sessions', { body });
  return { id, ...clientWith(token) };
}

async function openShop({ sandboxUrl }: Setting, { api }: Client, platform: PlatformId, stockCap: number) {
  const sellers = `/${platform}/sellers`;
  const { id, keys } = await callControl<{ id: string; keys: Record<string, string> }>(sandboxUrl, 'POST', sellers);
  const params = { platform };
  const fees = { parcelFee: toDecimal(TERMS.parcelFee), cargoCost: toDecimal(TERMS.cargoCost) };
  const body = { keys, stockCap, commissionPct: String(TERMS.commissionPct), ...fees };
  await api('PUT /integrations/{platform}', { params, body });
  await api('POST /integrations/{platform}/test', { params });
  const control: Shop['control'] = (method, path, input) =>
    callControl(sandboxUrl, method, `${sellers}/${id}${path}`, input);
  return { platform, stockCap, control };
}

async function addProduct({ api }: Client, categoryId: string, picture: Blob, serial: number): Promise<Variant[]> {
  const [cost, isScarce] = [100_00n, serial % 2 === 0];
  const received = isScarce ? 5 : 5000;
  const colours = serial % 3 === 0 ? ['Beyaz', 'Siyah'] : ['Beyaz'];
  const variants = colours.map((Renk) => ({
    sku: `KUPA-${serial}-${Renk}`,
    options: { Renk },
    resellerPrice: toDecimal(cost),
    stock: received,
  }));
  const details = { name: `Seramik Kupa ${serial}`, brand: 'Lodos', description: DESCRIPTION, shippingCost: '10.00' };
  const product = await api('POST /admin/products', { body: { ...details, categoryId, variants } });
  await api('POST /admin/products/{id}/images', { params: { id: product.id }, upload: picture });
  return product.variants.map(({ id, barcode }) => ({ id, productId: product.id, barcode, cost, isScarce, received }));
}

/** Staff, a mapped catalog, and resellers who have priced it and have a shop on every platform. Nothing is listed yet. */
export async function openMarket(setting: Setting, size: Size): Promise<Market> {
  const staff = await signUp(setting, 'staff', 'staff');
  const picture = new Blob([await drawReceipt()]);
  const bank = { iban: 'TR33 0006 1005 1978 6457 8413 26', accountName: 'Örnek Depo' };
  await staff.api('PATCH /admin/settings', { body: bank });
  const category = await staff.api('POST /admin/categories', { body: { name: 'Mutfak Gereçleri' } });
  const products = await Array.fromAsync({ length: size.products }, (_, serial) =>
    addProduct(staff, category.id, picture, serial),
  );
  const variants = products.flat();

  const resellers = await Array.fromAsync({ length: size.resellers }, async (_, serial): Promise<Reseller> => {
    const member = await signUp(setting, `reseller${serial}`, 'reseller');
    // Under the high cap every sale changes an offer. Under the low one, only those of scarce goods do.
    const stockCap = serial === 0 ? 9000 : 20;
    const shops = await Promise.all(PLATFORM_IDS.map((platform) => openShop(setting, member, platform, stockCap)));
    const salePrices = new Map(variants.map(({ productId }) => [productId, 200_00n]));
    for (const [productId, price] of salePrices) {
      await member.api('PUT /store/{productId}', { params: { productId }, body: { salePrice: toDecimal(price) } });
    }
    return { ...member, shops, salePrices };
  });
  for (const platform of PLATFORM_IDS) await mapByName(setting.ctx, platform, ATTRIBUTE_FALLBACKS);
  return { staff, resellers, variants, picture };
}
