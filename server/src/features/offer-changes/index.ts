import type { PlatformId } from '@reseller/core';
import { type Generated, sql } from 'kysely';
import type { Tx } from '../../infra/context.ts';

declare module '../../infra/db.ts' {
  interface Tables {
    offerChanges: {
      id: Generated<bigint>;
      variantId: string | null;
      userId: string | null;
      platform: PlatformId | null;
    };
  }
}

declare module '../../infra/bus.ts' {
  interface Messages {
    offersChanged: null;
  }
}

/** The listings that a change concerns: those that match all that is given, and every one when nothing is. */
export interface ChangeScope {
  variantIds?: string[];
  productIds?: string[];
  userId?: string;
  platform?: PlatformId;
}

/**
 * Whatever changes an input of an offer calls this in the same transaction. It only leaves a note: the listings
 * feature finds the listings later, so a sale costs the same however many resellers list the product.
 */
export function noteOfferChange(tx: Tx, { variantIds, productIds, userId, platform }: ChangeScope): void {
  const variants = productIds
    ? sql`(select id from variants where product_id = any(${productIds}))`
    : sql`unnest(${variantIds ?? [null]}::uuid[])`;
  tx.send(sql`
    insert into offer_changes (variant_id, user_id, platform)
    select id, ${userId ?? null}::uuid, ${platform ?? null}::text from ${variants} as changed (id)`);
  tx.publish('offersChanged', null);
}
