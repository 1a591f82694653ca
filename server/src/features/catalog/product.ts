import { type Minor, notFound, toDecimal } from '@reseller/core';
import type { ReplyOf } from '@reseller/core/api';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';
import { htmlOf } from './descriptions.ts';
import { imageUrl, thumbnailUrlOf } from './image-urls.ts';
import { priceFor, type Viewer } from './viewer.ts';

type Product = ReplyOf<'GET /products/{id}'>;
type Variant = Product['variants'][number];

/** Amounts are minor units as text. `ownPrice` is a reseller's sale price, or for staff the customer price. */
type VariantRow = [
  id: string,
  sku: string,
  barcode: string,
  options: Record<string, string>,
  price: string,
  stock: number,
  reserved: number,
  active: boolean,
  ownPrice: string | null,
];

interface ProductRow
  extends Pick<Product, 'name' | 'categoryId' | 'brand' | 'description' | 'vatPct' | 'desi' | 'weightKg'> {
  attributes: Record<string, string>;
  descriptionHtml: string;
  shippingCost: string;
  imageIds: string[];
  active: boolean;
  isFavorite: boolean;
  variants: VariantRow[] | null;
}

function ownPrice({ id, role }: Viewer) {
  if (role !== 'reseller') return sql.raw(role === 'staff' ? 'v.customer_price' : 'null');
  return sql`(select sale_price from store_prices where user_id = ${id} and product_id = p.id and variant_id = v.id)`;
}

/** One JSON value, because Node parses that several times faster than a row of columns. */
function selectProduct(viewer: Viewer, id: string) {
  const isStaff = viewer.role === 'staff';
  return sql<{ product: ProductRow }>`
    select json_build_object(
      'name', name, 'categoryId', category_id, 'brand', brand, 'description', description, 'vatPct', vat_pct,
      'descriptionHtml', ${sql.raw(isStaff ? 'description_html' : "''")}, 'desi', desi, 'weightKg', weight_kg,
      'attributes', attributes, 'shippingCost', shipping_cost::text, 'imageIds', image_ids, 'active', active,
      'isFavorite', exists (select from favorites where user_id = ${viewer.id} and product_id = p.id),
      'variants', (
        select json_agg(json_build_array(
          v.id, sku, barcode, options, ${priceFor(viewer.role)}::text, stock, reserved, v.active, ${ownPrice(viewer)}::text
        ) order by v.id)
        from variants v where v.product_id = p.id ${sql.raw(isStaff ? '' : 'and v.active and p.active')})
    ) as product
    from products p where p.id = ${id}`;
}

const amountOf = (minor: string | Minor) => toDecimal(BigInt(minor));

function toVariant({ role }: Viewer, row: VariantRow): Variant {
  const [id, sku, barcode, options, price, stock, reserved, active, own] = row;
  const variant = { id, sku, barcode, options, resellerPrice: amountOf(price), stock };
  const ownAmount = own === null ? null : amountOf(own);
  if (role === 'staff') return { ...variant, customerPrice: ownAmount, reserved, active };
  return role === 'reseller' ? { ...variant, salePrice: ownAmount } : variant;
}

export async function getProduct(ctx: Context, viewer: Viewer, id: string): Promise<Product> {
  const row = (await rowsOf(ctx, selectProduct(viewer, id)))[0]?.product;
  if (!row?.variants) throw notFound('product');
  const onSale = row.variants.filter(([, , , , , , , active]) => active);
  const prices = (onSale.length > 0 ? onSale : row.variants).map(([, , , , price]) => BigInt(price));
  const product = {
    id,
    name: row.name,
    thumbnailUrl: thumbnailUrlOf(row.imageIds[0]),
    resellerPrice: amountOf(prices.reduce((lowest, price) => (price < lowest ? price : lowest))),
    stock: onSale.reduce((sum, [, , , , , stock]) => sum + stock, 0),
    categoryId: row.categoryId,
    brand: row.brand,
    description: row.description,
    images: row.imageIds.map((id) => ({ id, url: imageUrl(id, 'large.webp'), jpegUrl: imageUrl(id, 'full.jpg') })),
    shippingCost: amountOf(row.shippingCost),
    vatPct: row.vatPct,
    desi: row.desi,
    weightKg: row.weightKg,
    attributes: row.attributes,
    variants: row.variants.map((variant) => toVariant(viewer, variant)),
    isFavorite: row.isFavorite,
  };
  return viewer.role === 'staff' ? { ...product, descriptionHtml: htmlOf(row), active: row.active } : product;
}
