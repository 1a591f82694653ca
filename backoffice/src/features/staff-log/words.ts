import type { Route } from '@reseller/core/api';
import { defineWords, type Phrase } from '../../i18n/index.ts';

/** A staff write that has no words here fails the type check. */
type StaffWrite = Extract<Route, `${'POST' | 'PUT' | 'PATCH' | 'DELETE'} /admin/${string}`>;

const ACTIONS = {
  'POST /admin/users': ['Created an account', 'Hesap oluşturdu'],
  'PATCH /admin/users/{id}': ['Changed an account', 'Hesabı değiştirdi'],
  'POST /admin/users/{id}/adjustments': ['Adjusted a balance', 'Bakiye düzeltti'],
  'POST /admin/products': ['Created a product', 'Ürün oluşturdu'],
  'PATCH /admin/products/{id}': ['Edited a product', 'Ürünü düzenledi'],
  'POST /admin/products/{id}/images': ['Added a picture', 'Görsel ekledi'],
  'PATCH /admin/variants/{id}': ['Edited a variant', 'Varyantı düzenledi'],
  'POST /admin/categories': ['Created a category', 'Kategori oluşturdu'],
  'PATCH /admin/categories/{id}': ['Renamed a category', 'Kategori adını değiştirdi'],
  'POST /admin/orders/{id}/status': ['Moved an order', 'Sipariş durumunu değiştirdi'],
  'POST /admin/orders/moves': ['Moved several orders', 'Siparişleri toplu güncelledi'],
  'POST /admin/orders/slips': ['Opened papers to print', 'Yazdırılacak belgeleri açtı'],
  'POST /admin/orders/{id}/tracking-events': ['Added a tracking event', 'Kargo hareketi ekledi'],
  'DELETE /admin/orders/{id}/flag': ['Cleared an order’s flag', 'Sipariş işaretini kaldırdı'],
  'POST /admin/orders/{id}/returns': ['Opened a return', 'İade açtı'],
  'POST /admin/returns/{id}/confirm': ['Confirmed a return', 'İadeyi onayladı'],
  'POST /admin/returns/{id}/reject': ['Rejected a return', 'İadeyi reddetti'],
  'DELETE /admin/unreadable-orders/{id}': ['Closed an unreadable order', 'Okunamayan siparişi kapattı'],
  'POST /admin/top-ups/{id}/approve': ['Approved a transfer', 'Havaleyi onayladı'],
  'POST /admin/top-ups/{id}/reject': ['Rejected a transfer', 'Havaleyi reddetti'],
  'POST /admin/announcements': ['Posted an announcement', 'Duyuru yayınladı'],
  'PUT /admin/announcements/{id}': ['Corrected an announcement', 'Duyuruyu düzeltti'],
  'DELETE /admin/announcements/{id}': ['Withdrew an announcement', 'Duyuruyu geri çekti'],
  'PUT /admin/fees/{platform}': ['Set a fee schedule', 'Ücret tarifesi girdi'],
  'PUT /admin/mappings/{platform}/categories/{categoryId}': ['Mapped a category', 'Kategori eşleştirdi'],
  'PUT /admin/mappings/{platform}/brands': ['Mapped a brand', 'Marka eşleştirdi'],
  'POST /admin/imports': ['Uploaded a catalog file', 'Katalog dosyası yükledi'],
  'PUT /admin/imports/{id}/mapping': ['Chose an import’s fields', 'Aktarım alanlarını seçti'],
  'POST /admin/imports/{id}/apply': ['Applied an import', 'Aktarımı uyguladı'],
  'POST /admin/imports/{id}/discard': ['Discarded an import', 'Aktarımdan vazgeçti'],
  'POST /admin/feeds': ['Scheduled a feed', 'Ürün akışı ekledi'],
  'PATCH /admin/feeds/{id}': ['Edited a feed', 'Ürün akışını düzenledi'],
  'DELETE /admin/feeds/{id}': ['Removed a feed', 'Ürün akışını kaldırdı'],
  'POST /admin/feeds/{id}/run': ['Ran a feed', 'Ürün akışını çalıştırdı'],
  'PATCH /admin/settings': ['Changed settings', 'Ayarları değiştirdi'],
  'POST /me/second-factor': ['Began setting up two-step sign-in', 'İki adımlı giriş kurulumunu başlattı'],
  'PUT /me/second-factor': ['Switched two-step sign-in', 'İki adımlı girişi değiştirdi'],
} satisfies Record<StaffWrite, Phrase> & Partial<Record<Route, Phrase>>;

/** The names and values that requests commonly hold. */
const TERMS = {
  amount: ['Amount', 'Tutar'],
  reason: ['Reason', 'Gerekçe'],
  note: ['Note', 'Not'],
  status: ['Status', 'Durum'],
  name: ['Name', 'Ad'],
  title: ['Title', 'Başlık'],
  body: ['Text', 'Metin'],
  text: ['Text', 'Metin'],
  username: ['Username', 'Kullanıcı adı'],
  email: ['E-mail', 'E-posta'],
  password: ['Password', 'Şifre'],
  role: ['Role', 'Rol'],
  stock: ['Stock', 'Stok'],
  expectedStock: ['Stock before', 'Önceki stok'],
  resellerPrice: ['Reseller price', 'Bayi fiyatı'],
  customerPrice: ['Customer price', 'Müşteri fiyatı'],
  shippingCost: ['Shipping cost', 'Kargo ücreti'],
  brand: ['Brand', 'Marka'],
  variants: ['Variants', 'Varyantlar'],
  attributes: ['Attributes', 'Özellikler'],
  description: ['Description', 'Açıklama'],
  carrier: ['Carrier', 'Kargo firması'],
  trackingNo: ['Tracking number', 'Takip numarası'],
  restock: ['Restocked', 'Stoğa eklendi'],
  ids: ['Orders', 'Siparişler'],
  platform: ['Platform', 'Platform'],
  remote: ['Mapped to', 'Karşılığı'],
  filename: ['File', 'Dosya'],
  iban: ['IBAN', 'IBAN'],
  accountName: ['Account holder', 'Hesap sahibi'],
  validFrom: ['From', 'Başlangıç'],
  commissionPct: ['Commission %', 'Komisyon %'],
  parcelFee: ['Parcel fee', 'Paket ücreti'],
  active: ['Active', 'Etkin'],
  disabled: ['Disabled', 'Kapalı'],
  reseller: ['Reseller', 'Bayi'],
  customer: ['Customer', 'Müşteri'],
  staff: ['Staff', 'Personel'],
  preparing: ['Preparing', 'Hazırlanıyor'],
  shipped: ['Shipped', 'Kargoda'],
  delivered: ['Delivered', 'Teslim edildi'],
  cancelled: ['Cancelled', 'İptal edildi'],
  returned: ['Returned', 'İade edildi'],
} satisfies Record<string, Phrase>;

const KNOWN = { ...ACTIONS, ...TERMS };
const known = defineWords<string>(KNOWN);

/** The log outlives versions, so what has no words is shown as it was written. */
export const inWords = (term: string): string => (Object.hasOwn(KNOWN, term) ? known(term) : term);

export const t = defineWords({
  log: ['Audit log', 'İşlem kayıtları'],
  who: ['Who', 'Kim'],
  what: ['What', 'İşlem'],
  outcome: ['Outcome', 'Sonuç'],
  ok: ['Done', 'Yapıldı'],
  refused: ['Refused', 'Reddedildi'],
  unknown: ['Unknown', 'Bilinmiyor'],
  none: ['Nothing has been done yet.', 'Henüz işlem yapılmadı.'],
});
