import { PLATFORM_NAMES, type PlatformId } from '@reseller/core';
import { useState } from 'react';
import { useApiMutation } from '../../api/index.ts';
import { formatCount, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, CheckRow, ErrorNotice, PlatformMark, QueryView, Row, Screen, Section } from '../../ui/index.ts';
import { IntegrationStatus, NothingConnected } from '../integrations/IntegrationStatus.tsx';
import { hasKeys, isConnected, useIntegrations } from '../integrations/queries.ts';
import { Readiness, type Selection } from './Readiness.tsx';

const MODES = ['create', 'update'] as const;

export function PublishScreen({ route, navigation }: ScreenProps<'Publish'>) {
  const productIds = route.params?.productIds;
  const integrations = useIntegrations();
  const start = useApiMutation('POST /publish-jobs', { refreshes: ['job', 'listing'] });
  const [mode, setMode] = useState<Selection['mode']>('create');
  const [ticked, setTicked] = useState<readonly PlatformId[]>([]);

  const own = integrations.data?.items.filter(hasKeys) ?? [];
  const connected = own.filter(isConnected).map(({ platform }) => platform);
  const platforms = connected.filter((platform) => ticked.includes(platform));
  const selection: Selection = { mode, platforms, ...(productIds ? { productIds } : { allMyStore: true }) };

  return (
    <Screen
      title={t('publishing.title')}
      footer={
        <>
          <ErrorNotice error={start.error} />
          <Button
            writes
            label={t('publishing.start')}
            disabled={platforms.length === 0}
            loading={start.isPending}
            onPress={() =>
              start.mutate({ body: selection }, { onSuccess: ({ id }) => navigation.replace('Job', { id }) })
            }
          />
        </>
      }
    >
      <Section
        title={
          productIds ? t('publishing.selection', { total: formatCount(productIds.length) }) : t('publishing.allMyStore')
        }
      >
        {MODES.map((value) => (
          <CheckRow
            radio
            key={value}
            title={t(`publishing.modes.${value}`)}
            subtitle={t(`publishing.modeHints.${value}`)}
            value={mode === value}
            onChange={() => setMode(value)}
          />
        ))}
      </Section>
      <QueryView query={integrations}>
        {() =>
          own.length === 0 ? (
            <NothingConnected />
          ) : (
            <Section
              title={t('publishing.marketplaces')}
              note={platforms.length === 0 ? t('publishing.chooseOne') : undefined}
              action={
                connected.length > 1
                  ? { label: t('publishing.selectAll'), onPress: () => setTicked(connected) }
                  : undefined
              }
            >
              {own.map(({ platform, status }) => {
                const row = { title: PLATFORM_NAMES[platform], leading: <PlatformMark platform={platform} /> };
                return connected.includes(platform) ? (
                  <CheckRow
                    key={platform}
                    {...row}
                    value={platforms.includes(platform)}
                    onChange={(on) => setTicked(on ? [...ticked, platform] : ticked.filter((one) => one !== platform))}
                  />
                ) : (
                  <Row
                    key={platform}
                    {...row}
                    trailing={<IntegrationStatus status={status} />}
                    onPress={() => navigation.navigate('Integration', { platform })}
                  />
                );
              })}
            </Section>
          )
        }
      </QueryView>
      {platforms.length > 0 && <Readiness selection={selection} />}
    </Screen>
  );
}
