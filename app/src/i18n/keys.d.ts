import 'i18next';
import type notices from '@reseller/core/locales/en/notices.json';
import type account from './locales/en/account.json';
import type announcements from './locales/en/announcements.json';
import type buybox from './locales/en/buybox.json';
import type catalog from './locales/en/catalog.json';
import type common from './locales/en/common.json';
import type dashboard from './locales/en/dashboard.json';
import type errors from './locales/en/errors.json';
import type integrations from './locales/en/integrations.json';
import type listings from './locales/en/listings.json';
import type notifications from './locales/en/notifications.json';
import type orders from './locales/en/orders.json';
import type pricing from './locales/en/pricing.json';
import type problems from './locales/en/problems.json';
import type publishing from './locales/en/publishing.json';
import type reports from './locales/en/reports.json';
import type signIn from './locales/en/signIn.json';
import type statement from './locales/en/statement.json';
import type store from './locales/en/store.json';
import type topups from './locales/en/topups.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: {
        account: typeof account;
        announcements: typeof announcements;
        buybox: typeof buybox;
        catalog: typeof catalog;
        common: typeof common;
        dashboard: typeof dashboard;
        errors: typeof errors;
        integrations: typeof integrations;
        listings: typeof listings;
        notices: typeof notices;
        notifications: typeof notifications;
        orders: typeof orders;
        pricing: typeof pricing;
        problems: typeof problems;
        publishing: typeof publishing;
        reports: typeof reports;
        signIn: typeof signIn;
        statement: typeof statement;
        store: typeof store;
        topups: typeof topups;
      };
    };
  }
}
