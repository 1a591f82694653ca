import type { Screens } from '../../navigation/routes.ts';
import { BuyboxChecksScreen } from './BuyboxChecksScreen.tsx';
import { BuyboxScreen } from './BuyboxScreen.tsx';

export const buyboxScreens = { Buybox: BuyboxScreen, BuyboxChecks: BuyboxChecksScreen } satisfies Screens;
