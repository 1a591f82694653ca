import { SimpleGrid, TextInput } from '@mantine/core';
import type { ReplyOf } from '@reseller/core/api';
import { api, FOR_EDITING, useRead } from '../../api/index.ts';
import { FigureInput, Form, LeaveGuard, useWriteForm } from '../../forms/index.ts';
import { common, defineWords, toTyped } from '../../i18n/index.ts';
import { Loaded, Page, Sheet } from '../../ui/index.ts';
import { FeeSchedules } from '../integrations/index.ts';

const t = defineWords({
  settings: ['Settings', 'Ayarlar'],
  iban: ['IBAN', 'IBAN'],
  'iban.hint': ['Members transfer money here.', 'Üyeler bu hesaba havale yapar.'],
  accountName: ['Account holder', 'Hesap sahibi'],
  'accountName.hint': ['As the bank spells it.', 'Bankada yazıldığı gibi.'],
  defaultCommissionPct: ['Default commission', 'Varsayılan komisyon'],
  'defaultCommissionPct.hint': [
    'For the profit shown before a marketplace is connected.',
    'Pazaryeri bağlanmadan önce gösterilen kâr için.',
  ],
  defaultShippingCost: ['Default shipping cost', 'Varsayılan kargo ücreti'],
  'defaultShippingCost.hint': ['For products that have none of their own.', 'Kendi kargo ücreti olmayan ürünler için.'],
  defaultBrand: ['Default brand', 'Varsayılan marka'],
  'defaultBrand.hint': ['For products that have none of their own.', 'Markası olmayan ürünler için.'],
  holdHours: ['Hours an order waits for balance', 'Siparişin bakiye bekleme süresi (saat)'],
  'holdHours.hint': [
    'Then an app order is cancelled, and a marketplace order flagged.',
    'Sonra uygulama siparişi iptal edilir, pazaryeri siparişi işaretlenir.',
  ],
  stockBuffer: ['Stock buffer', 'Güvenlik stoğu'],
  'stockBuffer.hint': [
    'Units of each variant that are never offered on a marketplace.',
    'Her varyanttan pazaryerlerinde satışa sunulmayan adet.',
  ],
  lowStockAt: ['Low stock at', 'Düşük stok sınırı'],
  'lowStockAt.hint': ['Products at or under this appear on Today.', 'Bu adede inen ürünler Bugün sayfasında görünür.'],
});

type Settings = ReplyOf<'GET /admin/settings'>;

function SettingsForm({ settings }: { settings: Settings }) {
  const form = useWriteForm({
    initialValues: {
      ...settings,
      defaultCommissionPct: toTyped(settings.defaultCommissionPct),
      defaultShippingCost: toTyped(settings.defaultShippingCost),
    },
    toBody: (read, values) => ({
      ...values,
      defaultCommissionPct: read.amount('defaultCommissionPct'),
      defaultShippingCost: read.amount('defaultShippingCost'),
      holdHours: read.count('holdHours'),
      stockBuffer: read.count('stockBuffer'),
      lowStockAt: read.count('lowStockAt'),
    }),
    send: (body): Promise<unknown> => api('PATCH /admin/settings', { body: form.changedOf(body) }),
    done: common('saved'),
  });
  const field = (name: keyof Settings) => ({
    label: t(name),
    description: t(`${name}.hint`),
    ...form.getInputProps(name),
  });
  return (
    <Form form={form}>
      <LeaveGuard isDirty={form.isDirty} />
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <TextInput {...field('iban')} />
        <TextInput {...field('accountName')} />
        <FigureInput unit="%" {...field('defaultCommissionPct')} />
        <FigureInput {...field('holdHours')} />
        <FigureInput unit="₺" {...field('defaultShippingCost')} />
        <TextInput {...field('defaultBrand')} />
        <FigureInput {...field('stockBuffer')} />
        <FigureInput {...field('lowStockAt')} />
      </SimpleGrid>
    </Form>
  );
}

export default function SettingsPage() {
  const query = useRead('GET /admin/settings', {}, FOR_EDITING);
  return (
    <Page title={t('settings')}>
      <Sheet>
        <Loaded query={query}>{(settings) => <SettingsForm settings={settings} />}</Loaded>
      </Sheet>
      <FeeSchedules />
    </Page>
  );
}
