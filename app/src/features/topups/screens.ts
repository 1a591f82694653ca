import type { Screens } from '../../navigation/routes.ts';
import { TopUpResultScreen } from './TopUpResultScreen.tsx';
import { TopUpScreen } from './TopUpScreen.tsx';
import { TopUpsScreen } from './TopUpsScreen.tsx';

export const topupsScreens = {
  TopUp: TopUpScreen,
  TopUpResult: TopUpResultScreen,
  TopUps: TopUpsScreen,
} satisfies Screens;
