import { useNavigation } from '@react-navigation/native';
import type { ItemOf } from '@reseller/core/api';
import { formatAge } from '../../i18n/index.ts';
import { Row, Text, UnreadDot } from '../../ui/index.ts';

export function AnnouncementRow({ id, title, body, publishedAt, read }: ItemOf<'GET /announcements'>) {
  const { navigate } = useNavigation();
  return (
    <Row
      title={title}
      titleLines={2}
      strong={!read}
      subtitle={
        <>
          <Text variant="caption" numberOfLines={2}>
            {body}
          </Text>
          <Text variant="caption" color="muted">
            {formatAge(publishedAt)}
          </Text>
        </>
      }
      accessory={read ? undefined : <UnreadDot />}
      onPress={() => navigate('Announcement', { id })}
    />
  );
}
