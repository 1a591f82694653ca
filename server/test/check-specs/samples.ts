import { expect } from 'vitest';
import { trackingOf } from '../../src/platforms/hepsiburada/parcels.ts';
import { connectors } from '../../src/platforms/index.ts';
import { grantCancellation } from '../../src/platforms/pazarama/refunds.ts';
import { cannedShop, kurus, ordersIn } from './shops.ts';

const { trendyol, hepsiburada, n11, ciceksepeti, pazarama, idefix, amazon } = connectors;
const NO_ROWS = { success: true, data: [] };
const LONG_AGO = new Date(0);

const listing = (sku) => ({ sku, barcode: sku, ids: {} });
const idsOf = (rows, field = 'id') => rows.map((row) => String(row[field]));
const leavesOf = (nodes) => nodes.flatMap((node) => (node.subCategories?.length ? leavesOf(node.subCategories) : node));
const pazaramaShop = (routes) => cannedShop(pazarama, { '/connect/token': { access_token: 'token' }, ...routes });
const amazonShop = (routes) => cannedShop(amazon, { '/o2/token': { access_token: 'token', expires_in: 1 }, ...routes });

const categoryTree = (connector) => async (body) => {
  const found = await connector.categories(cannedShop(connector, { '/': body }));
  expect(idsOf(found)).toEqual(idsOf(leavesOf(body.categories)));
};

const n11Receipt = (call) => async (body) => {
  const product = { ...listing('A'), price: 100n, stock: 1, changed: { stock: true }, vatPct: 20, attributes: [] };
  const page = { title: 'Seramik Kupa 350 ml', brand: { name: 'A' }, category: { id: '1' }, imageUrls: ['a.jpg'] };
  const { ticket } = await n11[call](cannedShop(n11, { '/tasks/': body }), [{ ...product, ...page }]);
  expect(ticket.taskId).toBe(String(body.id));
};

function ordersWithin(value) {
  if (!value || typeof value !== 'object') return [];
  return Array.isArray(value.orderItems) ? [value] : Object.values(value).flatMap(ordersWithin);
}

/** By platform and the start of a file's name. Each expects what the reply itself says, where it can by other fields. */
export const SAMPLES = {
  trendyol: { 'category-tree': categoryTree(trendyol) },
  ciceksepeti: { categories: categoryTree(ciceksepeti) },

  hepsiburada: {
    async categories(body) {
      const shop = cannedShop(hepsiburada, { '/': ({ query }) => (query.page === 0 ? body : NO_ROWS) });
      const expected = body.data.map(({ categoryId, paths }) => ({ id: String(categoryId), path: paths }));
      expect(await hepsiburada.categories(shop)).toMatchObject(expected);
    },
    async 'category-attributes'(body) {
      const found = await hepsiburada.attributes(cannedShop(hepsiburada, { '/values': NO_ROWS, '/': body }), '1');
      const required = body.data.attributes.filter(({ mandatory }) => mandatory);
      expect(idsOf(found.filter((attribute) => attribute.required))).toEqual(idsOf(required));
    },
    async 'catalog-404'(body) {
      const reading = hepsiburada.attributes(cannedShop(hepsiburada, { '/': body }), '1');
      await expect(reading).rejects.toMatchObject({ kind: 'refused', message: body.message });
    },
    async listings(body) {
      const wanted = body.listings.map(({ merchantSku }) => listing(merchantSku));
      expect(await hepsiburada.readListings(cannedShop(hepsiburada, { '/listings/': body }), wanted)).toMatchObject(
        body.listings.map((row) => ({ state: 'live', price: kurus(row.price), stock: row.availableStock })),
      );
    },
    async 'price-upload-locked'(body) {
      const [{ merchantSku, description }] = body.priceValidations;
      const shop = cannedShop(hepsiburada, { '/price-uploads/': body });
      const { results } = await hepsiburada.checkBatch(shop, { price: body.id }, [listing(merchantSku)]);
      expect(results).toMatchObject([{ outcome: 'refused', reason: description }]);
    },
    async 'orders-empty'(body) {
      expect(await ordersIn(hepsiburada, cannedShop(hepsiburada, { '/': body }))).toEqual([]);
    },
    async 'package-tracking'(body) {
      const tracking = await trackingOf(cannedShop(hepsiburada, { '/': body }), '1', {});
      expect(tracking).toEqual({ trackingNo: body[0].barcode, trackingUrl: body[0].trackingInfoUrl });
    },
    async 'package-404'(body) {
      expect(await trackingOf(cannedShop(hepsiburada, { '/': body }), '1', { trackingNo: 'A' })).toEqual({
        trackingNo: 'A',
      });
    },
  },

  n11: {
    'product-create.response': n11Receipt('createListings'),
    'price-stock-update.response': n11Receipt('updateOffers'),
    async 'category-attributes'(body) {
      const expected = body.categoryAttributes.filter(({ attributeName }) => attributeName !== 'Marka');
      expect(idsOf(await n11.attributes(cannedShop(n11, { '/': body }), '1'))).toEqual(idsOf(expected, 'attributeId'));
    },
    async 'task-details'(body) {
      const waiting = body.skus.content.map(({ itemCode }) => listing(itemCode));
      expect(await n11.checkBatch(cannedShop(n11, { '/task-details/': body }), { taskId: '1' }, waiting)).toEqual({
        results: waiting.map(({ sku }) => ({ sku, outcome: 'accepted' })),
      });
    },
    async 'product-query'(body) {
      const wanted = body.content.map(({ stockCode }) => listing(stockCode));
      expect(await n11.readListings(cannedShop(n11, { '/': body }), wanted)).toMatchObject(
        body.content.map((row) => ({ state: 'live', price: kurus(row.salePrice), stock: row.quantity })),
      );
    },
    async 'shipment-packages'(body) {
      const lineOf = (line) => ({
        sku: line.stockCode,
        revenue: (kurus(line.price) - kurus(line.sellerDiscount)) * BigInt(line.quantity),
        commissionBps: Math.round((line.commissionRate + line.netMarketingFeeRate + line.netMarketplaceFeeRate) * 100),
      });
      expect(await ordersIn(n11, cannedShop(n11, { '/': body }))).toMatchObject(
        body.content.map(({ id, lines }) => ({ id, lines: lines.map(lineOf) })),
      );
    },
    async 'order-update'(body) {
      const part = { status: 'ready', handle: { lineIds: idsOf(body.content, 'lineId').join() } };
      await expect(n11.accept(cannedShop(n11, { '/order/v1/update': body }), [part])).resolves.toBeUndefined();
    },
  },

  pazarama: {
    async getBrands(body) {
      expect(idsOf(await pazarama.brands(pazaramaShop({ '/brand/': body }), ''))).toEqual(idsOf(body.data));
    },
    async getCategoryTree(body) {
      const leaves = body.data.filter(({ leaf }) => leaf);
      expect(idsOf(await pazarama.categories(pazaramaShop({ '/category/': body })))).toEqual(idsOf(leaves));
    },
    async getCategoryWithAttributes(body) {
      expect(await pazarama.attributes(pazaramaShop({ '/category/': body }), '1')).toMatchObject(
        body.data.attributes.map(({ id, isRequired }) => ({ id, required: isRequired })),
      );
    },
    async getOrdersForApi(body) {
      const shop = pazaramaShop({ getOrdersForApi: body, getSellerDelivery: { data: { cargoCompany: null } } });
      const partOf = ({ orderItemId, product, totalPrice, discountAmount }) => ({
        id: orderItemId,
        lines: [{ barcode: product.code, revenue: kurus(totalPrice.value) - kurus(discountAmount.value) }],
      });
      expect(await ordersIn(pazarama, shop)).toMatchObject(body.data.flatMap(({ items }) => items.map(partOf)));
    },
    async getSellerDelivery(body) {
      const sent = [];
      const updateOrderStatus = ({ json }) => sent.push(json.item) && NO_ROWS;
      const shop = pazaramaShop({ getSellerDelivery: body, getOrdersForApi: NO_ROWS, updateOrderStatus });
      const part = { id: 'a', orderNumber: '1', status: 'accepted', placedAt: new Date() };
      await pazarama.ship(shop, [part], { carrier: 'Yurtiçi Kargo', trackingNo: '1' });
      const carrier = body.data.cargoCompany.cargoCompanies.find((it) => it.cargoCompanyName.startsWith('Yurt'));
      expect(sent).toMatchObject([{ cargoCompanyId: carrier.cargoCompanyId }]);
    },
    async getRefund(body) {
      expect(await pazarama.readReturns(pazaramaShop({ getRefund: body }), new Date())).toMatchObject(
        body.data.refundList.map((row) => ({ id: row.refundId, lines: [{ barcode: row.productCode, qty: 1 }] })),
      );
    },
    async 'cancel-items'(body) {
      const [{ refundId, orderNumber, productCode }] = body.data.refundList;
      const sent = [];
      const shop = pazaramaShop({ '/cancel/items': body, '/cancel': ({ json }) => sent.push(json) && NO_ROWS });
      await grantCancellation(shop, { orderNumber: String(orderNumber), lines: [{ barcode: productCode }] });
      expect(sent).toMatchObject([{ refundId }]);
    },
  },

  idefix: {
    async 'shipment-list'(body) {
      const partOf = ({ id, totalPrice, totalVendorDiscount, orderDate }) => ({
        id: String(id),
        placedAt: new Date(orderDate),
        lines: [{ revenue: kurus(totalPrice) - kurus(totalVendorDiscount) }],
      });
      expect(await ordersIn(idefix, cannedShop(idefix, { '/': body }))).toMatchObject(body.items.map(partOf));
    },
    async 'claim-list'(body) {
      expect(await idefix.readReturns(cannedShop(idefix, { '/': body }), LONG_AGO)).toMatchObject(
        body.items.map(({ id, items }) => ({ id: String(id), lines: items.map(({ barcode }) => ({ barcode })) })),
      );
    },
    async reasons(body) {
      await expect(idefix.cancel(cannedShop(idefix, { '/reasons/': body }), [])).resolves.toBeUndefined();
    },
  },

  amazon: {
    async orders_2026(model) {
      const orders = ordersWithin(model).filter((order) => JSON.stringify(order).includes('"TRY"'));
      const partOf = ({ product, proceeds }) => ({
        lines: [{ sku: product.sellerSku, revenue: kurus(proceeds.proceedsTotal.amount) }],
      });
      expect(orders.length).toBeGreaterThan(0);
      expect(await ordersIn(amazon, amazonShop({ '/orders': { orders } }))).toMatchObject(
        orders.flatMap(({ orderItems }) => orderItems.map(partOf)),
      );
    },
    async 'listings-feed-processing-report-schema-v2.example'(body) {
      const shop = amazonShop({
        '/documents/': { url: 'https://example.com/report' },
        '/feeds/': { processingStatus: 'DONE', resultFeedDocumentId: '1' },
        '/report': body,
      });
      const failed = new Set(idsOf(body.issues, 'messageId'));
      const skus = Array.from({ length: Math.max(...failed) }, (_, at) => String(at + 1));
      const ticket = { feedId: '1', operationType: 'UPDATE', skus: JSON.stringify(skus) };
      const { results } = await amazon.checkBatch(shop, ticket, skus.map(listing));
      const refused = results.filter(({ outcome }) => outcome === 'refused');
      expect(idsOf(refused, 'sku')).toEqual([...failed]);
    },
  },
};
