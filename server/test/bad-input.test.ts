import { today } from '@reseller/core';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { auditBooks } from '../src/features/audit/index.ts';
import { resellerWithEverything, send } from './support/every-resource.ts';
import { receiptPhoto } from './support/top-ups.ts';
import { startWorld } from './support/world.ts';

const world = await startWorld();
const { reseller, ids } = await resellerWithEverything(world);
const bystander = await world.reseller({ balance: '100' });
const { paths } = await world.anonymous('GET /openapi.json');
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, path, method: method.toUpperCase() })),
);

const AWKWARD_TEXT = [
  "'; drop table orders; --",
  '%_\\',
  '<script>',
  '=1+1',
  '\0',
  '\ud800',
  '__proto__',
  'constructor',
  'İı',
  "a:* & !'",
  '1e400',
  ' ',
  '{{count}}',
  '../..',
];
const junk = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT, null, -1, 2 ** 53, 'x'.repeat(40_000)),
  fc.jsonValue({ maxDepth: 2 }),
);

function textLike({ format, minLength = 0, maxLength = 40, ...schema }) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (format === 'uuid') return fc.constantFrom(...Object.values(ids), bystander.id, crypto.randomUUID());
  if (format === 'date') return fc.constantFrom(today(), '1900-01-01', '2999-12-31', '2027-02-28');
  if (format === 'phone') return fc.constant('0532 123 45 67');
  if (format === 'email') return fc.emailAddress();
  if ('x-min' in schema) return fc.constantFrom(schema['x-min'], schema['x-max'], '0.01', '15', '49.90');
  const longest = 'ş'.repeat(maxLength);
  return fc.oneof(
    fc.constantFrom(...AWKWARD_TEXT, longest),
    fc.string({ unit: 'grapheme', minLength, maxLength: Math.min(maxLength, 20) }),
  );
}

/** Mostly what the schema asks for, at its edges, so that requests get past validation; now and then anything. */
const valueLike = (schema) => fc.oneof({ arbitrary: fitting(schema), weight: 24 }, { arbitrary: junk, weight: 1 });

function fitting(schema) {
  if (schema.anyOf) return fc.oneof(fitting(schema.anyOf[0]), fc.constant(null));
  if (schema.additionalProperties)
    return fc.dictionary(textLike({}), valueLike(schema.additionalProperties), { maxKeys: 3 });
  if (schema.type === 'array')
    return fc.array(valueLike(schema.items), { minLength: schema.minItems ?? 0, maxLength: 3 });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'string') return textLike(schema);
  if (schema.type !== 'object') return fc.constantFrom(schema.minimum, schema.maximum, 1);
  const fields = Object.entries(schema.properties).map(([name, field]) => [name, valueLike(field)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

function parametersIn(place, { parameters }) {
  const wanted = parameters.filter((parameter) => parameter.in === place);
  const properties = Object.fromEntries(wanted.map(({ name, schema }) => [name, schema]));
  return fitting({
    type: 'object',
    properties,
    required: wanted.filter(({ required }) => required).map(({ name }) => name),
  });
}

const photo = await receiptPhoto();
const uploads = fc.oneof(
  fc.uint8Array(),
  fc.constantFrom(photo, photo.subarray(0, 90), 'sku,name\n"', '<a><b></a>', 'PK\x03\x04'),
);

function bodiesOf({ requestBody }) {
  const schema = requestBody?.content['application/json']?.schema;
  if (!schema) return requestBody ? uploads : fc.constant(undefined);
  return fc.oneof(
    { arbitrary: valueLike(schema).map((value) => JSON.stringify(value)), weight: 20 },
    { arbitrary: fc.string(), weight: 1 },
  );
}

const inAddress = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 400));

// Those that remove things go last, so that the others have something to work on.
const inOrder = operations.toSorted((a, b) => Number(a.method === 'DELETE') - Number(b.method === 'DELETE'));

test.each(inOrder)(
  '$method $path answers any input with a result or a refusal that names its cause',
  async (operation) => {
    const { token } = operation['x-access'] === 'staff' ? world.staff : reseller;
    const request = fc.record({
      params: parametersIn('path', operation),
      query: parametersIn('query', operation),
      body: bodiesOf(operation),
    });
    const property = fc.asyncProperty(request, async ({ params, query, body }) => {
      const path = operation.path.replace(/\{(\w+)\}/g, (_, name) => inAddress(params[name]));
      const search = Object.entries(query).map(([name, value]) => `${name}=${inAddress(value)}`);
      const { error, text } = await send(world.url, operation.method, `${path}?${search.join('&')}`, { token, body });
      expect(['internal', 'unavailable', 'session_ended'], text).not.toContain(error?.code);
      if (error?.code === 'invalid_input') expect(Object.keys(error.fields)).not.toEqual([]);
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 20270106),
      numRuns: Number(process.env.RUNS ?? 30),
      endOnFailure: true,
    });
  },
);

test('the books are in order after all of that', async () => {
  expect(await auditBooks(world.ctx)).toEqual([]);
});
