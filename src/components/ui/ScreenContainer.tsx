import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { sizes, spacing } from '../../lib/tokens';

interface ScreenContainerProps {
  /** Stays above the scrolling content, and spans the window. */
  header?: ReactNode;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, or must not scroll. */
  isScrollable?: boolean;
  /** Allows the width of two columns where the window has room for them. */
  isWide?: boolean;
  /** A change of it scrolls back to the top. */
  scrollKey?: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Owns a screen's background, safe area, gutter, content width and scrolling. */
export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  isWide = false,
  scrollKey,
  scrollRef,
  children,
}: ScreenContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasTwoColumns } = useResponsiveLayout();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnStyle = [styles.column, isWide && hasTwoColumns && styles.wideColumn];

  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer, content scrolls under the home indicator and comes to rest above it.
  const scrollInset = isScrollable && !footer ? bottomInset : 0;

  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - scrollInset,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {isScrollable ? (
        <ScrollView
          key={scrollKey}
          ref={scrollRef}
          contentContainerStyle={[
            columnStyle,
            styles.scrollContent,
            { paddingBottom: scrollInset + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const GUTTER = spacing.lg;

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenColor },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxColumnWidth + 2 * GUTTER,
    paddingHorizontal: GUTTER,
  },
  wideColumn: { maxWidth: sizes.maxTwoColumnWidth + 2 * GUTTER },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
