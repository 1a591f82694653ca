import type { Screens } from '../../navigation/routes.ts';
import { ReportsScreen } from './ReportsScreen.tsx';

export const reportsScreens = { Reports: ReportsScreen } satisfies Screens;
