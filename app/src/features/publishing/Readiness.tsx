import { useNavigation } from '@react-navigation/native';
import { PLATFORM_NAMES } from '@reseller/core';
import type { BodyOf } from '@reseller/core/api';
import { useApiQuery } from '../../api/index.ts';
import { formatCount, t } from '../../i18n/index.ts';
import { Button, PlatformMark, QueryView, Row, Section, Stack, StatusPill, Text } from '../../ui/index.ts';

export type Selection = BodyOf<'POST /publish-jobs'>;

/** What is ready on each marketplace, what is missing, and who must supply it. */
export function Readiness({ selection }: { selection: Selection }) {
  const { navigate } = useNavigation();
  const check = useApiQuery('POST /publish-checks', { topic: 'catalog', body: selection, keepPrevious: true });
  return (
    <QueryView query={check}>
      {({ platforms }) => (
        <>
          {platforms.map(({ platform, total, ready, obstacles }, index) => (
            <Section key={platform} title={index === 0 ? t('publishing.readiness') : undefined}>
              <Row
                leading={<PlatformMark platform={platform} size={32} />}
                title={PLATFORM_NAMES[platform]}
                trailing={
                  <StatusPill
                    tone={total > 0 && ready === total ? 'positive' : 'warning'}
                    label={t('publishing.ready', { ready: formatCount(ready), total: formatCount(total) })}
                  />
                }
              />
              {obstacles.map(({ obstacle, owner, count, examples }) => (
                <Row
                  key={obstacle}
                  title={t(`listings.reasons.${obstacle}`)}
                  accessory={<Text strong>{formatCount(count)}</Text>}
                  subtitle={
                    <Stack gap="xs">
                      <Text variant="caption" color="muted" numberOfLines={2}>
                        {examples.join(', ')}
                      </Text>
                      <StatusPill label={t(`publishing.owners.${obstacle === 'out_of_stock' ? 'wait' : owner}`)} />
                    </Stack>
                  }
                />
              ))}
            </Section>
          ))}
          {platforms.some(
            ({ total, obstacles }) => total === 0 || obstacles.some((one) => one.obstacle === 'not_in_store'),
          ) && (
            <Button
              writes
              variant="tinted"
              label={t('catalog.setPrices')}
              onPress={() => navigate('BulkPrice', selection.productIds && { productIds: selection.productIds })}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
