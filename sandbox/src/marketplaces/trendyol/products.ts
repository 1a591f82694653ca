import { type } from 'arktype';
import { isBanned } from '../../taxonomy.ts';
import { isSecureImageUrl } from '../common/addresses.ts';
import { toKurus } from '../common/money.ts';
import { ItemFault, readItem } from '../common/reading.ts';
import { ADDRESS_IDS, taxonomy, VARIANTER } from './reference.ts';
import { approvedProduct, type Context, type Product, type Seller, type WriteKind } from './state.ts';

const DAY_MS = 86_400_000;
const quantity = type('0 <= number.integer <= 20000');
const vatRate = type('0 | 1 | 10 | 20');
const images = type({ url: 'string' }).array().atLeastLength(1).atMostLength(8);
const sentAttribute = type({
  attributeId: 'number.integer',
  'attributeValueId?': 'number.integer | null',
  'attributeValueIds?': 'number.integer[]',
  'customAttributeValue?': 'string <= 50 | null',
  'attributeValue?': 'string <= 50 | null',
});
const content = type({
  barcode: 'string',
  title: '0 < string <= 100',
  productMainId: '0 < string <= 40',
  brandId: 'number.integer',
  categoryId: 'number.integer',
  description: '0 < string <= 30000',
  stockCode: 'string <= 100',
  dimensionalWeight: 'number >= 0',
  vatRate,
  images,
  attributes: sentAttribute.array(),
  'origin?': /^[A-Z]{2}$/,
  'deliveryOption?': { deliveryDuration: 'number.integer >= 0' },
  'shipmentAddressId?': type.enumerated(ADDRESS_IDS.Shipment),
  'returningAddressId?': type.enumerated(ADDRESS_IDS.Returning),
});
const opening = type({ quantity, salePrice: 'number > 0', listPrice: 'number > 0' });
const offer = opening.partial();
const pageEdit = type({
  contentId: 'number',
  'title?': '0 < string <= 100',
  'description?': 'string',
  'images?': images,
});
const variantEdit = type({ 'stockCode?': 'string <= 100', 'vatRate?': vatRate });
const deliveryEdit = type({ deliveryOptions: { deliveryDuration: 'number.integer >= 0' } });
const archiveEdit = type({ archived: 'boolean' });

function readAttributes(categoryId: number, sent: (typeof sentAttribute.infer)[]): Product['attributes'] {
  const leaf = taxonomy.leaves.get(categoryId);
  if (!leaf) throw new ItemFault(`En alt seviyede bir kategori seçilmelidir. Kategori: ${categoryId}`);
  const missing = leaf.attributes.find(({ id, required }) => required && !sent.some((one) => one.attributeId === id));
  if (missing) throw new ItemFault(`Zorunlu kategori özellik bilgisi bulunamadı: ${missing.name}`);
  return sent.map((one) => {
    const attribute = leaf.attributes.find(({ id }) => id === one.attributeId);
    const valueId = one.attributeValueId ?? one.attributeValueIds?.[0];
    const custom = attribute?.allowsCustom ? (one.customAttributeValue ?? one.attributeValue) : undefined;
    const attributeValue = valueId ? attribute?.values.find(({ id }) => id === valueId)?.name : custom;
    if (!attribute || !attributeValue) throw new ItemFault(`Özellik değeri geçersiz. Özellik: ${one.attributeId}`);
    return { attributeId: attribute.id, attributeName: attribute.name, attributeValue };
  });
}

function readContent(item: unknown) {
  const sent = readItem(content, item);
  const { title, productMainId, brandId, categoryId, description, stockCode, vatRate, images } = sent;
  const barcode = sent.barcode.replaceAll(' ', '');
  if (!/^[\p{L}\d._-]{1,40}$/u.test(barcode)) throw new ItemFault('Barkod formatı geçersiz');
  if (!taxonomy.brands.has(brandId)) throw new ItemFault(`Marka bulunamadı: ${brandId}`);
  if (!images.every(({ url }) => isSecureImageUrl(url))) throw new ItemFault('Görsel adresleri https olmalıdır');
  const attributes = readAttributes(categoryId, sent.attributes);
  return { barcode, title, productMainId, brandId, categoryId, description, stockCode, vatRate, images, attributes };
}

function readPrices(salePrice: number | undefined, listPrice: number | undefined) {
  if (!salePrice || !listPrice) throw new ItemFault('Satış fiyatı ve liste fiyatı birlikte gönderilmelidir');
  if (listPrice < salePrice) throw new ItemFault('Liste fiyatı satış fiyatından küçük olamaz');
  return { salePrice: toKurus(salePrice), listPrice: toKurus(listPrice) };
}

export function removeProduct(seller: Seller, product: Product): void {
  seller.products.delete(product.barcode);
  seller.unapproved.delete(product);
  const siblings = seller.contents.get(product.productId)?.filter((other) => other !== product) ?? [];
  if (siblings.length > 0) seller.contents.set(product.productId, siblings);
  else seller.contents.delete(product.productId);
}

/** An approved product joins the page of its model and colour. */
export function review({ state }: Context, seller: Seller, product: Product): void {
  if (!seller.unapproved.has(product)) return;
  product.stage = isBanned(product.title) ? 'rejected' : 'approved';
  if (product.stage === 'rejected') return;
  const pageValues = product.attributes.filter(({ attributeName }) => attributeName !== VARIANTER);
  const pageKey = [product.productMainId, ...pageValues.map(({ attributeValue }) => attributeValue)].join('\n');
  product.productId = seller.contentIds.get(pageKey) ?? 800_000 + ++state.lastId;
  seller.contentIds.set(pageKey, product.productId);
  seller.contents.set(product.productId, [...(seller.contents.get(product.productId) ?? []), product]);
  seller.unapproved.delete(product);
}

type Write = (seller: Seller, item: Record<string, unknown>, at: number) => void;

/** What one item of each kind of batch does, once it leaves the queue at `at`. */
export function productWrites({ state, clock, overQuota }: Context): Record<WriteKind, Write> {
  function approved(seller: Seller, { barcode }: Record<string, unknown>): Product {
    const product = approvedProduct(seller, String(barcode));
    if (!product) throw new ItemFault(`Onaylı ürün bulunamadı. Barkod: ${barcode}`);
    return product;
  }

  return {
    create(seller, item, at) {
      const fields = readContent(item);
      const { quantity: stock, salePrice, listPrice } = readItem(opening, item);
      const { barcode } = fields;
      if (seller.products.has(barcode)) {
        throw new ItemFault(`Aynı barkodlu bir ürününüz bulunduğundan yeni ürün oluşturulamaz. Barkod: ${barcode}`);
      }
      const product: Product = {
        ...fields,
        ...readPrices(salePrice, listPrice),
        stock,
        stage: 'pendingApproval',
        archivedAt: null,
        variantId: 700_000 + ++state.lastId,
        productId: 0,
        createdAt: at,
        modifiedAt: at,
      };
      seller.products.set(barcode, product);
      seller.unapproved.add(product);
      seller.reviews.push({ product, since: at });
      state.sellersOfBarcode.set(barcode, (state.sellersOfBarcode.get(barcode) ?? new Set<Seller>()).add(seller));
    },
    repair(seller, item, at) {
      const fields = readContent(item);
      const product = seller.products.get(fields.barcode);
      if (!product || product.stage === 'approved') throw new ItemFault('Onaysız ürün bulunamadı');
      Object.assign(product, fields, { stage: 'pendingApproval', modifiedAt: at });
      seller.reviews.push({ product, since: at });
    },
    content(seller, item, modifiedAt) {
      const edit = readItem(pageEdit, item);
      const products = seller.contents.get(edit.contentId);
      if (!products) throw new ItemFault('Ürün sistemde bulunamadı');
      for (const product of products) {
        const { title, description, images } = { ...product, ...edit };
        Object.assign(product, { title, description, images, modifiedAt });
      }
    },
    variant(seller, item, modifiedAt) {
      const product = approved(seller, item);
      const { stockCode, vatRate } = { ...product, ...readItem(variantEdit, item) };
      Object.assign(product, { stockCode, vatRate, modifiedAt });
    },
    delivery(seller, item, at) {
      readItem(deliveryEdit, item);
      approved(seller, item).modifiedAt = at;
    },
    archive(seller, item, at) {
      approved(seller, item).archivedAt = readItem(archiveEdit, item).archived ? at : null;
    },
    delete(seller, item) {
      const product = seller.products.get(String(item.barcode));
      if (!product) throw new ItemFault('Ürün sistemde bulunamadı');
      if (product.stage === 'approved' && !(product.archivedAt && clock.hasPassed(product.archivedAt, DAY_MS))) {
        throw new ItemFault('Onaylı ürün, arşivde bir gün kalmadan silinemez');
      }
      removeProduct(seller, product);
    },
    offer(seller, item, modifiedAt) {
      const product = approved(seller, item);
      const { quantity: stock = product.stock, salePrice, listPrice } = readItem(offer, item);
      const prices = salePrice || listPrice ? readPrices(salePrice, listPrice) : undefined;
      if (prices && overQuota(`${seller.id} price ${product.barcode}`, 30, 60_000)) {
        throw new ItemFault('Bir barkodun fiyatı dakikada en fazla 30 kez güncellenebilir');
      }
      Object.assign(product, prices, { stock, modifiedAt });
    },
  };
}
