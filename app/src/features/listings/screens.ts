import type { Screens } from '../../navigation/routes.ts';
import { ListingsScreen } from './ListingsScreen.tsx';

export const listingsScreens = { Listings: ListingsScreen } satisfies Screens;
