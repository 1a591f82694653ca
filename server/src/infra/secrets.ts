import { createSecretKey, type KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from './config.ts';
import { type Db, newId } from './db.ts';
import { createKeyring, type Keyring, newMasterKey } from './keyring.ts';

export const masterKeyFile = ({ dataDir }: Config) => join(dataDir, 'master.key');

/** `MASTER_KEY` when it is set; otherwise a key that the first run makes and keeps in the data folder. */
export async function loadKeyring(config: Config): Promise<Keyring> {
  if (config.masterKey) return createKeyring(config.masterKey);
  const file = masterKeyFile(config);
  if (!existsSync(file)) await writeKeyFile(config, [newMasterKey()], linkUnlessTaken);
  return createKeyring(await readFile(file, 'utf8'));
}

export const replaceMasterKeys = (config: Config, keys: string[]): Promise<void> => writeKeyFile(config, keys, rename);

/** Nobody sees half a file, and it is on the disk before anything is sealed with it, whenever the power goes. */
async function writeKeyFile(config: Config, keys: string[], putInPlace: typeof rename): Promise<void> {
  const draft = `${masterKeyFile(config)}.${newId()}`;
  await writeFile(draft, `${keys.join('\n')}\n`, { mode: 0o600, flush: true });
  await putInPlace(draft, masterKeyFile(config)).finally(() => rm(draft, { force: true }));
  await using folder = await open(config.dataDir);
  await folder.sync();
}

/** Of several processes that start together, one wins. */
const linkUnlessTaken: typeof link = (draft, file) =>
  link(draft, file).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });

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
