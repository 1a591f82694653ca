import {
  AppShell,
  Burger,
  Group,
  Menu,
  Text,
  UnstyledButton,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CircleUser } from 'lucide-react';
import { Link, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useRead } from '../api/index.ts';
import { signOut } from '../features/accounts/index.ts';
import { common, LANGUAGE_NAMES, otherLanguage, switchLanguage } from '../i18n/index.ts';
import { useAction } from '../ui/index.ts';
import { Navigation } from './Navigation.tsx';
import classes from './shell.module.css';
import { t } from './words.ts';

function AccountMenu() {
  const me = useRead('GET /me', {}).data;
  const { setColorScheme } = useMantineColorScheme();
  const otherScheme = useComputedColorScheme() === 'dark' ? 'light' : 'dark';
  const leave = useAction(signOut);
  return (
    <Menu position="top-start" width={200}>
      <Menu.Target>
        <UnstyledButton className={classes.link}>
          <CircleUser size={18} strokeWidth={1.75} />
          <Text span truncate>
            {me?.username ?? t('account')}
          </Text>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item component={Link} to="/account">
          {t('account')}
        </Menu.Item>
        <Menu.Item lang={otherLanguage} onClick={switchLanguage}>
          {LANGUAGE_NAMES[otherLanguage]}
        </Menu.Item>
        <Menu.Item onClick={() => setColorScheme(otherScheme)}>{t(otherScheme)}</Menu.Item>
        <Menu.Divider />
        <Menu.Item onClick={() => leave.mutate()}>{t('signOut')}</Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

export function Shell() {
  const [isMenuOpen, menu] = useDisclosure();
  const { pathname } = useLocation();
  return (
    <AppShell
      header={{ height: { base: 48, sm: 0 } }}
      navbar={{ width: 212, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'sm', sm: 'lg' }}
    >
      <AppShell.Header className={classes.band} hiddenFrom="sm">
        <Group h="100%" px="sm">
          <Burger opened={isMenuOpen} onClick={menu.toggle} size="sm" color="var(--on-header)" aria-label={t('menu')} />
          <Text fw={600}>{common('backOffice')}</Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar className={classes.band} p="sm">
        <a href="#page" className={`${classes.link} ${classes.skip}`}>
          {t('skip')}
        </a>
        <Text size="lg" fw={600} px={10} pt="sm" pb="md" visibleFrom="sm">
          {common('backOffice')}
        </Text>
        <AppShell.Section grow style={{ overflowY: 'auto' }} p={2}>
          <Navigation onLeave={menu.close} />
        </AppShell.Section>
        <AccountMenu />
      </AppShell.Navbar>
      <AppShell.Main id="page">
        {/* Keyed, so that one record's half-filled form never carries over to the next. */}
        <Outlet key={pathname} />
        <ScrollRestoration getKey={(location) => location.pathname} />
      </AppShell.Main>
    </AppShell>
  );
}
