import Megaphone from 'lucide-react-native/icons/megaphone';
import { usePagedQuery } from '../../api/index.ts';
import { t } from '../../i18n/index.ts';
import { PagedList, Screen } from '../../ui/index.ts';
import { AnnouncementRow } from './AnnouncementRow.tsx';

export function AnnouncementsScreen() {
  const announcements = usePagedQuery('GET /announcements', { topic: 'announcement', keepOffline: true });
  return (
    <Screen list title={t('account.announcements')}>
      <PagedList
        query={announcements}
        keyOf={({ id }) => id}
        renderItem={(announcement) => <AnnouncementRow {...announcement} />}
        empty={{ icon: Megaphone, title: t('announcements.empty'), text: t('announcements.emptyHint') }}
      />
    </Screen>
  );
}
