import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingRef, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { read } from '../replies.ts';
import { packSkus, unpackSkus } from '../results.ts';
import { type AmazonShop, call, failureOf, MARKETPLACE_ID, send } from './client.ts';
import { errorsIn, Issues, withMissing } from './listings.ts';

const FEEDS = '/feeds/2021-06-30';
const CONTENT_TYPE = 'application/json; charset=UTF-8';
const MAX_REPORT_BYTES = 64_000_000;
const RETRY_MS = 60_000;

const Upload = type({ feedDocumentId: 'string', url: 'string' });
const Created = type({ feedId: 'string' });
const Feed = type({ processingStatus: 'string', 'resultFeedDocumentId?': 'string' });
const Download = type({ url: 'string', 'compressionAlgorithm?': 'string' });
const Report = type('string.json.parse').to({ issues: Issues, summary: { messagesAccepted: 'number' } });

/** Lets a read-back tell a new listing that has yet to appear from one that is gone. */
export const submittedNow = (): Handle => ({ submittedAt: new Date().toISOString() });

const postpone = (items: { sku: string }[], reason: string, afterMs = RETRY_MS): WriteOutcome => ({
  results: items.map(({ sku }) => ({ sku, outcome: 'later', reason, afterMs })),
});

export async function submitFeed(
  shop: AmazonShop,
  messages: { sku: string; operationType: string }[],
): Promise<WriteOutcome> {
  if (messages.length === 0) return { results: [] };
  const feedId = await createFeed(shop, {
    header: { sellerId: shop.keys.sellerId, version: '2.0', issueLocale: 'tr_TR' },
    messages: messages.map((message, at) => ({ messageId: at + 1, ...message })),
  }).catch(caught('throttled'));
  // Feeds run out long before single calls do, and zeros must not wait with them.
  if (feedId instanceof PlatformError) return postpone(messages, feedId.message, feedId.retryAfterMs);
  // The report names a message by its number, so the ticket keeps their order.
  return { results: [], ticket: { feedId, skus: packSkus(messages), operationType: messages[0]?.operationType ?? '' } };
}

async function createFeed(shop: AmazonShop, document: object): Promise<string> {
  const request = { method: 'POST', json: { contentType: CONTENT_TYPE }, repeatable: true } as const;
  const { feedDocumentId, url } = read(Upload, await call(shop, 'createFeedDocument', `${FEEDS}/documents`, request));
  // The address is signed, and takes no token.
  const upload = await shop.http.send({
    method: 'PUT',
    url,
    headers: { 'content-type': CONTENT_TYPE },
    body: JSON.stringify(document),
    repeatable: true,
  });
  if (!upload.ok) throw new PlatformError('unavailable', `Amazon's file store answered HTTP ${upload.status}`);
  const json = {
    feedType: 'JSON_LISTINGS_FEED',
    marketplaceIds: [MARKETPLACE_ID],
    inputFeedDocumentId: feedDocumentId,
  };
  return read(Created, await call(shop, 'createFeed', `${FEEDS}/feeds`, { method: 'POST', json })).feedId;
}

export async function checkFeed(shop: AmazonShop, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const reply = await send(shop, 'getFeed', `${FEEDS}/feeds/${encodeURIComponent(ticket.feedId ?? '')}`);
  if (reply.status === 404) return { results: [] };
  if (!reply.ok) throw failureOf(reply);
  const { processingStatus, resultFeedDocumentId } = read(Feed, reply.json);
  if (processingStatus === 'IN_QUEUE' || processingStatus === 'IN_PROGRESS') return { results: [], ticket };
  if (processingStatus === 'CANCELLED') return postpone(waiting, 'Amazon cancelled the feed');
  if (!resultFeedDocumentId) return { results: [] };

  const { issues, summary } = await readReport(shop, resultFeedDocumentId);
  const skus = unpackSkus(ticket.skus);
  const errors = issues.filter(({ severity }) => severity === 'ERROR');
  const errorsBySku = Map.groupBy(errors, ({ messageId = 0 }) => skus[messageId - 1]);
  const feedErrors = summary.messagesAccepted === 0 ? errorsBySku.get(undefined) : undefined;
  // The report names only failures, so silence means success only when its count agrees.
  const restPassed = summary.messagesAccepted >= skus.filter((sku) => !errorsBySku.has(sku)).length;
  const isCreate = ticket.operationType === 'UPDATE';
  const ids = isCreate ? submittedNow() : {};
  const results = waiting.map(({ sku }): ItemResult => {
    const reason = errorsIn(errorsBySku.get(sku) ?? feedErrors);
    if (reason) return { sku, outcome: 'refused', reason };
    return restPassed ? { sku, outcome: 'accepted', ids } : { sku, outcome: 'unsure' };
  });
  return { results: isCreate ? results : await withMissing(shop, waiting, results) };
}

async function readReport(shop: AmazonShop, documentId: string) {
  const path = `${FEEDS}/documents/${encodeURIComponent(documentId)}`;
  const { url, compressionAlgorithm } = read(Download, await call(shop, 'getFeedDocument', path));
  const { ok, status, bytes, text } = await shop.http.send({ url });
  if (!ok) throw new PlatformError('unavailable', `Amazon's file store answered HTTP ${status}`);
  if (compressionAlgorithm !== 'GZIP') return read(Report, text);
  const unpacked = await promisify(gunzip)(bytes, { maxOutputLength: MAX_REPORT_BYTES }).catch(() => {
    throw new PlatformError('unreadable', "Amazon's report could not be unpacked");
  });
  return read(Report, unpacked.toString());
}
