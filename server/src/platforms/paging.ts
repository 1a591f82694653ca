import { PlatformError } from './errors.ts';

/** A list that goes on for longer fails, since part of a list would pass for the whole. */
const MOST_PAGES = 2000;

/** `load` is given each page's number, from 0. */
export async function* numberedPages<Row>(
  load: (page: number) => Promise<{ rows: Row[]; isLast: boolean }>,
): AsyncGenerator<Row[]> {
  for (let page = 0; page < MOST_PAGES; page++) {
    const { rows, isLast } = await load(page);
    yield rows;
    if (isLast) return;
  }
  throw new PlatformError('unreadable', `The platform's list did not end after ${MOST_PAGES} pages`);
}

/** `load` is given the last page's `next`. A page without one ends the list. */
export function cursorPages<Row>(
  load: (cursor: string | undefined) => Promise<{ rows: Row[]; next: string | null | undefined }>,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  return numberedPages(async () => {
    const { rows, next } = await load(cursor);
    cursor = next ?? undefined;
    return { rows, isLast: !cursor };
  });
}

export const allRows = async <Row>(pages: AsyncIterable<Row[]>): Promise<Row[]> =>
  (await Array.fromAsync(pages)).flat();
