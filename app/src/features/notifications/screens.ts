import type { Screens } from '../../navigation/routes.ts';
import { NotificationsScreen } from './NotificationsScreen.tsx';

export const notificationsScreens = { Notifications: NotificationsScreen } satisfies Screens;
