import { useIsFocused } from '@react-navigation/native';
import { NOTICE_TARGETS, type NoticeKind } from '@reseller/core';
import type { ItemOf } from '@reseller/core/api';
import Bell from 'lucide-react-native/icons/bell';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Package from 'lucide-react-native/icons/package';
import Plug from 'lucide-react-native/icons/plug';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { useEffect, useState } from 'react';
import { useApiMutation, useOnline, usePagedQuery } from '../../api/index.ts';
import { formatAge, noticeText, t } from '../../i18n/index.ts';
import { openTarget } from '../../navigation/open-target.ts';
import { IconBadge, PagedList, Row, Screen, UnreadDot } from '../../ui/index.ts';

type Notification = ItemOf<'GET /notifications'>;

const ICONS = { order: Package, topup: Wallet, announcement: Megaphone, integration: Plug, listing: Tag };

const NEEDS_ACTION: readonly NoticeKind[] = [
  'order_awaiting_balance',
  'order_overdue',
  'order_flagged',
  'topup_rejected',
  'keys_failed',
  'prices_losing',
  'listings_paused',
];

/** Seeing the list reads it. Returns the ids that were unread, so that they keep their marks during this visit. */
function useReadOnSight(notifications: Notification[] = []): string[] {
  const [newIds, setNewIds] = useState<string[]>([]);
  const { mutate: markRead } = useApiMutation('PUT /notifications/read', { refreshes: ['notification'] });
  const online = useOnline();
  const canMark = useIsFocused() && online;
  const unreadIds = notifications.flatMap(({ id, read }) => (read ? [] : [id])).join();
  useEffect(() => {
    if (!canMark || !unreadIds) return;
    setNewIds((ids) => [...ids, ...unreadIds.split(',')]);
    markRead({});
  }, [canMark, unreadIds, markRead]);
  return newIds;
}

export function NotificationsScreen() {
  const notifications = usePagedQuery('GET /notifications', { topic: 'notification', keepOffline: true });
  const newIds = useReadOnSight(notifications.items);
  return (
    <Screen list title={t('account.settings.notifications')}>
      <PagedList
        query={notifications}
        keyOf={({ id }) => id}
        renderItem={(item) => <NotificationRow {...item} read={item.read && !newIds.includes(item.id)} />}
        empty={{ icon: Bell, title: t('notifications.empty'), text: t('notifications.emptyHint') }}
      />
    </Screen>
  );
}

function NotificationRow({ kind, params, targetId, at, read }: Notification) {
  const target = NOTICE_TARGETS[kind];
  return (
    <Row
      leading={<IconBadge icon={ICONS[target]} tone={NEEDS_ACTION.includes(kind) ? 'warning' : 'accent'} />}
      title={noticeText(kind, params)}
      subtitle={formatAge(at)}
      accessory={read ? undefined : <UnreadDot />}
      chevron={false}
      onPress={() => openTarget(target, targetId)}
    />
  );
}
