import type { BodyOf, ParamsOf, QueryOf, ReplyOf, Route, SpecOf } from './api/index.ts';
import { ApiError, type ErrorCode, type FieldProblems } from './errors.ts';

export const API_PREFIX = '/api/v1';

type Part<Name extends string, Value> = undefined extends Value
  ? unknown
  : object extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type InputOf<R extends Route> = Part<'params', ParamsOf<R>> &
  Part<'query', QueryOf<R>> &
  Part<'body', BodyOf<R>> &
  (SpecOf<R> extends { uploadBytes: number } ? { upload: Blob } : unknown) &
  (SpecOf<R> extends { idempotent: true } ? { idempotencyKey: string } : unknown) & { signal?: AbortSignal };

export type ApiClient = <R extends Route>(
  route: R,
  ...input: object extends InputOf<R> ? [InputOf<R>?] : [InputOf<R>]
) => Promise<ReplyOf<R>>;

interface AnyInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  upload?: Blob;
  idempotencyKey?: string;
  signal?: AbortSignal;
}

interface ErrorReply {
  error?: { code: ErrorCode; message: string; fields?: FieldProblems };
}

/** A route's address on the server, for what is fetched outside the client, such as a download to a file. */
export function pathOf(route: Route, { params = {}, query = {} }: Pick<AnyInput, 'params' | 'query'> = {}): string {
  const template = route.slice(route.indexOf(' ') + 1);
  const path = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return API_PREFIX + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

/** A refusal is thrown as an `ApiError`. Anything else that it throws means that the server was not reached. */
export function createApiClient(serverUrl: string, token: () => string | null | undefined): ApiClient {
  async function call(route: Route, input: AnyInput = {}): Promise<unknown> {
    const bearer = token();
    const response = await fetch(serverUrl + pathOf(route, input), {
      method: route.slice(0, route.indexOf(' ')),
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(input.body !== undefined && { 'content-type': 'application/json' }),
        ...(input.idempotencyKey && { 'idempotency-key': input.idempotencyKey }),
      },
      body: input.upload ?? JSON.stringify(input.body),
      signal: input.signal,
    });
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    if (response.ok) return isJson ? response.json() : response.blob();
    const { error } = (isJson ? await response.json() : {}) as ErrorReply;
    throw new ApiError(error?.code ?? 'unavailable', error?.message ?? `HTTP ${response.status}`, error?.fields);
  }
  return call as ApiClient;
}
