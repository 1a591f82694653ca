import { useNavigation } from '@react-navigation/native';
import { PLATFORM_NAMES } from '@reseller/core';
import { formatCount, t } from '../../i18n/index.ts';
import { PlatformMark, QueryView, Row, Screen, Section, Stack, Text } from '../../ui/index.ts';
import { IntegrationStatus } from './IntegrationStatus.tsx';
import { type Integration, useIntegrations } from './queries.ts';

export function IntegrationsScreen() {
  const integrations = useIntegrations();
  return (
    <Screen title={t('account.integrations')} onRefresh={integrations.refetch}>
      <QueryView query={integrations}>
        {({ items }) => (
          <>
            <Platforms integrations={items.filter(({ status }) => status !== 'none')} />
            <Platforms integrations={items.filter(({ status }) => status === 'none')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Platforms({ integrations }: { integrations: Integration[] }) {
  const { navigate } = useNavigation();
  if (integrations.length === 0) return null;
  return (
    <Section>
      {integrations.map(({ platform, status, listingCount }) => (
        <Row
          key={platform}
          leading={<PlatformMark platform={platform} />}
          title={PLATFORM_NAMES[platform]}
          subtitle={
            status === 'none' ? (
              t('integrations.status.none')
            ) : (
              <Stack row wrap gap="sm">
                <IntegrationStatus status={status} />
                <Text variant="caption" color="muted">
                  {t('integrations.listingCount', { total: formatCount(listingCount) })}
                </Text>
              </Stack>
            )
          }
          onPress={() => navigate('Integration', { platform })}
        />
      ))}
    </Section>
  );
}
