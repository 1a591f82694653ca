import { createSecretKey, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from './config.ts';
import { type Db, newId } from './db.ts';
import { createKeyring, type Keyring, newMasterKey } from './keyring.ts';

export const masterKeyFile = ({ dataDir }: Config) => join(dataDir, 'master.key');

/** `MASTER_KEY` when it is set; otherwise a key that the first run makes and keeps in the data folder. */
export async function loadKeyring(config: Config): Promise<Keyring> {
  if (config.masterKey) return createKeyring(config.masterKey);
  const file = masterKeyFile(config);
  if (!existsSync(file)) await createOnce(file, `${newMasterKey()}\n`);
  return createKeyring(await readFile(file, 'utf8'));
}

/** Of several processes that start together, one wins, and none sees a half-written file. */
async function createOnce(file: string, content: string): Promise<void> {
  const draft = `${file}.${newId()}`;
  await writeFile(draft, content, { mode: 0o600, flush: true });
  try {
    await link(draft, file);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft);
  }
}

/** Kept sealed in the database, so that a wrong master key is found out at start and a rotation signs nobody out. */
export async function loadSigningKey(db: Db, keyring: Keyring): Promise<KeyObject> {
  const name = 'signing';
  await db
    .insertInto('serverSecrets')
    .values({ name, sealed: keyring.seal(newMasterKey(), name) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { sealed } = await db
    .selectFrom('serverSecrets')
    .select('sealed')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return createSecretKey(keyring.open(sealed, name), 'base64');
}
