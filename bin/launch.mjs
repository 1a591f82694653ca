import { spawn } from 'node:child_process';
import { POSTGRES, provide } from './toolchain.mjs';

/** What a `reseller` command needs besides Node. */
export function toolsFor([command, ...rest]) {
  const asksForHelp = [command, ...rest].some((arg) => [undefined, 'help', '--help', '-h', '--version'].includes(arg));
  const needsPostgres = !process.env.DATABASE_URL || ['backup', 'restore'].includes(command);
  return provide(needsPostgres && !asksForHelp ? [POSTGRES] : []);
}

/** Node would let its young heap grow by some 200 MB under load, for no more speed. */
export const NODE_FLAGS = ['--max-semi-space-size=16'];

/** Runs the program and ends as it does. It watches the channel between us, and so stops even if we are killed. */
export function launch({ node, env }, entry, args, cwd) {
  const program = spawn(node, [...NODE_FLAGS, entry, ...args], {
    env,
    cwd,
    stdio: ['inherit', 'inherit', 'inherit', 'ipc'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => program.kill(signal));
  program.on('exit', (code) => process.exit(code ?? 1));
}
