export const toKurus = (lira: number | string): bigint => BigInt(Math.round(Number(lira) * 100));

/** For a JSON number on the wire. */
export const toLira = (kurus: bigint): number => Number(kurus) / 100;

export const toLiraText = (kurus: bigint): string => toLira(kurus).toFixed(2);
