import type { Screens } from '../../navigation/routes.ts';
import { DashboardScreen } from './DashboardScreen.tsx';

export const dashboardScreens = { Dashboard: DashboardScreen } satisfies Screens;
