import { ApiError, type ErrorCode, type FieldProblem } from '@reseller/core';
import { defineWords } from './define-words.ts';

export const errorWords = defineWords<ErrorCode | 'unreachable'>({
  unreachable: [
    'The server could not be reached. Check the connection.',
    'Sunucuya ulaşılamadı. Bağlantıyı kontrol edin.',
  ],
  invalid_input: ['Some of what was entered was not accepted.', 'Girilen bilgilerin bir kısmı kabul edilmedi.'],
  wrong_credentials: ['The name or password is wrong.', 'Kullanıcı adı veya şifre yanlış.'],
  code_required: ['Enter the code from your authenticator app.', 'Doğrulama uygulamanızdaki kodu girin.'],
  not_signed_in: ['Sign in again.', 'Yeniden giriş yapın.'],
  session_ended: ['This session has ended. Sign in again.', 'Oturum sona erdi. Yeniden giriş yapın.'],
  account_disabled: ['This account is disabled.', 'Bu hesap kapalı.'],
  forbidden: ['This account may not do that.', 'Bu hesabın buna yetkisi yok.'],
  not_found: ['This was not found. It may have been removed.', 'Kayıt bulunamadı. Kaldırılmış olabilir.'],
  already_exists: ['This exists already.', 'Bu kayıt zaten var.'],
  idempotency_conflict: [
    'An earlier try went through with other values. Check the statement before sending another.',
    'Önceki deneme farklı değerlerle işlenmiş. Yenisini göndermeden önce ekstreye bakın.',
  ],
  out_of_stock: ['There is not enough stock.', 'Yeterli stok yok.'],
  price_changed: ['The price has changed.', 'Fiyat değişti.'],
  stock_changed: ['The stock changed meanwhile.', 'Stok bu arada değişti.'],
  insufficient_balance: ['The balance does not cover this.', 'Bakiye bu işlem için yetersiz.'],
  too_many_waiting_orders: ['Too many orders are waiting for balance.', 'Bakiye bekleyen çok fazla sipariş var.'],
  move_not_allowed: ['Its present state does not allow this.', 'Şu anki durumu buna izin vermiyor.'],
  already_decided: ['Someone has decided this already.', 'Bu kayıt zaten karara bağlanmış.'],
  not_connected: ['No member has working keys for this platform.', 'Bu platformda çalışan bir üye bağlantısı yok.'],
  shop_taken: ['This shop belongs to another member.', 'Bu mağaza başka bir üyeye ait.'],
  nothing_to_publish: ['There is nothing to publish.', 'Yayınlanacak ürün yok.'],
  listings_still_on_sale: ['Listings are still on sale.', 'İlanlar hâlâ satışta.'],
  too_large: ['This is too large.', 'Boyut sınırı aşıldı.'],
  unsupported_file: ['This kind of file is not accepted.', 'Bu dosya türü kabul edilmiyor.'],
  unreadable_file: ['The file could not be read.', 'Dosya okunamadı.'],
  too_many_requests: ['Too many tries. Wait a little.', 'Çok fazla deneme yapıldı. Biraz bekleyin.'],
  internal: ['The server ran into a fault. Try again.', 'Sunucuda bir hata oluştu. Yeniden deneyin.'],
  platform_failed: ['The platform refused or did not answer.', 'Platform reddetti veya yanıt vermedi.'],
  card_unavailable: ['Card payments are unavailable.', 'Kartla ödeme kullanılamıyor.'],
  unavailable: ['The server is unavailable. Try again shortly.', 'Sunucu şu an yanıt vermiyor. Birazdan deneyin.'],
});

export const problemWords = defineWords<FieldProblem | 'whole_number'>({
  required: ['Fill this in', 'Bu alanı doldurun'],
  invalid: ['This is not valid', 'Bu değer geçersiz'],
  unexpected: ['This is not expected here', 'Bu değer burada kullanılamaz'],
  too_short: ['This is too short', 'Çok kısa'],
  too_long: ['This is too long', 'Çok uzun'],
  too_small: ['This is too low', 'Çok düşük'],
  too_large: ['This is too high', 'Çok yüksek'],
  invalid_amount: ['Type a number such as 1,250.50', '1.250,50 gibi bir sayı yazın'],
  whole_number: ['Type a whole number', 'Tam sayı yazın'],
  invalid_phone: ['This is not a phone number', 'Geçerli bir telefon numarası değil'],
  invalid_date: ['This is not a valid date', 'Geçerli bir tarih değil'],
  future_date: ['This date is in the future', 'Bu tarih gelecekte'],
  taken: ['This is in use already', 'Bu zaten kullanılıyor'],
  not_found: ['This was not found', 'Bulunamadı'],
  wrong_password: ['The password is wrong', 'Şifre yanlış'],
  out_of_stock: ['There is not enough stock', 'Yeterli stok yok'],
});

/** A refusal that the page has put into words itself. With `field`, it is shown beside that field. */
export class WordedError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.field = field;
  }
}

/** For these the server's own English sentence names a cause that the code alone does not. */
const EXPLAINED: ErrorCode[] = [
  'invalid_input',
  'already_exists',
  'move_not_allowed',
  'too_large',
  'unsupported_file',
  'unreadable_file',
  'platform_failed',
];

export function describeError(error: unknown): string {
  if (error instanceof WordedError) return error.message;
  if (!(error instanceof ApiError)) return errorWords('unreachable');
  return EXPLAINED.includes(error.code) ? `${errorWords(error.code)} (${error.message})` : errorWords(error.code);
}
