import { ArkErrors, type } from 'arktype';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { takeDue } from '../common/queue.ts';
import { addDocument } from './documents.ts';
import { applyChange, checkPatches, checkPut, deleteListing, patchList } from './listings.ts';
import { cancel, fulfillmentStatusOf } from './orders.ts';
import type { Feed, Issue, Visit } from './seller.ts';

export const LISTINGS_FEED = 'JSON_LISTINGS_FEED';
export const ACKNOWLEDGEMENT_FEED = 'POST_ORDER_ACKNOWLEDGEMENT_DATA';
const MAX_MESSAGES = 25_000;

const listingMessage = type({ messageId: 'number.integer > 0', sku: 'string > 0' }).and(
  type({ operationType: "'UPDATE'", productType: 'string', 'requirements?': 'string', attributes: 'object' })
    .or({ operationType: "'PATCH'", productType: 'string', patches: patchList })
    .or({ operationType: "'DELETE'" }),
);
const listingsFeed = type('string.json.parse').to({
  header: { sellerId: 'string', version: "'2.0'" },
  messages: listingMessage.array().atLeastLength(1).atMostLength(MAX_MESSAGES),
});
const acknowledgementFeed = type({
  AmazonEnvelope: {
    Header: { MerchantIdentifier: 'string' },
    MessageType: "'OrderAcknowledgement'",
    Message: type({
      MessageID: 'string.digits',
      OrderAcknowledgement: { AmazonOrderID: 'string', StatusCode: "'Success' | 'Failure'" },
    }).array(),
  },
});
const xmlParser = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Message' });

interface Report {
  status: 'DONE' | 'FATAL';
  text: string;
}

function applyMessage({ seller }: Visit, message: typeof listingMessage.infer, at: number): Issue[] {
  if (message.operationType === 'DELETE') {
    deleteListing(seller, message.sku);
    return [];
  }
  const { issues, change } =
    message.operationType === 'PATCH'
      ? checkPatches(seller, message.sku, message.patches)
      : checkPut(seller, message.sku, message.attributes, message.requirements);
  if (issues.length === 0) applyChange(seller, message.sku, change, at);
  return issues;
}

function processListings(visit: Visit, feed: Feed): Report {
  const sellerId = visit.seller.id;
  function report(status: Report['status'], issues: object[], processed: number, invalid: number): Report {
    const counts = { messagesProcessed: processed, messagesAccepted: processed - invalid, messagesInvalid: invalid };
    const summary = { errors: issues.length, warnings: 0, ...counts };
    return { status, text: JSON.stringify({ header: { sellerId, version: '2.0', feedId: feed.id }, issues, summary }) };
  }
  const fatal = (message: string) => report('FATAL', [{ code: '4002003', severity: 'ERROR', message }], 0, 0);

  const document = listingsFeed(feed.input.text);
  if (document instanceof ArkErrors) return fatal(document.summary.slice(0, 500));
  const { header, messages } = document;
  if (header.sellerId !== sellerId) return fatal('The header names another seller.');
  if (new Set(messages.map(({ messageId }) => messageId)).size < messages.length) return fatal('A messageId repeats.');
  const issuesByMessage = messages.map((entry) =>
    applyMessage(visit, entry, feed.createdAt).map(({ code, severity, message }) => {
      return { messageId: entry.messageId, sku: entry.sku, code, severity, message };
    }),
  );
  const invalid = issuesByMessage.filter((issues) => issues.length > 0).length;
  return report('DONE', issuesByMessage.flat(), messages.length, invalid);
}

function processAcknowledgements(visit: Visit, { input: { text = '' } }: Feed): Report {
  const report = (status: Report['status'], body: string) => ({
    status,
    text: `<AmazonEnvelope><Message><ProcessingReport>${body}</ProcessingReport></Message></AmazonEnvelope>`,
  });
  const document = acknowledgementFeed(XMLValidator.validate(text) === true ? xmlParser.parse(text) : undefined);
  if (document instanceof ArkErrors || document.AmazonEnvelope.Header.MerchantIdentifier !== visit.seller.id) {
    return report('FATAL', '<StatusCode>Rejected</StatusCode>');
  }
  const messages = document.AmazonEnvelope.Message;
  const errors: string[] = [];
  for (const { MessageID, OrderAcknowledgement } of messages) {
    const order = visit.seller.orders.get(OrderAcknowledgement.AmazonOrderID);
    if (!order || fulfillmentStatusOf(order) !== 'UNSHIPPED') {
      const description = '<ResultDescription>The order is unknown or not open.</ResultDescription>';
      errors.push(`<Result><MessageID>${MessageID}</MessageID><ResultCode>Error</ResultCode>${description}</Result>`);
    } else if (OrderAcknowledgement.StatusCode === 'Failure') cancel(visit, order, 'MERCHANT');
  }
  const summary = `<ProcessingSummary><MessagesProcessed>${messages.length}</MessagesProcessed>
    <MessagesWithError>${errors.length}</MessagesWithError></ProcessingSummary>`;
  return report('DONE', `<StatusCode>Complete</StatusCode>${summary}${errors.join('')}`);
}

function processFeed(visit: Visit, feed: Feed): void {
  const isJson = feed.type === LISTINGS_FEED;
  const { status, text } = isJson ? processListings(visit, feed) : processAcknowledgements(visit, feed);
  feed.result = { status, documentId: addDocument(visit, isJson ? 'application/json' : 'text/xml', text).id };
}

/** Applies the submissions and feeds whose time has come, in the order they arrived. */
export function workOffQueue(visit: Visit): void {
  for (const entry of takeDue(visit.seller.queue, ({ at }) => visit.clock.hasPassed(at, QUEUE_DELAY_MS))) {
    if ('feed' in entry) processFeed(visit, entry.feed);
    else applyChange(visit.seller, entry.sku, entry.change, entry.at);
  }
}
