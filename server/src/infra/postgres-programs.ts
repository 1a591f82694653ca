import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Runs one of Postgres's own programs: from `POSTGRES_BIN`, which the launcher sets, else from the PATH. */
export async function runPostgresProgram(
  program: string,
  args: string[],
  options: { uid?: number; gid?: number; env?: NodeJS.ProcessEnv } = {},
): Promise<string> {
  const path = join(process.env.POSTGRES_BIN ?? '', program);
  const { stdout } = await promisify(execFile)(path, args, { cwd: '/', ...options });
  return stdout;
}
