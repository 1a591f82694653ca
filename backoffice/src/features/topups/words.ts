import { defineWords } from '../../i18n/index.ts';

export const t = defineWords({
  transfers: ['Transfers', 'Havaleler'],
  pending: ['Waiting', 'Bekliyor'],
  approved: ['Approved', 'Onaylandı'],
  rejected: ['Rejected', 'Reddedildi'],
  none: [
    'No transfers here. Members send their notices from the app.',
    'Burada havale yok. Üyeler bildirimlerini uygulamadan gönderir.',
  ],
  sender: ['Sender', 'Gönderen'],
  reference: ['Reference', 'Açıklama kodu'],
  transferDate: ['Transfer date', 'Havale tarihi'],
  notified: ['Amount notified', 'Bildirilen tutar'],
  credited: ['Credited', 'Yüklenen'],
  received: ['Amount received', 'Hesaba geçen tutar'],
  receivedHint: [
    'Check the bank account itself: a receipt can be forged.',
    'Banka hesabının kendisine bakın: dekont sahte olabilir.',
  ],
  review: ['Review', 'İncele'],
  transferOf: ['Transfer from {{username}}', '{{username}} havalesi'],
  receipt: ['Receipt', 'Dekont'],
  approve: ['Approve', 'Onayla'],
  credit: ['Credit {{amount}}', '{{amount}} yükle'],
  done: ['{{amount}} credited to {{username}}', '{{username}} hesabına {{amount}} yüklendi'],
  reject: ['Reject', 'Reddet'],
  reasonHint: ['The member sees this.', 'Üye bunu görür.'],
});
