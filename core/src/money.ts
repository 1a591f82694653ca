/** An amount in whole minor units (kuruş). A bigint, so that a float cannot be mixed in. */
export type Minor = bigint;

/** A percentage in hundredths: 15% is 1500. */
export type Bps = number;

export const CURRENCY = 'TRY';
export const WHOLE_BPS = 10_000n;

/** How amounts and percentages travel: a dot, at most two decimals, no grouping. */
export const DECIMAL_PATTERN = /^-?\d{1,12}(\.\d{1,2})?$/;

export function toMinor(decimal: string): Minor {
  if (!DECIMAL_PATTERN.test(decimal)) throw new RangeError(`"${decimal}" is not an amount with at most two decimals`);
  const [whole, fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(2, '0'));
}

export function toDecimal(amount: Minor): string {
  const digits = (amount < 0n ? -amount : amount).toString().padStart(3, '0');
  return `${amount < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const toBps = (percent: string): Bps => Number(toMinor(percent));

export const toPercent = (rate: Bps): string => String(rate / 100);

/** Halves round away from zero, as on an invoice. The divisor is positive. */
export function divideRounded(dividend: bigint, divisor: bigint): bigint {
  return (2n * dividend + (dividend < 0n ? -divisor : divisor)) / (2n * divisor);
}

/** Both operands are positive. */
export const divideRoundedUp = (dividend: bigint, divisor: bigint): bigint => (dividend + divisor - 1n) / divisor;

export const shareOf = (amount: Minor, rate: Bps): Minor => divideRounded(amount * BigInt(rate), WHOLE_BPS);

export const sumOf = (amounts: readonly Minor[]): Minor => amounts.reduce((sum, amount) => sum + amount, 0n);

export const highestOf = (first: Minor, ...rest: Minor[]): Minor => rest.reduce((a, b) => (b > a ? b : a), first);

export const lowestOf = (first: Minor, ...rest: Minor[]): Minor => rest.reduce((a, b) => (b < a ? b : a), first);
