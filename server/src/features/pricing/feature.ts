import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { applyDueFees, listFeeSchedules, saveFeeSchedule } from './fee-schedules.ts';
import { termsOfProduct } from './product-terms.ts';
import { getPriceRule, previewPriceRule, savePriceRule } from './rules.ts';

export const pricing: Feature = {
  routes: {
    'GET /products/{id}/terms': (ctx, { user, params }) => termsOfProduct(ctx, user.id, params.id),
    'GET /integrations/{platform}/price-rule': (ctx, { user, params }) => getPriceRule(ctx, user.id, params.platform),
    'PUT /integrations/{platform}/price-rule': (ctx, { user, params, body }) =>
      savePriceRule(ctx, user.id, params.platform, body),
    'POST /integrations/{platform}/price-rule/previews': (ctx, { user, params, body }) =>
      previewPriceRule(ctx, user.id, params.platform, body),
    'GET /admin/fees/{platform}': async (ctx, { params }) => wholeList(await listFeeSchedules(ctx, params.platform)),
    'PUT /admin/fees/{platform}': async (ctx, { params: { platform }, body }) => {
      await saveFeeSchedule(ctx, platform, body);
      return wholeList(await listFeeSchedules(ctx, platform));
    },
  },
  jobs: [applyDueFees],
};
