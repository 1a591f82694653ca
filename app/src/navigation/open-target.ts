import { createNavigationContainerRef } from '@react-navigation/native';
import { type NOTICE_TARGETS, type NoticeKind, PLATFORM_IDS } from '@reseller/core';
import type { StackParams } from './routes.ts';

export const navigationRef = createNavigationContainerRef<StackParams>();

export type NoticeTarget = (typeof NOTICE_TARGETS)[NoticeKind];

/** Opens what a notification is about, or that kind's list when it names no single thing. */
export function openTarget(target: NoticeTarget, id: string | null | undefined): void {
  const { navigate } = navigationRef;
  const platform = PLATFORM_IDS.find((known) => known === id);
  const open: Record<NoticeTarget, () => void> = {
    order: () => (id ? navigate('Order', { id }) : navigate('Tabs', { screen: 'Orders' }, { pop: true })),
    topup: () => (id ? navigate('TopUpResult', { id }) : navigate('TopUps')),
    announcement: () => (id ? navigate('Announcement', { id }) : navigate('Announcements')),
    integration: () => (platform ? navigate('Integration', { platform }) : navigate('Integrations')),
    listing: () => navigate('Listings', { platform }),
  };
  open[target]();
}
