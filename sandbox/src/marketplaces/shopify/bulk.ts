import express, { Router } from 'express';
import { QUEUE_DELAY_MS } from '../../clock.ts';
import { answerRefusal, Refusal } from '../common/http.ts';
import { newId, newSecret, type Shop, type Visit } from './shop.ts';

export const STORAGE_HOST = 'shopify-staged-uploads.storage.googleapis.com';
const MAX_RUNNING = 5;

const newPath = (shop: Shop) => `${shop.id}/${newSecret('')}.jsonl`;

function stagedUploadsCreate({ input }: { input: object[] }, { shop }: Visit) {
  const stagedTargets = input.map(() => {
    const path = newPath(shop);
    shop.files.set(path, '');
    return { url: `https://${STORAGE_HOST}/`, parameters: [{ name: 'key', value: path }] };
  });
  return { stagedTargets, userErrors: [] };
}

function bulkOperation({ id }: { id: string }, { shop }: Visit) {
  const operation = shop.bulkOperations.get(id);
  if (!operation) return undefined;
  const { status, objectCount, resultPath } = operation;
  return {
    id,
    status,
    errorCode: status === 'FAILED' ? 'INTERNAL_SERVER_ERROR' : null,
    objectCount: String(objectCount),
    url: status === 'COMPLETED' ? `https://${STORAGE_HOST}/${resultPath}` : null,
  };
}

const runningOf = (shop: Shop) => [...shop.bulkOperations.values()].filter(({ status }) => status === 'RUNNING');

function bulkOperationRunMutation(args: { mutation: string; stagedUploadPath: string }, { shop, clock }: Visit) {
  const jsonl = shop.files.get(args.stagedUploadPath);
  if (!jsonl) return { userErrors: [{ code: 'NO_SUCH_FILE', message: 'The JSONL file could not be found.' }] };
  if (runningOf(shop).length >= MAX_RUNNING) {
    return { userErrors: [{ code: 'LIMIT_REACHED', message: 'Five bulk mutations are already running.' }] };
  }
  const id = newId(shop, 'BulkOperation');
  const work = { mutation: args.mutation, jsonl, resultPath: newPath(shop) };
  shop.bulkOperations.set(id, { ...work, at: clock.now(), status: 'RUNNING', objectCount: 0 });
  return { bulkOperation: { id, status: 'CREATED', objectCount: '0' }, userErrors: [] };
}

export const bulkResolvers = { stagedUploadsCreate, bulkOperation, bulkOperationRunMutation };

export function finishBulkOperations({ shop, clock }: Visit, runLine: (mutation: string, variables: object) => object) {
  for (const operation of runningOf(shop).filter(({ at }) => clock.hasPassed(at, QUEUE_DELAY_MS))) {
    try {
      const lines: object[] = JSON.parse(`[${operation.jsonl.trim().split('\n').join()}]`);
      const results = lines.map((line, __lineNumber) => ({ ...runLine(operation.mutation, line), __lineNumber }));
      shop.files.set(operation.resultPath, results.map((result) => `${JSON.stringify(result)}\n`).join(''));
      operation.objectCount = results.length;
      operation.status = 'COMPLETED';
    } catch {
      // A line that is not JSON, or a mutation that does not parse.
      operation.status = 'FAILED';
    }
  }
}

export function storageHost(shops: Map<string, Shop>): Router {
  function filesHolding(path: string): Shop['files'] {
    const files = shops.get(path.split('/')[0] ?? '')?.files;
    if (!files?.has(path)) throw new Refusal(403, '<Error><Code>AccessDenied</Code></Error>');
    return files;
  }
  return Router()
    .post('/', express.raw({ type: 'multipart/form-data', limit: '100mb' }), async (req, res) => {
      const headers = { 'content-type': req.get('content-type') ?? '' };
      const form = await new Response(req.body, { headers }).formData();
      const [path, file] = [String(form.get('key')), form.get('file')];
      if (!(file instanceof Blob) || [...form.keys()].at(-1) !== 'file') {
        throw new Refusal(400, '<Error><Code>InvalidArgument</Code></Error>');
      }
      filesHolding(path).set(path, await file.text());
      res.status(201).end();
    })
    .get('/*path', (req, res) => {
      const path = req.path.slice(1);
      res.type('text').send(filesHolding(path).get(path));
    })
    .use(answerRefusal);
}
