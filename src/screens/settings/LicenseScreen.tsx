import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { BackHeader } from '../../components/ui/BackHeader';
import { PillButton } from '../../components/ui/PillButton';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { SectionCard } from '../../components/ui/SectionCard';
import { credits } from '../../data/licenses';
import { spacing } from '../../lib/tokens';
import type { RootScreenProps } from '../../navigation/routes';
import { splitIntoParagraphs } from './licenseParagraphs';

export function LicenseScreen({ navigation, route }: RootScreenProps<'License'>): ReactElement {
  const credit = credits.find(({ title }) => title === route.params.title);
  if (!credit) throw new Error(`title "${route.params.title}" is not in credits`);

  return (
    <ScreenContainer header={<BackHeader title="Licence" />}>
      <View style={styles.summary}>
        <AppText role="heading" variant="subtitle">
          {credit.title}
        </AppText>
        <AppText variant="note" color="secondaryTextColor">
          {credit.description}
        </AppText>
      </View>
      <SectionCard>
        {splitIntoParagraphs(credit.licenseText).map((paragraph, paragraphIndex) => (
          <AppText key={paragraphIndex} variant="note" selectable>
            {paragraph}
          </AppText>
        ))}
      </SectionCard>
      <PillButton variant="text" label="All credits" onPress={() => navigation.goBack()} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
});
