import { LIMITS } from '@reseller/core';
import { type RawBuilder, sql } from 'kysely';
import { rowOf, rowsOf, type Tx } from '../../infra/context.ts';
import type { Preview } from './previews.ts';

type Counts = Pick<
  Preview,
  'products' | 'variants' | 'units' | 'images' | 'added' | 'changed' | 'unchanged' | 'zeroed' | 'skipped'
>;

type Sql = RawBuilder<unknown>;

/** A batch is held in memory while it is applied, so a long description counts as several rows. */
const BATCH = { rows: 500, bytesOfRow: 1000 };
const OUTCOMES = ['added', 'changed', 'zeroed', 'skipped'];
/** A run that nobody watches is held when it goes beyond one of these. */
const USUAL = { zeroedShare: 0.2, repricedShare: 0.2, fewItems: 3, priceStep: 0.1, priceLeap: 3 };

const amount = (minor: Sql) => sql`round((${minor})::numeric / 100, 2)::text`;

/** Into `judged`: each variant row with its match in the catalog, and why it is skipped if it is. */
async function judgeRows(tx: Tx): Promise<void> {
  await sql`
    create temporary table judged on commit drop as
    with ranked as (
      select position, line, product_key, sku, sku_key, barcode_key, variant, reason, detail,
        row_number() over (partition by sku_key order by reason is not null, position) as nth_sku,
        row_number() over (partition by barcode_key order by reason is not null, position) as nth_barcode,
        row_number() over (partition by product_key order by reason is not null, position) as nth_variant
      from staged where variant is not null or reason is not null
    ), matched as (
      select r.*, v.id as variant_id, v.product_id, owner.id as barcode_owner,
        named.product_key is not null as is_named,
        -- A new variant joins the product of a known one beside it, even if that one's row is skipped.
        min(v.product_id::text) filter (where nth_sku = 1) over (partition by r.product_key)::uuid as siblings_product_id
      from ranked r
      left join variants v on code_key(v.sku) = r.sku_key
      left join variants owner on code_key(owner.barcode) = r.barcode_key
      left join (select distinct product_key from staged where product is not null) named using (product_key)
    )
    select position, line, product_key, sku, variant, variant_id, coalesce(product_id, siblings_product_id) as product_id,
      coalesce(reason, problem[1]) as reason, coalesce(detail, problem[2]) as detail
    from matched, lateral (select case
      when nth_sku > 1 then array['duplicate_sku', 'An earlier row has this sku.']
      when nth_barcode > 1 and barcode_key is not null then array['barcode_taken', 'An earlier row has this barcode.']
      when barcode_owner is not null and barcode_owner is distinct from variant_id
        then array['barcode_taken', 'Another sku in the catalog has this barcode.']
      when nth_variant > ${LIMITS.variantsPerProduct} then array['too_many_variants', 'The product has too many variants.']
      when variant_id is null and not variant ? 'price'
        then array['missing_price', 'This new item has no price. Fill it, or choose the price column.']
      when not is_named and siblings_product_id is null then array['missing_name', 'No readable row names this new product.']
    end as problem) verdict`.execute(tx.db);
  await sql`analyze judged (position, product_key, variant_id, product_id, reason)`.execute(tx.db);
}

/**
 * Into `heads`: each product of the file, and the one row that carries its fields. Where the file splits one of our
 * products in several, none of them speaks for it.
 */
async function gatherProducts(tx: Tx): Promise<void> {
  await sql`
    create temporary table heads on commit drop as
    with leads as (
      select distinct on (product_key) product_key, position, product_id, count(*) over (partition by product_key) as rows
      from judged where reason is null order by product_key, variant_id is null, position
    ), pictures as (
      select product_key, (array_agg(url order by position, place))[:${sql.lit(LIMITS.imagesPerProduct)}] as images
      from (
        select distinct on (product_key, url) product_key, url collate "C", position, place
        from staged, unnest(images) with ordinality as listed (url, place) order by product_key, 2, position, place) once
      group by product_key
    )
    select product_key, leads.position, product_id, product, described_at, images,
      product_id is null or count(*) over (partition by product_id) = 1 as is_whole,
      (sum(rows + coalesce(bytes, 0) / ${BATCH.bytesOfRow}) over (order by leads.position) - 1)::int / ${BATCH.rows} + 1 as batch
    from leads
    left join pictures using (product_key)
    left join (
      select distinct on (product_key) product_key, product, ctid as described_at, octet_length(description) as bytes
      from staged where product is not null order by product_key, position) described using (product_key)`.execute(
    tx.db,
  );
  await sql`analyze heads (product_key, position, product_id)`.execute(tx.db);
}

const said = (field: string) => sql`(h.product ->> ${sql.lit(field)})`;
const isNews = (field: string) => sql`${said(field)} <> coalesce(s.digests ->> ${sql.lit(field)}, '')`;
const ifNews = (field: string, value = said(field)) => sql`case when ${isNews(field)} then ${value} end`;
const given = (field: string) => sql`(j.variant ->> ${sql.lit(field)})`;
/** Descriptions are most of a file, so they are fetched only where they are needed and never sorted or joined. */
const DESCRIPTION = ifNews('description', sql`(select description from staged where ctid = h.described_at)`);

/** A list of no change or one. What the file leaves empty is no change. */
const change = (field: string, was: Sql, becomes: Sql, shown = (value: Sql) => sql`left(${value}, 300)`) => sql`
  case when ${becomes} <> coalesce(${was}::text, '') then array[jsonb_build_object(
    'field', ${sql.lit(field)}, 'old', coalesce(${shown(sql`${was}::text`)}, ''), 'new', ${shown(becomes)})] end`;

const VARIANT_CHANGES = [
  change('price', sql`v.reseller_price`, given('price'), amount),
  change('customerPrice', sql`v.customer_price`, given('customerPrice'), amount),
  change('stock', sql`v.on_hand`, given('stock')),
  change('barcode', sql`v.barcode`, given('barcode')),
  change('options', sql`v.options`, given('options')),
];

const PRODUCT_CHANGES = [
  change('name', sql`p.name`, ifNews('name')),
  change('brand', sql`p.brand`, ifNews('brand')),
  change('description', sql`p.description`, DESCRIPTION),
  change('vatPct', sql`p.vat_pct`, said('vatPct')),
  change('desi', sql`p.desi`, said('desi')),
  change('weightKg', sql`p.weight_kg`, said('weightKg')),
  change('shippingCost', sql`p.shipping_cost`, said('shippingCost'), amount),
  change('images', sql`array_to_string(s.image_urls, ' ')`, sql`array_to_string(h.images, ' ')`),
];

/**
 * An unchanged row is kept only if applying has a use for it: to note who supplied it, or what was said of its
 * product. So a file that changes little writes little.
 */
async function recordRows(tx: Tx, id: string, source: string): Promise<void> {
  await sql`delete from import_rows where import_id = ${id}`.execute(tx.db);
  const speaksForProduct = sql`h.position = j.position and h.is_whole`;
  await sql`
    insert into import_rows (
      import_id, outcome, position, batch, line, product_key, sku, name, product, variant, changes, reason, detail)
    select ${id},
      case when j.reason is not null then 'skipped' when v.id is null then 'added'
        when changes is null then 'unchanged' else 'changed' end,
      j.position, case when j.reason is null then h.batch end, j.line, j.product_key, j.sku,
      coalesce(${said('name')}, p.name, ''),
      case when ${speaksForProduct} then
        json_build_object('fields', h.product, 'images', h.images, 'description', ${DESCRIPTION}) end,
      case when v.id is null and p.id is not null then j.variant || jsonb_build_object('productId', p.id) else j.variant end,
      coalesce(to_jsonb(changes), '[]'), j.reason, j.detail
    from judged j
    left join heads h using (product_key)
    left join variants v on v.id = j.variant_id
    left join products p on p.id = j.product_id
    left join supplied_products s on s.product_id = j.product_id
    left join supplied_variants supplied on supplied.variant_id = j.variant_id
    cross join lateral (
      select case when p.id is not null and j.reason is null then case when v.id is not null then ${sql.join(VARIANT_CHANGES, sql` || `)} end
        || case when ${speaksForProduct} then ${sql.join(PRODUCT_CHANGES, sql` || `)} end end as changes offset 0) compared
    where changes is not null or j.reason is not null or supplied.source is distinct from ${source}
      or ${speaksForProduct} and (${sql.join(['name', 'brand', 'description'].map(isNews), sql` or `)})
  `.execute(tx.db);
}

/** An item is missing only when no row, readable or not, can be meant for it. */
async function recordMissing(tx: Tx, id: string, source: string): Promise<void> {
  await sql`
    with mentioned as materialized (
      select sku_key as key from staged where variant is not null or reason is not null
      union select code_key(mention) from staged, unnest(mentions) as mention
    ), missing as (
      select v.sku, v.on_hand, p.name, row_number() over (order by v.id)::int as nth
      from supplied_variants s join variants v on v.id = s.variant_id join products p on p.id = v.product_id
      where s.source = ${source} and v.on_hand > 0
        and not exists (select from mentioned where key = code_key(v.sku))
        and not exists (select from mentioned where key = code_key(v.barcode))
        and not exists (select from mentioned where key = code_key(p.name))
    )
    insert into import_rows (import_id, outcome, position, batch, sku, name, variant, changes)
    select ${id}, 'zeroed', nth, (nth - 1) / ${BATCH.rows} + 1, sku, name, '{"stock": 0}',
      jsonb_build_array(jsonb_build_object('field', 'stock', 'old', on_hand::text, 'new', '0'))
    from missing`.execute(tx.db);
}

/** Uploads have no name to go by. One belongs with the earlier uploads that supplied most of its known items. */
async function sourceOfUpload(tx: Tx, id: string): Promise<string> {
  const [likeliest] = await rowsOf(
    tx,
    sql<{ source: string }>`
    select source from judged join supplied_variants using (variant_id) where source like 'upload %'
    group by source order by count(*) desc, source limit 1`,
  );
  return likeliest?.source ?? `upload ${id}`;
}

/** Rows that are unchanged may not be recorded, so they are what is left over. */
const countRows = (tx: Tx, id: string) =>
  rowOf(
    tx,
    sql<Counts>`
    select products, variants, units, images, added, changed, zeroed, skipped, usable - added - changed as unchanged
    from (
      select count(distinct product_key)::int as products, count(*)::int as variants,
        count(*) filter (where reason is null)::int as usable, coalesce(sum((variant -> 'stock')::int), 0)::float8 as units
      from judged where reason is distinct from 'not_shippable') items,
    (select coalesce(sum(cardinality(images)), 0)::int as images from heads) pictures,
    (select ${sql.join(OUTCOMES.map((outcome) => sql`count(*) filter (where outcome = ${outcome})::int as ${sql.id(outcome)}`))}
      from import_rows where import_id = ${id}) recorded`,
  );

/** Works out what each row of `staged` would do, and keeps it in `import_rows`. */
export async function compare(tx: Tx, { id, feedId, isFull }: { id: string; feedId: string | null; isFull: boolean }) {
  await sql`set local work_mem = '32MB'`.execute(tx.db);
  await judgeRows(tx);
  await gatherProducts(tx);
  const source = feedId ? `feed ${feedId}` : await sourceOfUpload(tx, id);
  await recordRows(tx, id, source);
  if (isFull) await recordMissing(tx, id, source);
  return { source, counts: await countRows(tx, id) };
}

/** After `compare`. A count that the file itself sets to 0 weighs the same as an item that it leaves out. */
export async function unusualShare(tx: Tx, id: string, source: string): Promise<Preview['heldFor']> {
  const moves = await rowOf(
    tx,
    sql<Record<'supplied' | 'stocked' | 'zeroed' | 'repriced' | 'leaps', number>>`
    with moves as (
      select change ->> 'field' as field, (change ->> 'old')::numeric as was, (change ->> 'new')::numeric as becomes
      from import_rows, jsonb_array_elements(changes) as change
      where import_id = ${id} and outcome in ('changed', 'zeroed') and change ->> 'field' in ('stock', 'price'))
    select * from (
      select count(*)::int as supplied, count(*) filter (where on_hand > 0)::int as stocked
      from supplied_variants join variants on id = variant_id where source = ${source}) catalog, (
      select count(*) filter (where field = 'stock' and becomes = 0)::int as zeroed,
        count(*) filter (where field = 'price' and abs(becomes - was) > was * ${USUAL.priceStep})::int as repriced,
        count(*) filter (where field = 'price' and greatest(was, becomes) >= least(was, becomes) * ${USUAL.priceLeap})::int as leaps
      from moves) moved`,
  );
  const isUnusual = (count: number, of: number, share: number) =>
    count > of * share && (count > USUAL.fewItems || count >= of);
  if (isUnusual(moves.zeroed, moves.stocked, USUAL.zeroedShare)) return 'zeroes';
  return moves.leaps > 0 || isUnusual(moves.repriced, moves.supplied, USUAL.repricedShare) ? 'prices' : null;
}
