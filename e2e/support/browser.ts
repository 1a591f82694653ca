import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const STAY_LOCAL = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  const path = process.env.CHROMIUM_PATH || onPath;
  if (!path) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH');
  return path;
}

let launched: Promise<Browser> | undefined;

afterAll(async () => (await launched)?.close());

/** A page in a profile of its own, closed when the test ends. An uncaught error in it fails the test. */
export async function openPage(options = {}) {
  launched ??= chromium.launch({ executablePath: findChromium(), args: STAY_LOCAL });
  const context = await (await launched).newContext({ timezoneId: 'Europe/Istanbul', ...options });
  const errors = [];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack));
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  return context.newPage();
}
