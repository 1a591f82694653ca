import { fold } from '@reseller/core';
import sanitizeHtml from 'sanitize-html';
import type { ItemResult, ListingDraft, Shop } from '../connector.ts';
import { caught, PlatformError } from '../errors.ts';
import { toLira } from '../replies.ts';
import type { Keys } from './client.ts';
import { brandAttribute } from './taxonomy.ts';

const BY_CARGO = 2;
const IN_ONE_TO_THREE_DAYS = 5;
const LONGEST_TITLE = 255;
const SHORTEST_DESCRIPTION = 30;
const LONGEST_DESCRIPTION = 7750;

type Brands = { attributeId: string; required: boolean; idsByName: Map<string, string> } | undefined;

const withoutTags = (html: string) => sanitizeHtml(html, { allowedTags: [] }).trim();
/** A draft's HTML is well formed, so its text can be measured without parsing it. */
const isTooShort = (html: string) =>
  html
    .replace(/<[^>]+>/g, '')
    .replace(/&\w+;/g, '&')
    .trim().length < SHORTEST_DESCRIPTION;

/** A short description is made up to length with what the product says of itself elsewhere. */
function descriptionOf({ description, title, brand, category }: ListingDraft): string {
  if (!isTooShort(description)) return description;
  return `${description}<p>${withoutTags(`${title}. Marka: ${brand.name}. Kategori: ${category.name}.`)}</p>`;
}

/** The product as the platform takes it, or why it would not. */
function productOf(draft: ListingDraft, brands: Brands): object | string {
  const description = descriptionOf(draft);
  if (draft.title.length > LONGEST_TITLE) return `The title is longer than ${LONGEST_TITLE} characters`;
  if (isTooShort(description)) return `The description is shorter than ${SHORTEST_DESCRIPTION} characters`;
  if (description.length > LONGEST_DESCRIPTION) return `The description is over ${LONGEST_DESCRIPTION} characters`;
  if (draft.imageUrls.length === 0) return 'The product has no image';
  if (draft.price <= 0n) return 'The price must be above zero';

  const valueIds = new Map(draft.attributes.flatMap(({ id, valueId }) => (valueId ? [[id, valueId] as const] : [])));
  const brandId = brands?.idsByName.get(fold(draft.brand.name).trim());
  if (brands && brandId) valueIds.set(brands.attributeId, brandId);
  if (brands?.required && !valueIds.has(brands.attributeId)) {
    return `Çiçeksepeti does not list the brand "${draft.brand.name}" in this category`;
  }
  const attributes = [...valueIds].map(([id, value]) => ({ id: Number(id), valueId: Number(value), textLength: 0 }));
  if (attributes.some(({ id, valueId }) => Number.isNaN(id + valueId))) return "An attribute is not Çiçeksepeti's";

  return {
    productName: draft.title,
    mainProductCode: draft.modelCode,
    stockCode: draft.sku,
    categoryId: Number(draft.category.id),
    description,
    deliveryType: BY_CARGO,
    deliveryMessageType: IN_ONE_TO_THREE_DAYS,
    stockQuantity: draft.stock,
    salesPrice: toLira(draft.price),
    ...(/^.{3,50}$/.test(draft.barcode) && { barcode: draft.barcode }),
    images: draft.imageUrls,
    attributes,
  };
}

/** Text where the category itself is at fault. */
async function brandsOf(shop: Shop<Keys>, categoryId: string | null): Promise<Brands | string> {
  if (!categoryId || !/^\d+$/.test(categoryId)) return 'The category is not mapped to Çiçeksepeti';
  const brand = await brandAttribute(shop, categoryId).catch(caught('refused'));
  if (brand instanceof PlatformError) return brand.message;
  const idsByName = new Map(brand?.values.map(({ id, name }) => [fold(name).trim(), id]));
  return brand && { attributeId: brand.id, required: brand.required, idsByName };
}

/** Sets aside the drafts that could have a whole request refused. */
export async function prepareProducts(shop: Shop<Keys>, drafts: ListingDraft[]) {
  const products: object[] = [];
  const refused: ItemResult[] = [];
  for (const [categoryId, group] of Map.groupBy(drafts, (draft) => draft.category.id)) {
    const brands = await brandsOf(shop, categoryId);
    for (const draft of group) {
      const product = typeof brands === 'string' ? brands : productOf(draft, brands);
      if (typeof product === 'string') refused.push({ sku: draft.sku, outcome: 'refused', reason: product });
      else products.push(product);
    }
  }
  return { products, refused };
}
