import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { radii } from '../../lib/tokens';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;
const SLIDE_DURATION_MS = 150;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The system's switch is about 31 points high, which is below the minimum touch target. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isReduceMotionEnabled ? 0 : SLIDE_DURATION_MS,
            },
          ]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.full,
    backgroundColor: colors.switchOffColor,
  },
  activeTrack: { backgroundColor: colors.switchOnColor },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumbColor,
  },
}));
