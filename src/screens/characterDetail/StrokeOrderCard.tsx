import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { DatasetSvg } from '../../components/character/DatasetSvg';
import { SectionCard } from '../../components/ui/SectionCard';
import { createThemedStyles, useColors } from '../../contexts/ThemeContext';
import type { Character } from '../../domain/character';
import { describeStrokeDirection } from '../../domain/stroke/strokeDirection';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, spacing } from '../../lib/tokens';

/** In dataset units. */
const START_DOT = { radius: 40, borderWidth: 24 };

/** One frame for each stroke, with a dot where the stroke starts. */
export const StrokeOrderCard = memo(function StrokeOrderCard({
  character: { strokes, medians },
}: {
  character: Character;
}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { hasTwoColumns, isTextLarge } = useResponsiveLayout();
  return (
    <SectionCard title="Stroke order">
      <View style={styles.frames}>
        {medians.map((median, strokeIndex) => (
          <View
            key={strokeIndex}
            accessible
            role="img"
            aria-label={`Stroke ${strokeIndex + 1} of ${strokes.length}, ${describeStrokeDirection(median)}`}
            style={[styles.frame, (hasTwoColumns || isTextLarge) && styles.largeFrame]}
          >
            <View style={styles.artwork}>
              <DatasetSvg>
                <Path d={strokes.slice(strokeIndex).join('')} fill={colors.strokeOutlineColor} />
                <Path d={strokes.slice(0, strokeIndex).join('')} fill={colors.primaryTextColor} />
                <Path d={strokes[strokeIndex]} fill={colors.highlightedStrokeColor} />
                <Circle
                  cx={median[0]![0]}
                  cy={median[0]![1]}
                  r={START_DOT.radius}
                  fill={colors.insetColor}
                  stroke={colors.highlightedStrokeColor}
                  strokeWidth={START_DOT.borderWidth}
                />
              </DatasetSvg>
            </View>
          </View>
        ))}
      </View>
    </SectionCard>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frames: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  frame: {
    width: 56,
    aspectRatio: 1,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.insetColor,
  },
  largeFrame: { width: 78 },
  artwork: { flex: 1 },
}));
