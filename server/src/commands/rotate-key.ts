import { readFile, rename, writeFile } from 'node:fs/promises';
import { countProcesses } from '../infra/bus.ts';
import { SettingError } from '../infra/config.ts';
import type { Context } from '../infra/context.ts';
import { createKeyring, newMasterKey, splitKeys } from '../infra/keyring.ts';
import { resealAll } from '../infra/reseal.ts';
import { masterKeyFile } from '../infra/secrets.ts';
import { openExisting } from './data-folder.ts';

export async function rotateKey(): Promise<void> {
  await using installation = await openExisting();
  const { ctx } = installation;
  console.log(ctx.config.masterKey ? await rotateSetting(ctx, ctx.config.masterKey) : await rotateFile(ctx));
}

async function rotateSetting(ctx: Context, masterKey: string): Promise<string> {
  if (splitKeys(masterKey).length === 1) {
    throw new SettingError('Set "MASTER_KEY" to "NEW,OLD" for every process, restart them, and run this again.');
  }
  return `Resealed: ${await resealAll(ctx, ctx.keyring)}. The old key can now be taken out of MASTER_KEY.`;
}

/** The file holds both keys until every row is resealed, so an interrupted run loses nothing. */
async function rotateFile(ctx: Context): Promise<string> {
  if ((await countProcesses(ctx.pool)) > 1)
    throw new SettingError('Stop the server and workers first: they would not know the new key.');

  const file = masterKeyFile(ctx.config);
  async function keep(keys: string[]) {
    await writeFile(`${file}.new`, `${keys.join('\n')}\n`, { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  const keys = [newMasterKey(), ...splitKeys(await readFile(file, 'utf8'))];
  await keep(keys);
  const resealed = await resealAll(ctx, createKeyring(keys.join()));
  await keep(keys.slice(0, 1));
  return `Resealed: ${resealed}. The new key is in ${file}.`;
}
