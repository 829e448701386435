import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { LearnerContext, useLearnerStore } from '../contexts/LearnerContext';
import type { LearnerStore } from '../storage/learnerStore';
import type { TabParamList } from './routes';

interface TabStoreProviderProps extends BottomTabScreenProps<TabParamList> {
  children: ReactNode;
}

/**
 * Notifies a hidden tab of store changes only when it is selected again, so that an answer does not
 * render every mounted tab. The selected tab stays current below another screen, because the swipe
 * back on iOS reveals it before it has the focus.
 */
export function TabStoreProvider({
  navigation,
  route,
  children,
}: TabStoreProviderProps): ReactElement {
  const store = useLearnerStore();

  const tabStore = useMemo<LearnerStore>(() => {
    function isTabSelected(): boolean {
      const { routes, index } = navigation.getState();
      return routes[index]?.key === route.key;
    }

    function subscribe(listener: () => void): () => void {
      const removeFocusListener = navigation.addListener('focus', listener);
      const removeStoreListener = store.subscribe(() => {
        if (isTabSelected()) listener();
      });
      return () => {
        removeFocusListener();
        removeStoreListener();
      };
    }

    return { ...store, subscribe };
  }, [navigation, route.key, store]);

  return <LearnerContext value={tabStore}>{children}</LearnerContext>;
}
