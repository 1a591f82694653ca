export const ISTANBUL_OFFSET_MS = 3 * 3_600_000;

/** Istanbul's wall clock as `2027-01-06T10:15:00`, with no zone. */
export const istanbulTime = (at: number): string => new Date(at + ISTANBUL_OFFSET_MS).toISOString().slice(0, 19);
