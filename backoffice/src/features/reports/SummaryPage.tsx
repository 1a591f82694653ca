import { Alert, Button, Divider, Stack } from '@mantine/core';
import { addDays, isDay, monthOf, today, toMinor } from '@reseller/core';
import { useRead } from '../../api/index.ts';
import { defineWords, formatAmount, formatMonth } from '../../i18n/index.ts';
import { Facts, Loaded, Page, Sheet, useAddressValue } from '../../ui/index.ts';

const t = defineWords({
  summary: ['Month’s summary', 'Aylık özet'],
  before: ['‹ Earlier', '‹ Önceki ay'],
  after: ['Later ›', 'Sonraki ay ›'],
  opening: ['All balances at the start', 'Ay başında toplam bakiye'],
  topUps: ['Top-ups', 'Bakiye yüklemeleri'],
  orderDebits: ['Orders', 'Siparişler'],
  refunds: ['Refunds', 'Geri ödemeler'],
  adjustments: ['Adjustments', 'Düzeltmeler'],
  closing: ['All balances at the end', 'Ay sonunda toplam bakiye'],
  reconciles: [
    'The month’s entries explain the change in balances to the kuruş.',
    'Ayın hareketleri bakiyelerdeki değişimi kuruşu kuruşuna açıklıyor.',
  ],
  differs: [
    '{{amount}} is unexplained. Run “reseller audit” on the server.',
    '{{amount}} açıklanamıyor. Sunucuda “reseller audit” komutunu çalıştırın.',
  ],
});

const signed = { signed: true };

export default function SummaryPage() {
  const [chosen = '', setDay] = useAddressValue('day');
  const { from, to } = monthOf(isDay(chosen) ? chosen : today());
  const query = useRead('GET /admin/summary', { query: { day: from } });
  const actions = (
    <>
      <Button size="xs" variant="default" onClick={() => setDay(addDays(from, -1))}>
        {t('before')}
      </Button>
      <Button size="xs" variant="default" disabled={to >= today()} onClick={() => setDay(addDays(to, 1))}>
        {t('after')}
      </Button>
    </>
  );
  return (
    <Page title={t('summary')}>
      <Stack maw={620}>
        <Sheet title={formatMonth(from)} actions={actions}>
          <Loaded query={query}>
            {(month) => (
              <Stack gap="sm">
                <Facts facts={[[t('opening'), formatAmount(month.opening)]]} />
                <Divider />
                <Facts
                  facts={[
                    [t('topUps'), formatAmount(month.topUps, signed)],
                    [t('orderDebits'), formatAmount(-toMinor(month.orderDebits), signed)],
                    [t('refunds'), formatAmount(month.refunds, signed)],
                    [t('adjustments'), formatAmount(month.adjustments, signed)],
                  ]}
                />
                <Divider />
                <Facts facts={[[t('closing'), <b key="closing">{formatAmount(month.closing)}</b>]]} />
                {toMinor(month.difference) === 0n ? (
                  <Alert color="positive">{t('reconciles')}</Alert>
                ) : (
                  <Alert color="negative">{t('differs', { amount: formatAmount(month.difference) })}</Alert>
                )}
              </Stack>
            )}
          </Loaded>
        </Sheet>
      </Stack>
    </Page>
  );
}
