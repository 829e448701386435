import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type SharedValue, useDerivedValue } from 'react-native-reanimated';

import { DatasetSvg } from '../../components/character/DatasetSvg';
import { Glyph } from '../../components/character/Glyph';
import { StrokeFill } from '../../components/character/StrokeFill';
import { useColors } from '../../contexts/ThemeContext';
import type { Character } from '../../domain/character';
import { useTimedProgress } from '../../hooks/useTimedProgress';

const STROKE_DURATION_MS = 750;

/** Each stroke waits for this fraction of its duration before it fills. */
const PAUSE_FRACTION = 0.25;

/** Writes the whole character once, over its outline. Change the `key` to play it again. */
export function StrokeAnimation({ character }: { character: Character }): ReactElement {
  const progress = useTimedProgress(character.strokes.length * STROKE_DURATION_MS);
  return (
    <View testID="stroke-animation">
      <Glyph charId={character.id} size="100%" color="strokeOutlineColor" />
      <DatasetSvg>
        {character.strokes.map((_, strokeIndex) => (
          <AnimatedStroke
            key={strokeIndex}
            character={character}
            strokeIndex={strokeIndex}
            characterProgress={progress}
          />
        ))}
      </DatasetSvg>
    </View>
  );
}

interface AnimatedStrokeProps {
  character: Character;
  strokeIndex: number;
  characterProgress: SharedValue<number>;
}

function AnimatedStroke({
  character: { strokes, medians },
  strokeIndex,
  characterProgress,
}: AnimatedStrokeProps): ReactElement {
  const strokeCount = strokes.length;
  const progress = useDerivedValue(
    () =>
      (characterProgress.get() * strokeCount - strokeIndex - PAUSE_FRACTION) / (1 - PAUSE_FRACTION),
  );
  return (
    <StrokeFill
      outline={strokes[strokeIndex]!}
      median={medians[strokeIndex]!}
      color={useColors().primaryTextColor}
      progress={progress}
    />
  );
}
