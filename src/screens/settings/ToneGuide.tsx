import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { NoVoiceMessage, SpeakerButton } from '../../components/character/SpeakerButton';
import { AppText } from '../../components/ui/AppText';
import { SectionCard } from '../../components/ui/SectionCard';
import { createThemedStyles, useColors } from '../../contexts/ThemeContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, spacing } from '../../lib/tokens';

const CONTOUR_SIZE = 48;

/** `contour` is the pitch over time, as an SVG path in a square of `CONTOUR_SIZE`. */
const TONES = [
  {
    glyph: '妈',
    pinyin: 'mā',
    meaning: 'mum',
    description: '1st: high and level',
    contour: 'M11 14H37',
  },
  {
    glyph: '麻',
    pinyin: 'má',
    meaning: 'hemp',
    description: '2nd: rising',
    contour: 'M11 29Q26 28 37 13',
  },
  {
    glyph: '马',
    pinyin: 'mǎ',
    meaning: 'horse',
    description: '3rd: low, then rising',
    contour: 'M11 27Q23 47 37 19',
  },
  {
    glyph: '骂',
    pinyin: 'mà',
    meaning: 'to scold',
    description: '4th: falling',
    contour: 'M11 13Q26 16 37 36',
  },
];

export function ToneGuide(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isTextLarge } = useResponsiveLayout();
  return (
    <SectionCard title="Pinyin and tones">
      <AppText variant="note" color="secondaryTextColor">
        Pinyin spells the sound of a character. The mark over the vowel shows how your voice moves,
        and a different tone makes a different word.
      </AppText>
      {TONES.map(({ glyph, pinyin, meaning, description, contour }) => (
        <View key={glyph} style={styles.tone}>
          {!isTextLarge && (
            <View aria-hidden style={styles.contour}>
              <Svg width={CONTOUR_SIZE} height={CONTOUR_SIZE}>
                <Path
                  d={contour}
                  fill="none"
                  stroke={colors.highlightedStrokeColor}
                  strokeWidth={3.5}
                  strokeLinecap="round"
                />
              </Svg>
            </View>
          )}
          <View accessible style={styles.texts}>
            <AppText variant="bodyStrong">
              {pinyin} {glyph} <AppText>{meaning}</AppText>
            </AppText>
            <AppText variant="note" color="secondaryTextColor">
              {description}
            </AppText>
          </View>
          <SpeakerButton speechText={glyph} label={`Play ${pinyin}`} />
        </View>
      ))}
      <NoVoiceMessage />
      <AppText variant="note" color="secondaryTextColor">
        A syllable with no mark is short and light. A few letters differ from English: q is close to
        “ch”, x to “sh”, zh to “j” and c to “ts”. For ü, say “ee” with rounded lips.
      </AppText>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tone: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  contour: { borderRadius: radii.tile, backgroundColor: colors.insetColor },
  texts: { flex: 1 },
}));
