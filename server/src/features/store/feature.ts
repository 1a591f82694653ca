import type { Feature } from '../../http/handlers.ts';
import { applyBulkPricing, previewBulkPricing } from './bulk.ts';
import { putInStore, removeFromStore } from './items.ts';

export const store: Feature = {
  routes: {
    'PUT /store/{productId}': (ctx, { user, params, body }) => putInStore(ctx, user.id, params.productId, body),
    'DELETE /store/{productId}': (ctx, { user, params }) => removeFromStore(ctx, user.id, params.productId),
    'POST /store/bulk-previews': (ctx, { user, body }) => previewBulkPricing(ctx, user.id, body),
    'POST /store/bulk': (ctx, { user, body }) => applyBulkPricing(ctx, user.id, body),
  },
};
