import { useEffect } from 'react';
import { useApiMutation, useApiQuery, useOnline } from '../../api/index.ts';
import { formatDateTime, t } from '../../i18n/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { QueryView, Screen, Section, Stack, Text } from '../../ui/index.ts';

export function AnnouncementScreen({ route }: ScreenProps<'Announcement'>) {
  const { id } = route.params;
  const announcement = useApiQuery('GET /announcements/{id}', {
    topic: 'announcement',
    params: { id },
    keepOffline: true,
  });
  const { mutate: markRead } = useApiMutation('PUT /announcements/{id}/read', { refreshes: ['announcement'] });
  const canMark = useOnline() && announcement.data?.read === false;
  useEffect(() => {
    if (canMark) markRead({ params: { id } });
  }, [canMark, id, markRead]);
  return (
    <Screen title={t('announcements.single')} onRefresh={announcement.refetch}>
      <QueryView query={announcement}>
        {({ title, body, publishedAt }) => (
          <Section padded>
            <Stack gap="xs">
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              <Text variant="caption" color="muted">
                {formatDateTime(publishedAt)}
              </Text>
            </Stack>
            <Text selectable>{body}</Text>
          </Section>
        )}
      </QueryView>
    </Screen>
  );
}
