import { type } from 'arktype';
import { type Request, type RequestHandler, Router } from 'express';
import { queryNumber, queryText } from '../common/http.ts';
import { toLira } from '../common/money.ts';
import { sliceOf } from '../common/paging.ts';
import { brands, leaves } from './lookups.ts';
import { answer, type Context, callerOf, Declined, envelope, read } from './protocol.ts';
import { type Product, REVIEW, type Seller } from './state.ts';
import { firstOffer, productOf, toProduct } from './writes.ts';

const MAX_PAGE_SIZE = 100;
const CLOSED = 10;

const codeBody = type({ Code: 'string' });
const searchBody = type({ code: 'string' });
const statusBody = type({ productItem: { code: 'string', productStatus: '1 | 10' } });
const addBody = type({ product: firstOffer.and({ productId: 'string', code: 'string' }) });

const productRow = ({ content, ...product }: Product) => ({
  name: content.name,
  displayName: content.displayName,
  brandName: brands.get(content.brandId)?.name,
  categoryName: leaves.get(content.categoryId)?.name,
  code: content.code,
  groupCode: content.groupCode,
  stockCode: product.stockCode,
  stockCount: product.stock,
  listPrice: toLira(product.listPrice),
  salePrice: toLira(product.salePrice),
  vatRate: content.vatRate,
  // As in the platform's own sample: the list that a row comes from tells its state, the row does not.
  state: product.state === REVIEW.approved ? 0 : product.state,
  productStatus: product.closed ? CLOSED : 1,
  waitingApproveExp: product.state === REVIEW.rejected ? 'Satışı yasak olan ürünler onaylanamaz.' : null,
  attributes: content.attributes,
  images: content.images.map(({ imageurl }) => ({ imageUrl: imageurl })),
});

function pageSizeOf(req: Request, name: string): number {
  const size = queryNumber(req, name) ?? 10;
  if (size < 1 || size > MAX_PAGE_SIZE) throw new Declined(`${name} 1 ile ${MAX_PAGE_SIZE} arasında olmalıdır.`);
  return size;
}

function listRows(products: Map<string, Product>, req: Request, offset: number, size: number) {
  const code = queryText(req, 'Code');
  const product = products.get(code ?? '');
  const named = product ? [product] : [];
  const totalCount = code ? named.length : products.size;
  const rows = sliceOf(code ? named : products.values(), offset, size).map(productRow);
  return { rows, totalCount, hasNextPage: offset + size < totalCount };
}

function listApproved(seller: Seller, req: Request) {
  const size = pageSizeOf(req, 'Size');
  const cursor = queryText(req, 'Cursor');
  const offset = cursor ? Number(/^from:(\d+)$/.exec(Buffer.from(cursor, 'base64').toString())?.[1]) : 0;
  if (Number.isNaN(offset)) throw new Declined('Cursor geçersiz.');
  const { rows, hasNextPage } = listRows(seller.approved, req, offset, size);
  return { sellerProducts: rows, nextCursor: hasNextPage ? btoa(`from:${offset + size}`) : null };
}

const listUnapproved: RequestHandler = (req, res) => {
  const size = pageSizeOf(req, 'pageSize');
  const pageIndex = queryNumber(req, 'pageIndex') || 1;
  const { rows, ...paging } = listRows(callerOf(res).unapproved, req, (pageIndex - 1) * size, size);
  res.json({ ...envelope(rows), pageIndex, ...paging });
};

function productDetail(seller: Seller, req: Request) {
  const product = productOf(seller, read(codeBody, req).Code);
  if (!product) throw new Declined('Ürün bulunamadı.');
  const { brandId, categoryId, description } = product.content;
  return { ...productRow(product), state: product.state, brandId, categoryId, description };
}

function setOpen(seller: Seller, req: Request): void {
  const { code, productStatus } = read(statusBody, req).productItem;
  const product = seller.approved.get(code);
  if (!product) throw new Declined('Ürün bulunamadı.');
  product.closed = productStatus === CLOSED;
}

export function productRoutes({ state }: Context): Router {
  function searchCatalogue(_seller: Seller, req: Request) {
    const content = state.catalogue.get(read(searchBody, req).code);
    return content
      ? [{ productId: content.productId, code: content.code, name: content.name, brandId: content.brandId }]
      : [];
  }

  function addFromCatalogue(seller: Seller, req: Request): void {
    const { product } = read(addBody, req);
    const content = state.catalogue.get(product.code);
    if (content?.productId !== product.productId) throw new Declined('Ürün katalogda bulunamadı.');
    if (productOf(seller, product.code)) throw new Declined('Bu ürün mağazanızda zaten var.', 'CAT_133');
    seller.approved.set(product.code, toProduct(content, product, REVIEW.approved));
  }

  return Router()
    .get('/product/products/approved', answer(listApproved))
    .get('/product/products/unapproved', listUnapproved)
    .post('/product/getProductDetail', answer(productDetail))
    .post('/product/external-status', answer(setOpen))
    .post('/product/getProductTitleCodeSearch', answer(searchCatalogue))
    .post('/product/addProductsWithBarcodes', answer(addFromCatalogue));
}
