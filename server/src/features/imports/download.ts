import type { Dispatcher } from 'undici';
import type { Context } from '../../infra/context.ts';

const MOST_REDIRECTS = 3;

export class RefusedDownload extends Error {
  readonly status: number;
  constructor(host: string, status: number) {
    super(`${host} answered with status ${status}`);
    this.status = status;
  }
}

/** A connection that failed on each of a host's addresses has a code and no message. */
export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message || String((error as NodeJS.ErrnoException).code) : String(error);

/** Suppliers' files often sit behind a redirect. Each step passes the address guard again. */
export async function download(
  ctx: Context,
  url: URL,
  limits: { timeoutMs: number; maxReplyBytes: number },
  redirectsLeft = MOST_REDIRECTS,
): Promise<Dispatcher.ResponseData['body']> {
  const { statusCode, headers, body } = await ctx.outbound.request(url, {
    ...limits,
    headers: { 'user-agent': 'reseller-import' },
  });
  if (statusCode === 200) return body;
  await body.dump();
  const isRedirect = statusCode >= 300 && statusCode < 400;
  if (!isRedirect || !headers.location || redirectsLeft === 0) throw new RefusedDownload(url.host, statusCode);
  return download(ctx, new URL(String(headers.location), url), limits, redirectsLeft - 1);
}
