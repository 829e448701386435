import { type Dispatch, type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Character } from '../../domain/character';
import type { GuideStyle } from '../../domain/learnerState';
import { isTraceComplete, type TraceAction, type TraceSession } from '../../domain/traceSession';
import { sizes, spacing } from '../../lib/tokens';
import { FadeIn } from '../ui/FadeIn';
import { ScreenContainer } from '../ui/ScreenContainer';
import { StrokeControls } from './StrokeControls';
import { StrokeStatus } from './StrokeStatus';
import { TraceCanvas } from './TraceCanvas';
import { useWritingLayout } from './useWritingLayout';

const MIN_CANVAS_SIZE = 160;
/** Fits the largest canvas. A taller window gets margins above and below. */
const MAX_PORTRAIT_HEIGHT = 940;

interface WritingPadProps {
  character: Character;
  session: TraceSession;
  dispatch: Dispatch<TraceAction>;
  guideStyle: GuideStyle;
  header: ReactNode;
  /** A `PromptCard` that says what to write. */
  prompt: ReactNode;
  /** Replaces Undo, Restart and Show me once the character is complete. */
  completedControls?: ReactNode;
}

/** A whole screen for writing one character. The canvas is outside every scroll view. */
export function WritingPad({
  character,
  session,
  dispatch,
  guideStyle,
  header,
  prompt,
  completedControls,
}: WritingPadProps): ReactElement {
  const { isLandscape, isCompact } = useWritingLayout();
  const [canvasSize, setCanvasSize] = useState(0);
  const isComplete = isTraceComplete(session);
  const columnWidth = Math.min(useWindowDimensions().width - 2 * spacing.lg, sizes.maxColumnWidth);
  // A finished canvas keeps its size, whatever the prompt reveals.
  const portraitFrameStyle = isComplete
    ? { minHeight: canvasSize, maxHeight: canvasSize }
    : { minHeight: MIN_CANVAS_SIZE, maxHeight: columnWidth };

  const measureCanvas = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setCanvasSize(Math.floor(Math.min(layout.width, layout.height, sizes.maxColumnWidth)));

  const canvas = (
    <View
      testID="trace-canvas-frame"
      onLayout={measureCanvas}
      style={[styles.canvasFrame, !isLandscape && portraitFrameStyle]}
    >
      {canvasSize > 0 && (
        <FadeIn style={styles.canvas}>
          <TraceCanvas
            character={character}
            session={session}
            dispatch={dispatch}
            guideStyle={guideStyle}
            size={canvasSize}
          />
        </FadeIn>
      )}
    </View>
  );

  const regularStatusVariant = isLandscape ? 'heading' : 'body';
  const status = !(isCompact && isComplete) && (
    <StrokeStatus
      session={session}
      guideStyle={guideStyle}
      variant={isCompact ? 'note' : regularStatusVariant}
    />
  );

  const controls = (
    <View style={styles.controls}>
      {(isComplete && completedControls) || (
        <StrokeControls
          isStarted={session.acceptedStrokes.length > 0}
          isComplete={isComplete}
          dispatch={dispatch}
        />
      )}
    </View>
  );

  return (
    <ScreenContainer header={header} isScrollable={false} isWide={isLandscape}>
      {isLandscape ? (
        <View style={[styles.landscape, isCompact && styles.compactLandscape]}>
          {canvas}
          <View style={[styles.panel, isCompact && styles.compactPanel]}>
            {status}
            {prompt}

            {controls}
          </View>
        </View>
      ) : (
        <View style={styles.portrait}>
          {prompt}

          <View style={styles.writingArea}>
            {status}
            {canvas}
          </View>
          {controls}
        </View>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  portrait: {
    flex: 1,
    maxHeight: MAX_PORTRAIT_HEIGHT,
    marginVertical: 'auto',
    gap: spacing.sm,
    paddingBottom: spacing.md,
  },
  landscape: { flex: 1, flexDirection: 'row', gap: spacing.xxl, paddingBottom: spacing.md },
  compactLandscape: { gap: spacing.lg },
  panel: { width: '38%', minWidth: 340, justifyContent: 'center', gap: spacing.sm },
  compactPanel: { width: '50%', minWidth: 0, gap: spacing.xs },
  // Anchored at the bottom, so that a taller prompt takes the spare room and the canvas stays put.
  writingArea: { flexGrow: 1, justifyContent: 'flex-end' },
  canvasFrame: { flexGrow: 1, flexBasis: 0, alignItems: 'center', justifyContent: 'center' },
  // Out of the layout flow, so that the frame's size never depends on the canvas's.
  canvas: { position: 'absolute' },
  controls: { justifyContent: 'flex-end', minHeight: 56, marginTop: spacing.xs },
});
