import { ArkErrors } from 'arktype';

/** The value if it has the shape, else the platform's own refusal is thrown. */
export function readOr<T>(
  reader: (value: unknown) => T | ArkErrors,
  value: unknown,
  refuse: (why: string) => Error,
): T {
  const result = reader(value);
  if (result instanceof ArkErrors) throw refuse(result.summary);
  return result;
}

/** Fails one item of a batch, and lets the others through. */
export class ItemFault extends Error {}

export const readItem = <T>(reader: (value: unknown) => T | ArkErrors, item: unknown): T =>
  readOr(reader, item, (why) => new ItemFault(why));

/** Why the work on one item failed, or undefined when it did not. */
export function faultOf(work: () => void): string | undefined {
  try {
    work();
    return undefined;
  } catch (error) {
    if (error instanceof ItemFault) return error.message;
    throw error;
  }
}
