import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROGRAM } from '../../../bin/launch.mjs';
import { eventually } from './world.ts';

const running = new Set();
const folders = [];

export async function removePrograms() {
  await Promise.all([...running].map((program) => program.stop()));
  await Promise.all(folders.splice(0).map((folder) => rm(folder, { recursive: true, force: true })));
}

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'reseller-'));
  folders.push(folder);
  await chmod(folder, 0o755);
  return folder;
}

/** Starts `reseller` as a process of its own, with only these settings. It is stopped when the test file ends. */
export function startProgram(args, settings, input = '') {
  const { PATH, POSTGRES_BIN, WEB_DIR, ADMIN_DIR } = process.env;
  const env = { PATH, POSTGRES_BIN, WEB_DIR, ADMIN_DIR, PORT: '0', ...settings };
  const child = spawn(process.execPath, [...PROGRAM, ...args], { env });
  child.stdin.end(input);
  const program = {
    output: '',
    ended: once(child, 'close').then(([code]) => {
      running.delete(program);
      return { code, output: program.output };
    }),
    stop(signal = 'SIGINT') {
      child.kill(signal);
      return program.ended;
    },
    /** Waits for a match in what it prints, and fails with all of that if it ends first. */
    async prints(pattern) {
      const ended = program.ended.then(({ output }) => output.match(pattern) ?? Promise.reject(new Error(output)));
      const printed = eventually(
        () => program.output.match(pattern) ?? Promise.reject(new Error(program.output)),
        170_000,
      );
      return Promise.race([printed, ended]);
    },
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      program.output += text;
    });
  }
  running.add(program);
  return program;
}

export const runProgram = (args, settings, input?) => startProgram(args, settings, input).ended;

export async function startServer(settings, ...flags) {
  const program = startProgram(['serve', ...flags], settings);
  const [, url] = await program.prints(/"url":"([^"]+)".*"ready"/);
  return Object.assign(program, { url });
}

export async function startDemo(settings) {
  const program = startProgram(['demo'], settings);
  await program.prints(/The demo is ready/);
  return Object.assign(program, JSON.parse(await readFile(join(settings.DATA_DIR, 'demo.json'), 'utf8')));
}
