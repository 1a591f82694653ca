import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { notFound } from '@reseller/core';
import type { Response } from 'express';
import type { FileReply } from './handlers.ts';

async function streamOf(path: string) {
  const file = await open(path).catch((error) => {
    throw error.code === 'ENOENT' ? notFound('file') : error;
  });
  return file.createReadStream();
}

export async function sendFile(
  res: Response,
  { content, contentType, filename, cacheForever }: FileReply,
): Promise<void> {
  const body = typeof content === 'object' && 'path' in content ? await streamOf(content.path) : content;
  if (filename) res.attachment(filename);
  res.type(contentType).set('cache-control', cacheForever ? 'public, max-age=31536000, immutable' : 'no-store');
  if (typeof body === 'string' || Buffer.isBuffer(body)) res.end(body);
  else await pipeline(body, res);
}
