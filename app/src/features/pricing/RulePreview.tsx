import type { PlatformId, PriceRuleText } from '@reseller/core';
import { useApiQuery } from '../../api/index.ts';
import { formatAmount, formatCount, t } from '../../i18n/index.ts';
import { Notice, QueryView, Section, useSettled } from '../../ui/index.ts';
import { LosingNotice, SampleRow } from './PreviewParts.tsx';

/** What a rule would do to the reseller's own products. */
export function RulePreview({ platform, rule }: { platform: PlatformId; rule: PriceRuleText }) {
  const preview = useApiQuery('POST /integrations/{platform}/price-rule/previews', {
    topic: 'catalog',
    params: { platform },
    body: useSettled(rule).value,
    keepPrevious: true,
  });
  return (
    <QueryView query={preview}>
      {({ total, atFloor, losing, samples }) => {
        if (total === 0) return <Notice text={t('pricing.nothingToPreview')} />;
        return (
          <>
            <LosingNotice total={losing} />
            {atFloor > 0 && (
              <Notice text={t('pricing.atFloor', { floored: formatCount(atFloor), total: formatCount(total) })} />
            )}
            <Section title={t('pricing.preview')}>
              {samples.map((sample) => (
                <SampleRow
                  key={sample.productId}
                  name={sample.name}
                  basis={t('catalog.salePriceIs', { price: formatAmount(sample.salePrice) })}
                  price={sample.listedPrice}
                  profit={sample.profit}
                  atFloor={sample.atFloor}
                />
              ))}
            </Section>
          </>
        );
      }}
    </QueryView>
  );
}
