import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { EmptyState } from '../../components/ui/EmptyState';
import { PillButton } from '../../components/ui/PillButton';
import { SectionCard } from '../../components/ui/SectionCard';
import type { RecallRound } from '../../domain/learnerState';
import { getNextQuestionIndex } from '../../domain/round';
import { useOpenRound } from '../../hooks/useOpenRound';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { formatReadyCount } from '../../lib/formatCount';
import { spacing } from '../../lib/tokens';

const PHONE_TILE_SIZE = 72;
const TABLET_TILE_SIZE = 96;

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
  const tileSize = useResponsiveLayout().isTablet ? TABLET_TILE_SIZE : PHONE_TILE_SIZE;
  const { title, message, buttonLabel } = getTexts(props);

  const illustration = (
    <View style={styles.tiles}>
      <View style={styles.firstTile}>
        <GlyphTile charId="人" size={tileSize} />
      </View>
      <GlyphTile charId="入" size={tileSize} variant="accent" />
      <View style={styles.lastTile}>
        <GlyphTile charId="八" size={tileSize} />
      </View>
    </View>
  );

  return (
    <SectionCard style={styles.card}>
      <EmptyState illustration={illustration} title={title} message={message}>
        <PillButton label={buttonLabel} hasArrow onPress={openRound} />
      </EmptyState>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tiles: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  firstTile: { marginTop: spacing.sm, transform: [{ rotate: '-7deg' }] },
  lastTile: { marginTop: spacing.sm, transform: [{ rotate: '7deg' }] },
});
