import { accountScreens } from '../features/account/screens.ts';
import { announcementsScreens } from '../features/announcements/screens.ts';
import { buyboxScreens } from '../features/buybox/screens.ts';
import { catalogScreens } from '../features/catalog/screens.ts';
import { dashboardScreens } from '../features/dashboard/screens.ts';
import { integrationsScreens } from '../features/integrations/screens.ts';
import { listingsScreens } from '../features/listings/screens.ts';
import { notificationsScreens } from '../features/notifications/screens.ts';
import { ordersScreens } from '../features/orders/screens.ts';
import { pricingScreens } from '../features/pricing/screens.ts';
import { publishingScreens } from '../features/publishing/screens.ts';
import { reportsScreens } from '../features/reports/screens.ts';
import { statementScreens } from '../features/statement/screens.ts';
import { storeScreens } from '../features/store/screens.ts';
import { topupsScreens } from '../features/topups/screens.ts';
import type { Screens } from './routes.ts';

export const MEMBER_SCREENS: Screens = {
  ...dashboardScreens,
  ...catalogScreens,
  ...ordersScreens,
  ...statementScreens,
  ...topupsScreens,
  ...announcementsScreens,
  ...notificationsScreens,
  ...accountScreens,
};

/** A customer's app does not have these, so no link can open them. */
export const RESELLER_SCREENS: Screens = {
  ...storeScreens,
  ...integrationsScreens,
  ...publishingScreens,
  ...listingsScreens,
  ...pricingScreens,
  ...buyboxScreens,
  ...reportsScreens,
};
