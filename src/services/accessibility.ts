import { AccessibilityInfo, Dimensions, type Text, type View } from 'react-native';

import { type AccessibilityStore, createAccessibilityStore } from './accessibilityStore';

export type { AccessibilitySettings } from './accessibilityStore';

export interface Accessibility extends Pick<AccessibilityStore, 'getSettings' | 'subscribe'> {
  /** Has the screen reader speak `message` after its current utterance. */
  announce(message: string): void;
  /** Moves the screen reader's focus to `view`, which must be mounted and accessible. */
  moveFocus(view: View | Text): void;
}

/** The system listeners that this adds stay for the lifetime of the app. */
export function createDeviceAccessibility(): Accessibility {
  const { getSettings, subscribe, updateSettings } = createAccessibilityStore({
    fontScale: Dimensions.get('window').fontScale,
  });
  const setReduceMotion = (isReduceMotionEnabled: boolean): void =>
    updateSettings({ isReduceMotionEnabled });
  const setScreenReader = (isScreenReaderEnabled: boolean): void =>
    updateSettings({ isScreenReaderEnabled });

  void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
  void AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);
  Dimensions.addEventListener('change', ({ window }) =>
    updateSettings({ fontScale: window.fontScale }),
  );

  return {
    getSettings,
    subscribe,
    announce: (message) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
