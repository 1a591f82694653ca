import { accountScreens } from '../features/account/screens.ts';
import { announcementsScreens } from '../features/announcements/screens.ts';
import { buyboxScreens } from '../features/buybox/screens.ts';
import { catalogScreens } from '../features/catalog/screens.ts';
import { integrationsScreens } from '../features/integrations/screens.ts';
import { listingsScreens } from '../features/listings/screens.ts';
import { LockScreen } from '../features/lock/LockScreen.tsx';
import { notificationsScreens } from '../features/notifications/screens.ts';
import { ordersScreens } from '../features/orders/screens.ts';
import { pricingScreens } from '../features/pricing/screens.ts';
import { publishingScreens } from '../features/publishing/screens.ts';
import { reportsScreens } from '../features/reports/screens.ts';
import { SignInScreen, StaffOnlyScreen } from '../features/sign-in/screens.ts';
import { statementScreens } from '../features/statement/screens.ts';
import { storeScreens } from '../features/store/screens.ts';
import { topupsScreens } from '../features/topups/screens.ts';

/** Every screen but the dashboard. Only `useScreens` imports this, or a browser would download it before starting. */
export const SCREENS = {
  SignIn: SignInScreen,
  StaffOnly: StaffOnlyScreen,
  Lock: LockScreen,
  ...catalogScreens,
  ...ordersScreens,
  ...statementScreens,
  ...topupsScreens,
  ...announcementsScreens,
  ...notificationsScreens,
  ...accountScreens,
  ...storeScreens,
  ...integrationsScreens,
  ...publishingScreens,
  ...listingsScreens,
  ...pricingScreens,
  ...buyboxScreens,
  ...reportsScreens,
};
