import { Box, Button } from '@mantine/core';
import type { ComponentType } from 'react';
import { createBrowserRouter, Outlet } from 'react-router';
import { useIsSignedIn } from '../api/index.ts';
import { SignInPage } from '../features/accounts/index.ts';
import { Loading, Page, TextLink } from '../ui/index.ts';
import { Shell } from './Shell.tsx';
import { t } from './words.ts';

const page = (path: string, load: () => Promise<{ default: ComponentType }>) => ({
  path,
  lazy: { Component: async () => (await load()).default },
});

const PAGES = [
  page('/', () => import('../features/operations/TodayPage.tsx')),
  page('/packing', () => import('../features/orders/packing/PackingPage.tsx')),
  page('/orders', () => import('../features/orders/OrdersPage.tsx')),
  page('/orders/unreadable', () => import('../features/order-sync/UnreadableOrdersPage.tsx')),
  page('/orders/:id', () => import('../features/orders/OrderPage.tsx')),
  page('/returns', () => import('../features/orders/ReturnsPage.tsx')),
  page('/transfers', () => import('../features/topups/TransfersPage.tsx')),
  page('/products', () => import('../features/catalog/ProductsPage.tsx')),
  page('/products/new', () => import('../features/catalog/NewProductPage.tsx')),
  page('/products/categories', () => import('../features/catalog/CategoriesPage.tsx')),
  page('/products/:id', () => import('../features/catalog/ProductPage.tsx')),
  page('/imports', () => import('../features/imports/ImportsPage.tsx')),
  page('/imports/:id', () => import('../features/imports/ImportPage.tsx')),
  page('/mappings', () => import('../features/mappings/MappingsPage.tsx')),
  page('/mappings/:platform', () => import('../features/mappings/PlatformPage.tsx')),
  page('/members', () => import('../features/members/MembersPage.tsx')),
  page('/members/:id', () => import('../features/members/MemberPage.tsx')),
  page('/connections', () => import('../features/integrations/ConnectionsPage.tsx')),
  page('/announcements', () => import('../features/announcements/AnnouncementsPage.tsx')),
  page('/summary', () => import('../features/reports/SummaryPage.tsx')),
  page('/log', () => import('../features/staff-log/LogPage.tsx')),
  page('/settings', () => import('../features/settings/SettingsPage.tsx')),
  page('/account', () => import('../features/accounts/AccountPage.tsx')),
];

/** Signing in happens at the address that was asked for, so a link or an ended session leads back to it. */
function SignedIn() {
  return useIsSignedIn() ? <Outlet /> : <SignInPage />;
}

function MissingPage() {
  return (
    <Page title={t('missing')}>
      <TextLink to="/">{t('toToday')}</TextLink>
    </Page>
  );
}

/** Also seen when an upgrade has replaced the file of a page that had not been opened yet. */
function BrokenPage() {
  return (
    <Box p="xl">
      <Page title={t('broken')}>
        <Button w="fit-content" onClick={() => location.reload()}>
          {t('reload')}
        </Button>
      </Page>
    </Box>
  );
}

export const router = createBrowserRouter(
  [
    {
      Component: SignedIn,
      ErrorBoundary: BrokenPage,
      HydrateFallback: Loading,
      children: [
        { Component: Shell, children: [...PAGES, { path: '*', Component: MissingPage }] },
        page('/print/:paper', () => import('../features/orders/packing/PrintPage.tsx')),
      ],
    },
  ],
  { basename: '/admin' },
);
