import { ArkErrors, type } from 'arktype';
import type { Request, Response } from 'express';
import { queryNumber, queryText, Refusal } from '../common/http.ts';
import type { Visit } from './store.ts';

const MAX_PER_PAGE = 100;

export const metaInput = type({ key: 'string', value: 'unknown' }).array();

export const metaView = (meta: Map<string, unknown>) => [...meta].map(([key, value], i) => ({ id: i + 1, key, value }));

export const visitOf = (res: Response): Visit => res.locals.visit;

export const restError = (status: number, code: string, message: string, data: object = {}): Refusal =>
  new Refusal(status, { code, message, data: { status, ...data } });

export const invalidParam = (name: string, reason: string): Refusal =>
  restError(400, 'rest_invalid_param', `Invalid parameter(s): ${name}`, { params: { [name]: reason } });

export function readParams<T>(reader: (params: unknown) => T | ArkErrors, params: unknown): T {
  const result = reader(params ?? {});
  if (result instanceof ArkErrors) throw invalidParam(String(result.issues[0]?.path[0] ?? 'body'), result.summary);
  return result;
}

export const queryList = (req: Request, name: string): string[] | undefined =>
  (queryText(req, name) ?? queryText(req, `${name}[]`))?.split(',').map((entry) => entry.trim());

/** Applies `_fields` to an answer. */
export function trimmed(req: Request, view: object): object {
  const fields = queryList(req, '_fields')?.map((field) => field.split('.')[0]);
  return fields ? Object.fromEntries(Object.entries(view).filter(([name]) => fields.includes(name))) : view;
}

export function sendPage<Row>(req: Request, res: Response, rows: readonly Row[], view: (row: Row) => object): void {
  const page = queryNumber(req, 'page') ?? 1;
  const perPage = queryNumber(req, 'per_page') ?? 10;
  if (page < 1) throw invalidParam('page', 'page must be greater than or equal to 1');
  if (perPage < 1 || perPage > MAX_PER_PAGE) throw invalidParam('per_page', 'per_page must be between 1 and 100');
  const shown = rows.slice((page - 1) * perPage, page * perPage);
  const total = shown.length > 0 ? rows.length : 0;
  const pages = Math.ceil(total / perPage);
  const linkTo = (other: number) => {
    const url = new URL(`https:/${req.originalUrl}`);
    url.searchParams.set('page', String(other));
    return url.href;
  };
  if (page > 1) res.links({ prev: linkTo(page - 1) });
  if (page < pages) res.links({ next: linkTo(page + 1) });
  res.set({ 'X-WP-Total': total, 'X-WP-TotalPages': pages }).json(shown.map((row) => trimmed(req, view(row))));
}
