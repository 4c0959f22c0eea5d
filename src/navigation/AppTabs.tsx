import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LaunchNoticeSheet } from '../features/reports/LaunchNoticeSheet';
import { DashboardScreen } from '../screens/DashboardScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TestsScreen } from '../screens/TestsScreen';
import { radius, spacing } from '../theme/tokens';
import { createStyleHook, usePalette } from '../theme/usePalette';
import { Icon, type IconName } from '../ui/Icon';
import type { TabRoutes } from './types';
import { useHeaderOptions } from './useHeaderOptions';

export const TAB_BAR_HEIGHT = 66;

const TAB_ICONS: Record<keyof TabRoutes, { focused: IconName; unfocused: IconName }> = {
  Dashboard: { focused: 'speedometer', unfocused: 'speedometer-outline' },
  Tests: { focused: 'checkmark-done-circle', unfocused: 'checkmark-done-circle-outline' },
  Reports: { focused: 'document-text', unfocused: 'document-text-outline' },
  Settings: { focused: 'settings', unfocused: 'settings-outline' },
};

const Tab = createBottomTabNavigator<TabRoutes>();

export function AppTabs() {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const headerOptions = useHeaderOptions();
  return (
    <>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          ...headerOptions,
          headerTitleAllowFontScaling: false,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarActiveBackgroundColor: palette.accent.tint,
          tabBarInactiveTintColor: palette.textMuted,
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
          tabBarItemStyle: styles.item,
          tabBarLabelStyle: styles.label,
          tabBarIcon: ({ focused, color }) => (
            <Icon
              name={TAB_ICONS[route.name][focused ? 'focused' : 'unfocused']}
              size={22}
              color={color}
            />
          ),
        })}
      >
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
        <Tab.Screen name="Tests" component={TestsScreen} />
        <Tab.Screen name="Reports" component={ReportsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
      <LaunchNoticeSheet />
    </>
  );
}

const useStyles = createStyleHook((palette) =>
  StyleSheet.create({
    bar: { backgroundColor: palette.surface, paddingHorizontal: spacing.xs },
    item: {
      marginHorizontal: 2,
      marginVertical: 6,
      borderRadius: radius.tile,
      overflow: 'hidden',
    },
    label: { fontSize: 11, lineHeight: 14 },
  }),
);
