import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount } from '../api/index.ts';
import { dashboardScreens } from '../features/dashboard/screens.ts';
import { isRtl, t } from '../i18n/index.ts';
import { useColors, useIsDark } from '../ui/theme.ts';
import { LaterScreen } from './LaterScreen.tsx';
import { linking } from './linking.ts';
import { navigationRef } from './open-target.ts';
import { AUDIENCES, type TabParams } from './routes.ts';
import { TABS, TabBar } from './TabBar.tsx';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator<TabParams>();

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={name === 'Dashboard' ? dashboardScreens.Dashboard : LaterScreen}
        />
      ))}
    </Tab.Navigator>
  );
}

function screensFor(role = 'visitor'): string[] {
  const isMember = role === 'customer' || role === 'reseller';
  return Object.entries(AUDIENCES)
    .filter(([, audience]) => audience === role || (audience === 'member' && isMember))
    .map(([name]) => name);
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
        {screensFor(role).map((name) => (
          <Stack.Screen key={name} name={name} component={name === 'Tabs' ? Tabs : LaterScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
