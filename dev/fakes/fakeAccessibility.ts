import type { Text, View } from 'react-native';

import type { Accessibility, AccessibilitySettings } from '../../src/services/accessibility';
import { createAccessibilityStore } from '../../src/services/accessibilityStore';

export interface FakeAccessibility extends Accessibility {
  readonly announcements: readonly string[];
  readonly focusedViews: readonly (View | Text)[];
  updateSettings(changes: Partial<AccessibilitySettings>): void;
}

export function createFakeAccessibility(
  initialSettings: Partial<AccessibilitySettings> = {},
): FakeAccessibility {
  const announcements: string[] = [];
  const focusedViews: (View | Text)[] = [];

  return {
    ...createAccessibilityStore(initialSettings),
    announcements,
    focusedViews,
    announce(message) {
      announcements.push(message);
    },
    moveFocus(view) {
      focusedViews.push(view);
    },
  };
}
