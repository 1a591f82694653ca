import { GraphQLError } from 'graphql';
import { isBanned } from '../../taxonomy.ts';
import { toKurus } from '../common/money.ts';
import { findProduct, type ProductIdentifier } from './queries.ts';
import {
  forgetVariant,
  LOCATION,
  newId,
  type Product,
  PUBLICATIONS,
  type Shop,
  type UserError,
  type Variant,
  type Visit,
} from './shop.ts';
import { productView, variantView } from './views.ts';

const PUBLICATION_IDS = new Set(PUBLICATIONS.map(({ id }) => id));
const MAX_OPTIONS = 3;
const MAX_TITLE_LENGTH = 255;

interface VariantInput {
  id?: string;
  sku?: string;
  barcode?: string;
  price?: string | number;
  compareAtPrice?: string | null;
  inventoryPolicy?: string;
  inventoryItem?: { sku?: string; tracked?: boolean };
  inventoryQuantities?: { locationId: string; quantity: number }[];
}

type VariantSetInput = VariantInput & { optionValues: { optionName?: string; name?: string }[] };

type Details = Pick<Product, 'handle' | 'title' | 'descriptionHtml' | 'vendor' | 'productType' | 'tags' | 'status'>;

interface ProductSet {
  identifier?: ProductIdentifier | null;
  input: Partial<Details> & {
    productOptions?: { name?: string; values?: { name?: string }[] }[];
    files?: { originalSource?: string }[];
    variants?: VariantSetInput[];
  };
}

const DEFAULT_VARIANT: VariantSetInput = { optionValues: [{ optionName: 'Title', name: 'Default Title' }] };

const refusal = (code: string, message: string, ...field: (string | number)[]): UserError => ({ code, message, field });

const selectedOptionsOf = ({ optionValues }: VariantSetInput) =>
  optionValues.map(({ optionName = '', name = '' }) => ({ name: optionName, value: name }));

const titleOf = (options: Variant['selectedOptions']) => options.map(({ value }) => value).join(' / ');

function hasNegativePrice({ price }: VariantInput): boolean {
  if (!/^-?\d+(\.\d+)?$/.test(String(price ?? 0))) throw new GraphQLError(`invalid money '${price}'`);
  return Number(price) < 0;
}

function* variantErrors({ productOptions = [], variants }: ProductSet['input']): Generator<UserError> {
  const titles = new Set<string>();
  for (const [index, variant] of (variants ?? []).entries()) {
    const at = ['input', 'variants', index];
    const selected = selectedOptionsOf(variant);
    const fits = productOptions.every((option) =>
      selected.some(({ name, value }) => name === option.name && option.values?.some((known) => known.name === value)),
    );
    if (!fits || selected.length !== productOptions.length) {
      yield refusal('OPTION_VALUE_DOES_NOT_EXIST', 'Option value does not exist', ...at, 'optionValues');
    }
    const title = titleOf(selected);
    if (titles.has(title)) yield refusal('INVALID_VARIANT', `The variant '${title}' already exists.`, ...at);
    titles.add(title);
    if (hasNegativePrice(variant)) {
      yield refusal('INVALID_VARIANT', 'Price must be greater than or equal to 0', ...at, 'price');
    }
    if (variant.inventoryQuantities?.some(({ locationId }) => locationId !== LOCATION.id)) {
      yield refusal('INVALID_VARIANT', 'The location could not be found.', ...at, 'inventoryQuantities');
    }
  }
}

function* productErrors(shop: Shop, { identifier, input }: ProductSet, existing?: Product): Generator<UserError> {
  if (identifier?.id && !existing) yield refusal('PRODUCT_DOES_NOT_EXIST', 'Product does not exist', 'identifier');
  if (identifier?.handle && identifier.handle !== input.handle) {
    const code = input.handle ? 'INPUT_MISMATCH' : 'MISSING_FIELD_REQUIRED';
    yield refusal(code, 'The input must repeat the handle of the identifier.', 'input');
  }
  const holder = shop.productsByHandle.get(input.handle ?? '');
  if (holder && holder !== existing) yield refusal('HANDLE_NOT_UNIQUE', 'Handle already in use', 'input', 'handle');

  const title = input.title ?? existing?.title ?? '';
  const refuseTitle = (message: string) => refusal('INVALID_PRODUCT', message, 'input', 'title');
  if (!title.trim()) yield refuseTitle("Title can't be blank");
  if (title.length > MAX_TITLE_LENGTH) yield refuseTitle('Title is too long (maximum is 255 characters)');
  if (isBanned(title)) yield refuseTitle('This product violates the Acceptable Use Policy');

  const { variants, productOptions } = input;
  if (variants && !productOptions) {
    yield refusal('PRODUCT_OPTIONS_INPUT_MISSING', 'Product options are required with variants', 'input');
  } else if (productOptions && !variants?.length) {
    yield refusal('VARIANTS_INPUT_MISSING', 'Variants are required with product options', 'input');
  } else if (productOptions && productOptions.length > MAX_OPTIONS) {
    yield refusal('OPTIONS_OVER_LIMIT', 'Can only specify a maximum of 3 options', 'input', 'productOptions');
  } else if (productOptions?.some(({ values = [] }) => new Set(values.map(({ name }) => name)).size < values.length)) {
    yield refusal('DUPLICATED_OPTION_VALUE', 'Duplicated option value', 'input', 'productOptions');
  } else yield* variantErrors(input);
}

function saveVariant(shop: Shop, variant: Variant, input: VariantInput): Variant {
  if (variant.barcode && input.barcode) shop.variantsByBarcode.delete(variant.barcode);
  variant.sku = input.sku ?? input.inventoryItem?.sku ?? variant.sku;
  variant.barcode = input.barcode ?? variant.barcode;
  variant.inventoryPolicy = input.inventoryPolicy ?? variant.inventoryPolicy;
  variant.tracked = input.inventoryItem?.tracked ?? variant.tracked;
  variant.stock = input.inventoryQuantities?.[0]?.quantity ?? variant.stock;
  if (input.price !== undefined) variant.priceKurus = toKurus(input.price);
  if (input.compareAtPrice !== undefined) variant.compareAtPrice = input.compareAtPrice;
  shop.variants.set(variant.id, variant);
  shop.variantsByItem.set(variant.inventoryItemId, variant);
  if (variant.barcode) shop.variantsByBarcode.set(variant.barcode, variant);
  return variant;
}

/** A variant keeps its ids when it is named by id or has the same options; those left out are deleted. */
function replaceVariants(shop: Shop, product: Product, inputs: VariantSetInput[]): void {
  const earlier = new Map<string | undefined, Variant>();
  for (const variant of product.variants) {
    earlier.set(variant.id, variant).set(titleOf(variant.selectedOptions), variant);
    forgetVariant(shop, variant);
  }
  product.variants = inputs.map((input) => {
    const selectedOptions = selectedOptionsOf(input);
    const variant = earlier.get(input.id ?? titleOf(selectedOptions)) ?? {
      id: newId(shop, 'ProductVariant'),
      inventoryItemId: newId(shop, 'InventoryItem'),
      product,
      sku: null,
      barcode: null,
      priceKurus: 0n,
      compareAtPrice: null,
      inventoryPolicy: 'DENY',
      tracked: false,
      stock: 0,
      committed: 0,
    };
    return saveVariant(shop, { ...variant, selectedOptions }, input);
  });
}

function newProduct(shop: Shop): Product {
  const id = newId(shop, 'Product');
  const details = { handle: `product-${shop.lastId}`, title: '', descriptionHtml: '', vendor: '', productType: '' };
  return { id, ...details, tags: [], status: 'ACTIVE', publications: new Set(), variants: [], images: [] };
}

function productSet(args: ProductSet, visit: Visit) {
  const { shop, clock } = visit;
  const existing = findProduct(shop, args.identifier ?? {});
  const userErrors = [...productErrors(shop, args, existing)];
  if (userErrors.length > 0) return { userErrors };

  const { productOptions: _, files, variants, ...details } = args.input;
  const product = existing ?? newProduct(shop);
  shop.productsByHandle.delete(product.handle);
  Object.assign(product, Object.fromEntries(Object.entries(details).filter(([, value]) => value !== null)));
  shop.products.set(product.id, product);
  shop.productsByHandle.set(product.handle, product);
  if (variants || !existing) replaceVariants(shop, product, variants ?? [DEFAULT_VARIANT]);
  if (files) {
    product.images = files.map(({ originalSource }) => ({
      id: newId(shop, 'MediaImage'),
      addedAt: clock.now(),
      broken: shop.switches.brokenImages || !URL.canParse(originalSource ?? ''),
    }));
  }
  return { product: productView(visit, product), userErrors };
}

function publishablePublish({ id, input }: { id: string; input: { publicationId?: string }[] }, visit: Visit) {
  const product = visit.shop.products.get(id);
  if (!product) return { userErrors: [{ field: ['id'], message: 'Resource does not exist' }] };
  const ids = input.map(({ publicationId = '' }) => publicationId);
  const unknown = ids.findIndex((wanted) => !PUBLICATION_IDS.has(wanted));
  if (unknown >= 0) {
    return { userErrors: [{ field: ['input', unknown, 'publicationId'], message: 'Publication does not exist' }] };
  }
  for (const publicationId of ids) product.publications.add(publicationId);
  return { publishable: productView(visit, product), userErrors: [] };
}

function productVariantsBulkUpdate(
  args: { productId: string; variants: VariantInput[]; allowPartialUpdates?: boolean },
  visit: Visit,
) {
  const product = visit.shop.products.get(args.productId);
  if (!product) return { userErrors: [refusal('PRODUCT_DOES_NOT_EXIST', 'Product does not exist', 'productId')] };
  const userErrors: UserError[] = [];
  const valid: [Variant, VariantInput][] = [];
  for (const [index, input] of args.variants.entries()) {
    const refuse = (code: string, message: string, field: string) =>
      userErrors.push(refusal(code, message, 'variants', index, field));
    const variant = visit.shop.variants.get(input.id ?? '');
    if (variant?.product !== product) refuse('PRODUCT_VARIANT_DOES_NOT_EXIST', 'Product variant does not exist', 'id');
    else if (hasNegativePrice(input)) refuse('NEGATIVE_PRICE_VALUE', 'Price must not be negative', 'price');
    else if (input.inventoryQuantities) {
      const message = 'Inventory quantities can only be provided during create.';
      refuse('NO_INVENTORY_QUANTITIES_ON_VARIANTS_UPDATE', message, 'inventoryQuantities');
    } else valid.push([variant, input]);
  }
  if (userErrors.length > 0 && !args.allowPartialUpdates) return { userErrors };
  const productVariants = valid.map(([variant, input]) => variantView(visit, saveVariant(visit.shop, variant, input)));
  return { product: productView(visit, product), productVariants, userErrors };
}

type VariantCreateInput = Omit<VariantSetInput, 'inventoryQuantities'> & {
  inventoryQuantities?: { locationId: string; availableQuantity: number }[];
};

/** New option values are made on the way; new options are not. */
function productVariantsBulkCreate(args: { productId: string; variants: VariantCreateInput[] }, visit: Visit) {
  const product = visit.shop.products.get(args.productId);
  if (!product) return { userErrors: [refusal('PRODUCT_DOES_NOT_EXIST', 'Product does not exist', 'productId')] };
  const kept = product.variants.map(({ id, selectedOptions }) => ({
    id,
    optionValues: selectedOptions.map(({ name, value }) => ({ optionName: name, name: value })),
  }));
  const added = args.variants.map(({ inventoryQuantities, ...input }) => ({
    ...input,
    inventoryQuantities: inventoryQuantities?.map((level) => ({ ...level, quantity: level.availableQuantity })),
  }));
  const variants = [...kept, ...added];
  const values = variants.flatMap(({ optionValues }) => optionValues);
  const productOptions = kept[0]?.optionValues.map(({ optionName }) => ({ name: optionName, values }));
  const userErrors = [...variantErrors({ productOptions, variants })];
  if (userErrors.length > 0) return { userErrors };
  replaceVariants(visit.shop, product, variants);
  const productVariants = product.variants.slice(kept.length).map((variant) => variantView(visit, variant));
  return { productVariants, userErrors };
}

export const productMutations = {
  productSet,
  publishablePublish,
  productVariantsBulkCreate,
  productVariantsBulkUpdate,
};
