import { createHash } from 'node:crypto';
import { type } from 'arktype';
import type { Handle, ItemResult, ListingDraft, ListingRef, Shop, WriteOutcome } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { id, read, toLira } from '../replies.ts';
import { vetted } from '../results.ts';
import { call, type Keys } from './client.ts';
import { readListings } from './listings.ts';

const NO_BATCH = '00000000-0000-0000-0000-000000000000';
const RUNNING = 1;
const DONE = 2;
const LONGEST_NAME = 100;
const LONGEST_TITLE = 250;
const LONGEST_CODE = 100;
const LONGEST_GROUP_CODE = 10;
const LONGEST_IMAGE_URL = 500;
/** How many polls a product with no batch is given to appear in the shop. */
const MOST_LOOKS = 120;

const guid = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const receipt = type({
  data: { 'batchRequestId?': 'string | null', 'error?': type({ 'errors?': 'unknown[] | null' }).or('null') },
});
const batchResult = type({
  data: type({
    status: 'number',
    'failedProducts?': type({ productCode: id.or('null'), errorReason: 'string | null' })
      .array()
      .or('null'),
  }).or('null'),
});

function problemWith({ title, barcode, sku, brand, category, attributes, imageUrls, vatPct, price }: ListingDraft) {
  if (title.length > LONGEST_TITLE) return `The title is longer than ${LONGEST_TITLE} characters`;
  if (!barcode || barcode.length > LONGEST_CODE) return `The barcode must have 1 to ${LONGEST_CODE} characters`;
  if (sku.length > LONGEST_CODE) return `The stock code is longer than ${LONGEST_CODE} characters`;
  if (!guid.test(brand.id ?? '')) return 'The brand is not mapped to Pazarama';
  if (!guid.test(category.id ?? '')) return 'The category is not mapped to Pazarama';
  if (attributes.some(({ id, valueId }) => valueId && !(guid.test(id) && guid.test(valueId)))) {
    return "An attribute is not Pazarama's";
  }
  if (imageUrls.length === 0) return 'The product has no image';
  if (imageUrls.some((url) => url.length > LONGEST_IMAGE_URL)) return "An image's address is too long";
  if (!Number.isInteger(vatPct)) return 'The VAT rate must be a whole number';
  return price > 0n ? undefined : 'The price must be above zero';
}

/** A long model code is hashed, since cutting it short would merge products that share a prefix. */
function groupCodeOf(modelCode: string): string {
  if (modelCode.length <= LONGEST_GROUP_CODE) return modelCode;
  return createHash('sha256').update(modelCode).digest().readUIntBE(0, 6).toString(36).toUpperCase();
}

function productOf(draft: ListingDraft) {
  return {
    name: draft.title.slice(0, LONGEST_NAME).toWellFormed(),
    displayName: draft.title,
    description: draft.description,
    brandId: draft.brand.id,
    categoryId: draft.category.id,
    code: draft.barcode,
    groupCode: groupCodeOf(draft.modelCode),
    stockCode: draft.sku,
    desi: Math.max(1, Math.ceil(draft.desi)),
    stockCount: draft.stock,
    listPrice: toLira(draft.price),
    salePrice: toLira(draft.price),
    currencyType: 'TRY',
    vatRate: draft.vatPct,
    images: draft.imageUrls.map((imageurl) => ({ imageurl })),
    attributes: draft.attributes.flatMap(({ id, valueId }) =>
      valueId ? [{ attributeId: id, attributeValueId: valueId }] : [],
    ),
  };
}

/** What the shop has is `exists`, whatever the platform's wording was. */
async function failuresOf(shop: Shop<Keys>, failed: (ListingRef & { reason: string })[]): Promise<ItemResult[]> {
  const existing = new Set((await readListings(shop, failed)).map(({ sku }) => sku));
  return failed.map(({ sku, reason }) =>
    existing.has(sku) ? { sku, outcome: 'exists' } : { sku, outcome: 'refused', reason },
  );
}

/** Errors in the receipt fall on the barcodes that they name, or on all when they name none. */
async function turnedAway(shop: Shop<Keys>, drafts: ListingDraft[], errors: string[], batchId: string) {
  const named = drafts.map((draft) => ({
    ...draft,
    reason: errors.find((text) => text.includes(draft.barcode)) ?? '',
  }));
  const blamed = named.filter(({ reason }) => reason);
  if (batchId !== NO_BATCH) return { results: await failuresOf(shop, blamed), ticket: { kind: 'create', batchId } };
  const reason = errors.join('; ').slice(0, 500);
  if (blamed.length === 0) {
    const all = drafts.map((draft) => ({ ...draft, reason }));
    return { results: await failuresOf(shop, all) };
  }
  const bystanders = named.filter((draft) => !draft.reason);
  const retries = bystanders.map(({ sku }): ItemResult => ({ sku, outcome: 'later', reason, afterMs: 10_000 }));
  return { results: [...(await failuresOf(shop, blamed)), ...retries] };
}

async function submit(shop: Shop<Keys>, drafts: ListingDraft[]): Promise<WriteOutcome> {
  if (drafts.length === 0) return { results: [] };
  // A lone product gets no result of its own, so a listing that was there before could not be told from it.
  const [existing] = drafts.length === 1 ? await readListings(shop, drafts) : [];
  if (existing && existing.state !== 'rejected') return { results: [{ sku: existing.sku, outcome: 'exists' }] };

  const json = { products: drafts.map(productOf) };
  const { data } = read(receipt, await call(shop, { method: 'POST', path: '/product/create', json, quota: 'create' }));
  const batchId = data.batchRequestId ?? NO_BATCH;
  const errors = data.error?.errors?.map((error) => (typeof error === 'string' ? error : JSON.stringify(error)));
  if (errors?.length) return turnedAway(shop, drafts, errors, batchId);
  return { results: [], ticket: batchId === NO_BATCH ? { kind: 'follow', looks: '0' } : { kind: 'create', batchId } };
}

export async function createListings(shop: Shop<Keys>, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const barcodes = new Set<string>();
  const { valid, results: refusals } = vetted(drafts, (draft) => {
    const problem = barcodes.has(draft.barcode) ? 'Another product has the same barcode' : problemWith(draft);
    if (!problem) barcodes.add(draft.barcode);
    return problem;
  });
  const { results, ticket } = await submit(shop, valid);
  return { results: [...refusals, ...results], ticket };
}

/** Stands in for the batch result of a lone product. */
export async function followBarcodes(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const found = await readListings(shop, waiting);
  const results = found.map(({ sku }): ItemResult => ({ sku, outcome: 'accepted' }));
  const looks = Number(ticket.looks) + 1;
  const goesOn = found.length < waiting.length && looks < MOST_LOOKS;
  return { results, ...(goesOn && { ticket: { ...ticket, looks: String(looks) } }) };
}

export async function checkCreation(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const query = { BatchRequestId: ticket.batchId };
  const reply = await call(shop, { path: '/product/getProductBatchResult', query, quota: 'reads' }).catch(
    caught('refused'),
  );
  const batch = reply instanceof PlatformError ? null : read(batchResult, reply).data;
  if (!batch) return { results: [] };
  if (batch.status === RUNNING) return { results: [], ticket };

  // Only failures are listed, one row for each reason.
  const failures = Map.groupBy(batch.failedProducts ?? [], ({ productCode }) => productCode);
  const failed = waiting.flatMap((listing) => {
    const reasons = failures.get(listing.barcode)?.map(({ errorReason }) => errorReason ?? 'Pazarama gave no reason');
    return reasons ? [{ ...listing, reason: reasons.join('; ') }] : [];
  });
  const isAccountedFor = batch.status === DONE && !failures.has(null);
  const passed = isAccountedFor ? waiting.filter(({ barcode }) => !failures.has(barcode)) : [];
  const accepted = passed.map(({ sku }): ItemResult => ({ sku, outcome: 'accepted' }));
  return { results: [...accepted, ...(await failuresOf(shop, failed))] };
}
