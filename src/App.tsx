import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { LearnerContext } from './contexts/LearnerContext';
import { ReminderProvider } from './contexts/ReminderContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SpeechProvider } from './contexts/SpeechContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { TodayProvider } from './contexts/TodayContext';
import { useStartup } from './hooks/useStartup';
import { AppShell } from './navigation/AppShell';
import type { Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement | null {
  const store = useStartup(services);
  if (!store) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary>
              <LearnerContext value={store}>
                <TodayProvider>
                  <SpeechProvider>
                    <ReminderProvider>
                      <AppShell />
                    </ReminderProvider>
                  </SpeechProvider>
                </TodayProvider>
              </LearnerContext>
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
