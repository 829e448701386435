import { createContext, useSyncExternalStore } from 'react';

import type { LearnerState } from '../domain/learnerState';
import type { LearnerStore } from '../storage/learnerStore';
import { useRequiredContext } from './useRequiredContext';

export const LearnerContext = createContext<LearnerStore | null>(null);
LearnerContext.displayName = 'LearnerContext';

/** Gives `dispatch` and `getState` without subscribing the component to changes. */
export function useLearnerStore(): LearnerStore {
  return useRequiredContext(LearnerContext);
}

/**
 * Renders the component again when the selected value changes.
 * `select` must return a primitive or a part of the state, never a new object.
 */
export function useLearnerSelector<Value>(select: (state: LearnerState) => Value): Value {
  const store = useLearnerStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export function useLearnerState(): LearnerState {
  return useLearnerSelector((state) => state);
}
