import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  buildClientSchema,
  getOperationAST,
  getVariableValues,
  NoDeprecatedCustomRule,
  parse,
  specifiedRules,
  validate,
} from 'graphql';
import { describe, expect, test } from 'vitest';
import { shopify } from '../../src/platforms/shopify/index.ts';
import { connectorRig, SHIPMENT } from '../support/connector-rig.ts';
import { readSpec, specFiles } from './folder.ts';
import { recordedShop } from './shops.ts';

const SOURCE = join(import.meta.dirname, '../../src/platforms/shopify');
const rig = await connectorRig('shopify', shopify);

async function everyRequest() {
  const me = await recordedShop(rig, shopify);
  await shopify.test(me.shop);
  const [blue, red] = await me.variants(['Mavi', 'Kırmızı']);
  await me.publish([blue, await me.draft()]);
  await me.publish([red]);
  await me.readBack([{ ...red, ids: {} }]);
  await me.update([blue, { price: 19_905n, stock: 7 }], [red, { stock: 0 }]);
  const lines = [{ barcode: blue.barcode, qty: 1 }];
  const [sent, unwanted] = [await me.buy(lines), await me.buy(lines)];
  await shopify.ship(me.shop, await me.partsOf(sent), SHIPMENT);
  await shopify.cancel(me.shop, await me.partsOf(unwanted));
  await me.act(sent, 'return', lines);
  await shopify.readReturns(me.shop, new Date(0));
  return me.exchanges.flatMap(({ request }) => (request.url.endsWith('/graphql.json') ? request.json : []));
}

/** A document made by repeating one field has no name, and goes by that field's. */
function nameOf({ query }) {
  const { name, selectionSet } = getOperationAST(parse(query));
  return (name ?? selectionSet.selections[0].name).value;
}

function problemsIn(schema, { query, variables = {} }) {
  const document = parse(query);
  const errors = validate(schema, document, [...specifiedRules, NoDeprecatedCustomRule]);
  const values = getVariableValues(schema, getOperationAST(document).variableDefinitions ?? [], variables);
  return [...errors, ...(values.errors ?? [])].map(({ message }) => message);
}

const requestsByName = Map.groupBy(await everyRequest(), nameOf);

test("every document in Shopify's connector was sent", () => {
  const source = readdirSync(SOURCE)
    .filter((name) => !name.endsWith('.test.ts'))
    .map((name) => readFileSync(join(SOURCE, name), 'utf8'));
  const written = source.join().matchAll(/['`](?:query|mutation) (\w+)|field: ['`](\w+)\(/g);
  expect(new Set(requestsByName.keys())).toEqual(new Set(written.map(([, name, field]) => name ?? field)));
});

if (specFiles('shopify').length === 0) test('shopify', ({ skip }) => skip('the folder has no schema'));

for (const file of specFiles('shopify')) {
  describe(`shopify/${file}`, () => {
    // Shopify's schema breaks a rule on deprecation that this library holds schemas to. Documents are still checked.
    const schema = buildClientSchema(readSpec('shopify', file).data, { assumeValid: true });
    for (const [name, requests] of requestsByName) {
      test(`${name} and its variables`, () => {
        expect(requests.flatMap((request) => problemsIn(schema, request))).toEqual([]);
      });
    }
  });
}
