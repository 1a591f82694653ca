import type { Request } from 'express';
import { queryNumber, queryText } from '../common/http.ts';
import { sliceOf } from '../common/paging.ts';
import { invalidInput, queryChoices } from './protocol.ts';

const MAX_PER_SEARCH = 20;
const DEFAULT_PAGE_SIZE = 10;

export function searchedIdentifiers(req: Request, types: readonly string[]): string[] | undefined {
  const identifiers = queryText(req, 'identifiers')?.split(',');
  if (!identifiers) return undefined;
  if (!queryChoices(req, 'identifiersType', types)) throw invalidInput("Missing 'identifiersType'.");
  if (identifiers.length > MAX_PER_SEARCH) throw invalidInput("At most 20 'identifiers' are allowed.");
  return [...new Set(identifiers)];
}

/** The paging that the catalog and the listings share. */
export function searchResults<Row>(req: Request, rows: Iterable<Row>, count: number, view: (row: Row) => object) {
  const size = queryNumber(req, 'pageSize') ?? DEFAULT_PAGE_SIZE;
  if (size < 1 || size > MAX_PER_SEARCH) throw invalidInput("Invalid 'pageSize' provided.");
  const offset = Number(Buffer.from(queryText(req, 'pageToken') ?? '', 'base64').toString());
  if (!Number.isSafeInteger(offset) || offset < 0) throw invalidInput("Invalid 'pageToken' provided.");
  return {
    numberOfResults: count,
    pagination: offset + size < count ? { nextToken: btoa(String(offset + size)) } : undefined,
    items: sliceOf(rows, offset, size).map(view),
  };
}
