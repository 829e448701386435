import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { BackHeader } from '../../components/ui/BackHeader';
import { Icon } from '../../components/ui/Icon';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { Touchable } from '../../components/ui/Touchable';
import { type Credit, credits } from '../../data/licenses';
import { spacing } from '../../lib/tokens';
import type { RootScreenProps } from '../../navigation/routes';

const CATEGORIES = [...new Set(credits.map(({ category }) => category))];

export function CreditsScreen({ navigation }: RootScreenProps<'Credits'>): ReactElement {
  return (
    <ScreenContainer header={<BackHeader title="Credits & licences" />}>
      <AppText variant="note" color="secondaryTextColor">
        Inkday is built on work that others have shared. Tap an entry to read its licence.
      </AppText>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.section}>
          <AppText role="heading" variant="heading">
            {category}
          </AppText>
          <RowGroup>
            {credits
              .filter((credit) => credit.category === category)
              .map((credit) => (
                <CreditRow
                  key={credit.title}
                  credit={credit}
                  onPress={() => navigation.navigate('License', { title: credit.title })}
                />
              ))}
          </RowGroup>
        </View>
      ))}
    </ScreenContainer>
  );
}

function CreditRow({ credit, onPress }: { credit: Credit; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`${credit.title}, ${credit.licenseName}`}
      accessibilityHint={credit.description}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{credit.title}</AppText>
        <AppText variant="note" color="secondaryTextColor">
          {credit.description}
        </AppText>
        <AppText variant="captionStrong" color="accentTextColor">
          {credit.licenseName}
        </AppText>
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
