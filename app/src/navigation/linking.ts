import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes.ts';

const selection = {
  parse: { productIds: (ids: string) => ids.split(',') },
  stringify: { productIds: (ids: string[]) => ids.join(',') },
};

/** Each path is both a browser address and, after `reseller://`, a deep link. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['reseller://'],
  config: {
    // Whatever a link opens, going back leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      StaffOnly: 'staff',
      Tabs: { screens: { Dashboard: '', Catalog: 'catalog', Orders: 'orders', Account: 'account' } },
      Product: 'products/:id',
      BulkPrice: { path: 'bulk-price', ...selection },
      Publish: { path: 'publish', ...selection },
      Jobs: 'jobs',
      Job: 'jobs/:id',
      Integrations: 'integrations',
      Integration: 'integrations/:platform',
      Listings: 'listings',
      PriceRules: 'price-rules',
      PriceRule: 'price-rules/:platform',
      Buybox: 'buybox',
      BuyboxChecks: 'buybox/:listingId',
      NewOrder: 'products/:productId/order',
      Order: 'orders/:id',
      Statement: 'statement',
      TopUp: 'top-up',
      TopUps: 'top-ups',
      TopUpResult: 'top-ups/:id',
      Reports: 'reports',
      Announcements: 'announcements',
      Announcement: 'announcements/:id',
      Notifications: 'notifications',
      Settings: 'settings',
      Sessions: 'sessions',
      Password: 'password',
    },
  },
};
