export interface AccessibilitySettings {
  isReduceMotionEnabled: boolean;
  isScreenReaderEnabled: boolean;
  /** The system text size, as a multiple of the default. */
  fontScale: number;
}

/** `getSettings` and `subscribe` follow the contract of `useSyncExternalStore`. */
export interface AccessibilityStore {
  /** Returns the same object until a setting changes. */
  getSettings: () => AccessibilitySettings;
  subscribe: (listener: () => void) => () => void;
  updateSettings: (changes: Partial<AccessibilitySettings>) => void;
}

export function createAccessibilityStore(
  initialSettings: Partial<AccessibilitySettings>,
): AccessibilityStore {
  const listeners = new Set<() => void>();
  let settings: AccessibilitySettings = {
    isReduceMotionEnabled: false,
    isScreenReaderEnabled: false,
    fontScale: 1,
    ...initialSettings,
  };

  return {
    getSettings: () => settings,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    updateSettings(changes) {
      const names = Object.keys(changes) as (keyof AccessibilitySettings)[];
      if (names.some((name) => changes[name] !== settings[name])) {
        settings = { ...settings, ...changes };
        listeners.forEach((listener) => listener());
      }
    },
  };
}
