import type { ReplyOf } from '@reseller/core/api';
import { formatAmount, formatCount, t } from '../../i18n/index.ts';
import { Figures, Notice, Section, Stack } from '../../ui/index.ts';
import { LosingNotice, SampleRow } from '../pricing/PreviewParts.tsx';

export function BulkPreview({ preview }: { preview: ReplyOf<'POST /store/bulk-previews'> }) {
  const { added, repriced, unchanged, overLimit, losing, samples } = preview;
  if (added + repriced + unchanged + overLimit === 0) return <Notice text={t('store.nothing')} />;
  return (
    <>
      <LosingNotice total={losing} />
      {overLimit > 0 && <Notice tone="warning" text={t('store.overLimit', { total: formatCount(overLimit) })} />}
      <Section title={t('pricing.preview')}>
        <Stack padding="lg">
          <Figures
            large
            figures={[
              { label: t('store.added'), value: added },
              { label: t('store.repriced'), value: repriced },
              { label: t('store.unchanged'), value: unchanged },
            ]}
          />
        </Stack>
        {samples.map((sample) => (
          <SampleRow
            key={sample.productId}
            name={sample.name}
            basis={
              sample.oldPrice
                ? t('store.was', { price: formatAmount(sample.oldPrice) })
                : t('store.cost', { price: formatAmount(sample.resellerPrice) })
            }
            price={sample.newPrice}
            profit={sample.profit}
          />
        ))}
      </Section>
    </>
  );
}
