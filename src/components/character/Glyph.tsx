import { memo, type ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useColors } from '../../contexts/ThemeContext';
import { getCharacter } from '../../data/catalog';
import type { ColorName } from '../../lib/tokens';
import { DatasetSvg } from './DatasetSvg';

interface GlyphProps {
  charId: string;
  size: DimensionValue;
  color?: ColorName;
  highlightedStrokeIndexes?: readonly number[];
}

/** A character drawn from its stroke artwork. It has no label: the parent supplies one. */
export const Glyph = memo(function Glyph({
  charId,
  size,
  color = 'primaryTextColor',
  highlightedStrokeIndexes = [],
}: GlyphProps): ReactElement {
  const colors = useColors();
  const { strokes } = getCharacter(charId);
  const plainStrokes = strokes.filter((_, index) => !highlightedStrokeIndexes.includes(index));
  return (
    <View style={{ width: size, aspectRatio: 1 }}>
      <DatasetSvg>
        <Path d={plainStrokes.join('')} fill={colors[color]} />
        {highlightedStrokeIndexes.map((strokeIndex) => (
          <Path key={strokeIndex} d={strokes[strokeIndex]} fill={colors.highlightedStrokeColor} />
        ))}
      </DatasetSvg>
    </View>
  );
});
