import { defineWords, type Phrase } from '../../i18n/index.ts';
import type { Preview } from './status.tsx';

/** In the order shown: what every file needs comes first. */
const FIELD_NAMES = {
  sku: ['SKU', 'Stok kodu'],
  name: ['Name', 'Ad'],
  price: ['Reseller price', 'Bayi fiyatı'],
  stock: ['Stock', 'Stok'],
  barcode: ['Barcode', 'Barkod'],
  productCode: ['Product code', 'Ürün kodu'],
  options: ['Options', 'Seçenekler'],
  description: ['Description', 'Açıklama'],
  brand: ['Brand', 'Marka'],
  category: ['Category', 'Kategori'],
  images: ['Pictures', 'Görseller'],
  vatPct: ['VAT rate', 'KDV oranı'],
  desi: ['Desi', 'Desi'],
  weightKg: ['Weight (kg)', 'Ağırlık (kg)'],
  shippingCost: ['Shipping cost', 'Kargo ücreti'],
  customerPrice: ['Customer price', 'Müşteri fiyatı'],
  currency: ['Currency', 'Para birimi'],
} satisfies Record<string, Phrase>;

export const FIELDS = Object.keys(FIELD_NAMES);
export const fieldName = defineWords<string>(FIELD_NAMES);

export const reasonWords = defineWords<Preview['problems'][number]['reason']>({
  missing_sku: ['It has no SKU', 'Stok kodu yok'],
  missing_name: ['A new product needs a name', 'Yeni ürünün adı yok'],
  missing_price: ['It has no price', 'Fiyatı yok'],
  invalid_price: ['The price is not a valid amount', 'Fiyat geçerli bir tutar değil'],
  invalid_stock: ['The stock is not a valid count', 'Stok geçerli bir adet değil'],
  invalid_number: ['One of its numbers is not valid', 'Sayılarından biri geçersiz'],
  ambiguous_number: [
    'A number reads two ways: choose the decimal mark',
    'Bir sayı iki türlü okunuyor: ondalık ayracını seçin',
  ],
  other_currency: ['The price is in another currency: give its rate', 'Fiyat başka bir para biriminde: kurunu girin'],
  vat_excluded: [
    'The price is without VAT: choose how VAT is added',
    'Fiyat KDV hariç: KDV’nin nasıl ekleneceğini seçin',
  ],
  mangled_code: [
    'A spreadsheet shortened the code: format its column as text',
    'Tablo programı kodu kısaltmış: sütunu metin olarak biçimlendirin',
  ],
  duplicate_sku: ['Another row has the same SKU', 'Aynı stok kodu başka bir satırda da var'],
  barcode_taken: ['Another item has this barcode', 'Bu barkod başka bir ürüne ait'],
  too_long: ['One of its values is too long', 'Değerlerinden biri çok uzun'],
  too_many_variants: ['The product has too many variants', 'Ürünün çok fazla varyantı var'],
  not_shippable: ['It is not an item that can be shipped', 'Kargolanabilen bir ürün değil'],
  uneven_row: ['Its cells do not line up with the headings', 'Hücreleri başlıklarla örtüşmüyor'],
});
