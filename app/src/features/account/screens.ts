import type { Screens } from '../../navigation/routes.ts';
import { AccountScreen } from './AccountScreen.tsx';

export const accountScreens = { Account: AccountScreen } satisfies Screens;
