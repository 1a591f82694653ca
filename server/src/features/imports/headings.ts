import { fold } from '@reseller/core';

/** The headings that each field goes by, the likeliest first. */
export const HEADINGS = {
  productCode: 'handle parent urunkartiid itemgroupid productcode modelkodu',
  name: 'productname urunadi title name label ad urun baslik',
  description: 'bodyhtml fulldescription description aciklama urunaciklamasi details',
  brand: 'brand marka vendor',
  category: 'kategoritree categorypath categories categoryname category kategori producttype type',
  images:
    'imagesrc imagelink additionalimagelink images image imageurl pictureurl picture picturepath imgitem resim gorsel',
  vatPct: 'kdvorani kdv vatpct vatrate vat tax',
  desi: 'desi dm3',
  weightKg: 'variantgrams weightkg weightlbs weightg weightoz weight agirlikkg agirlik shippingweight',
  shippingCost: 'shippingcost kargoucreti',
  sku: 'variantsku sku stokkodu vstockcode stockcode variantgtin urunkodu productcode code id barcode barkod',
  barcode: 'variantbarcode variantgtin vbarcode barcode barkod gtin ean',
  options: `option1value option2value option3value attribute1values attribute2values attribute3values variantvalue
    deger size beden color renk`,
  price:
    'variantprice resellerprice bayifiyati regularprice satisfiyati price fiyat fiyati birimfiyat buyingprice vprice1 price1',
  customerPrice: 'customerprice musterifiyati perakendefiyati retailprice',
  currency: 'parabirimikodu currency currencycode currencyabbr parabirimi doviz dovizcinsi doviztipi',
  stock: `variantinventoryqty variantstock vstockamount stokadedi stockamount stock stok stokmiktari quantity qty adet
    miktar stockquantity stokdurumu instock availability`,
};

const KNOWN = new Set(Object.values(HEADINGS).flatMap((headings) => headings.split(/\s+/)));
/** What a price's heading may add to its name: a currency, and whether VAT is in it. */
const QUALIFIERS = /\b(tl|try|usd|eur|gbp)\b|kdv.?(dahil|haric)|kdv.?siz|(in|ex)cl?\w*\W+(vat|tax)/g;

const bare = (text: string) => text.replace(/[^a-z0-9]/g, '');

/** A column's own name, without its path, case, accents or punctuation. */
export const headingOf = (column: string) => bare(fold(column.split(/[/:]/).at(-1) ?? ''));

/** Also "Fiyat (USD)" for "fiyat", and "Resim 2" for "resim". */
export function goesBy(column: string, heading: string): boolean {
  const own = headingOf(column);
  if (own === heading) return true;
  if (HEADINGS.images.includes(heading) && own.replace(/\d+/, '') === heading) return true;
  return HEADINGS.price.includes(heading) && bare(fold(column).replace(QUALIFIERS, '')) === heading;
}

export const isKnownHeading = (column: string) => column.length < 60 && KNOWN.has(headingOf(column));
