import { expect, test } from 'vitest';
import { QUEUE_DELAY_MS, REVIEW_DELAY_MS } from '../../clock.ts';
import { openShop } from '../common/testing.ts';

const BARCODE = '8690000000012';
const UPSERT = `mutation ($input: ProductSetInput!) { productSet(identifier: { handle: "kupa" }, input: $input) {
  product { id variants(first: 5) { nodes { id inventoryItem { id } } } } userErrors { code } } }`;

async function openStore() {
  const shop = await openShop('shopify');
  const { shopDomain, clientId, clientSecret } = shop.keys;
  const askToken = (client_secret) =>
    shop.send('POST', `${shopDomain}/admin/oauth/access_token`, {
      grant_type: 'client_credentials',
      client_id: clientId,
      client_secret,
    });
  const headers = { 'x-shopify-access-token': (await askToken(clientSecret)).body.access_token };
  const ask = async (query, variables) =>
    (await shop.send('POST', `${shopDomain}/admin/api/2026-10/graphql.json`, { query, variables }, headers)).body;
  const { data } = await ask('{ locations(first: 1) { nodes { id } } publications(first: 5) { nodes { id } } }');
  const locationId = data.locations.nodes[0].id;
  async function upsert(colours, title = 'Kupa') {
    const variants = colours.map((name, index) => ({
      optionValues: [{ optionName: 'Renk', name }],
      barcode: index === 0 ? BARCODE : name,
      price: '199.90',
      inventoryItem: { tracked: true },
      inventoryQuantities: [{ locationId, name: 'available', quantity: 5 }],
    }));
    const productOptions = [{ name: 'Renk', values: colours.map((name) => ({ name })) }];
    const files = [{ originalSource: 'https://img.example/kupa.jpg' }];
    return (await ask(UPSERT, { input: { handle: 'kupa', title, productOptions, variants, files } })).data.productSet;
  }
  const publish = ({ id }) =>
    ask('mutation ($id: ID!, $to: [PublicationInput!]!) { publishablePublish(id: $id, input: $to) { __typename } }', {
      id,
      to: data.publications.nodes.map((publication) => ({ publicationId: publication.id })),
    });
  const listings = async () => (await shop.control('GET', 'listings')).body.items;
  return { ...shop, askToken, ask, locationId, upsert, publish, listings };
}

test('wrong secrets, wrong fields, missing scopes and old tokens are refused', async () => {
  await using shop = await openStore();
  expect((await shop.askToken('wrong')).text).toContain('Oauth error invalid_request');
  expect((await shop.ask('{ shop { currency } }')).errors[0].message).toContain('currency');
  await shop.control('PUT', 'switches', { currency: 'USD', scopes: ['write_products'] });
  expect((await shop.ask('{ shop { currencyCode } }')).data.shop.currencyCode).toBe('USD');
  expect((await shop.ask('{ orders(first: 1) { nodes { id } } }')).errors[0].extensions.code).toBe('ACCESS_DENIED');
  await shop.advance(86_400_000);
  expect((await shop.ask('{ shop { name } }')).errors).toContain('Invalid API key');
});

test('a query is refused above 1000 points, and throttled once the bucket is spent', async () => {
  await using shop = await openStore();
  const wide = await shop.ask('{ orders(first: 50) { nodes { lineItems(first: 50) { nodes { id } } } } }');
  expect(wide.errors[0].extensions.code).toBe('MAX_COST_EXCEEDED');
  const hundred = Array.from({ length: 100 }, (_, i) => `m${i}: publishablePublish(id: "x", input: []) { __typename }`);
  const answers = await Promise.all([1, 2, 3, 4].map(() => shop.ask(`mutation { ${hundred.join(' ')} }`)));
  expect(answers.flatMap(({ errors = [] }) => errors.map(({ message }) => message))).toContain('Throttled');
});

test('a product sells only once published, loses the variants left out, and its images fail later', async () => {
  await using shop = await openStore();
  expect((await shop.upsert(['Mavi'], 'Yasaklı kupa')).userErrors).toEqual([{ code: 'INVALID_PRODUCT' }]);
  await shop.control('PUT', 'switches', { brokenImages: true });
  const { product } = await shop.upsert(['Mavi', 'Gri']);
  expect(await shop.listings()).toEqual([]);
  await shop.publish(product);
  await shop.upsert(['Mavi']);
  await shop.advance(REVIEW_DELAY_MS);
  const { data } = await shop.ask(
    'query ($ids: [ID!]!) { nodes(ids: $ids) { ... on ProductVariant { product { media(first: 1) { nodes { status } } } } } }',
    { ids: product.variants.nodes.map(({ id }) => id) },
  );
  expect(data.nodes).toEqual([{ product: { media: { nodes: [{ status: 'FAILED' }] } } }, null]);
});

test('stock needs a key and a compared quantity, and a repeated key applies nothing', async () => {
  await using shop = await openStore();
  const { product } = await shop.upsert(['Mavi']);
  await shop.publish(product);
  const item = { inventoryItemId: product.variants.nodes[0].inventoryItem.id, locationId: shop.locationId };
  const set = async (key, change) => {
    const directive = key ? `@idempotent(key: "${key}")` : '';
    const { errors, data } = await shop.ask(
      `mutation ($input: InventorySetQuantitiesInput!) {
        stock: inventorySetQuantities(input: $input) ${directive} { userErrors { code } } }`,
      { input: { name: 'available', reason: 'correction', quantities: [{ ...item, ...change }] } },
    );
    return errors?.[0].extensions.code ?? data.stock.userErrors[0]?.code ?? 'ok';
  };
  const to = (quantity, changeFromQuantity = null) => ({ quantity, changeFromQuantity });
  expect(await set('', to(9))).toBe('BAD_REQUEST');
  expect(await set('a', { quantity: 9 })).toBe('INVALID_FIELD_ARGUMENTS');
  expect(await set('b', to(9, 4))).toBe('CHANGE_FROM_QUANTITY_STALE');
  expect([await set('c', to(9)), await set('d', to(0)), await set('c', to(9))]).toEqual(['ok', 'ok', 'ok']);
  expect(await set('c', to(8))).toBe('IDEMPOTENCY_KEY_PARAMETER_MISMATCH');
  expect(await shop.listings()).toMatchObject([{ stock: 0 }]);
});

test('a mixed order ships line by line, a cancellation takes time, and an address needs approval', async () => {
  await using shop = await openStore();
  await shop.publish((await shop.upsert(['Mavi'])).product);
  const lines = [
    { barcode: BARCODE, qty: 2 },
    { barcode: 'own', qty: 1, foreign: true },
  ];
  for (const _ of [1, 2]) await shop.control('POST', 'orders', { lines });
  const page = async (after) => {
    const query = `query ($after: String) { orders(first: 1, after: $after) { pageInfo { endCursor } nodes { id
      displayFulfillmentStatus fulfillmentOrders(first: 1) { nodes { id lineItems(first: 1) { nodes { id } } } } } } }`;
    return (await shop.ask(query, { after })).data.orders;
  };
  const first = await page();
  const second = await page(first.pageInfo.endCursor);
  const [{ id, lineItems }] = first.nodes[0].fulfillmentOrders.nodes;
  const ship = async () => {
    const ours = { fulfillmentOrderId: id, fulfillmentOrderLineItems: [{ id: lineItems.nodes[0].id, quantity: 2 }] };
    const query = 'mutation ($f: FulfillmentInput!) { fulfillmentCreate(fulfillment: $f) { userErrors { message } } }';
    const { data } = await shop.ask(query, {
      f: { trackingInfo: { number: '123' }, lineItemsByFulfillmentOrder: [ours] },
    });
    return data.fulfillmentCreate.userErrors.length;
  };
  expect([await ship(), await ship()]).toEqual([0, 1]);
  expect((await page()).nodes[0].displayFulfillmentStatus).toBe('PARTIALLY_FULFILLED');

  await shop.ask(
    `mutation { orderCancel(orderId: "${second.nodes[0].id}", reason: OTHER, restock: true) { job { id } } }`,
  );
  expect(await shop.listings()).toMatchObject([{ stock: 1 }]);
  await shop.advance(QUEUE_DELAY_MS);
  expect(await shop.listings()).toMatchObject([{ stock: 3 }]);
  const { items } = (await shop.control('GET', 'orders')).body;
  expect(items).toMatchObject([{ trackingNo: '123' }, { status: 'cancelled' }]);

  await shop.control('PUT', 'switches', { customerDataLevel: 1 });
  expect(await shop.ask('{ orders(first: 1) { nodes { shippingAddress { address1 city } } } }')).toMatchObject({
    data: { orders: { nodes: [{ shippingAddress: { address1: null, city: expect.any(String) } }] } },
    errors: [{ message: expect.stringContaining('address1') }],
  });
});

test('a bulk operation runs an uploaded file later, with a result for each line', async () => {
  await using shop = await openStore();
  const staged = await shop.ask(`mutation { stagedUploadsCreate(input: [{ resource: BULK_MUTATION_VARIABLES,
    filename: "v.jsonl", mimeType: "text/jsonl" }]) { stagedTargets { url parameters { value } } } }`);
  const [{ url, parameters }] = staged.data.stagedUploadsCreate.stagedTargets;
  const lines = ['Kupa', ''].map((title) => JSON.stringify({ input: { handle: 'kupa', title } }));
  const form = new FormData();
  form.set('key', parameters[0].value);
  form.set('file', new Blob([lines.join('\n')]));
  await fetch(url.replace('https:/', shop.url), { method: 'POST', body: form });
  const started = await shop.ask(
    `mutation ($m: String!, $path: String!) {
      run: bulkOperationRunMutation(mutation: $m, stagedUploadPath: $path) { bulkOperation { id } } }`,
    { m: UPSERT, path: parameters[0].value },
  );
  await shop.advance(QUEUE_DELAY_MS);
  const { data } = await shop.ask(`{ bulkOperation(id: "${started.data.run.bulkOperation.id}") { url } }`);
  const { text } = await shop.send('GET', data.bulkOperation.url.replace('https://', ''));
  const results = text.trim().split('\n');
  expect(results.map((line) => JSON.parse(line).data.productSet.userErrors.length)).toEqual([0, 1]);
});
