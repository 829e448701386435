import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../contexts/ThemeContext';
import { getCharacter } from '../data/catalog';
import { GUIDE_STYLES, type GuideStyle } from '../domain/learnerState';
import { createTraceSession } from '../domain/traceSession';
import { GUIDE_STYLE_LABELS } from '../lib/labels';
import { radii, spacing } from '../lib/tokens';
import { WritingGrid } from './character/WritingGrid';
import { AppText } from './ui/AppText';
import { Icon } from './ui/Icon';
import { Touchable } from './ui/Touchable';
import { TraceArtwork } from './writing/TraceArtwork';

const PREVIEW_SIZE = 84;
const PREVIEW_CHARACTER = getCharacter('人');
const PREVIEW_SESSION = createTraceSession(PREVIEW_CHARACTER.medians);

const DESCRIPTIONS: Record<GuideStyle, string> = {
  full: 'Trace over an outline',
  light: 'Help after two misses',
};

interface GuideStylePickerProps {
  value: GuideStyle;
  onChange: (guideStyle: GuideStyle) => void;
}

export function GuideStylePicker({ value, onChange }: GuideStylePickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Guide style" style={styles.row}>
      {GUIDE_STYLES.map((guideStyle) => (
        <Touchable
          key={guideStyle}
          role="radio"
          aria-label={GUIDE_STYLE_LABELS[guideStyle]}
          aria-checked={guideStyle === value}
          accessibilityHint={DESCRIPTIONS[guideStyle]}
          onPress={() => onChange(guideStyle)}
          style={[styles.option, guideStyle === value && styles.selectedOption]}
        >
          <WritingGrid size={PREVIEW_SIZE}>
            <TraceArtwork
              character={PREVIEW_CHARACTER}
              session={PREVIEW_SESSION}
              guideStyle={guideStyle}
              canvasSize={PREVIEW_SIZE}
            />
          </WritingGrid>
          <View>
            <AppText variant="noteStrong" isCentered>
              {GUIDE_STYLE_LABELS[guideStyle]}
            </AppText>
            <AppText variant="caption" color="secondaryTextColor" isCentered>
              {DESCRIPTIONS[guideStyle]}
            </AppText>
          </View>
          {guideStyle === value && (
            <View style={styles.checkmark}>
              <Icon name="checkmark-circle" color="accentTextColor" />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.borderColor,
    backgroundColor: colors.cardColor,
  },
  selectedOption: {
    borderColor: colors.accentTextColor,
    backgroundColor: colors.accentBackgroundColor,
  },
  checkmark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
