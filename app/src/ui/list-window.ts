/** What a `PagedList` keeps mounted besides the rows in view: this many points on each side, and a few rows to reuse. */
export const LIST_WINDOW = { drawDistance: 500, spareRows: 12 } as const;
