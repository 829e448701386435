import { type Dispatch, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Character, Polyline } from '../../domain/character';
import type { GuideStyle } from '../../domain/learnerState';
import { isTraceComplete, type TraceAction, type TraceSession } from '../../domain/traceSession';
import { WritingGrid } from '../character/WritingGrid';
import { InkLayer } from './InkLayer';
import { describeForScreenReader } from './strokeMessages';
import { TraceArtwork } from './TraceArtwork';
import { useInkGesture } from './useInkGesture';

const STROKE_ACTIONS = [{ name: 'completeStroke', label: 'Complete stroke' }];

interface TraceCanvasProps {
  character: Character;
  session: TraceSession;
  dispatch: Dispatch<TraceAction>;
  guideStyle: GuideStyle;
  size: number;
}

export function TraceCanvas({
  character,
  session,
  dispatch,
  guideStyle,
  size,
}: TraceCanvasProps): ReactElement {
  const isComplete = isTraceComplete(session);
  const onStrokeEnd = useCallback(
    (points: Polyline, isPossiblePalm: boolean) =>
      dispatch({ type: 'drawStroke', points, isPossiblePalm }),
    [dispatch],
  );
  const { gesture, ink } = useInkGesture({ canvasSize: size, isEnabled: !isComplete, onStrokeEnd });

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="trace-canvas"
        accessible
        role="img"
        aria-label={describeForScreenReader(session)}
        accessibilityActions={isComplete ? undefined : STROKE_ACTIONS}
        onAccessibilityAction={() => dispatch({ type: 'completeStroke' })}
      >
        <WritingGrid size={size}>
          <TraceArtwork
            character={character}
            session={session}
            guideStyle={guideStyle}
            canvasSize={size}
          />
          <InkLayer {...ink} />
        </WritingGrid>
      </View>
    </GestureDetector>
  );
}
