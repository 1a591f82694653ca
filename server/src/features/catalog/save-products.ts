import type { Minor } from '@reseller/core';
import { sql } from 'kysely';
import { rowsOf, type Tx } from '../../infra/context.ts';
import { noteOfferChange } from '../offer-changes/index.ts';
import type { Description } from './descriptions.ts';
import { productWords } from './words.ts';

/** The two description fields come from `safeDescription`, and `imageIds` from `storePicture`. */
interface ProductFields extends Description {
  name: string;
  categoryId: string;
  shippingCost: Minor;
  brand: string | null;
  vatPct: number;
  desi: number;
  weightKg: number;
  attributes: Record<string, string>;
  imageIds: string[];
  active: boolean;
}

/** What is left out stays as it is. */
export type ProductChange = { id: string } & Partial<ProductFields>;

/** `id` comes from `newId`: the catalog is listed in its order. */
export type NewProduct = ProductChange & Pick<ProductFields, 'name' | 'categoryId' | 'shippingCost'>;

const DEFAULTS = JSON.stringify({
  description: '',
  description_html: '',
  vat_pct: 20,
  desi: 1,
  weight_kg: 0,
  attributes: {},
  image_ids: [],
  active: true,
});

const toRow = (product: ProductChange, words: string | undefined) => ({
  id: product.id,
  name: product.name,
  description: product.description,
  description_html: product.descriptionHtml,
  category_id: product.categoryId,
  brand: product.brand,
  vat_pct: product.vatPct,
  desi: product.desi,
  weight_kg: product.weightKg,
  shipping_cost: product.shippingCost?.toString(),
  attributes: product.attributes,
  image_ids: product.imageIds,
  active: product.active,
  words,
});

const COLUMNS = sql.raw(Object.keys(toRow({ id: '' }, '')).join(', '));

/** The rows of the search index that belong to the products in `source`. */
const wordRows = (source: string) => sql`
  select word, length(name) as name_length, id as product_id
  from ${sql.raw(source)}, string_to_table(trim(words), ' ') as word`;

/** One statement however many there are, search index included. A few thousand at a time suit it. */
export async function insertProducts(tx: Tx, products: NewProduct[]): Promise<void> {
  if (products.length === 0) return;
  const rows = products.map((product) => toRow(product, productWords(product.name, product.brand)));
  await sql`
    with added as (
      insert into products (${COLUMNS})
      select ${COLUMNS}
      from json_populate_recordset(json_populate_record(null::products, ${DEFAULTS}), ${JSON.stringify(rows)})
      returning id, name, words
    )
    insert into product_words ${wordRows('added')} order by word collate "C"`.execute(tx.db);
}

/** In id order, and before any variant. */
export const lockProducts = (tx: Tx, ids: string[]) =>
  rowsOf(
    tx,
    sql<Pick<NewProduct, 'id'> & Pick<ProductFields, 'name' | 'brand' | 'imageIds'>>`
      select id, name, brand, image_ids from products where id = any(${ids}) order by id for no key update`,
  );

/** Names each product once. Writes only those that differ, and answers their ids. */
export async function updateProducts(tx: Tx, changes: ProductChange[]): Promise<string[]> {
  if (changes.length === 0) return [];
  const locked = await lockProducts(
    tx,
    changes.map(({ id }) => id),
  );
  const current = new Map(locked.map((product) => [product.id, product]));
  const rows = changes.map((change) => {
    const was = current.get(change.id);
    const { name = was?.name ?? '', brand = was?.brand } = change;
    return toRow(change, name === was?.name && brand === was.brand ? undefined : productWords(name, brand));
  });
  const renamedIds = rows.filter(({ words }) => words !== undefined).map(({ id }) => id);
  const renamed = sql`renamed as (select id, name, words from products where id = any(${renamedIds}))`;

  if (renamedIds.length > 0) {
    // Row by row through the key: given a join, the planner would read the whole index.
    await sql`
      with ${renamed}
      delete from product_words where ctid = any(array(
        select (
          select ctid from product_words w
          where (w.word, w.name_length, w.product_id) = (gone.word, gone.name_length, gone.product_id))
        from (${wordRows('renamed')}) gone))`.execute(tx.db);
  }
  const changed = await rowsOf(
    tx,
    sql<{ id: string; movesOffers: boolean }>`
      update products p set (${COLUMNS}) = (select ${COLUMNS} from jsonb_populate_record(was, change))
      from jsonb_array_elements(${JSON.stringify(rows)}) as change
      join products was on was.id = (change ->> 'id')::uuid
      where p.id = was.id and was is distinct from jsonb_populate_record(was, change)
      returning p.id, (p.shipping_cost, p.desi, p.active) <> (was.shipping_cost, was.desi, was.active) as moves_offers`,
  );
  if (renamedIds.length > 0) await sql`with ${renamed} insert into product_words ${wordRows('renamed')}`.execute(tx.db);

  const productIds = changed.filter(({ movesOffers }) => movesOffers).map(({ id }) => id);
  if (productIds.length > 0) noteOfferChange(tx, { productIds });
  return changed.map(({ id }) => id);
}
