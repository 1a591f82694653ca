import { NOTICE_TARGETS } from '@reseller/core';
import { useEffect, useRef, useState } from 'react';
import { api, useAccount, useApiQuery, useInForeground, useOnline } from '../../api/index.ts';
import { deviceIdentity } from '../../device/identity';
import { onNotificationOpened, readPushToken, showNotification } from '../../device/notifications';
import { noticeText } from '../../i18n/index.ts';
import { openTarget } from '../../navigation/open-target.ts';
import { pushPermission, refreshPushPermission } from './permission.ts';

/** After a burst, the rest are in the app's list. */
const MAX_SHOWN_AT_ONCE = 3;

function openFrom({ type, id }: Record<string, unknown>): void {
  const target = Object.values(NOTICE_TARGETS).find((known) => known === type);
  if (target) openTarget(target, typeof id === 'string' ? id : null);
}

/** Registers this phone for push. Where that fails, the open app shows its notifications itself. */
export function usePush(): void {
  const granted = pushPermission.use() === 'granted';
  const inForeground = useInForeground();
  const online = useOnline();
  const [registered, setRegistered] = useState(false);

  useEffect(() => onNotificationOpened(openFrom), []);

  // The member may have changed the permission in the system settings.
  useEffect(() => {
    if (inForeground) void refreshPushPermission();
  }, [inForeground]);

  useEffect(() => {
    if (registered || !granted || !online || !inForeground) return;
    readPushToken()
      .then((token) => api('PUT /device-token', { body: { token, platform: deviceIdentity.platform } }))
      .then(
        () => setRegistered(true),
        () => setRegistered(false),
      );
  }, [registered, granted, online, inForeground]);

  useLocalNotifications(granted && !registered);
}

function useLocalNotifications(enabled: boolean): void {
  const account = useAccount();
  const items = useApiQuery('GET /notifications', { topic: 'notification', enabled }).data?.items;
  const known = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!items) return;
    // What was there before the app opened is not news.
    const fresh = items.filter(({ id, read }) => known.current && !known.current.has(id) && !read);
    known.current = new Set(items.map(({ id }) => id));
    for (const { kind, params, targetId } of fresh.slice(0, MAX_SHOWN_AT_ONCE)) {
      const type = NOTICE_TARGETS[kind];
      const muted =
        (type === 'order' && !account?.notifyOrders) || (type === 'announcement' && !account?.notifyAnnouncements);
      if (!muted) void showNotification(noticeText(kind, params), { type, id: targetId });
    }
  }, [items, account]);
}
