import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../lib/tokens';
import { SectionCard } from '../ui/SectionCard';

interface PromptCardProps {
  minContentHeight?: number;
  children: ReactNode;
}

/** The card beside the canvas. It scrolls when it lacks room, so that the canvas never yields. */
export function PromptCard({ minContentHeight, children }: PromptCardProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <SectionCard style={styles.card}>
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        persistentScrollbar
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        contentContainerStyle={[styles.content, { minHeight: minContentHeight }]}
      >
        {children}
      </ScrollView>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, overflow: 'hidden', padding: 0 },
  content: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
