import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { ApiError, LIMITS } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { applyImport, decide, previewOf, readImport, receiveFile } from '../features/imports/index.ts';
import type { Context } from '../infra/context.ts';
import { openQuietly, prepareConfig } from './data-folder.ts';

const PROGRESS_EVERY_MS = 1000;

type Options = Partial<Record<'preview' | 'full' | 'json' | 'acceptGuess', true>>;

function priceDoubtOf({ mapping, otherPrices }: ReplyOf<'GET /admin/imports/{id}'>): string | undefined {
  if (otherPrices.length === 0) return undefined;
  return `The file has several prices. The guess is ${mapping.fields.price?.join(', ') || 'none'}, not ${otherPrices.join(', ')}. Nothing was changed. Choose in the back office, or add --accept-guess.`;
}

function showProgress(ctx: Context, id: string): Disposable {
  let shown = '';
  async function show() {
    const { status, progressPct } = await readImport(ctx, id);
    const line = `${status === 'reading' ? 'Reading' : 'Applying'}: ${progressPct}%`;
    if (line !== shown && progressPct < 100) console.error(line);
    shown = line;
  }
  // Whatever fails here fails the import too, which reports it.
  return setInterval(() => show().catch(() => {}), PROGRESS_EVERY_MS);
}

export async function importCatalog(file: string, options: Options) {
  await using handle = await open(file).catch(({ code }) => {
    throw new ApiError('unreadable_file', `Cannot open ${file} (${code}). Check its name and permissions.`);
  });
  if ((await handle.stat()).size > LIMITS.importBytes) {
    throw new ApiError('too_large', `${file} is larger than ${LIMITS.importBytes / 1e6} MB. Split it.`);
  }
  await using installation = await openQuietly(prepareConfig());
  const { ctx } = installation;
  const id = await receiveFile(ctx, handle.createReadStream(), basename(file), options.full ?? false);
  using _progress = showProgress(ctx, id);
  const preview = await previewOf(ctx, id, Number.POSITIVE_INFINITY);
  const doubt = !options.preview && !options.acceptGuess && priceDoubtOf(preview);
  await decide(ctx, id, options.preview || doubt ? 'discarded' : 'applying');
  if (doubt) throw new ApiError('unreadable_file', doubt);
  await applyImport(ctx, id);
  const result = await readImport(ctx, id);
  const { products, added, changed, unchanged, zeroed, skipped, problems, mapping } = result;
  if (skipped > 0 && added + changed + unchanged === 0) process.exitCode = 1;
  if (options.json) return console.log(JSON.stringify(result));
  if (result.mappingFrom === 'suggested') {
    const chosen = Object.entries(mapping.fields).filter(([, columns]) => columns.length > 0);
    console.log(
      `Columns, as guessed: ${chosen.map(([field, columns]) => `${field} = ${columns.join(', ')}`).join('; ')}`,
    );
  }
  for (const { line, sku, detail } of problems) console.log(`Line ${line}${sku && `, ${sku}`}: ${detail}`);
  if (skipped > problems.length)
    console.log(`The back office lists the other ${skipped - problems.length} skipped rows.`);
  console.log(
    `${products} products. Variants: ${added} added, ${changed} changed, ${unchanged} unchanged, ${zeroed} zeroed, ${skipped} skipped.`,
  );
  if (options.preview) console.log('This was a preview, so nothing was changed.');
}
