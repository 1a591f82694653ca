import { expect, vi } from 'vitest';

const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 20 });

let drafted = 0;

/** A barcode with a valid check digit, different for each `serial`. */
function ean13(serial) {
  const digits = `869${String(serial).padStart(9, '0')}`;
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return digits + ((10 - (sum % 10)) % 10);
}

/** The steps that every connector's test takes, for one shop. A step that learns a listing's ids merges them in. */
export function connectorStory(connector, shop) {
  function learnIds(listings, reports) {
    const bySku = new Map(listings.map((listing) => [listing.sku, listing]));
    for (const { sku, ids } of reports) if (ids) Object.assign(bySku.get(sku).ids, ids);
  }

  /** What the operator maps once: a category, its attributes and a brand, as this platform names them. */
  const mapping = (categoryName, brandName) =>
    shop.remember(`story mapping ${categoryName} ${brandName}`, async () => {
      const category = (await connector.categories?.(shop))?.find(({ name }) => name === categoryName);
      const brand = (await connector.brands?.(shop, brandName))?.find(({ name }) => name === brandName);
      const attributes = (category && (await connector.attributes?.(shop, category.id))) ?? [];
      return { value: { categoryId: category?.id ?? null, brandId: brand?.id ?? null, attributes }, ttlMs: 3_600_000 };
    });

  /** A new product that the platform takes. `categoryName` and `brandName` are the sandbox's; the rest overrides. */
  async function draft({ categoryName = 'Mutfak Gereçleri', brandName = 'Lodos', ...overrides } = {}) {
    const serial = ++drafted;
    const { categoryId, brandId, attributes } = await mapping(categoryName, brandName);
    const answers = { Renk: 'Beyaz', Menşei: 'TR', Marka: brandName, ...overrides.options };
    return {
      sku: `KUPA-${serial}`,
      barcode: ean13(serial),
      ids: {},
      price: 24_990n,
      stock: 25,
      modelCode: `MODEL-${serial}`,
      hasSiblings: false,
      title: `${brandName} Seramik Kupa 350 ml No ${serial}`,
      description: '<p>Bulaşık makinesinde yıkanabilen, el yapımı seramik kupa. Hediye kutusuyla gönderilir.</p>',
      options: {},
      brand: { name: brandName, id: brandId },
      category: { name: categoryName, id: categoryId },
      attributes: attributes
        .filter(({ required, name }) => required || name in answers)
        .map(({ id, name, values }) => {
          const value = answers[name] ?? values[0]?.name ?? 'Standart';
          return { id, name, value, valueId: values.find((known) => known.name === value)?.id ?? null };
        }),
      imageUrls: [`https://media.example.com/kupa-${serial}.jpg`],
      vatPct: 20,
      desi: 2,
      weightKg: 0.4,
      ...overrides,
    };
  }

  /** One product in several colours. */
  function variants(colours, overrides = {}) {
    const shared = { modelCode: `MODEL-${++drafted}`, hasSiblings: true, ...overrides };
    return Promise.all(colours.map((Renk) => draft({ ...shared, options: { Renk } })));
  }

  /** Follows a write to its end. Results come in the order of `listings`, undefined where the platform gave none. */
  async function settle(outcome, listings) {
    const results = new Map();
    const waiting = () => listings.filter(({ sku }) => !results.has(sku));
    let ticket: unknown;
    function take(step) {
      for (const result of step.results) results.set(result.sku, result);
      learnIds(listings, step.results);
      ticket = waiting().length > 0 ? step.ticket : undefined;
    }
    take(outcome);
    const deadline = Date.now() + 15_000;
    while (ticket) {
      if (Date.now() > deadline) throw new Error(`The batch never ended: ${JSON.stringify(ticket)}`);
      await shop.http.pause(connector.pollMs.batch);
      take(await connector.checkBatch(shop, ticket, waiting()));
    }
    return listings.map(({ sku }) => results.get(sku));
  }

  const create = async (drafts) => settle(await connector.createListings(shop, drafts), drafts);

  /** Takes `[listing, { price?, stock? }]` pairs. An accepted change is kept on its listing. */
  async function update(...changes) {
    const offers = changes.map(([{ sku, barcode, ids, price, stock }, change]) => ({
      ...{ sku, barcode, ids, price, stock, ...change },
      changed: { price: 'price' in change, stock: 'stock' in change },
      previousPrice: price,
    }));
    const results = await settle(await connector.updateOffers(shop, offers), offers);
    for (const [at, [listing, change]] of changes.entries()) {
      if (results[at]?.outcome === 'accepted') Object.assign(listing, change);
    }
    return results;
  }

  /** In the order of `listings`, undefined for one that the shop does not have. */
  async function readBack(listings) {
    const found = await connector.readListings(shop, listings);
    learnIds(listings, found);
    return listings.map(({ sku }) => found.find((remote) => remote.sku === sku));
  }

  /** Reads back until every listing is in that state, approving catalog matches on the way. */
  const untilState = (listings, state) =>
    eventually(async () => {
      const found = await readBack(listings);
      const matched = listings.filter((_, at) => found[at]?.state === 'needs_approval');
      if (matched.length > 0 && state !== 'needs_approval') await connector.approveMatches?.(shop, matched);
      expect(found).toMatchObject(listings.map(() => ({ state })));
      return found;
    });

  const untilLive = (listings) => untilState(listings, 'live');

  /** Creates these drafts, or one new product, and gives them back once they are on sale. */
  async function publish(drafts?) {
    const listings = drafts ?? [await draft()];
    expect(await create(listings)).toMatchObject(listings.map(() => ({ outcome: 'accepted' })));
    await untilLive(listings);
    return listings;
  }

  /** Every page of `readOrders`, as it came: repeats and unreadable orders included. */
  async function orders({ since = new Date(Date.now() - 3_600_000), open = [] } = {}) {
    return (await Array.fromAsync(connector.readOrders(shop, { since, open }))).flat();
  }

  /** The parts of one order, each once. */
  async function partsOf(orderNumber, query?) {
    const parts = (await orders(query)).filter((part) => part.orderNumber === orderNumber && !part.unreadable);
    return [...new Map(parts.map((part) => [part.id, part])).values()];
  }

  return { draft, variants, settle, create, update, readBack, untilState, untilLive, publish, orders, partsOf };
}
