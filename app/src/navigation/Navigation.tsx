import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { useAccount } from '../api/index.ts';
import { SignInScreen, StaffOnlyScreen } from '../features/sign-in/screens.ts';
import { isRtl, t } from '../i18n/index.ts';
import { useColors, useIsDark } from '../ui/theme.ts';
import { linking } from './linking.ts';
import { navigationRef } from './open-target.ts';
import type { Screens } from './routes.ts';
import { MEMBER_SCREENS, RESELLER_SCREENS } from './screens.ts';
import { TABS, TabBar } from './TabBar.tsx';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const isTab = (name: string) => TABS.some((tab) => tab.name === name);

// `Screens` has already matched each component with its route's parameters.
const entriesOf = (screens: Screens) => Object.entries(screens) as [string, ComponentType][];

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={MEMBER_SCREENS[name] as ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

function screensFor(role: string | undefined): [string, ComponentType][] {
  if (!role) return [['SignIn', SignInScreen]];
  if (role === 'staff') return [['StaffOnly', StaffOnlyScreen]];
  const screens = entriesOf({ ...MEMBER_SCREENS, ...(role === 'reseller' && RESELLER_SCREENS) });
  return [['Tabs', Tabs], ...screens.filter(([name]) => !isTab(name))];
}

export function Navigation({ onReady }: { onReady: () => void }) {
  const colors = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.ground, primary: colors.accent } };
  const role = useAccount()?.role;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      direction={isRtl ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={onReady}
    >
      {/* A link that was opened while signed out is followed after signing in. */}
      <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
        {screensFor(role).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
