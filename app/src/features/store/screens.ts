import type { Screens } from '../../navigation/routes.ts';
import { BulkPriceScreen } from './BulkPriceScreen.tsx';

export const storeScreens = { BulkPrice: BulkPriceScreen } satisfies Screens;
