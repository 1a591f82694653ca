import { invalidField } from '@reseller/core';
import { type Context, transaction } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import { getSettings, type Settings } from './index.ts';

/** A mistyped IBAN would send members' money astray, so its check digits (ISO 7064) must hold. */
function readIban(typed: string): string {
  const iban = typed.replace(/[\s-]/g, '').toUpperCase();
  const digits = () =>
    [...iban.slice(4), ...iban.slice(0, 4)].map((character) => Number.parseInt(character, 36)).join('');
  if (/^[A-Z]{2}\d\d[A-Z0-9]{11,30}$/.test(iban) && BigInt(digits()) % 97n === 1n) return iban;
  throw invalidField('iban', 'invalid', 'is not a valid IBAN');
}

export function updateSettings(ctx: Context, typed: Partial<Settings>): Promise<Settings> {
  const changes = typed.iban ? { ...typed, iban: readIban(typed.iban) } : typed;
  return transaction(ctx, async (tx) => {
    const before = await getSettings(tx);
    for (const [name, value] of Object.entries(changes).sort()) {
      const row = { name, value: JSON.stringify(value) };
      await tx.db
        .insertInto('settings')
        .values(row)
        .onConflict((old) => old.column('name').doUpdateSet(row))
        .execute();
    }
    const after = await getSettings(tx);
    if (after.stockBuffer !== before.stockBuffer) noteOfferChange(tx, {});
    return after;
  });
}
