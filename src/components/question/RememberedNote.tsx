import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../contexts/ThemeContext';
import { getCharacter } from '../../data/catalog';
import { radii, spacing } from '../../lib/tokens';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';

export function RememberedNote({ charIds }: { charIds: readonly string[] }): ReactElement {
  const styles = useStyles();
  const names = charIds.map((charId) => `${charId}\u00a0${getCharacter(charId).pinyin}`);
  return (
    <View accessible style={styles.note}>
      <IconCircle icon="checkmark-done" tone="solid" size={40} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">
          {names.join(', ')} {charIds.length === 1 ? 'is' : 'are'} now Remembered
        </AppText>
        <AppText variant="note" color="accentTextColor">
          Recalled unaided on three days.
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.accentBackgroundColor,
  },
  texts: { flex: 1 },
}));
