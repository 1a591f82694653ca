import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { POSTGRES, provide } from './toolchain.mjs';

/** What a `reseller` command needs besides Node. */
export function toolsFor([command, ...rest]) {
  const asksForHelp = [command, ...rest].some((arg) => [undefined, 'help', '--help', '-h', '--version'].includes(arg));
  const needsPostgres = !process.env.DATABASE_URL || ['backup', 'restore'].includes(command);
  return provide(needsPostgres && !asksForHelp ? [POSTGRES] : []);
}

/** Left to itself, Node lets garbage pile up to several times the live heap, for no more speed. */
export const HEAP_FLAGS = ['--max-semi-space-size=16', '--heap-growing-percent=50'];

/** Node's arguments for the program. */
export const PROGRAM = [...HEAP_FLAGS, fileURLToPath(new URL('../dist/main.js', import.meta.url))];

/** Runs the program and ends as it does. It watches the channel between us, and so stops even if we are killed. */
export function launch({ node, env }, args, cwd) {
  const program = spawn(node, [...PROGRAM, ...args], {
    env,
    cwd,
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => program.kill(signal));
  program.on('exit', (code) => process.exit(code ?? 1));
}
