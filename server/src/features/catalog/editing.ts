import { buffer } from 'node:stream/consumers';
import { ApiError, invalidField, LIMITS, notFound, toMinor } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { type Context, type Tx, transaction } from '../../infra/context.ts';
import { newId, violatedUnique } from '../../infra/db.ts';
import { requireCategory } from './categories.ts';
import { codeKey, variantsByCode } from './codes.ts';
import { safeDescription } from './descriptions.ts';
import { storePicture } from './images.ts';
import { getProduct } from './product.ts';
import { recount } from './recount.ts';
import { insertProducts, lockProducts, updateProducts } from './save-products.ts';
import { insertVariants, updateVariants } from './save-variants.ts';
import type { Viewer } from './viewer.ts';

type ProductEdit = BodyOf<'PATCH /admin/products/{id}'>;
type VariantEdit = BodyOf<'PATCH /admin/variants/{id}'>;
type VariantInput = NonNullable<ProductEdit['variants']>[number];

const amountIfGiven = (decimal: string | undefined) => (decimal === undefined ? undefined : toMinor(decimal));

const productFields = ({ variants: _, description, shippingCost, ...fields }: ProductEdit) => ({
  ...fields,
  ...(description !== undefined && safeDescription(description)),
  shippingCost: amountIfGiven(shippingCost),
});

const variantFields = ({
  barcode,
  options,
  active,
  resellerPrice,
  customerPrice,
}: Omit<VariantEdit, 'expectedStock'>) => ({
  barcode,
  options,
  active,
  resellerPrice: amountIfGiven(resellerPrice),
  customerPrice: customerPrice === null ? null : amountIfGiven(customerPrice),
});

const taken = (field: string) =>
  new ApiError('already_exists', `"${field}" belongs to another variant`, { [field]: 'taken' });

/** The unique indexes have the last word on a code, also when two people save it at once. */
function refuseTakenCode(error: unknown): never {
  const field = violatedUnique(error)?.match(/sku|barcode/)?.[0];
  throw field ? taken(field) : error;
}

async function lockProduct(tx: Tx, id: string) {
  const [product] = await lockProducts(tx, [id]);
  if (!product) throw notFound('product');
  return product;
}

/** Gives each the id of the product's variant with its sku, if there is one, and refuses a code that is another's. */
async function matchBySku(tx: Tx, productId: string, inputs: VariantInput[]) {
  const [skus, barcodes] = [inputs.map(({ sku }) => sku), inputs.map(({ barcode = '' }) => barcode)];
  const bySku = await variantsByCode(tx, 'sku', skus);
  const byBarcode = await variantsByCode(tx, 'barcode', barcodes);
  const [skuKeys, barcodeKeys] = [skus.map(codeKey), barcodes.map(codeKey)];
  return inputs.map((input, index) => {
    const [sku, barcode] = [codeKey(input.sku), codeKey(input.barcode ?? '')];
    const [known, barcodeOwner] = [bySku.get(sku), byBarcode.get(barcode)];
    const isAnothers = known && (known.productId !== productId || input.expectedStock === null);
    if (skuKeys.indexOf(sku) < index || isAnothers) throw taken(`variants.${index}.sku`);
    if ((barcode && barcodeKeys.indexOf(barcode) < index) || (barcodeOwner && barcodeOwner.id !== known?.id))
      throw taken(`variants.${index}.barcode`);
    const { stock, expectedStock, resellerPrice } = input;
    return {
      ...variantFields(input),
      id: known?.id,
      productId,
      sku: input.sku,
      stock,
      expectedStock,
      resellerPrice: toMinor(resellerPrice),
    };
  });
}

async function putVariants(tx: Tx, productId: string, inputs: VariantInput[]): Promise<void> {
  const variants = await matchBySku(tx, productId, inputs);
  const known = variants.flatMap(({ id, ...variant }) => (id ? [{ id, ...variant }] : []));
  const added = variants.flatMap(({ id, stock = 0, ...variant }) => (id ? [] : [{ ...variant, stock }]));
  await updateVariants(tx, known);
  await recount(tx, known);
  await insertVariants(tx, added);
}

export function createProduct(ctx: Context, staff: Viewer, input: BodyOf<'POST /admin/products'>) {
  const { name, categoryId, shippingCost, variants } = input;
  const product = { ...productFields(input), id: newId(), name, categoryId, shippingCost: toMinor(shippingCost) };
  return transaction(ctx, async (tx) => {
    await requireCategory(tx, categoryId, 'categoryId');
    await insertProducts(tx, [product]);
    await putVariants(tx, product.id, variants);
    return getProduct(tx, staff, product.id);
  }).catch(refuseTakenCode);
}

export function editProduct(ctx: Context, staff: Viewer, id: string, edit: ProductEdit) {
  return transaction(ctx, async (tx) => {
    const { imageIds } = await lockProduct(tx, id);
    if (edit.categoryId) await requireCategory(tx, edit.categoryId, 'categoryId');
    if (edit.imageIds?.some((imageId, index, all) => !imageIds.includes(imageId) || all.indexOf(imageId) < index))
      throw invalidField('imageIds', 'invalid', "must name this product's pictures, each once");
    await updateProducts(tx, [{ ...productFields(edit), id }]);
    if (edit.variants) await putVariants(tx, id, edit.variants);
    const product = await getProduct(tx, staff, id);
    if (product.variants.length > LIMITS.variantsPerProduct)
      throw invalidField('variants', 'too_long', `would give the product more than ${LIMITS.variantsPerProduct}`);
    return product;
  }).catch(refuseTakenCode);
}

export async function addPicture(ctx: Context, staff: Viewer, id: string, upload: AsyncIterable<Buffer>) {
  await getProduct(ctx, staff, id);
  const imageId = await storePicture(ctx, await buffer(upload));
  return transaction(ctx, async (tx) => {
    const imageIds = [...new Set([...(await lockProduct(tx, id)).imageIds, imageId])];
    if (imageIds.length > LIMITS.imagesPerProduct)
      throw invalidField('images', 'too_long', `can be at most ${LIMITS.imagesPerProduct}; remove one first`);
    await updateProducts(tx, [{ id, imageIds }]);
    return getProduct(tx, staff, id);
  });
}

export function editVariant(ctx: Context, staff: Viewer, id: string, edit: VariantEdit) {
  return transaction(ctx, async (tx) => {
    await updateVariants(tx, [{ ...variantFields(edit), id }]);
    await recount(tx, [{ ...edit, id }]);
    const { productId } = await tx.db
      .selectFrom('variants')
      .select('productId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('variant'));
    const variant = (await getProduct(tx, staff, productId)).variants.find((variant) => variant.id === id);
    if (!variant) throw notFound('variant');
    return variant;
  }).catch(refuseTakenCode);
}
