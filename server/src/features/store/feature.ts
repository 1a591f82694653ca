import type { Feature } from '../../http/handlers.ts';
import { putInStore, removeFromStore } from './items.ts';

export const store: Feature = {
  routes: {
    'PUT /store/{productId}': (ctx, { user, params, body }) => putInStore(ctx, user.id, params.productId, body),
    'DELETE /store/{productId}': (ctx, { user, params }) => removeFromStore(ctx, user.id, params.productId),
  },
};
