import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import type { Character, Polyline } from '../../domain/character';
import type { GuideStyle } from '../../domain/learnerState';
import { getGuideLevel, isTraceComplete, type TraceSession } from '../../domain/traceSession';
import { useTimedProgress } from '../../hooks/useTimedProgress';
import { DatasetSvg } from '../character/DatasetSvg';
import { StrokeFill } from '../character/StrokeFill';
import { StartDot } from './StartDot';
import { StrokeArrow } from './StrokeArrow';
import { StrokeDemonstration } from './StrokeDemonstration';

const FILL_DURATION_MS = 200;
const PULSE_DURATION_MS = 500;
const PULSE_GROWTH = 0.04;

interface TraceArtworkProps {
  character: Character;
  session: TraceSession;
  guideStyle: GuideStyle;
  canvasSize: number;
}

/** Everything on the canvas except the grid and the live ink. */
export function TraceArtwork(props: TraceArtworkProps): ReactElement {
  const { character, session, guideStyle } = props;
  const colors = useColors();
  const { strokes, medians } = character;
  const pendingIndex = session.acceptedStrokes.length;
  const filledStrokeCount = session.isLastStrokeNew ? pendingIndex - 1 : pendingIndex;
  const newOutline = strokes[filledStrokeCount];
  const newMedian = medians[filledStrokeCount];

  const pulse = useTimedProgress(PULSE_DURATION_MS, isTraceComplete(session));
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + PULSE_GROWTH * Math.sin(pulse.get() * Math.PI) }],
  }));

  return (
    <Animated.View style={[styles.layer, pulseStyle]}>
      <DatasetSvg>
        {guideStyle === 'full' && (
          <Path
            testID="character-outline"
            d={strokes.slice(filledStrokeCount).join('')}
            fill={colors.strokeOutlineColor}
          />
        )}
        {getGuideLevel(session, guideStyle) === 'full' && (
          <Path d={strokes[pendingIndex] ?? ''} fill={colors.pendingStrokeColor} />
        )}
        <Path d={strokes.slice(0, filledStrokeCount).join('')} fill={colors.primaryTextColor} />
      </DatasetSvg>
      {session.isLastStrokeNew && newOutline && newMedian && (
        <MatchedStroke key={filledStrokeCount} outline={newOutline} median={newMedian} />
      )}
      <PendingStrokeGuide {...props} />
    </Animated.View>
  );
}

function MatchedStroke({ outline, median }: { outline: string; median: Polyline }): ReactElement {
  const { primaryTextColor } = useColors();
  const progress = useTimedProgress(FILL_DURATION_MS);
  return (
    <DatasetSvg>
      <StrokeFill outline={outline} median={median} color={primaryTextColor} progress={progress} />
    </DatasetSvg>
  );
}

function PendingStrokeGuide({
  character,
  session,
  guideStyle,
  canvasSize,
}: TraceArtworkProps): ReactElement | null {
  const strokeIndex = session.acceptedStrokes.length;
  const outline = character.strokes[strokeIndex];
  const median = character.medians[strokeIndex];
  const guideLevel = getGuideLevel(session, guideStyle);
  const { failedAttemptCount, demonstrationCount } = session.pendingStroke;
  if (!outline || !median?.[0] || guideLevel === 'none') return null;

  return (
    <>
      {demonstrationCount > 0 && (
        <StrokeDemonstration key={demonstrationCount} outline={outline} median={median} />
      )}
      {guideLevel === 'full' && (
        <DatasetSvg>
          <StrokeArrow median={median} />
        </DatasetSvg>
      )}
      <StartDot
        key={`attempt-${failedAttemptCount}`}
        position={median[0]}
        strokeNumber={strokeIndex + 1}
        canvasSize={canvasSize}
        isShaking={failedAttemptCount > 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
