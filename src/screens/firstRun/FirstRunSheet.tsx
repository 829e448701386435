import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GlyphTile } from '../../components/character/GlyphTile';
import { GuideStylePicker } from '../../components/GuideStylePicker';
import { FocusRow, LevelRow } from '../../components/StudyChoiceRows';
import { AppText } from '../../components/ui/AppText';
import { PillButton } from '../../components/ui/PillButton';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLearnerStore } from '../../contexts/LearnerContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { INITIAL_LEARNER_STATE } from '../../domain/learnerState';
import { useAccessibilitySettings } from '../../hooks/useAccessibilitySettings';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, sizes, spacing } from '../../lib/tokens';

/** Has no handle and takes no drag, so it stays open until it is answered. */
export function FirstRunSheet(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useResponsiveLayout();
  const { isReduceMotionEnabled } = useAccessibilitySettings();
  const { dispatch } = useLearnerStore();
  const [level, setLevel] = useState(INITIAL_LEARNER_STATE.settings.level);
  const [focus, setFocus] = useState(INITIAL_LEARNER_STATE.settings.focus);
  const [guideStyle, setGuideStyle] = useState(INITIAL_LEARNER_STATE.settings.guideStyle);
  const marginHorizontal = Math.max(width - sizes.maxColumnWidth, 0) / 2;

  return (
    <View role="dialog" aria-modal aria-label="Welcome" style={styles.scrim}>
      <View style={styles.sheetArea}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          handleComponent={null}
          backgroundComponent={null}
          enableContentPanningGesture={false}
          overrideReduceMotion={isReduceMotionEnabled ? ReduceMotion.Always : ReduceMotion.Never}
          topInset={insets.top + spacing.sm}
          style={[styles.sheet, { marginHorizontal }]}
        >
          <BottomSheetScrollView>
            <View style={styles.content}>
              <View style={styles.heading}>
                <GlyphTile charId="日" size={64} variant="accent" />
                <AppText role="heading" variant="title" isCentered style={styles.title}>
                  Welcome to Inkday
                </AppText>
                <AppText color="secondaryTextColor" isCentered>
                  Five characters a day, one stroke at a time.
                </AppText>
              </View>
              <RowGroup>
                <LevelRow value={level} onChange={setLevel} />
                <FocusRow value={focus} onChange={setFocus} />
              </RowGroup>
              <View style={styles.section}>
                <AppText role="heading" variant="heading">
                  Guide style
                </AppText>
                <GuideStylePicker value={guideStyle} onChange={setGuideStyle} />
              </View>
              <AppText variant="note" color="secondaryTextColor" isCentered>
                No account. Everything stays on this device.
              </AppText>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
      <View
        style={[styles.footer, { marginHorizontal, paddingBottom: insets.bottom + spacing.md }]}
      >
        <PillButton
          label="Start learning"
          hasArrow
          onPress={() =>
            dispatch({ type: 'completeOnboarding', choices: { level, focus, guideStyle } })
          }
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrimColor },
  sheetArea: { flex: 1 },
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.screenColor,
  },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screenColor,
  },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  section: { gap: spacing.md },
}));
