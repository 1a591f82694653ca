import { withCheckDigit } from '@reseller/core';
import { sql } from 'kysely';
import { type Context, rowsOf } from '../../infra/context.ts';

/** Two skus or barcodes are the same when this is. It is the database's `code_key`, which their indexes are on. */
export const codeKey = (code: string): string =>
  code.replace(/[İı]/g, 'i').replace(/[A-ZÇĞÖŞÜ]+/g, (capitals) => capitals.toLowerCase());

interface CodeOwner {
  id: string;
  productId: string;
}

/** The variants that hold these codes, by `codeKey`. */
export async function variantsByCode(
  ctx: Context,
  kind: 'sku' | 'barcode',
  codes: string[],
): Promise<Map<string, CodeOwner>> {
  if (codes.length === 0) return new Map();
  const rows = await rowsOf(
    ctx,
    sql<CodeOwner & { key: string }>`
      select key, id, product_id from unnest(${codes.map(codeKey)}::text[]) as key
      cross join lateral (select id, product_id from variants where code_key(${sql.ref(kind)}) = key limit 1) v`,
  );
  return new Map(rows.map(({ key, ...owner }) => [key, owner]));
}

/** GS1 leaves 200 to 299 to each business. Suppliers count up from 200, so ours start far from theirs. */
const IN_HOUSE_PREFIX = '286';

/** Unused EAN-13s, none of them among `avoided`. */
export async function newBarcodes(ctx: Context, count: number, avoided: Set<string | undefined>): Promise<string[]> {
  const barcodes: string[] = [];
  while (barcodes.length < count) {
    const serials = await rowsOf(
      ctx,
      sql<{ serial: string }>`
        select lpad(nextval('in_house_barcodes')::text, 9, '0') as serial
        from generate_series(1, ${count - barcodes.length}::integer)`,
    );
    const drawn = serials.map(({ serial }) => withCheckDigit(IN_HOUSE_PREFIX + serial));
    const taken = await variantsByCode(ctx, 'barcode', drawn);
    for (const barcode of drawn) if (!taken.has(barcode) && !avoided.has(barcode)) barcodes.push(barcode);
  }
  return barcodes;
}
