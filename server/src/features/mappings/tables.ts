import type { PlatformId } from '@reseller/core';
import type { Json } from '../../infra/db.ts';
import type { AttributeRule } from './attribute-rules.ts';

interface Mapping {
  platform: PlatformId;
  remoteId: string;
  remoteName: string;
}

/** Products on sale that every platform judges alike. */
export interface Group {
  categoryId: string;
  brand: string;
  brandKey: string;
  hasImage: boolean;
  hasValidBarcodes: boolean;
  unansweredOn: PlatformId[];
  products: number;
}

declare module '../../infra/db.ts' {
  interface Tables {
    categoryMappings: Mapping & { categoryId: string; rules: Json<AttributeRule[]> };
    brandMappings: Mapping & { brandKey: string };
    census: Group;
    censusSources: { categoryId: string; names: string[] };
    platformLists: { platform: PlatformId; name: string; items: Json<unknown[]>; readAt: Date };
  }
}
