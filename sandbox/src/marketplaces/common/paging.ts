/** `limit` values from `offset` on, without copying the rest of a Map's values. */
export function sliceOf<T>(values: Iterable<T>, offset: number, limit: number): T[] {
  return Iterator.from(values).drop(offset).take(limit).toArray();
}

/** `page` counts from 0. */
export function pageOf<T>(rows: readonly T[], page: number, size: number) {
  return {
    content: rows.slice(page * size, (page + 1) * size),
    totalElements: rows.length,
    totalPages: Math.ceil(rows.length / size),
  };
}
