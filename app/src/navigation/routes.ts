import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { OrderStatus, PlatformId } from '@reseller/core';

export type TabParams = {
  Dashboard: undefined;
  Catalog: { tab?: 'all' | 'favorites' | 'store' } | undefined;
  Orders: { status?: OrderStatus } | undefined;
  Account: undefined;
};

/** Without `productIds`, the whole of My Store. */
type Selection = { productIds?: string[] } | undefined;

export type StackParams = {
  SignIn: undefined;
  StaffOnly: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Product: { id: string };
  BulkPrice: Selection;
  Publish: Selection;
  Jobs: undefined;
  Job: { id: string };
  Integrations: undefined;
  Integration: { platform: PlatformId };
  Listings: { platform?: PlatformId } | undefined;
  PriceRules: undefined;
  PriceRule: { platform: PlatformId };
  Buybox: undefined;
  BuyboxChecks: { listingId: string };

  /** The order sheet. `salePrice` is decimal text. */
  NewOrder: { productId: string; variantId?: string; salePrice?: string };
  Order: { id: string };
  Statement: undefined;
  /** `amount` is decimal text, to fill in exactly what is missing. */
  TopUp: { amount?: string } | undefined;
  TopUps: undefined;
  TopUpResult: { id: string };
  Reports: undefined;
  Announcements: undefined;
  Announcement: { id: string };
  Notifications: undefined;

  Settings: undefined;
  Sessions: undefined;
  Password: undefined;
};

type Audience = 'visitor' | 'staff' | 'member' | 'reseller';

/** Who has each screen. A customer's app does not have a reseller's, so no link can open them. */
export const AUDIENCES: Record<keyof StackParams, Audience> = {
  SignIn: 'visitor',
  StaffOnly: 'staff',
  Tabs: 'member',
  Product: 'member',
  NewOrder: 'member',
  Order: 'member',
  Statement: 'member',
  TopUp: 'member',
  TopUps: 'member',
  TopUpResult: 'member',
  Announcements: 'member',
  Announcement: 'member',
  Notifications: 'member',
  Settings: 'member',
  Sessions: 'member',
  Password: 'member',
  BulkPrice: 'reseller',
  Publish: 'reseller',
  Jobs: 'reseller',
  Job: 'reseller',
  Integrations: 'reseller',
  Integration: 'reseller',
  Listings: 'reseller',
  PriceRules: 'reseller',
  PriceRule: 'reseller',
  Buybox: 'reseller',
  BuyboxChecks: 'reseller',
  Reports: 'reseller',
};

type AllParams = StackParams & TabParams;

export type ScreenProps<Name extends keyof AllParams> = NativeStackScreenProps<AllParams, Name>;

/** What a feature's `screens.ts` exports. */
export type Screens = { [Name in keyof AllParams]?: (props: ScreenProps<Name>) => React.ReactNode };

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
