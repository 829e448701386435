import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { spacing } from '../lib/tokens';
import type { ColorName } from '../lib/tokens';
import { GlyphTile } from './character/GlyphTile';
import { AppText } from './ui/AppText';
import { DoubleTapGuard } from './ui/DoubleTapGuard';
import { Icon, type IconName } from './ui/Icon';
import { PillButton } from './ui/PillButton';
import { ScreenContainer } from './ui/ScreenContainer';
import { SectionCard } from './ui/SectionCard';

const MAX_TILE_SIZE = 80;

interface ResultItem {
  charId: string;
  outcome: { label: string; icon: IconName; color: ColorName };
}

interface ResultScreenProps {
  title: string;
  /** "4/5" */
  score: string;
  /** "1 assisted" */
  scoreNote: string;
  items: readonly ResultItem[];
  closeLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

/** The score of a round, with the outcome for each of its characters. */
export function ResultScreen({
  title,
  score,
  scoreNote,
  items,
  closeLabel,
  onClose,
  children,
}: ResultScreenProps): ReactElement {
  const scoreRef = useScreenReaderFocus();
  const { isLandscape, isTablet } = useResponsiveLayout();
  const isShortWindow = isLandscape && !isTablet;
  const footer = (
    <DoubleTapGuard>
      <PillButton label={closeLabel} onPress={onClose} />
    </DoubleTapGuard>
  );

  return (
    <ScreenContainer footer={footer}>
      <View style={styles.content}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <SectionCard>
          <View style={isShortWindow ? styles.scoreRow : styles.scoreColumn}>
            <View ref={scoreRef} accessible role="img" aria-label={`${score}, ${scoreNote}`}>
              <AppText variant="score" color="accentTextColor" isCentered>
                {score}
              </AppText>
              <AppText color="secondaryTextColor" isCentered>
                {scoreNote}
              </AppText>
            </View>
            <View style={styles.items}>
              {items.map(({ charId, outcome }, itemIndex) => (
                <View
                  key={itemIndex}
                  accessible
                  role="img"
                  aria-label={`${charId}, ${outcome.label}`}
                  style={styles.item}
                >
                  <GlyphTile charId={charId} size="100%" />
                  <Icon name={outcome.icon} size={22} color={outcome.color} />
                </View>
              ))}
            </View>
          </View>
          {children}
        </SectionCard>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  scoreColumn: { gap: spacing.lg },
  scoreRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  items: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  item: { flex: 1, alignItems: 'center', gap: spacing.sm, maxWidth: MAX_TILE_SIZE },
});
