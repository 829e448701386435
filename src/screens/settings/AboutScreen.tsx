import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '../../components/character/GlyphTile';
import { AppText } from '../../components/ui/AppText';
import { BackHeader } from '../../components/ui/BackHeader';
import { ColumnPair } from '../../components/ui/ColumnPair';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { SectionCard } from '../../components/ui/SectionCard';
import { useServices } from '../../contexts/ServicesContext';
import { spacing } from '../../lib/tokens';
import { InfoItem } from './InfoItem';
import { LevelGuide } from './LevelGuide';
import { StageGuide } from './StageGuide';
import { ToneGuide } from './ToneGuide';

export function AboutScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <ScreenContainer isWide header={<BackHeader title="About" />}>
      <View accessible style={styles.identity}>
        <GlyphTile charId="日" size={72} variant="accent" />
        <View>
          <AppText variant="title" isCentered>
            Inkday
          </AppText>
          <AppText variant="note" color="secondaryTextColor" isCentered>
            Version {appVersion}
          </AppText>
        </View>
      </View>
      <ColumnPair
        start={
          <>
            <LevelGuide />
            <StageGuide />
          </>
        }
        end={
          <>
            <ToneGuide />
            <SectionCard title="Your privacy">
              <InfoItem
                icon="cloud-offline-outline"
                title="Nothing is collected"
                text="Inkday has no account, ads or analytics, and never connects to the internet."
              />
              <InfoItem
                icon="phone-portrait-outline"
                title="Progress stays here"
                text="It is saved on this device only. It does not move to a new device, and deleting the app erases it."
              />
            </SectionCard>
          </>
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
