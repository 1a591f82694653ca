import { type } from 'arktype';
import type { Handle, ItemResult, ListingDraft, ListingRef, OfferUpdate, Shop, WriteOutcome } from '../connector.ts';
import { PlatformError } from '../errors.ts';
import { read, toLira } from '../replies.ts';
import { packSkus, unpackSkus, vetted } from '../results.ts';
import { call, callOrRefusal, type Keys } from './client.ts';
import { isDeclined, poolRow, reasonIn } from './listings.ts';

const MOST_IMAGES = 8;
const DELIVERY = { deliveryDuration: 2, deliveryType: 'regular' };
const NO_STRUCK_PRICE = { comparePrice: 0 };

const receipt = type({ batchRequestId: 'string > 0' });
const rows = poolRow.array().or('null');
const batchResult = type({ 'status?': 'string | null', 'products?': rows, 'items?': rows });

const isId = (id: string | null) => /^\d+$/.test(id ?? '');

function problemWith({ barcode, brand, category, attributes, imageUrls, price }: ListingDraft): string | undefined {
  if (!barcode) return 'The product has no barcode';
  if (!isId(brand.id)) return 'The brand is not mapped to idefix';
  if (!isId(category.id)) return 'The category is not mapped to idefix';
  if (!attributes.every(({ id, valueId }) => isId(id) && isId(valueId ?? '0'))) return "An attribute is not idefix's";
  if (imageUrls.length === 0) return 'The product has no image';
  return price > 0n ? undefined : 'The price must be above zero';
}

function productOf(draft: ListingDraft) {
  return {
    barcode: draft.barcode,
    title: draft.title,
    productMainId: draft.modelCode,
    vendorStockCode: draft.sku,
    brandId: Number(draft.brand.id),
    categoryId: Number(draft.category.id),
    description: draft.description,
    inventoryQuantity: draft.stock,
    price: toLira(draft.price),
    ...NO_STRUCK_PRICE,
    vatRate: draft.vatPct,
    desi: Math.ceil(draft.desi),
    ...DELIVERY,
    images: draft.imageUrls.slice(0, MOST_IMAGES).map((url) => ({ url })),
    attributes: draft.attributes.map(({ id, valueId, value }) => ({
      attributeId: Number(id),
      attributeValueId: valueId === null ? null : Number(valueId),
      customAttributeValue: valueId === null ? value : null,
    })),
  };
}

export async function createListings(shop: Shop<Keys>, drafts: ListingDraft[]): Promise<WriteOutcome> {
  const { valid, results } = vetted(drafts, problemWith);
  if (valid.length === 0) return { results };
  const reply = await call(shop, '/pim/pool/{vendor}/create', { json: { products: valid.map(productOf) } });
  return { results, ticket: { kind: 'create', batchId: read(receipt, reply).batchRequestId } };
}

/**
 * Stock alone may be refused until an upload has carried a price, so the first one does. After that an unchanged
 * price is left out, because every price sent has to be read back.
 */
const carriesPrice = ({ changed, ids }: OfferUpdate) => changed.price || ids.priced !== 'yes';

export async function updateOffers(shop: Shop<Keys>, offers: OfferUpdate[]): Promise<WriteOutcome> {
  const items = offers.map((offer) => ({
    barcode: offer.barcode,
    ...(carriesPrice(offer) && { price: toLira(offer.price), ...NO_STRUCK_PRICE }),
    ...(offer.changed.stock && { inventoryQuantity: offer.stock }),
  }));
  const reply = await call(shop, '/pim/catalog/{vendor}/inventory-upload', { json: { items }, repeatable: true });
  const priced = packSkus(offers.filter(carriesPrice));
  return { results: [], ticket: { kind: 'offers', batchId: read(receipt, reply).batchRequestId, priced } };
}

function creationResult(sku: string, status: string, reason: string): ItemResult {
  if (reason.includes('PRODUCT_POOL_ALREADY_EXIST')) return { sku, outcome: 'exists' };
  if (isDeclined(status)) return { sku, outcome: 'refused', reason: reason || status };
  return { sku, outcome: 'accepted', live: status === 'ready_for_sale' };
}

function offerResult(sku: string, status: string, reason: string, hadPrice: boolean): ItemResult {
  if (status === 'completed') {
    // Sources disagree on whether this call takes lira or kuruş, so a price is not trusted until it is read back.
    return hadPrice ? { sku, outcome: 'unsure', ids: { priced: 'yes' } } : { sku, outcome: 'accepted' };
  }
  if (reason.includes('PRODUCT_NOT_FOUND')) return { sku, outcome: 'missing' };
  if (reason.includes('NO_PRICE') && !hadPrice) {
    return { sku, outcome: 'later', reason, afterMs: 0, ids: { priced: 'no' } };
  }
  return isDeclined(status) ? { sku, outcome: 'refused', reason: reason || status } : { sku, outcome: 'unsure' };
}

export async function checkBatch(shop: Shop<Keys>, ticket: Handle, waiting: ListingRef[]): Promise<WriteOutcome> {
  const isCreate = ticket.kind === 'create';
  const path = isCreate ? '/pim/pool/{vendor}/batch-result' : '/pim/catalog/{vendor}/inventory-result';
  const reply = await callOrRefusal(shop, `${path}/${ticket.batchId}`);
  if (reply instanceof PlatformError) return { results: [] };
  const batch = read(batchResult, reply);
  if (/^(created|running)$/i.test(batch.status ?? '')) return { results: [], ticket };

  const byBarcode = new Map((batch.products ?? batch.items)?.map((row) => [row.barcode, row]));
  const priced = new Set(unpackSkus(ticket.priced));
  const results = waiting.flatMap(({ sku, barcode }) => {
    const row = byBarcode.get(barcode);
    const status = row?.status?.toLowerCase();
    if (!status || status === 'created') return [];
    const reason = reasonIn(row?.failureReasons);
    return [isCreate ? creationResult(sku, status, reason) : offerResult(sku, status, reason, priced.has(sku))];
  });
  const hasOpenItems = [...byBarcode.values()].some(({ status }) => status?.toLowerCase() === 'created');
  const isAbandoned = /^(failed|cancelled)$/i.test(batch.status ?? '');
  return { results, ...(hasOpenItems && !isAbandoned && { ticket }) };
}
