import { open } from 'node:fs/promises';
import { basename } from 'node:path';
import { invalidField } from '@reseller/core';
import { decideImport, previewFile } from '../features/imports/index.ts';
import { openQuietly, prepareConfig } from './data-folder.ts';

export async function importCatalog(file: string, options: { preview?: true; full?: true; json?: true }) {
  if (options.full) throw invalidField('--full', 'invalid', 'is not supported');
  await using handle = await open(file);
  await using installation = await openQuietly(prepareConfig());
  console.error(`Reading ${file}`);
  const { id, variants } = await previewFile(installation.ctx, handle.createReadStream(), basename(file));
  if (!options.preview) console.error(`Applying ${variants} variants`);
  const result = await decideImport(installation.ctx, id, options.preview ? 'discarded' : 'applying');
  if (options.json) return console.log(JSON.stringify(result));
  for (const { line, sku, detail } of result.problems) console.log(`Line ${line}, ${sku}: ${detail}`);
  const { products, added, changed, unchanged, skipped } = result;
  console.log(
    `${products} products. Variants: ${added} added, ${changed} changed, ${unchanged} unchanged, ${skipped} skipped.`,
  );
  if (options.preview) console.log('This was a preview, so nothing was changed.');
}
