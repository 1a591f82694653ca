import { expect, test } from 'vitest';
import { createKeyring, newMasterKey } from './keyring.ts';

const keyring = createKeyring(newMasterKey());

test('one secret never seals the same way twice', () => {
  const sealings = Array.from({ length: 100 }, () => keyring.seal('şifre', 'row'));
  expect(new Set(sealings.map((sealed) => sealed.toString('hex'))).size).toBe(100);
  expect(new Set(sealings.map((sealed) => keyring.open(sealed, 'row')))).toEqual(new Set(['şifre']));
});

test('a sealed value does not open in another row, under another key, or with any byte changed', () => {
  const sealed = keyring.seal('şifre', 'row');
  expect(() => keyring.open(sealed, 'another row')).toThrow();
  expect(() => createKeyring(newMasterKey()).open(sealed, 'row')).toThrow('not the one that sealed');
  for (const [at, byte] of sealed.entries()) {
    expect(() => keyring.open(Buffer.from(sealed).fill(byte ^ 1, at, at + 1), 'row')).toThrow();
  }
});
