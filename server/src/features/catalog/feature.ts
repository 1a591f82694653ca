import type { Feature } from '../../http/handlers.ts';
import { wholeList } from '../../infra/cursor.ts';
import { createCategory, listCategories, renameCategory } from './categories.ts';
import { addPicture, createProduct, editProduct, editVariant } from './editing.ts';
import { addFavorite, removeFavorite } from './favorites.ts';
import { pictureFile } from './images.ts';
import { prunePictures } from './loose-pictures.ts';
import { getProduct } from './product.ts';
import { listProducts, listProductsForStaff } from './shelves.ts';

export const catalog: Feature = {
  routes: {
    'GET /categories': async (ctx) => wholeList(await listCategories(ctx)),
    'GET /products': (ctx, { user, query }) => listProducts(ctx, user, query),
    'GET /products/{id}': (ctx, { user, params }) => getProduct(ctx, user, params.id),
    'PUT /favorites/{productId}': (ctx, { user, params }) => addFavorite(ctx, user, params.productId),
    'DELETE /favorites/{productId}': (ctx, { user, params }) => removeFavorite(ctx, user.id, params.productId),
    'GET /images/{id}/{size}': (ctx, { params }) => pictureFile(ctx, params.id, params.size),
    'GET /admin/products': (ctx, { query }) => listProductsForStaff(ctx, query),
    'POST /admin/products': (ctx, { user, body }) => createProduct(ctx, user, body),
    'PATCH /admin/products/{id}': (ctx, { user, params, body }) => editProduct(ctx, user, params.id, body),
    'POST /admin/products/{id}/images': (ctx, { user, params, upload }) => addPicture(ctx, user, params.id, upload),
    'PATCH /admin/variants/{id}': (ctx, { user, params, body }) => editVariant(ctx, user, params.id, body),
    'POST /admin/categories': (ctx, { body }) => createCategory(ctx, body),
    'PATCH /admin/categories/{id}': (ctx, { params, body }) => renameCategory(ctx, params.id, body.name),
  },
  jobs: [prunePictures],
};
