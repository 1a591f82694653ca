import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const STAY_LOCAL = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
];
/** Each profile would otherwise render its address bar's pop-ups too. This list replaces Playwright's own. */
const SPARE_THE_CPU = [
  '--disable-gpu',
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,PaintHolding,HttpsUpgrades',
];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  const path = process.env.CHROMIUM_PATH || onPath;
  if (!path) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH');
  return path;
}

let launched: Promise<Browser> | undefined;

export async function closeBrowser() {
  await (await launched)?.close();
  launched = undefined;
}

/** A page in a profile of its own, closed when the test ends. An uncaught error in it fails the test. */
export async function openPage(options = {}) {
  launched ??= chromium.launch({ executablePath: findChromium(), args: [...STAY_LOCAL, ...SPARE_THE_CPU] });
  const context = await (await launched).newContext({ timezoneId: 'Europe/Istanbul', ...options });
  const errors = [];
  context.on('weberror', (thrown) => errors.push(thrown.error().stack));
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  return context.newPage();
}
