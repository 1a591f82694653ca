import { Ajv } from 'ajv';
import { describe, expect, test } from 'vitest';
import { QUOTAS } from '../../src/platforms/amazon/client.ts';
import { amazon } from '../../src/platforms/amazon/index.ts';
import { MOST_SINGLE_CALLS } from '../../src/platforms/amazon/offers.ts';
import { connectorRig, SHIPMENT } from '../support/connector-rig.ts';
import { readSpec, specFiles } from './folder.ts';
import { recordedShop } from './shops.ts';

const FEED_SCHEMA = 'listings-feed-schema-v2.json';
const rig = await connectorRig('amazon', amazon);
const ajv = new Ajv({ strict: false, allErrors: true, validateFormats: false, validateSchema: false });

async function everyExchange() {
  const me = await recordedShop(rig, amazon);
  await amazon.test(me.shop);
  const [mug] = await me.publish([await me.draft({ sku: 'KUPA,1' })]);
  await me.update([mug, { price: 19_905n, stock: 7 }]);
  const many = await me.publish(await me.variants(Array.from({ length: MOST_SINGLE_CALLS + 1 }, (_, at) => `${at}`)));
  await me.update(...many.map((listing) => [listing, { price: 30_010n, stock: 3 }]));
  const number = await me.buy([{ barcode: mug.barcode, qty: 2 }]);
  await amazon.ship(me.shop, await untilListed(me, number), SHIPMENT);
  return me.exchanges;
}

async function untilListed(me, number) {
  for (let look = 0; look < 100; look++) {
    const parts = await me.partsOf(number);
    if (parts.length > 0) return parts;
    await me.shop.http.pause(amazon.pollMs.orders);
  }
  throw new Error('The order was never listed');
}

function problemsIn(schema, value) {
  const isValid = ajv.compile(schema);
  if (isValid(value)) return [];
  return isValid.errors.map(
    ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
  );
}

/** The models allow any further field, which would let a misspelt one pass. */
const closed = (definitions) =>
  Object.fromEntries(
    Object.entries(definitions).map(([name, schema]) => [
      name,
      schema.properties ? { additionalProperties: false, ...schema } : schema,
    ]),
  );

const operationsIn = ({ paths = {}, definitions }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method, definitions })),
  );

function queryProblems({ parameters = [] }, query = {}) {
  const known = parameters.filter((parameter) => parameter.in === 'query');
  const properties = Object.fromEntries(known.map(({ name, required: _, ...schema }) => [name, schema]));
  const required = known.filter((parameter) => parameter.required).map(({ name }) => name);
  const values = Object.entries(query).map(([name, value]) => [
    name,
    properties[name]?.type === 'array' ? value.split(',') : value,
  ]);
  return problemsIn({ properties, required, additionalProperties: false }, Object.fromEntries(values));
}

function checkExchange(operation, { request, reply }) {
  const against = (schema, value) => problemsIn({ ...schema, definitions: closed(operation.definitions) }, value);
  expect(request.method ?? 'GET').toBe(operation.method.toUpperCase());
  expect(new URL(request.url).pathname).toMatch(new RegExp(`^${operation.path.replace(/{\w+}/g, '[^/]+')}$`));
  expect(queryProblems(operation, request.query), 'query').toEqual([]);
  const body = operation.parameters?.find((parameter) => parameter.in === 'body');
  expect(body ? against(body.schema, request.json) : (request.json ?? []), 'body').toEqual([]);
  expect(Object.keys(operation.responses)).toContain(String(reply.status));
  const answer = operation.responses[reply.status].schema;
  if (answer) expect(against(answer, reply.json), "the simulator's reply").toEqual([]);
}

const exchanges = await everyExchange();
const files = specFiles('amazon');
const operations = files.flatMap((file) => operationsIn(readSpec('amazon', file)));

describe('amazon', () => {
  for (const name of Object.keys(QUOTAS)) {
    test(`${name}: address, query, body and the simulator's reply`, ({ skip }) => {
      const sent = exchanges.filter(({ request }) => request.quotas?.includes(name));
      expect(sent.length).toBeGreaterThan(0);
      const versions = operations.filter(({ operationId }) => operationId === name);
      skip(versions.length === 0, 'the folder has no model with this operation');
      const isOurs = ({ path }) => sent[0].request.url.includes(path.split('/{')[0]);
      for (const exchange of sent) checkExchange(versions.find(isOurs) ?? versions[0], exchange);
    });
  }

  test.for(['UPDATE', 'PATCH'])('a feed of %s messages', (operationType, { skip }) => {
    skip(!files.includes(FEED_SCHEMA), `the folder has no ${FEED_SCHEMA}`);
    const feeds = exchanges.flatMap(({ request }) =>
      request.method === 'PUT' && request.body ? JSON.parse(request.body) : [],
    );
    const feed = feeds.find(({ messages }) => messages[0].operationType === operationType);
    expect(problemsIn(readSpec('amazon', FEED_SCHEMA), feed)).toEqual([]);
  });
});
