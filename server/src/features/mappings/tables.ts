import type { PlatformId } from '@reseller/core';
import type { Json } from '../../infra/db.ts';
import type { AttributeRule } from './attribute-rules.ts';

interface Mapping {
  platform: PlatformId;
  remoteId: string;
  remoteName: string;
}

declare module '../../infra/db.ts' {
  interface Tables {
    categoryMappings: Mapping & { categoryId: string; rules: Json<AttributeRule[]> };
    brandMappings: Mapping & { brandKey: string };
    platformLists: { platform: PlatformId; name: string; items: Json<unknown[]>; readAt: Date };
  }
}
