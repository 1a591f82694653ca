import { PLATFORM_NAMES } from '@reseller/core';
import Send from 'lucide-react-native/icons/send';
import { usePagedQuery } from '../../api/index.ts';
import { formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Button, PagedList, Row, Screen, Text } from '../../ui/index.ts';
import { JobStatus, progressText } from './JobStatus.tsx';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>) {
  const jobs = usePagedQuery('GET /publish-jobs', { topic: 'job', query: {} });
  return (
    <Screen
      list
      title={t('account.jobs')}
      footer={<Button writes label={t('publishing.title')} onPress={() => navigation.navigate('Publish')} />}
    >
      <PagedList
        query={jobs}
        keyOf={(job) => job.id}
        empty={{ icon: Send, title: t('publishing.noJobs'), text: t('listings.emptyHint') }}
        renderItem={(job) => (
          <Row
            title={t(`publishing.modes.${job.mode}`)}
            subtitle={`${formatDateTime(job.createdAt)} · ${job.platforms.map(({ platform }) => PLATFORM_NAMES[platform]).join(', ')}`}
            trailing={
              <>
                <JobStatus job={job} />
                <Text variant="caption" color="muted">
                  {progressText(job)}
                </Text>
              </>
            }
            onPress={() => navigation.navigate('Job', { id: job.id })}
          />
        )}
      />
    </Screen>
  );
}
