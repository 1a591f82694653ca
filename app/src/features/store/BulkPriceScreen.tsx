import type { BodyOf } from '@reseller/core/api';
import { useState } from 'react';
import { useApiMutation, useApiQuery } from '../../api/index.ts';
import { rules, type, useForm } from '../../forms/index.ts';
import { amountToType, formatCount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  AmountField,
  Button,
  Chips,
  confirm,
  ErrorNotice,
  QueryView,
  Screen,
  Section,
  Segments,
  Stack,
  SwitchRow,
  space,
  Text,
  toast,
  useSettled,
} from '../../ui/index.ts';
import { CategoryChips } from '../catalog/CategoryChips.tsx';
import { BulkPreview } from './BulkPreview.tsx';

type Pricing = BodyOf<'POST /store/bulk'>;

const METHODS = ['markup', 'profit'] as const;
const ENDINGS = [90, 99, 50, 0];

/** ",90" or ".90", as the locale writes it. */
const endingText = (ending: number) => amountToType(1n).slice(1, 2) + String(ending).padStart(2, '0');

export function BulkPriceScreen({ route, navigation }: ScreenProps<'BulkPrice'>) {
  const productIds = route.params?.productIds;
  const [categoryPath, setCategoryPath] = useState<string[]>([]);
  const [method, setMethod] = useState<Pricing['method']>('markup');
  const [ending, setEnding] = useState<number>();
  const [keepPrices, setKeepPrices] = useState(false);
  const apply = useApiMutation('POST /store/bulk', { refreshes: ['catalog', 'listing'] });

  const categoryId = categoryPath.at(-1);
  const allMyStore = !productIds && !categoryId;
  const pricingAt = (value: string): Pricing => ({
    ...(allMyStore ? { allMyStore } : { productIds, categoryId, keepPrices }),
    method,
    value,
    ending,
  });

  const form = useForm({
    schema: type({ value: (method === 'markup' ? rules.percent : rules.amount)({ min: 0n }) }),
    initial: { value: '' },
    async onSubmit({ value }): Promise<void> {
      if (preview.data?.losing && !(await confirmLoss(preview.data.losing))) return;
      await apply.mutateAsync({ body: pricingAt(value) });
      toast(t('store.applied'));
      if (productIds) navigation.goBack();
      else navigation.popTo('Tabs', { screen: 'Catalog', params: { tab: 'store' } });
    },
  });

  const settled = useSettled(form.output ? pricingAt(form.output.value) : null);
  const preview = useApiQuery('POST /store/bulk-previews', {
    topic: 'catalog',
    body: settled.value ?? pricingAt('0'),
    enabled: settled.value !== null,
    keepPrevious: true,
  });
  // Prices change only after their own preview has been on the screen.
  const shown = settled.lagging || preview.isPlaceholderData ? undefined : preview.data;
  const changes = form.output && shown ? shown.added + shown.repriced : 0;

  return (
    <Screen
      title={t('store.title')}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            writes
            label={t('store.apply')}
            disabled={changes === 0}
            loading={form.submitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {productIds ? (
        <Text color="muted">{t('publishing.selection', { total: formatCount(productIds.length) })}</Text>
      ) : (
        <Stack gap="xs">
          <Text color="muted">{t('store.scope')}</Text>
          <Stack style={{ marginHorizontal: -space.edge }}>
            <CategoryChips path={categoryPath} onChange={setCategoryPath} noneLabel={t('publishing.allMyStore')} />
          </Stack>
        </Stack>
      )}
      <Section>
        <Stack padding="lg" gap="md">
          <Segments
            label={t('store.method')}
            options={METHODS.map((value) => ({ value, label: t(`store.${value}`) }))}
            value={method}
            onChange={setMethod}
          />
          <AmountField
            large
            {...form.field('value')}
            {...(method === 'markup' && { suffix: '%' })}
            label={t(`store.${method}Label`)}
          />
          <Stack>
            <Text variant="caption" strong color="muted">
              {t('store.ending')}
            </Text>
            <Chips
              wrap
              label={t('store.ending')}
              options={[undefined, ...ENDINGS].map((value) => ({
                value,
                label: value === undefined ? t('store.noEnding') : endingText(value),
              }))}
              value={ending}
              onChange={setEnding}
            />
          </Stack>
        </Stack>
        {!allMyStore && <SwitchRow title={t('store.keepPrices')} value={keepPrices} onChange={setKeepPrices} />}
      </Section>
      {form.output && settled.value && (
        <QueryView query={preview}>{(result) => <BulkPreview preview={result} />}</QueryView>
      )}
    </Screen>
  );
}

const confirmLoss = (total: number) =>
  confirm({
    title: t('store.applyAnyway'),
    message: t('pricing.losing', { total: formatCount(total) }),
    action: t('store.apply'),
    destructive: true,
  });
