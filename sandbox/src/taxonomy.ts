/** The made-up world that every simulated marketplace sells in. Each gives these its own kind of id. */

export const CATEGORY_TREE: Record<string, string[]> = {
  'Ev ve Yaşam': ['Mutfak Gereçleri', 'Aydınlatma', 'Dekorasyon', 'Mobilya'],
  Elektronik: ['Ses ve Görüntü', 'Bilgisayar Aksesuarları', 'Akıllı Cihazlar'],
  Moda: ['Giyim', 'Ayakkabı', 'Çanta', 'Takı ve Aksesuar'],
  'Spor ve Outdoor': ['Spor Ekipmanları', 'Kamp Malzemeleri'],
  'Oyuncak ve Hobi': ['Oyuncak', 'Müzik Aletleri', 'Kırtasiye'],
  'Yapı Market ve Bahçe': ['El Aletleri', 'Bahçe'],
  'Kişisel Bakım': ['Bakım Ürünleri'],
  'Evcil Hayvan': ['Kedi Ürünleri', 'Köpek Ürünleri'],
};

export const BRANDS = ['Lodos', 'Poyraz', 'Meltem', 'Karayel', 'İmbat', 'Yıldız Ev', 'Çınaraltı', 'Markasız'];

export interface TaxonomyAttribute {
  name: string;
  required: boolean;
  allowsCustom: boolean;
  variesByVariant: boolean;
  values: string[];
}

const COLOURS = ['Beyaz', 'Siyah', 'Gri', 'Kırmızı', 'Mavi', 'Yeşil', 'Sarı', 'Pembe', 'Kahverengi', 'Çok Renkli'];
const SIZES: Record<string, string[]> = {
  Giyim: ['XS', 'S', 'M', 'L', 'XL', 'Standart'],
  Ayakkabı: ['36', '37', '38', '39', '40', '41', '42', '43', '44', 'Standart'],
};

export function attributesOf(leafCategory: string): TaxonomyAttribute[] {
  const sizes = SIZES[leafCategory];
  return [
    { name: 'Renk', required: true, allowsCustom: true, variesByVariant: true, values: COLOURS },
    { name: 'Menşei', required: true, allowsCustom: false, variesByVariant: false, values: ['TR', 'CN', 'DE', 'IT'] },
    {
      name: 'Materyal',
      required: false,
      allowsCustom: true,
      variesByVariant: false,
      values: ['Ahşap', 'Cam', 'Metal'],
    },
    ...(sizes ? [{ name: 'Beden', required: true, allowsCustom: false, variesByVariant: true, values: sizes }] : []),
  ];
}

/** Every marketplace rejects such a product, each at its own stage and in its own words. */
export const isBanned = (title: string): boolean => /yasakl[ıi]/i.test(title);

const BUYERS = [
  {
    firstName: 'Elif',
    lastName: 'Şahin',
    city: 'Ankara',
    district: 'Çankaya',
    address: 'Örnek Mah. Lale Sk. No 4 D 7',
  },
  { firstName: 'Mert', lastName: 'Aydın', city: 'İzmir', district: 'Karşıyaka', address: 'Deneme Mah. 1720 Sk. No 12' },
  {
    firstName: 'Zeynep',
    lastName: 'Koç',
    city: 'İstanbul',
    district: 'Kadıköy',
    address: 'Misal Mah. Ihlamur Cd. No 31',
  },
] as const;

export function buyerNumber(index: number) {
  return { ...(BUYERS[index % BUYERS.length] ?? BUYERS[0]), phone: '05550000000', postalCode: '06000' };
}
