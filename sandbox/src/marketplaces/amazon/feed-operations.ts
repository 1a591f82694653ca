import { type } from 'arktype';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import type { SimulatorContext } from '../../simulator.ts';
import { addDocument, linkTo } from './documents.ts';
import { ACKNOWLEDGEMENT_FEED, LISTINGS_FEED } from './feed-processing.ts';
import { apiError, invalidInput, type Operation, quotaExceeded, readInput, timeText } from './protocol.ts';
import { type AmazonState, type Feed, MARKETPLACE_ID, type Visit } from './seller.ts';

const LISTINGS_FEEDS_PER_WINDOW = 5;
const LISTINGS_FEED_WINDOW_MS = 5 * 60_000;

const documentRequest = type({ contentType: 'string > 0' });
const feedRequest = type({
  feedType: type.enumerated(LISTINGS_FEED, ACKNOWLEDGEMENT_FEED),
  marketplaceIds: [type.enumerated(MARKETPLACE_ID)],
  inputFeedDocumentId: 'string',
});

function documentOf({ state, seller }: Visit, id: unknown) {
  const document = state.documents.get(String(id));
  return document?.sellerId === seller.id ? document : undefined;
}

function feedView({ clock }: Visit, { id, type, createdAt, result }: Feed) {
  const waiting = clock.hasPassed(createdAt, QUEUE_DELAY_MS / 2) ? 'IN_PROGRESS' : 'IN_QUEUE';
  return {
    feedId: id,
    feedType: type,
    marketplaceIds: [MARKETPLACE_ID],
    createdTime: timeText(createdAt),
    processingStatus: result?.status ?? waiting,
    resultFeedDocumentId: result?.documentId,
  };
}

export const feedOperations = ({ overQuota, losesBatch }: SimulatorContext<AmazonState>): Operation[] => [
  {
    name: 'createFeedDocument',
    method: 'post',
    path: '/feeds/2021-06-30/documents',
    perSecond: 0.5,
    burst: 15,
    answer(visit, req, res) {
      res.status(201).json(linkTo(visit, addDocument(visit, readInput(documentRequest, req.body).contentType)));
    },
  },
  {
    name: 'createFeed',
    method: 'post',
    path: '/feeds/2021-06-30/feeds',
    perSecond: 0.0083,
    burst: 15,
    answer(visit, req, res) {
      const { state, seller, clock } = visit;
      const { feedType, inputFeedDocumentId } = readInput(feedRequest, req.body);
      const input = documentOf(visit, inputFeedDocumentId);
      if (!input?.text) throw invalidInput('The feed document does not exist or was not uploaded.');
      const key = `${seller.id} ${feedType}`;
      if (feedType === LISTINGS_FEED && overQuota(key, LISTINGS_FEEDS_PER_WINDOW, LISTINGS_FEED_WINDOW_MS)) {
        throw quotaExceeded();
      }
      const feed = { id: String(50_000_000_000 + ++state.lastId), type: feedType, createdAt: clock.now(), input };
      seller.queue.push({ at: feed.createdAt, feed });
      if (!losesBatch(seller.id)) seller.feeds.set(feed.id, feed);
      res.status(202).json({ feedId: feed.id });
    },
  },
  {
    name: 'getFeed',
    method: 'get',
    path: '/feeds/2021-06-30/feeds/:id',
    perSecond: 2,
    burst: 15,
    answer(visit, req, res) {
      const feed = visit.seller.feeds.get(String(req.params.id));
      if (!feed) throw apiError(404, 'NotFound', 'The feed was not found.');
      res.json(feedView(visit, feed));
    },
  },
  {
    name: 'getFeedDocument',
    method: 'get',
    path: '/feeds/2021-06-30/documents/:id',
    perSecond: 0.0222,
    burst: 10,
    answer(visit, req, res) {
      const document = documentOf(visit, req.params.id);
      if (!document) throw apiError(404, 'NotFound', 'The feed document was not found.');
      res.json({ ...linkTo(visit, document), compressionAlgorithm: document.isReport ? 'GZIP' : undefined });
    },
  },
];
