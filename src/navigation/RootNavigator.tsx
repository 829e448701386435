import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useMemo } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useColors } from '../contexts/ThemeContext';
import { useAccessibilitySettings } from '../hooks/useAccessibilitySettings';
import { darkColors, type ThemeColors } from '../lib/tokens';
import { CharacterDetailScreen } from '../screens/characterDetail/CharacterDetailScreen';
import { EditOrderScreen } from '../screens/library/EditOrderScreen';
import { WriteFromMemoryScreen } from '../screens/memory/WriteFromMemoryScreen';
import { RecallRoundScreen } from '../screens/recall/RecallRoundScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { LicenseScreen } from '../screens/settings/LicenseScreen';
import { LessonSummaryScreen } from '../screens/summary/LessonSummaryScreen';
import { TraceScreen } from '../screens/trace/TraceScreen';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme(colors: ThemeColors): Theme {
  const baseTheme = colors === darkColors ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentTextColor,
      background: colors.screenColor,
      border: colors.borderColor,
    },
  };
}

/** With Metro's `inlineRequires`, `getComponent` evaluates a screen's modules when it first opens. */
export function RootNavigator(): ReactElement {
  const colors = useColors();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const { reminderScheduler } = useServices();
  const { isReduceMotionEnabled } = useAccessibilitySettings();

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps(() => {
        // Before the navigator is ready, its first screen is Today anyway.
        if (!navigationRef.isReady()) return;
        navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigationRef, reminderScheduler],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReduceMotionEnabled ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        {/* iOS would take a left-to-right stroke for its swipe back. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Trace" getComponent={() => TraceScreen} />
          <Stack.Screen name="WriteFromMemory" getComponent={() => WriteFromMemoryScreen} />
        </Stack.Group>
        <Stack.Screen name="LessonSummary" getComponent={() => LessonSummaryScreen} />
        <Stack.Screen name="RecallRound" getComponent={() => RecallRoundScreen} />
        <Stack.Screen name="CharacterDetail" getComponent={() => CharacterDetailScreen} />
        <Stack.Screen name="EditOrder" getComponent={() => EditOrderScreen} />
        <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        <Stack.Screen name="License" getComponent={() => LicenseScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
