import type { Feature } from '../../http/handlers.ts';
import { getSettings } from './index.ts';
import { updateSettings } from './update.ts';

export const settings: Feature = {
  routes: {
    'GET /admin/settings': getSettings,
    'PATCH /admin/settings': (ctx, { body }) => updateSettings(ctx, body),
  },
};
