import type { Screens } from '../../navigation/routes.ts';
import { CatalogScreen } from './CatalogScreen.tsx';
import { ProductScreen } from './ProductScreen.tsx';

export const catalogScreens = { Catalog: CatalogScreen, Product: ProductScreen } satisfies Screens;
