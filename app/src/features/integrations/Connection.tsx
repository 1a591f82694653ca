import { PLATFORM_NAMES } from '@reseller/core';
import { hasCode, useApiMutation } from '../../api/index.ts';
import { formatAge, t } from '../../i18n/index.ts';
import {
  Button,
  confirm,
  ErrorNotice,
  Notice,
  PlatformMark,
  Section,
  Stack,
  Text,
  toast,
  toastError,
} from '../../ui/index.ts';
import { IntegrationStatus } from './IntegrationStatus.tsx';
import { hasKeys, type Integration } from './queries.ts';

/** A connection's state, with Test and Sync. They use the saved keys, so they wait while there are `unsaved` changes. */
export function Connection({ integration, unsaved }: { integration: Integration; unsaved: boolean }) {
  const { platform, status, lastError, lastSyncAt, lastTestAt } = integration;
  const test = useApiMutation('POST /integrations/{platform}/test', { refreshes: ['integration'] });
  const sync = useApiMutation('POST /integrations/{platform}/sync', { refreshes: ['integration'] });
  const input = { params: { platform } };
  const button = { grow: true, compact: true, writes: true };

  function runTest() {
    sync.reset();
    test.mutate(input, { onSuccess: (tested) => tested.status === 'ok' && toast(t('integrations.testPassed')) });
  }

  function runSync() {
    test.reset();
    sync.mutate(input);
  }

  return (
    <Section padded>
      <Stack row gap="md">
        <PlatformMark platform={platform} size={48} />
        <Stack grow gap="xs">
          <IntegrationStatus status={status} />
          {lastTestAt && (
            <Text variant="caption" color="muted">
              {lastSyncAt && status !== 'failed'
                ? t('listings.lastSync', { age: formatAge(lastSyncAt) })
                : t('integrations.lastTest', { age: formatAge(lastTestAt) })}
            </Text>
          )}
        </Stack>
      </Stack>
      {status === 'untested' && <Text>{t('integrations.testNext')}</Text>}
      {status === 'removing' && <Text>{t('integrations.removingText')}</Text>}
      {lastError !== null && <Notice tone={status === 'failed' ? 'negative' : 'warning'} text={lastError} />}
      {(test.error ?? sync.error) && <ErrorNotice error={test.error ?? sync.error} />}
      {hasKeys(integration) && (
        <Stack row wrap gap="sm">
          <Button
            {...button}
            variant={status === 'untested' ? 'filled' : 'tinted'}
            label={t('integrations.test')}
            disabled={unsaved}
            loading={test.isPending}
            onPress={runTest}
          />
          <Button
            {...button}
            variant="tinted"
            label={t('integrations.sync')}
            disabled={unsaved || status !== 'ok'}
            loading={sync.isPending || status === 'syncing'}
            onPress={runSync}
          />
        </Stack>
      )}
    </Section>
  );
}

export function RemoveConnection({ integration: { platform, status } }: { integration: Integration }) {
  const removal = useApiMutation('DELETE /integrations/{platform}', { refreshes: ['integration', 'listing'] });
  const name = PLATFORM_NAMES[platform];
  const title = t('integrations.removeTitle', { platform: name });

  async function removeAnyway() {
    const message = t('integrations.removeAnywayText', { platform: name });
    if (!(await confirm({ title, message, action: t('integrations.removeAnyway'), destructive: true }))) return;
    await removal.mutateAsync({ params: { platform }, query: { force: true } }).catch(toastError);
  }

  async function remove() {
    const message = t('integrations.removeText');
    if (!(await confirm({ title, message, action: t('common.remove'), destructive: true }))) return;
    try {
      await removal.mutateAsync({ params: { platform }, query: {} });
    } catch (error) {
      if (hasCode(error, 'listings_still_on_sale')) await removeAnyway();
      else toastError(error);
    }
  }

  const stuck = status === 'removing';
  return (
    <Button
      writes
      variant="danger"
      label={t(stuck ? 'integrations.removeAnyway' : 'common.remove')}
      loading={removal.isPending}
      onPress={stuck ? removeAnyway : remove}
    />
  );
}
