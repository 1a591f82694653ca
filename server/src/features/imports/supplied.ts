import { sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';
import type { StagedProduct } from './items.ts';

/** What a file said of a product. */
export interface Said {
  id: string;
  digests: Partial<Pick<StagedProduct, 'name' | 'brand' | 'description'>>;
  urls: string[];
}

/** Only the source that last supplied a variant can zero it. */
export function noteSupplier(tx: Tx, source: string, variantIds: string[]): void {
  tx.send(sql`
    insert into supplied_variants select id, ${source} from unnest(${variantIds}::uuid[]) as id
    on conflict (variant_id) do update set source = excluded.source
    where supplied_variants.source <> excluded.source
      -- A one-off upload does not take an item from the feed that keeps it up to date.
      and (excluded.source like 'feed %' or not exists (select from feeds where 'feed ' || feeds.id = supplied_variants.source))
  `);
}

/** Remembers what the file said, and queues the pictures of each product whose addresses are new. */
export function noteSaid(tx: Tx, source: string, products: Said[]): void {
  const hasNewPictures = sql`excluded.image_urls not in ('{}', s.image_urls)`;
  const pictureColumns = [
    'image_urls',
    'pictures_source',
    'pictures_due_at',
    'picture_attempts',
    'picture_failures',
  ].map((name) => sql.id(name));
  const startOver = pictureColumns.map(
    (column) => sql`${column} = case when ${hasNewPictures} then excluded.${column} else s.${column} end`,
  );
  tx.send(sql`
    insert into supplied_products as s (product_id, digests, image_urls, pictures_source, pictures_due_at)
    select id, digests, urls, ${source}, case when urls <> '{}' then ${tx.now()}::timestamptz end
    from json_to_recordset(${JSON.stringify(products)}) as said (id uuid, digests jsonb, urls text[])
    on conflict (product_id) do update set digests = s.digests || excluded.digests, ${sql.join(startOver)}
    where ${hasNewPictures} or not s.digests @> excluded.digests`);
}
