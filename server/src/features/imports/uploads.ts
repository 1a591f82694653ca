import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Context } from '../../infra/context.ts';

export const uploadsFolder = (ctx: Context) => join(ctx.config.dataDir, 'imports');
export const fileOf = (ctx: Context, id: string) => join(uploadsFolder(ctx), id);
export const removeFile = (ctx: Context, id: string) => rm(fileOf(ctx, id), { force: true });

/** The file gets its name only once it is whole, so half a file is never read. */
export async function saveFile(ctx: Context, id: string, bytes: AsyncIterable<Buffer>, signal?: AbortSignal) {
  const draft = fileOf(ctx, randomUUID());
  await mkdir(uploadsFolder(ctx), { recursive: true });
  try {
    await pipeline(bytes, createWriteStream(draft), { signal });
    await rename(draft, fileOf(ctx, id));
  } finally {
    await rm(draft, { force: true });
  }
}
