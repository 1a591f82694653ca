import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

/** It holds a folder for each platform, with that platform's schemas or sample replies. */
const FOLDER = process.env.SPECS_FOLDER ?? '';

export function specFiles(platform) {
  const folder = join(FOLDER, platform);
  return existsSync(folder) ? readdirSync(folder).filter((name) => /\.json(\.gz)?$/.test(name)) : [];
}

export function readSpec(platform, name) {
  const bytes = readFileSync(join(FOLDER, platform, name));
  return JSON.parse(String(name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
}
