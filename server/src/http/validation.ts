import { ApiError, DECIMAL_PATTERN, type FieldProblem, isDay, toMinor } from '@reseller/core';
import { normalizePhone } from '@reseller/core/phone';
import Joi from 'joi';
import { UUID_PATTERN } from '../infra/cursor.ts';

/** The part of JSON Schema that the routes in core are written in. */
export interface Shape {
  type?: string;
  format?: string;
  enum?: string[];
  anyOf?: Shape[];
  items?: Shape;
  properties?: Record<string, Shape>;
  required?: string[];
  additionalProperties?: Shape;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  minItems?: number;
  maxItems?: number;
  maxProperties?: number;
  'x-min'?: string;
  'x-max'?: string;
}

const refuse = (helpers: Joi.CustomHelpers, problem: FieldProblem, why: string) =>
  helpers.message({ custom: `{{#label}} ${why}` }, { problem });

/** Postgres stores neither a NUL nor half a surrogate pair. */
const storableText = Joi.string().custom((value: string, helpers) =>
  value.isWellFormed() && !value.includes('\0')
    ? value
    : refuse(helpers, 'invalid', 'holds a character that is not text'),
);

function decimal({ 'x-min': min = '0', 'x-max': max = '0' }: Shape): Joi.Schema {
  return Joi.any().custom((value: unknown, helpers) => {
    if (typeof value !== 'string' || !DECIMAL_PATTERN.test(value)) {
      return refuse(
        helpers,
        'invalid_amount',
        'must be decimal text with a dot and at most two decimals, such as "199.90"',
      );
    }
    if (toMinor(value) < toMinor(min)) return refuse(helpers, 'too_small', `must be at least ${min}`);
    return toMinor(value) > toMinor(max) ? refuse(helpers, 'too_large', `must be at most ${max}`) : value;
  });
}

function text(shape: Shape): Joi.Schema {
  if (shape.enum) return Joi.string().valid(...shape.enum);
  const sized = storableText.min(shape.minLength ?? 1).max(shape.maxLength ?? 100);
  switch (shape.format) {
    case 'amount':
    case 'percent':
      return decimal(shape);
    case 'uuid':
      return Joi.string().custom((value: string, helpers) =>
        UUID_PATTERN.test(value) ? value.toLowerCase() : refuse(helpers, 'invalid', 'must be an id'),
      );
    case 'date':
      return Joi.string().custom((value: string, helpers) =>
        isDay(value) ? value : refuse(helpers, 'invalid_date', 'must be a day, such as 2027-01-31'),
      );
    case 'phone':
      return sized.custom(
        (value: string, helpers) => normalizePhone(value) ?? refuse(helpers, 'invalid_phone', 'must be a phone number'),
      );
    case 'email':
      return sized.trim().email({ tlds: false });
    case 'password':
      return sized;
    default:
      return sized.trim();
  }
}

function object(shape: Shape, isText: boolean): Joi.Schema {
  if (shape.additionalProperties) {
    const values = toJoi(shape.additionalProperties, isText);
    return Joi.object()
      .pattern(storableText.max(100), values)
      .max(shape.maxProperties ?? 100);
  }
  const keys = Object.entries(shape.properties ?? {}).map(([name, property]) => {
    const schema = isText ? toJoi(property, isText).empty('') : toJoi(property, isText);
    return [name, shape.required?.includes(name) ? schema.required() : schema];
  });
  return Joi.object(Object.fromEntries(keys));
}

function list(shape: Shape, isText: boolean): Joi.Schema {
  const sized = Joi.array()
    .min(shape.minItems ?? 0)
    .max(shape.maxItems ?? 100);
  // Length comes first, so that an oversized list is refused without its items being read.
  return sized.when(Joi.array().min((shape.maxItems ?? 100) + 1), {
    otherwise: Joi.array().items(toJoi(shape.items ?? {}, isText)),
  });
}

/** `isText` is for queries, where numbers and booleans arrive spelled out. */
function toJoi(shape: Shape, isText: boolean): Joi.Schema {
  if (shape.anyOf?.[0]) return toJoi(shape.anyOf[0], isText).allow(null);
  const bounded = () =>
    Joi.number()
      .min(shape.minimum ?? 0)
      .max(shape.maximum ?? 0)
      .strict(!isText);
  switch (shape.type) {
    case 'object':
      return object(shape, isText);
    case 'array':
      return list(shape, isText);
    case 'integer':
      return bounded().integer();
    case 'number':
      return bounded();
    case 'boolean':
      return Joi.boolean().strict(!isText);
    default:
      return text(shape);
  }
}

const PROBLEMS: Record<string, FieldProblem> = {
  'any.required': 'required',
  'string.empty': 'required',
  'array.min': 'required',
  'object.unknown': 'unexpected',
  'string.min': 'too_short',
  'string.max': 'too_long',
  'array.max': 'too_long',
  'object.max': 'too_long',
  'number.min': 'too_small',
  'number.max': 'too_large',
};
const MOST_PROBLEMS = 20;

/** Compiles a shape to a check that answers the cleaned value, or refuses it naming each wrong field. */
export function validator(shape: Shape, source: 'body' | 'query' | 'path'): (value: unknown) => unknown {
  const schema = toJoi(shape, source !== 'body')
    .required()
    .label(source)
    .prefs({ abortEarly: false });
  return (value) => {
    const result = schema.validate(value);
    if (!result.error) return result.value;
    const details = result.error.details.slice(0, MOST_PROBLEMS);
    const fields = details
      .toReversed()
      .map(({ path, type, context }) => [path.join('.') || source, context?.problem ?? PROBLEMS[type] ?? 'invalid']);
    throw new ApiError('invalid_input', details.map(({ message }) => message).join('; '), Object.fromEntries(fields));
  };
}
