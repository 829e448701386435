import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { spacing } from '../../lib/tokens';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { PillButton } from '../ui/PillButton';
import { ScreenContainer } from '../ui/ScreenContainer';
import type { AnsweredQuestion } from './answer';
import { ExplanationPanel } from './ExplanationPanel';

interface QuestionLayoutProps {
  header: ReactNode;
  prompt: ReactNode;
  options: ReactNode;
  hint: ReactNode;
  /** Null until the question is answered. The Explanation panel then replaces the hint. */
  answer: AnsweredQuestion | null;
  nextLabel: string;
  onNext: () => void;
}

/** A whole screen for one question, before and after its answer. */
export function QuestionLayout({
  header,
  prompt,
  options,
  hint,
  answer,
  nextLabel,
  onNext,
}: QuestionLayoutProps): ReactElement {
  const { hasTwoColumns, isLandscape, isTablet } = useResponsiveLayout();
  const isSideBySide = hasTwoColumns && isLandscape && (answer !== null || !isTablet);
  // On a phone the explanation is taller than the window, and centring would hide the answer.
  const rowStyle = [styles.row, answer && !isTablet && styles.alignStart];
  const columnStyle = [styles.stack, isSideBySide && styles.column];

  const footer = answer && (
    <DoubleTapGuard>
      <PillButton label={nextLabel} hasArrow onPress={onNext} />
    </DoubleTapGuard>
  );

  return (
    <ScreenContainer
      header={header}
      footer={footer}
      isWide={isSideBySide}
      scrollKey={answer ? 'explanation' : 'question'}
    >
      <View
        style={[
          styles.content,
          answer ? !isTablet && styles.justifyStart : styles.justifyEvenly,
          isSideBySide && rowStyle,
        ]}
      >
        <View style={columnStyle}>
          {prompt}
          {answer && options}
        </View>
        <DoubleTapGuard style={columnStyle}>
          {answer ? (
            <ExplanationPanel answer={answer} />
          ) : (
            <>
              {options}
              {hint}
            </>
          )}
        </DoubleTapGuard>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  justifyEvenly: { justifyContent: 'space-evenly', gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxl },
  justifyStart: { justifyContent: 'flex-start' },
  alignStart: { alignItems: 'flex-start' },
  stack: { gap: spacing.md },
  column: { flex: 1 },
});
