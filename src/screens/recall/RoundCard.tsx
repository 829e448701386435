import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import type { RecallRound } from '../../domain/learnerState';
import { getNextQuestionIndex } from '../../domain/round';
import { useOpenRound } from '../../hooks/useOpenRound';
import { formatReadyCount } from '../../lib/formatCount';
import { spacing } from '../../lib/tokens';

const TILE_SIZE = 72;

interface RoundCardProps {
  unfinishedRound: RecallRound | undefined;
  dueCount: number;
}

function getTexts({ unfinishedRound, dueCount }: RoundCardProps): {
  title: string;
  message: string;
  buttonLabel: string;
} {
  if (unfinishedRound) {
    const questionNumber = getNextQuestionIndex(unfinishedRound) + 1;
    return {
      title: 'Your round is waiting',
      message: `You stopped at question ${questionNumber} of ${unfinishedRound.questions.length}.`,
      buttonLabel: 'Continue round',
    };
  }
  const dueSentence = dueCount > 0 ? `\n${formatReadyCount(dueCount)}.` : '';
  return {
    title: 'Five quick questions',
    message: `Match each meaning to its character.${dueSentence}`,
    buttonLabel: 'Test my recall',
  };
}

export function RoundCard(props: RoundCardProps): ReactElement {
  const openRound = useOpenRound();
  const { title, message, buttonLabel } = getTexts(props);

  const illustration = (
    <View style={styles.tiles}>
      <View style={styles.firstTile}>
        <GlyphTile charId="人" size={TILE_SIZE} />
      </View>
      <GlyphTile charId="入" size={TILE_SIZE} variant="accent" />
      <View style={styles.lastTile}>
        <GlyphTile charId="八" size={TILE_SIZE} />
      </View>
    </View>
  );

  return (
    <SectionCard>
      <EmptyState illustration={illustration} title={title} message={message}>
        <PillButton label={buttonLabel} hasArrow onPress={openRound} />
      </EmptyState>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  firstTile: { marginTop: spacing.sm, transform: [{ rotate: '-7deg' }] },
  lastTile: { marginTop: spacing.sm, transform: [{ rotate: '7deg' }] },
});
