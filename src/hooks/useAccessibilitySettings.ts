import { useSyncExternalStore } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { AccessibilitySettings } from '../services/accessibility';

export function useAccessibilitySettings(): AccessibilitySettings {
  const { accessibility } = useServices();
  return useSyncExternalStore(accessibility.subscribe, accessibility.getSettings);
}
