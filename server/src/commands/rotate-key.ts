import { readFile } from 'node:fs/promises';
import { endEverySession } from '../features/accounts/index.ts';
import { countProcesses } from '../infra/bus.ts';
import { SettingError } from '../infra/config.ts';
import type { Context } from '../infra/context.ts';
import { createKeyring, newMasterKey, splitKeys } from '../infra/keyring.ts';
import { resealAll } from '../infra/reseal.ts';
import { masterKeyFile, replaceMasterKeys } from '../infra/secrets.ts';
import { openExisting } from './data-folder.ts';

export async function rotateKey({ signOut = false }): Promise<void> {
  await using installation = await openExisting();
  const { ctx } = installation;
  console.log(ctx.config.masterKey ? await rotateSetting(ctx, ctx.config.masterKey) : await rotateFile(ctx));
  if (signOut) console.log(`Sessions ended: ${await endEverySession(ctx)}.`);
}

async function rotateSetting(ctx: Context, masterKey: string): Promise<string> {
  if (splitKeys(masterKey).length === 1) {
    throw new SettingError('Set "MASTER_KEY" to "NEW,OLD" for every process, restart them, and run this again.');
  }
  return `Resealed: ${await resealAll(ctx, ctx.keyring)}. The old key can now be taken out of MASTER_KEY.`;
}

/** The file holds both keys until every row is resealed, so an interrupted run loses nothing. */
async function rotateFile(ctx: Context): Promise<string> {
  await assertAlone(ctx);
  const file = masterKeyFile(ctx.config);
  const keys = [newMasterKey(), ...splitKeys(await readFile(file, 'utf8'))];
  await replaceMasterKeys(ctx.config, keys);
  const resealed = await resealAll(ctx, createKeyring(keys.join()));
  // A server that was just starting may have read the old key, and would go on sealing with it.
  await assertAlone(ctx);
  await replaceMasterKeys(ctx.config, keys.slice(0, 1));
  return `Resealed: ${resealed}. The new key is in ${file}.`;
}

async function assertAlone(ctx: Context): Promise<void> {
  if ((await countProcesses(ctx.pool)) > 1)
    throw new SettingError('Stop the server and workers, which would not know the new key, and run this again.');
}
