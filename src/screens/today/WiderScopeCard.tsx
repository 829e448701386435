import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import { useLearnerState, useLearnerStore } from '../../contexts/LearnerContext';
import { characters } from '../../data/catalog';
import type { Settings } from '../../domain/learnerState';
import { findWiderSettings, isScopeExhausted } from '../../domain/lesson';
import { getTracedIds } from '../../domain/round';
import { FOCUS_LABELS, LEVEL_LABELS } from '../../lib/labels';
import { spacing } from '../../lib/tokens';

function describeScope({ level, focus }: Settings): string {
  const focusPhrase = focus === 'all' ? '' : ` for ${FOCUS_LABELS[focus]}`;
  return `Your study set has no more new ${LEVEL_LABELS[level]} characters${focusPhrase}.`;
}

function describeChanges({ level, focus }: Partial<Settings>): string {
  const labels = [level && LEVEL_LABELS[level], focus && FOCUS_LABELS[focus]];
  return `Switch to ${labels.filter(Boolean).join(' and ')}`;
}

/** Says when the level and focus have run out of new characters, and offers the next step. */
export function WiderScopeCard(): ReactElement | null {
  const state = useLearnerState();
  const { dispatch } = useLearnerStore();
  if (!isScopeExhausted(state, characters)) return null;

  const changes = findWiderSettings(state, characters);
  if (changes) {
    return (
      <SectionCard title="Ready for more?" style={styles.card}>
        <AppText variant="note" color="secondaryTextColor">
          {describeScope(state.settings)}
        </AppText>
        <PillButton
          variant="outline"
          label={describeChanges(changes)}
          onPress={() => dispatch({ type: 'widenLesson', changes })}
          style={styles.button}
        />
      </SectionCard>
    );
  }

  if (getTracedIds(state, characters).length === 0) return null;
  return (
    <SectionCard title="No new characters left" style={styles.card}>
      <AppText variant="note" color="secondaryTextColor">
        You have met every character in your study set. From here on, lessons hold reviews only.
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  button: { marginTop: spacing.md },
});
