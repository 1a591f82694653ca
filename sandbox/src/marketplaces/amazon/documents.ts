import { gzipSync } from 'node:zlib';
import express, { type Request, Router } from 'express';
import type { Clock } from '../../clock.ts';
import { Refusal } from '../common/http.ts';
import { type AmazonState, type FeedDocument, newSecret, type Visit } from './seller.ts';

export const DOCUMENT_HOST = 'tortuga-prod-eu.s3-eu-west-1.amazonaws.com';
const LINK_LIFE_MS = 5 * 60_000;

/** A report when it comes with its text, else an empty document for the seller to upload. */
export function addDocument({ state, seller }: Visit, contentType: string, text?: string): FeedDocument {
  const id = newSecret('amzn1.tortuga.4.eu.');
  const document = { id, sellerId: seller.id, contentType, linkedAt: 0, isReport: text !== undefined, text };
  state.documents.set(id, document);
  return document;
}

export function linkTo({ clock }: Visit, document: FeedDocument) {
  document.linkedAt = clock.now();
  return { feedDocumentId: document.id, url: `https://${DOCUMENT_HOST}/${document.id}?X-Amz-Expires=300` };
}

const storageError = (status: number, code: string) => new Refusal(status, `<Error><Code>${code}</Code></Error>`);

export function documentHost(state: AmazonState, clock: Clock): Router {
  function linked(req: Request): FeedDocument {
    const document = state.documents.get(String(req.params.id));
    if (!document || !req.query['X-Amz-Expires'] || clock.now() - document.linkedAt > LINK_LIFE_MS) {
      throw storageError(403, 'AccessDenied');
    }
    return document;
  }
  return Router()
    .put('/:id', express.text({ type: () => true, limit: '50mb' }), (req, res) => {
      const document = linked(req);
      // The content type is part of what the link signs.
      if (req.get('content-type') !== document.contentType) throw storageError(403, 'SignatureDoesNotMatch');
      document.text = req.body;
      res.end();
    })
    .get('/:id', (req, res) => {
      const { text, isReport, contentType } = linked(req);
      if (text === undefined) throw storageError(404, 'NoSuchKey');
      res.type(contentType).send(isReport ? gzipSync(text) : text);
    });
}
