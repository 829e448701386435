import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/ui/AppText';
import { Icon } from '../components/ui/Icon';
import { useColors } from '../contexts/ThemeContext';
import { useOpenDay } from '../hooks/useOpenDay';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { type ColorName, textVariants } from '../lib/tokens';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { RecallScreen } from '../screens/recall/RecallScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { TabStoreProvider } from './TabStoreProvider';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Today: 'today',
  Library: 'library',
  Recall: 'bulb',
  Settings: 'settings',
} as const;

/** The bar's height without its label and the bottom inset. */
const ICON_AREA_HEIGHT = 42;

function getTabColor(isFocused: boolean): ColorName {
  return isFocused ? 'accentTextColor' : 'secondaryTextColor';
}

export function MainTabs(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { fontScale } = useResponsiveLayout();
  const { lineHeight, maxFontScale } = textVariants.tabLabel;
  const labelHeight = lineHeight * Math.min(fontScale, maxFontScale);
  useOpenDay();

  return (
    <Tabs.Navigator
      screenLayout={(layoutProps) => <TabStoreProvider {...layoutProps} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarStyle: {
          height: ICON_AREA_HEIGHT + labelHeight + insets.bottom,
          backgroundColor: colors.screenColor,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={24}
            color={getTabColor(focused)}
          />
        ),
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({ focused }) => (
          <AppText variant="tabLabel" color={getTabColor(focused)}>
            {route.name}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tabs.Screen name="Recall" getComponent={() => RecallScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
