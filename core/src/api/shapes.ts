import Type, { type TProperties, type TSchema } from 'typebox';
import { PLATFORM_IDS } from '../platforms.ts';

export const { Object: object, Optional: optional, Boolean: boolean, Partial: partial } = Type;

export const oneOf = <const Values extends readonly string[]>(values: Values) =>
  Type.Unsafe<Values[number]>({ type: 'string', enum: values });

export const nullable = <Schema extends TSchema>(schema: Schema) => Type.Union([schema, Type.Null()]);

export const list = <Item extends TSchema>(item: Item, limits: { minItems?: number; maxItems?: number } = {}) =>
  Type.Array(item, limits);

export const dictionary = <Value extends TSchema>(value: Value, maxProperties?: number) =>
  Type.Unsafe<Record<string, Type.Static<Value>>>({
    type: 'object',
    additionalProperties: value,
    ...(maxProperties && { maxProperties }),
  });

/** In a request it is trimmed, and refused when empty unless `minLength` is 0. */
export const text = (maxLength: number, minLength = 1) => Type.String({ minLength, maxLength });
export const integer = (minimum: number, maximum: number) => Type.Integer({ minimum, maximum });
export const measure = (maximum: number) => Type.Number({ minimum: 0, maximum });

/** Decimal text. A request's bounds are inclusive. */
export const amountIn = (min: string, max: string) => Type.String({ format: 'amount', 'x-min': min, 'x-max': max });
export const percentIn = (min: string, max: string) => Type.String({ format: 'percent', 'x-min': min, 'x-max': max });

const LARGEST_AMOUNT = '100000000';
export const price = amountIn('0.01', LARGEST_AMOUNT);
export const charge = amountIn('0', LARGEST_AMOUNT);
export const signedAmount = amountIn(`-${LARGEST_AMOUNT}`, LARGEST_AMOUNT);
export const commissionPct = percentIn('0', '90');

export const amount = Type.String({ format: 'amount' });
export const percent = Type.String({ format: 'percent' });
export const string = Type.String();
export const count = Type.Integer();
export const number = Type.Number();
export const id = Type.String({ format: 'uuid' });
export const day = Type.String({ format: 'date' });
export const moment = Type.String({ format: 'date-time' });
export const email = Type.String({ format: 'email', maxLength: 254 });
export const phone = Type.String({ format: 'phone', maxLength: 40 });
/** Never trimmed. */
export const password = (minLength: number, maxLength: number) =>
  Type.String({ format: 'password', minLength, maxLength });
export const platform = oneOf(PLATFORM_IDS);
export const nothing = object({});

export const cursor = optional(text(300, 0));
export const search = optional(text(200, 0));
export const period = { from: day, to: day };

export const page = <Item extends TSchema>(item: Item) => pageWith(item, {});

export const pageWith = <Item extends TSchema, Rest extends TProperties>(item: Item, rest: Rest) =>
  object({ ...rest, items: list(item), nextCursor: nullable(string) });

/** A reply that is not JSON. */
export const file = (contentMediaType: string) => Type.Unsafe<Blob>({ type: 'string', contentMediaType });

/** `member` is a reseller or a customer; `signedIn` adds staff. */
export type Access = 'public' | 'signedIn' | 'member' | 'reseller' | 'staff';

/** Path parameters are not listed: `{platform}` is a platform, `{id}` and `{…Id}` are ids, and the rest is short text. */
export interface RouteSpec {
  summary: string;
  access: Access;
  query?: TSchema;
  body?: TSchema;
  /** The body is a file's bytes, up to this many. */
  uploadBytes?: number;
  reply: TSchema;
  status?: 201 | 202;
  /** Needs an `Idempotency-Key`: a repeat has no second effect, and the same key with another body is refused. */
  idempotent?: true;
  /** For costly routes: calls a minute by one account, or by one address when there is none. */
  perMinute?: number;
}

export type Routes = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, RouteSpec>;
