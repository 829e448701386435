import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useAccessibilitySettings } from './useAccessibilitySettings';

/** Screen readers choose their own focus just after a layout change; this delay comes later. */
const FOCUS_DELAY_MS = 300;

/** Returns a ref for an accessible view, which takes the screen reader's focus when it mounts. */
export function useScreenReaderFocus(): RefObject<View | null> {
  const { accessibility } = useServices();
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isScreenReaderEnabled) return;
    const timer = setTimeout(() => {
      if (viewRef.current) accessibility.moveFocus(viewRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [accessibility, isScreenReaderEnabled]);

  return viewRef;
}
