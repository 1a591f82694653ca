import type { Screens } from '../../navigation/routes.ts';
import { NewOrderScreen } from './NewOrderScreen.tsx';
import { OrderScreen } from './OrderScreen.tsx';
import { OrdersScreen } from './OrdersScreen.tsx';

export const ordersScreens = { NewOrder: NewOrderScreen, Order: OrderScreen, Orders: OrdersScreen } satisfies Screens;
