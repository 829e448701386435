import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GuideStylePicker } from '../../components/GuideStylePicker';
import { FocusRow, LevelRow } from '../../components/StudyChoiceRows';
import { AppText } from '../../components/ui/AppText';
import { FadeIn } from '../../components/ui/FadeIn';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useLearnerSelector, useLearnerStore } from '../../contexts/LearnerContext';
import type { Settings } from '../../domain/learnerState';
import { GUIDE_STYLE_LABELS } from '../../lib/labels';
import { spacing } from '../../lib/tokens';

export function StudySection(): ReactElement {
  const { dispatch } = useLearnerStore();
  const settings = useLearnerSelector((state) => state.settings);
  const [isGuidePickerOpen, setIsGuidePickerOpen] = useState(false);

  function updateSettings(changes: Partial<Settings>): void {
    dispatch({ type: 'updateSettings', changes });
  }

  return (
    <View style={styles.section}>
      <RowGroup>
        <LevelRow value={settings.level} onChange={(level) => updateSettings({ level })} />
        <FocusRow value={settings.focus} onChange={(focus) => updateSettings({ focus })} />
        <View>
          <ListRow
            icon="brush-outline"
            label="Guide style"
            value={GUIDE_STYLE_LABELS[settings.guideStyle]}
            isExpanded={isGuidePickerOpen}
            onPress={() => setIsGuidePickerOpen(!isGuidePickerOpen)}
          />
          {isGuidePickerOpen && (
            <FadeIn style={styles.guidePicker}>
              <GuideStylePicker
                value={settings.guideStyle}
                onChange={(guideStyle) => updateSettings({ guideStyle })}
              />
            </FadeIn>
          )}
        </View>
      </RowGroup>
      <AppText variant="note" color="secondaryTextColor" style={styles.footnote}>
        Level and focus apply from your next lesson.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  guidePicker: { paddingBottom: spacing.lg },
  footnote: { paddingHorizontal: spacing.lg },
});
