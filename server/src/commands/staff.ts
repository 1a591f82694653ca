import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { type BodyOf, ROUTES } from '@reseller/core/api';
import { createMember } from '../features/members/index.ts';
import { type Shape, validator } from '../http/validation.ts';
import { hasInstallation, openQuietly, prepareConfig } from './data-folder.ts';

const readAccount = validator(ROUTES['POST /admin/users'].body as Shape, 'body');

export async function addStaff(username: string, email: string, { passwordStdin = false }): Promise<void> {
  const password = passwordStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomBytes(15).toString('base64url');
  const account = readAccount({ username, email, password, role: 'staff' }) as BodyOf<'POST /admin/users'>;
  const config = prepareConfig();
  // A forgotten DATA_DIR would otherwise look like success.
  if (!config.databaseUrl && !hasInstallation(config)) console.log(`Starting a new installation in ${config.dataDir}.`);
  await using installation = await openQuietly(config);
  await createMember(installation.ctx, account);
  console.log(`Added ${account.username}, who signs in at /admin.`);
  if (!passwordStdin) console.log(`Password: ${password}`);
}
