import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SIDE = 480;
const SUBJECT_SIDE = 330;
const BACKDROPS = ['#F3E9DD', '#E3ECF2', '#EFE6F0', '#E5EFE6', '#F6E7E4', '#ECECEC', '#F5F0DA'];

/** Microsoft's Fluent Emoji (MIT), by code point. */
function emojiFile(emoji: string): string {
  const name = [...emoji].map((character) => character.codePointAt(0)?.toString(16)).join('-');
  return fileURLToPath(import.meta.resolve(`@lobehub/fluent-emoji-3d/assets/${name}.webp`));
}

/** A product on a studio backdrop, as a JPEG. */
export async function drawProduct({ emoji, backdrop }: { emoji: string; backdrop: number }): Promise<Buffer> {
  const subject = await sharp(emojiFile(emoji)).resize(SUBJECT_SIDE).raw().ensureAlpha().toBuffer();
  const background = BACKDROPS[backdrop % BACKDROPS.length] ?? 'white';
  return sharp({ create: { width: SIDE, height: SIDE, channels: 3, background } })
    .composite([{ input: subject, raw: { width: SUBJECT_SIDE, height: SUBJECT_SIDE, channels: 4 } }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** A bank's transfer receipt, as a PNG. Its lines are bars, since a server may have no fonts. */
export function drawReceipt(): Promise<Buffer> {
  const bar = (x: number, y: number, width: number, fill: string) =>
    `<rect x="${x}" y="${y}" width="${width}" height="14" rx="7" fill="${fill}"/>`;
  const rows = [0, 1, 2, 3, 4, 5].map(
    (row) =>
      bar(48, 330 + row * 62, 130, '#C9D2DC') +
      bar(330 + ((row * 37) % 90), 330 + row * 62, 222 - ((row * 37) % 90), '#44546A'),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="760">
    <rect width="600" height="760" fill="#fff"/><rect width="600" height="96" fill="#1F5694"/>${bar(48, 41, 180, '#fff')}
    <circle cx="300" cy="205" r="52" fill="#E0F2E7"/>
    <path d="M276 206l17 17 32-36" fill="none" stroke="#16683F" stroke-width="9" stroke-linecap="round"/>${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
