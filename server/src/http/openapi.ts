import { API_PREFIX, ERROR_STATUSES, FIELD_PROBLEMS } from '@reseller/core';
import { type ListedRoute, routeList } from './route-list.ts';
import type { Shape } from './validation.ts';

const ERROR_SCHEMA = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string', enum: Object.keys(ERROR_STATUSES) },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string', enum: FIELD_PROBLEMS } },
      },
    },
  },
};

const json = (schema: unknown) => ({ content: { 'application/json': { schema } } });

function parametersOf(spec: ListedRoute) {
  const { properties = {}, required = [] } = (spec.query ?? {}) as Shape;
  const key = { name: 'Idempotency-Key', in: 'header', required: true, schema: { type: 'string', maxLength: 200 } };
  return [
    ...Object.entries(spec.params).map(([name, schema]) => ({ name, in: 'path', required: true, schema })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(spec.idempotent ? [key] : []),
  ];
}

function operationOf(spec: ListedRoute) {
  const { contentMediaType } = spec.reply as { contentMediaType?: string };
  const upload = { content: { 'application/octet-stream': {} }, description: `At most ${spec.uploadBytes} bytes` };
  return {
    summary: spec.summary,
    'x-access': spec.access,
    'x-per-minute': spec.perMinute,
    security: spec.access === 'public' ? [] : [{ bearer: [] }],
    parameters: parametersOf(spec),
    requestBody: spec.body ? { required: true, ...json(spec.body) } : spec.uploadBytes && upload,
    responses: {
      [spec.status ?? 200]: {
        description: 'Done',
        ...(contentMediaType ? { content: { [contentMediaType]: {} } } : json(spec.reply)),
      },
      default: { description: 'Refused', ...json({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const spec of routeList) paths[spec.path] = { ...paths[spec.path], [spec.method]: operationOf(spec) };
  return {
    openapi: '3.1.0',
    info: {
      title: 'Dropshipping Reseller',
      version: '1',
      description: 'Amounts and percentages are decimal text, such as "141.18"; `x-min` and `x-max` bound them.',
    },
    servers: [{ url: API_PREFIX }],
    paths,
    components: { schemas: { Error: ERROR_SCHEMA }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  };
}
