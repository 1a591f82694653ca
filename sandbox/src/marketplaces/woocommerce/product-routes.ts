import { type } from 'arktype';
import { type Request, type Response, Router } from 'express';
import { queryText, Refusal } from '../common/http.ts';
import { checkedProductInput, deleteProduct, newProduct, productInput, productView, saveProduct } from './products.ts';
import { queryList, readParams, restError, sendPage, trimmed, visitOf } from './rest.ts';
import type { Product, Store } from './store.ts';

const batchInput = type({
  'create?': 'object[]',
  'update?': type({ 'id?': 'number | string' }).array(),
  'delete?': 'number[]',
});
const categoryInput = type({ name: 'string > 0', parent: 'number = 0' });

/** The products of a store, or the variations of one product: both have the same routes. */
interface Shelf {
  store: Store;
  parent: Product | undefined;
}

const invalidId = (status: number, kind = 'product') =>
  restError(status, `woocommerce_rest_${kind}_invalid_id`, 'Invalid ID.');

function shelfOf(req: Request, res: Response): Shelf {
  const { store } = visitOf(res);
  const parent = store.products.get(Number(req.params.parentId));
  if (req.params.parentId && !parent) throw invalidId(404);
  return { store, parent };
}

function productToRead({ store, parent }: Shelf, id: unknown, statusIfMissing = 404): Product {
  const product = (parent?.variations ?? store.products).get(Number(id));
  if (!product) throw invalidId(statusIfMissing, parent ? 'product_variation' : 'product');
  return product;
}

function productToWrite(shelf: Shelf, id: unknown): Product {
  const product = productToRead(shelf, id, 400);
  if (product.parent === shelf.parent) return product;
  const message =
    'To manipulate product variations you should use the /products/<product_id>/variations/<id> endpoint.';
  throw restError(404, 'woocommerce_rest_invalid_product_id', message);
}

/** Only a search by SKU finds variations among the products. */
function search(req: Request, { store, parent }: Shelf): Product[] {
  const skus = queryList(req, 'sku');
  const ids = queryList(req, 'include');
  const status = queryText(req, 'status') ?? 'any';
  const named =
    skus?.flatMap((sku) => store.productsBySku.get(sku.toLowerCase()) ?? []) ??
    ids?.flatMap((id) => store.products.get(Number(id)) ?? []);
  const matches = (named ?? [...(parent?.variations ?? store.products).values()])
    .filter((product) => product.parent === parent || (skus && !parent))
    .filter((product) => (status === 'any' ? product.status !== 'trash' : product.status === status));
  return matches.sort((a, b) => (queryText(req, 'order') === 'asc' ? a.id - b.id : b.id - a.id));
}

function runBatch(shelf: Shelf, body: unknown): object {
  const { store, parent } = shelf;
  const { create = [], update = [], delete: remove = [] } = readParams(batchInput, body);
  const { batchLimit } = store.switches;
  if (create.length + update.length + remove.length > batchLimit) {
    const message = `Unable to accept more than ${batchLimit} items for this request.`;
    throw restError(413, 'woocommerce_rest_request_entity_too_large', message);
  }
  function attempt(id: unknown, work: () => Product) {
    try {
      return productView(store, work());
    } catch (error) {
      if (error instanceof Refusal) return { id, error: error.body };
      throw error;
    }
  }
  const save = (product: Product, entry: object) => saveProduct(store, product, readParams(productInput, entry));
  const results = Object.entries({
    create: create.map((entry) => attempt(0, () => save(newProduct(store, parent), entry))),
    update: update.map((entry) => attempt(entry.id ?? null, () => save(productToWrite(shelf, entry.id), entry))),
    delete: remove.map((id) => attempt(id, () => deleteProduct(store, productToWrite(shelf, id), true))),
  }).filter(([, entries]) => entries.length > 0);
  // PHP writes an empty map as an empty list.
  return results.length > 0 ? Object.fromEntries(results) : [];
}

function answerWith(status: number, work: (shelf: Shelf, req: Request) => Product) {
  return (req: Request, res: Response) => {
    const shelf = shelfOf(req, res);
    res.status(status).json(trimmed(req, productView(shelf.store, work(shelf, req))));
  };
}

const createOne = answerWith(201, ({ store, parent }, req) =>
  saveProduct(store, newProduct(store, parent), readParams(checkedProductInput, req.body)),
);
const readOne = answerWith(200, (shelf, req) => productToRead(shelf, req.params.id));
const updateOne = answerWith(200, (shelf, req) =>
  saveProduct(shelf.store, productToWrite(shelf, req.params.id), readParams(checkedProductInput, req.body)),
);
const deleteOne = answerWith(200, (shelf, req) =>
  deleteProduct(shelf.store, productToWrite(shelf, req.params.id), queryText(req, 'force') === 'true'),
);

function answerBatch(req: Request, res: Response): void {
  res.json(trimmed(req, runBatch(shelfOf(req, res), req.body)));
}

const shelfRoutes = Router({ mergeParams: true });
shelfRoutes
  .route('/')
  .post(createOne)
  .get((req, res) => {
    const shelf = shelfOf(req, res);
    sendPage(req, res, search(req, shelf), (product) => productView(shelf.store, product));
  });
shelfRoutes.route('/batch').post(answerBatch).put(answerBatch);
shelfRoutes.route('/:id').get(readOne).put(updateOne).post(updateOne).delete(deleteOne);

export const productRoutes = Router()
  .get('/categories', (req, res) => {
    const wanted = queryText(req, 'search')?.toLowerCase() ?? '';
    const matches = [...visitOf(res).store.categories.values()].filter(({ name }) =>
      name.toLowerCase().includes(wanted),
    );
    sendPage(req, res, matches, (category) => category);
  })
  .post('/categories', (req, res) => {
    const { store } = visitOf(res);
    const { name, parent } = readParams(categoryInput, req.body);
    const twin = store.categories.values().find((other) => other.name === name && other.parent === parent);
    if (twin) {
      const message = 'A term with the name provided already exists with this parent.';
      throw restError(400, 'term_exists', message, { resource_id: twin.id });
    }
    const category = { id: ++store.lastId, name, parent };
    store.categories.set(category.id, category);
    res.status(201).json(category);
  })
  .use('/:parentId/variations', shelfRoutes)
  .use(shelfRoutes);
