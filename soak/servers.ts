import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Config } from '../server/src/infra/config.ts';
import { isDatabaseAway } from '../server/src/infra/db.ts';
import { freePort } from '../server/src/infra/free-port.ts';
import { packagePath } from '../server/src/infra/paths.ts';
import type { Journal } from './journal.ts';
import type { Orders } from './server-process.ts';

const ERROR_LEVEL = 50;
/** Restarts are most of a short run's work. */
const COMPILE_CACHE = packagePath('node_modules/.cache/soak');

export type Server = Awaited<ReturnType<typeof serverOf>>;

/** One API or worker, which keeps its port through restarts. An error in its log, or a death of its own, is a problem. */
export async function serverOf(role: Orders['role'], number: number, shared: Config, journal: Journal) {
  const name = `${role}-${number}`;
  const port = await freePort();
  const config = { ...shared, port };
  let running: ChildProcess | undefined;

  function readLog(line: string) {
    appendFileSync(join(shared.dataDir, `${name}.log`), `${line}\n`);
    const {
      level,
      msg,
      job = '',
      err = {},
    } = line.startsWith('{') ? JSON.parse(line) : { level: ERROR_LEVEL, msg: line };
    if (level >= ERROR_LEVEL && !isDatabaseAway(err)) journal.problem(`${name} logged: ${msg} ${job} ${err.message}`);
  }

  async function start() {
    const child = fork(join(import.meta.dirname, 'server-process.ts'), {
      env: {
        PGAPPNAME: name,
        SOAK_ORDERS: JSON.stringify({ role, config } satisfies Orders),
        NODE_COMPILE_CACHE: COMPILE_CACHE,
      },
      execArgv: [],
      silent: true,
    });
    running = child;
    for (const input of [child.stdout, child.stderr]) if (input) createInterface({ input }).on('line', readLog);
    const exited = once(child, 'exit').then(([code]) => {
      if (running !== child) return;
      running = undefined;
      journal.problem(`${name} died by itself, with code ${code}`);
    });
    await Promise.race([once(child, 'message'), exited]);
  }

  async function stop(signal: 'SIGKILL' | 'SIGTERM') {
    const child = running;
    running = undefined;
    if (!child?.kill(signal)) return;
    const startedAt = performance.now();
    const [code] = await once(child, 'exit');
    if (signal === 'SIGKILL') return;
    journal.took('shutdown', startedAt);
    if (code !== 0) journal.problem(`${name} did not stop cleanly: code ${code}`);
  }

  return { name, role, url: `http://127.0.0.1:${port}`, start, stop, [Symbol.asyncDispose]: () => stop('SIGKILL') };
}
