import { PLATFORM_NAMES } from '@reseller/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useApiMutation, useApiQuery, usePagedQuery } from '../../api/index.ts';
import { formatCount, formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import {
  Button,
  Divider,
  ErrorNotice,
  Figures,
  PagedList,
  PlatformMark,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Spread,
  Stack,
  StatusPill,
  Text,
} from '../../ui/index.ts';
import { Reason } from '../listings/ListingRow.tsx';
import { isFinished, type Job, JobStatus, progressText, settledIn } from './JobStatus.tsx';

export function JobScreen({ route, navigation }: ScreenProps<'Job'>) {
  const params = { id: route.params.id };
  const query = useApiQuery('GET /publish-jobs/{id}', { topic: 'job', params });
  const problems = usePagedQuery('GET /publish-jobs/{id}/problems', { topic: 'job', params });
  const retry = useApiMutation('POST /publish-jobs/{id}/retry', { refreshes: ['job'] });
  const job = query.data;
  const finished = job !== undefined && isFinished(job);
  return (
    <Screen
      list
      title={t('publishing.jobTitle')}
      footer={
        finished && (
          <>
            <ErrorNotice error={retry.error} />
            <Stack row wrap gap="sm">
              <Button
                grow
                variant="tinted"
                label={t('account.listings')}
                onPress={() => navigation.navigate('Listings')}
              />
              {job.failed > 0 && (
                <Button
                  grow
                  writes
                  label={t('publishing.retry')}
                  loading={retry.isPending}
                  onPress={() => retry.mutate({ params }, { onSuccess: ({ id }) => navigation.replace('Job', { id }) })}
                />
              )}
            </Stack>
          </>
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <PagedList
            query={problems}
            keyOf={({ productId, platform }) => `${productId} ${platform}`}
            header={<JobProgress job={loaded} />}
            empty={
              finished
                ? {
                    icon: CircleCheck,
                    tone: 'positive',
                    title: t('publishing.allSent'),
                    text: t('publishing.reviewNote'),
                  }
                : { icon: Hourglass, title: t('publishing.noProblems'), text: t('publishing.leaveNote') }
            }
            renderItem={({ productId, name, platform, outcome, reason, detail }) => (
              <Row
                title={name}
                titleLines={2}
                subtitle={
                  <Stack gap="xs">
                    <Stack row wrap gap="sm">
                      <StatusPill
                        tone={outcome === 'failed' ? 'negative' : 'neutral'}
                        label={t(`publishing.${outcome}`)}
                      />
                      <Text variant="caption" color="muted">
                        {PLATFORM_NAMES[platform]}
                      </Text>
                    </Stack>
                    <Reason reason={reason} detail={detail} />
                  </Stack>
                }
                onPress={() => navigation.navigate('Product', { id: productId })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function JobProgress({ job }: { job: Job }) {
  return (
    <>
      <Stack padding="edge" gap="edge">
        <Stack>
          <Stack row wrap gap="md" justify="space-between">
            <Text variant="display" aria-live="polite">
              {progressText(job)}
            </Text>
            <JobStatus job={job} />
          </Stack>
          <Text variant="caption" color="muted">
            {t(`publishing.modes.${job.mode}`)} · {formatDateTime(job.createdAt)}
          </Text>
        </Stack>
        <Figures
          large
          figures={[
            { label: t('publishing.sent'), value: job.done },
            { label: t('publishing.failed'), value: job.failed, color: job.failed > 0 ? 'negative' : undefined },
            { label: t('publishing.skipped'), value: job.skipped },
          ]}
        />
        {job.platforms.map((progress) => (
          <PlatformProgress key={progress.platform} progress={progress} />
        ))}
      </Stack>
      <Divider />
    </>
  );
}

function PlatformProgress({ progress }: { progress: Job['platforms'][number] }) {
  const { platform, total, failed } = progress;
  const settled = settledIn(progress);
  return (
    <Stack row gap="md" align="flex-start">
      <PlatformMark platform={platform} />
      <Stack grow gap="xs">
        <Spread>
          <Text>{PLATFORM_NAMES[platform]}</Text>
          <Text strong>{progressText(progress)}</Text>
        </Spread>
        <ProgressBar
          label={PLATFORM_NAMES[platform]}
          value={settled}
          total={total}
          failed={failed}
          tone={settled < total ? 'accent' : 'positive'}
        />
        {failed > 0 && (
          <Text variant="caption" color="negative">
            {t('publishing.failedCount', { total: formatCount(failed) })}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
