import type { Screens } from '../../navigation/routes.ts';
import { AccountScreen } from './AccountScreen.tsx';
import { PasswordScreen } from './PasswordScreen.tsx';
import { SessionsScreen } from './SessionsScreen.tsx';
import { SettingsScreen } from './SettingsScreen.tsx';

export const accountScreens = {
  Account: AccountScreen,
  Settings: SettingsScreen,
  Sessions: SessionsScreen,
  Password: PasswordScreen,
} satisfies Screens;
