import { BRANDS, CATEGORY_TREE } from '../taxonomy.ts';
import { KINDS, type Kind } from './kinds.ts';

export interface DemoProduct {
  name: string;
  brand: string;
  description: string;
  categoryPath: string[];
  /** Lira, as decimal text. */
  resellerPrice: string;
  shippingCost: string;
  desi: number;
  /** Each is drawn by `drawProduct`. */
  pictures: { emoji: string; backdrop: number }[];
  variants: { sku: string; options: Record<string, string>; stock: number }[];
}

const SIZES: Record<string, string[]> = { Giyim: ['S', 'M', 'L', 'XL'], Ayakkabı: ['38', '39', '40', '41', '42'] };
const EDITION_PRICE_FACTORS = [1, 1.35, 1.8];
const NAMED_BRANDS = BRANDS.filter((brand) => brand !== 'Markasız');

/** One kind from each category in turn, so that any screenful of the catalog is varied. */
function mixedKinds(): { category: string; kind: Kind }[] {
  return Object.entries(KINDS)
    .flatMap(([category, kinds]) => kinds.map((kind, turn) => ({ category, kind, turn })))
    .sort((a, b) => a.turn - b.turn);
}

function editionOf({ category, kind }: { category: string; kind: Kind }, index: number, edition: number): DemoProduct {
  const [emoji, kindName, editions, basePrice] = kind;
  const serial = edition * 100 + index + 1;
  const brand = NAMED_BRANDS[(index + edition * 3) % NAMED_BRANDS.length] ?? '';
  const lira = Math.round(basePrice * (EDITION_PRICE_FACTORS[edition] ?? 1));
  const desi = basePrice < 300 ? 1 : basePrice < 800 ? 2 : 5;
  const sku = `DS-${String(serial).padStart(4, '0')}`;
  const stock = serial % 37 === 0 ? 3 : 30 + ((serial * 53) % 220);
  const name = `${kindName} ${editions[edition]}`;
  return {
    name,
    brand,
    description: `${brand} ${name}. Günlük kullanıma uygun, dayanıklı malzemeden üretilmiştir. Koruyucu kutusunda, hafta içi aynı gün kargoya verilir.`,
    categoryPath: [Object.keys(CATEGORY_TREE).find((root) => CATEGORY_TREE[root]?.includes(category)) ?? '', category],
    resellerPrice: `${lira}.${serial === 1 || serial % 3 ? '00' : '90'}`,
    shippingCost: basePrice <= 100 ? '10.00' : `${20 + desi * 15}.00`,
    desi,
    pictures: [0, 1].map((offset) => ({ emoji, backdrop: index + ((edition + offset) % editions.length) })),
    variants: SIZES[category]?.map((size) => ({ sku: `${sku}-${size}`, options: { Beden: size }, stock })) ?? [
      { sku, options: {}, stock },
    ],
  };
}

export const demoProducts = (): DemoProduct[] =>
  EDITION_PRICE_FACTORS.flatMap((_, edition) => mixedKinds().map((kind, index) => editionOf(kind, index, edition)));
