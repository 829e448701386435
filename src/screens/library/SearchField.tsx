import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { createThemedStyles, useColors } from '../../contexts/ThemeContext';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { radii, sizes, spacing, textVariants } from '../../lib/tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onFocus: () => void;
}

export function SearchField({ query, onChange, onFocus }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isTextLarge } = useResponsiveLayout();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label="Search characters"
        placeholder={isTextLarge ? 'Search' : 'Character, pinyin or meaning'}
        placeholderTextColor={colors.secondaryTextColor}
        cursorColor={colors.accentTextColor}
        value={query}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={textVariants.body.maxFontScale}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        style={[styles.input, query !== '' && styles.filledInput]}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" />
      </View>
      {query !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="secondaryTextColor"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.minTouchTarget,
    paddingLeft: 42,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderColor,
    backgroundColor: colors.canvasColor,
    color: colors.primaryTextColor,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
  },
  filledInput: { paddingRight: sizes.minTouchTarget },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
