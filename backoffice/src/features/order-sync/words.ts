import { defineWords } from '../../i18n/index.ts';

export const t = defineWords({
  title: ['Unreadable orders', 'Okunamayan siparişler'],
  orders: ['Orders', 'Siparişler'],
  hint: [
    'These marketplace orders could not be imported. Look them up with the member in the platform’s panel.',
    'Bu pazaryeri siparişleri içe aktarılamadı. Üyeyle birlikte platformun panelinden bakın.',
  ],
  problem: ['Problem', 'Sorun'],
  dismiss: ['Mark as dealt with', 'Çözüldü olarak işaretle'],
  none: ['Every marketplace order was read.', 'Tüm pazaryeri siparişleri okundu.'],
});
