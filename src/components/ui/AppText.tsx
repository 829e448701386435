import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '../../contexts/ThemeContext';
import { type ColorName, fontFamilies, type TextVariant, textVariants } from '../../lib/tokens';

const CHINESE_RUN = /([\u4e00-\u9fff]+)/;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'primaryTextColor',
  isCentered = false,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const { maxFontScale, ...fontStyle } = textVariants[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[fontStyle, { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {Children.map(children, applyChineseFont)}
    </Text>
  );
}

/** The system's fallback font would show Japanese forms on a phone set to Japanese. */
function applyChineseFont(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !CHINESE_RUN.test(child)) return child;
  return child.split(CHINESE_RUN).map((run, runIndex) =>
    CHINESE_RUN.test(run) ? (
      <Text key={runIndex} style={styles.chinese}>
        {run}
      </Text>
    ) : (
      run
    ),
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  chinese: { fontFamily: fontFamilies.chinese },
});
