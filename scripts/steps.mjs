import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

/** Runs a program of the checkout's, and ends this process if it fails. */
export async function run({ env }, command, { cwd = '.', stdout = 'inherit' } = {}) {
  const [program, ...args] = command;
  const PATH = [join(ROOT, 'node_modules/.bin'), env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: join(ROOT, cwd),
    env: { ...env, ...QUIET_EXPO, PATH },
    stdio: ['ignore', stdout, 2],
  });
  const stop = () => child.kill();
  process.on('exit', stop);
  const [code] = await once(child, 'exit');
  process.off('exit', stop);
  if (code !== 0) process.exit(code ?? 1);
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const input of inputs.map((path) => join(ROOT, path))) {
    const names = statSync(input).isDirectory() ? readdirSync(input, { recursive: true }).sort() : [''];
    for (const name of names)
      if (statSync(join(input, name)).isFile()) hash.update(name).update(readFileSync(join(input, name)));
  }
  return hash.digest('hex');
}

/** Skips a step whose inputs are as they were when it last finished. The stamp lives with what the step makes. */
async function ifChanged({ doing, inputs, stamp }, step) {
  const [file, current] = [join(ROOT, stamp), fingerprint(inputs)];
  if (existsSync(file) && readFileSync(file, 'utf8') === current) return;
  console.error(`${doing}…`);
  await step();
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, current);
}

const LOCK = 'package-lock.json';

function isLockInstalled() {
  const packagesIn = (lock) => JSON.parse(readFileSync(join(ROOT, lock), 'utf8')).packages;
  // npm writes this when it finishes an install, whoever asked for it.
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(join(ROOT, record))) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(LOCK)).every(
    ([path, { version, optional }]) =>
      path === '' || (path in installed ? installed[path].version === version : optional),
  );
}

export async function installPackages(tools) {
  if (isLockInstalled()) return;
  console.error('Installing packages…');
  await run(tools, ['npm', 'ci', '--include=dev', '--no-audit', '--no-fund'], { stdout: 2 });
}

const SHARED_INPUTS = [LOCK, 'core/src', 'core/locales'];

export function buildClients(tools) {
  const build = (cwd, script, doing, inputs) =>
    ifChanged(
      { doing, inputs: [...SHARED_INPUTS, ...inputs.map((input) => `${cwd}/${input}`)], stamp: `${cwd}/dist/.stamp` },
      () => run(tools, ['npm', 'run', '--silent', script], { cwd, stdout: 2 }),
    );
  return Promise.all([
    build('app', 'export:web', 'Building the app for the browser', [
      'src',
      'assets',
      'index.ts',
      'app.config.ts',
      'metro.config.js',
    ]),
    build('backoffice', 'build', 'Building the back office', ['src', 'index.html', 'vite.config.ts']),
  ]);
}

/**
 * Node will not run TypeScript from inside node_modules, so the package ships the server as JavaScript. A checkout runs
 * the same build, which starts sooner and spares the memory of Node's type stripper.
 */
export function bundleServer(tools) {
  const inputs = [...SHARED_INPUTS, 'package.json', 'server/src', 'sandbox/src'];
  return ifChanged({ doing: 'Building the server', inputs, stamp: 'dist/.stamp' }, () =>
    run(tools, ['rolldown', '--config', 'scripts/rolldown.config.mjs'], { stdout: 'ignore' }),
  );
}
