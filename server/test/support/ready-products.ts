import sharp from 'sharp';

export const FALLBACKS = { Renk: 'Beyaz', Menşei: 'TR', Beden: 'Standart' };

const picture = sharp({ create: { width: 60, height: 60, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

export const addPicture = async ({ staff }, { id }) =>
  staff.api('POST /admin/products/{id}/images', { params: { id }, upload: new Blob([await picture]) });

/** Maps a category as staff would, taking each suggestion. Its name must be like one of the sandbox's. */
export async function mapCategory({ staff }, platform, categoryId, fallbacks = FALLBACKS) {
  const read = (list, query) => staff.api(`GET /admin/mappings/{platform}/${list}`, { params: { platform }, query });
  const [remote] = (await read('remote-categories', { categoryId })).items;
  const { items } = await read('remote-attributes', { categoryId, remoteId: remote.id });
  const attributes = items.map(({ id, name }) => ({ id, source: name, fallback: fallbacks[name] ?? null }));
  await staff.api('PUT /admin/mappings/{platform}/categories/{categoryId}', {
    params: { platform, categoryId },
    body: { remote, attributes },
  });
}

export async function mapBrand({ staff }, platform, brand) {
  const params = { platform };
  const { items } = await staff.api('GET /admin/mappings/{platform}/remote-brands', { params, query: { q: brand } });
  await staff.api('PUT /admin/mappings/{platform}/brands', { params, body: { brand, remote: items[0] } });
}

const mappedIn = new WeakMap();

/**
 * A product with a picture, whose category and brand are mapped on these platforms. Some reseller must have working
 * keys for each. `fields` are those of `world.product`.
 */
export async function readyProduct(world, platforms = ['trendyol'], fields = {}) {
  const description = 'Bulaşık makinesinde yıkanabilen, el yapımı seramik kupa. Hediye kutusuyla gönderilir.';
  const product = await addPicture(world, await world.product({ brand: 'Lodos', description, ...fields }));
  const { categoryId } = product;
  const brand = product.brand ?? 'Markasız';
  if (!mappedIn.has(world)) mappedIn.set(world, new Map());
  const mapped = mappedIn.get(world);

  async function map(platform) {
    const needs = (await world.staff.api('GET /admin/mappings')).items.find((item) => item.platform === platform);
    if (needs.needsCategory) await mapCategory(world, platform, categoryId);
    if (needs.needsBrand) await mapBrand(world, platform, brand);
  }
  for (const platform of platforms) {
    const key = `${platform} ${categoryId} ${brand}`;
    if (!mapped.has(key)) mapped.set(key, map(platform));
    await mapped.get(key);
  }
  return product;
}
