import type { Feature } from '../http/handlers.ts';
import { accounts } from './accounts/feature.ts';
import { announcements } from './announcements/feature.ts';
import { buybox } from './buybox/feature.ts';
import { catalog } from './catalog/feature.ts';
import { connections } from './connections/feature.ts';
import { dashboard } from './dashboard/feature.ts';
import { imports } from './imports/feature.ts';
import { integrations } from './integrations/feature.ts';
import { listings } from './listings/feature.ts';
import { mappings } from './mappings/feature.ts';
import { members } from './members/feature.ts';
import { notifications } from './notifications/feature.ts';
import { operations } from './operations/feature.ts';
import { orderSync } from './order-sync/feature.ts';
import { orders } from './orders/feature.ts';
import { pricing } from './pricing/feature.ts';
import { publishing } from './publishing/feature.ts';
import { reports } from './reports/feature.ts';
import { settings } from './settings/feature.ts';
import { staffLog } from './staff-log/feature.ts';
import { statement } from './statement/feature.ts';
import { store } from './store/feature.ts';
import { topups } from './topups/feature.ts';

export const features: Feature[] = [
  accounts,
  announcements,
  buybox,
  catalog,
  connections,
  dashboard,
  imports,
  integrations,
  listings,
  mappings,
  members,
  notifications,
  operations,
  orderSync,
  orders,
  pricing,
  publishing,
  reports,
  settings,
  staffLog,
  statement,
  store,
  topups,
];
