// Every npm script starts here. It is plain JavaScript, because it must run on Node 20 before anything is installed.
import { resolve } from 'node:path';
import { launch, toolsFor } from '../bin/launch.mjs';
import { CHROMIUM, POSTGRES, provide, REDIS } from '../bin/toolchain.mjs';
import { buildClients, bundleServer, installPackages, run } from './steps.mjs';

const ORPHAN_CHECK_MS = 500;

async function withPackages(tools) {
  await installPackages(tools);
  return tools;
}

async function withServer(tools) {
  await bundleServer(await withPackages(tools));
  return tools;
}

async function withClients(tools) {
  await buildClients(await withServer(tools));
  return tools;
}

const inApp = (tools, script, ...args) => run(tools, ['npm', 'run', '--silent', script, '--', ...args], { cwd: 'app' });

const TASKS = {
  async reseller(args) {
    const prepare = ['demo', 'serve'].includes(args[0]) ? withClients : withServer;
    launch(await prepare(toolsFor(args)), args, process.env.INIT_CWD);
  },
  /** With arguments, only the Vitest files that they pick. */
  async test(args) {
    const tools = await withClients(provide([POSTGRES, REDIS, CHROMIUM]));
    if (args.length === 0) await inApp(tools, 'test');
    await run(tools, ['vitest', 'run', ...args]);
  },
  async lint() {
    const tools = await withPackages(provide([]));
    await run(tools, ['biome', 'ci', '--error-on-warnings']);
    await run(tools, ['depcruise', 'core/src', 'server/src', 'sandbox/src', 'app/src', 'backoffice/src']);
    await run(tools, ['knip']);
  },
  async typecheck() {
    const tools = await withPackages(provide([]));
    for (const cwd of ['.', 'app', 'backoffice']) await run(tools, ['tsc'], { cwd });
  },
  /** Takes a folder of the platforms' own schemas and sample replies, which we may not ship. */
  async 'check-specs'([folder = '.']) {
    const { env } = await withPackages(provide([]));
    const SPECS_FOLDER = resolve(process.env.INIT_CWD ?? '.', folder);
    await run({ env: { ...env, SPECS_FOLDER } }, ['vitest', 'run'], { cwd: 'server/test/check-specs' });
  },
  async 'export-native'() {
    // For Linux, the Hermes compiler is published only as an x86-64 program.
    const lacksCompiler = process.platform === 'linux' && process.arch !== 'x64';
    await inApp(await withPackages(provide([])), 'export:native', ...(lacksCompiler ? ['--no-bytecode'] : []));
  },
  bench: async (args) =>
    run(await withClients(provide([POSTGRES, REDIS, CHROMIUM])), ['node', 'bench/main.ts', ...args]),
  soak: async (args) => run(await withPackages(provide([POSTGRES, REDIS])), ['node', 'soak/main.ts', ...args]),
  /** Builds what the package ships. npm calls it before packing, and when installing from git. */
  async prepare() {
    if (process.env.npm_command !== 'ci') await withClients(provide([]));
  },
};

// npm cannot pass on a kill, and what is left behind would keep the port and the database.
const npmPid = process.ppid;
setInterval(() => process.ppid !== npmPid && process.kill(process.pid, 'SIGTERM'), ORPHAN_CHECK_MS).unref();

const [task, ...args] = process.argv.slice(2);
await TASKS[task](args);
