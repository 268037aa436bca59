import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/common/Icon';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { HostsScreen } from '../screens/HostsScreen';
import { KeysScreen } from '../screens/KeysScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { colors, fontSizes } from '../theme';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 56;
const SHORT_TAB_BAR_HEIGHT = 46;

const Tabs = createBottomTabNavigator<TabRoutes>();

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ color }) => <Icon name={icon} size={22} color={color} />,
  };
}

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  const barHeight = useIsShortWindow() ? SHORT_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: fontSizes.xs, lineHeight: 14, fontWeight: '600' },
        tabBarStyle: { height: barHeight + insets.bottom },
      }}
    >
      <Tabs.Screen
        name="Hosts"
        component={HostsScreen}
        options={createTabOptions('Hosts', 'server')}
      />
      <Tabs.Screen name="Keys" component={KeysScreen} options={createTabOptions('Keys', 'key')} />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tabs.Navigator>
  );
}
