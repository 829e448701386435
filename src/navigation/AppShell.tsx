import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageNotice } from '../components/StorageNotice';
import { useLearnerSelector, useLearnerStore } from '../contexts/LearnerContext';
import { useOnForeground } from '../contexts/useOnForeground';
import { FirstRunSheet } from '../screens/firstRun/FirstRunSheet';
import { RootNavigator } from './RootNavigator';

/** The navigator, with the storage notice above it and the first-run sheet over it. */
export function AppShell(): ReactElement {
  const store = useLearnerStore();
  const insets = useSafeAreaInsets();
  const isOnboarded = useLearnerSelector((state) => state.settings.onboarded);
  const storageProblem = useSyncExternalStore(store.subscribe, store.getStorageProblem);
  useOnForeground(store.retryStorage);

  return (
    <>
      {storageProblem && <StorageNotice problem={storageProblem} />}
      {/* The notice covers the top inset, so the screens below it must not add it again. */}
      <SafeAreaInsetsContext value={storageProblem ? { ...insets, top: 0 } : insets}>
        <View style={styles.fill}>
          {/* Flattening this view when it stops being hidden would reparent the native stack. */}
          <View aria-hidden={!isOnboarded} collapsable={false} style={styles.fill}>
            <RootNavigator />
          </View>
          {!isOnboarded && <FirstRunSheet />}
        </View>
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
