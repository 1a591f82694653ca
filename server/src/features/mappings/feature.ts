import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { findRemoteBrands, listBrandMappings, mapBrand } from './brands.ts';
import { describeAttributes, findRemoteCategories, listCategoryMappings, mapCategory } from './categories.ts';
import { censusUpkeep } from './census.ts';
import { listReadiness } from './readiness.ts';

export const mappings: Feature = {
  routes: {
    'GET /admin/mappings': (ctx) => listReadiness(ctx).then(wholeList),
    'GET /admin/mappings/{platform}/categories': (ctx, { params }) =>
      listCategoryMappings(ctx, params.platform).then(wholeList),
    'GET /admin/mappings/{platform}/remote-categories': (ctx, { params, query }) =>
      findRemoteCategories(ctx, params.platform, query).then(wholeList),
    'GET /admin/mappings/{platform}/remote-attributes': (ctx, { params, query }) =>
      describeAttributes(ctx, params.platform, query),
    'PUT /admin/mappings/{platform}/categories/{categoryId}': (ctx, { params, body }) =>
      mapCategory(ctx, params.platform, params.categoryId, body),
    'GET /admin/mappings/{platform}/brands': (ctx, { params }) =>
      listBrandMappings(ctx, params.platform).then(wholeList),
    'GET /admin/mappings/{platform}/remote-brands': (ctx, { params, query }) =>
      findRemoteBrands(ctx, params.platform, query.q).then(wholeList),
    'PUT /admin/mappings/{platform}/brands': (ctx, { params, body }) => mapBrand(ctx, params.platform, body),
  },
  jobs: [censusUpkeep],
};
