import { type Dispatch, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TraceAction } from '../../domain/traceSession';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { PillButton } from '../ui/PillButton';

interface StrokeControlsProps {
  isStarted: boolean;
  isComplete: boolean;
  dispatch: Dispatch<TraceAction>;
}

export const StrokeControls = memo(function StrokeControls({
  isStarted,
  isComplete,
  dispatch,
}: StrokeControlsProps): ReactElement {
  const { isScreenReaderEnabled } = useAccessibilitySettings();
  const { isTextLarge } = useResponsiveLayout();
  const canRewind = isStarted && !isComplete;
  const buttonProps = {
    variant: 'outline',
    isSmall: true,
    isLabelHidden: isTextLarge || isScreenReaderEnabled,
    style: styles.button,
  } as const;

  return (
    <DoubleTapGuard style={styles.row}>
      {isScreenReaderEnabled && (
        <PillButton
          {...buttonProps}
          variant="primary"
          icon="checkmark"
          label="Complete stroke"
          isDisabled={isComplete}
          onPress={() => dispatch({ type: 'completeStroke' })}
        />
      )}
      <PillButton
        {...buttonProps}
        icon="arrow-undo"
        label="Undo"
        isDisabled={!canRewind}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <PillButton
        {...buttonProps}
        icon="refresh"
        label="Restart"
        isDisabled={!canRewind}
        onPress={() => dispatch({ type: 'restart' })}
      />
      <PillButton
        {...buttonProps}
        icon="play"
        label="Show me"
        isDisabled={isComplete}
        onPress={() => dispatch({ type: 'demonstrateStroke' })}
      />
    </DoubleTapGuard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1 },
});
