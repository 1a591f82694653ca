import type { Screens } from '../../navigation/routes.ts';
import { AnnouncementScreen } from './AnnouncementScreen.tsx';
import { AnnouncementsScreen } from './AnnouncementsScreen.tsx';

export const announcementsScreens = {
  Announcement: AnnouncementScreen,
  Announcements: AnnouncementsScreen,
} satisfies Screens;
