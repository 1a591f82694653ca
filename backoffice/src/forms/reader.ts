import { toDecimal } from '@reseller/core';
import { parseAmount, problemWords } from '../i18n/index.ts';

/** Turns typed text into what the API takes. What cannot be read is noted by its field, and nothing is then sent. */
export function createReader(typedAt: (path: string) => string) {
  const problems: Record<string, string> = {};

  function refuse(path: string, words: string) {
    problems[path] ??= words;
  }

  function text(path: string): string {
    const typed = typedAt(path).trim();
    if (!typed) refuse(path, problemWords('required'));
    return typed;
  }

  function amount(path: string): string {
    const minor = parseAmount(text(path));
    if (minor === null) refuse(path, problemWords('invalid_amount'));
    return toDecimal(minor ?? 0n);
  }

  function count(path: string): number {
    const minor = parseAmount(text(path));
    if (minor === null || minor % 100n !== 0n) refuse(path, problemWords('whole_number'));
    return Number((minor ?? 0n) / 100n);
  }

  /** A size or a weight. It has no thousands, so either mark is the decimal one. */
  function measure(path: string): number {
    const typed = text(path).replace(',', '.');
    if (!/^\d*\.?\d+$/.test(typed)) refuse(path, problemWords('invalid'));
    return Number(typed);
  }

  const optional = <Value>(readOne: (path: string) => Value, path: string) =>
    typedAt(path).trim() ? readOne(path) : undefined;

  return { problems, refuse, text, amount, count, measure, optional };
}

export type Reader = ReturnType<typeof createReader>;
