import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { ListRow } from '../../components/ui/ListRow';
import { PageHeader } from '../../components/ui/PageHeader';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { useReminder } from '../../contexts/ReminderContext';
import { ReminderSection } from './ReminderSection';
import { ResetSection } from './ResetSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const reminderOffsetRef = useRef(0);
  const { problem } = useReminder();

  // In a short window the notice opens below the visible area.
  useEffect(() => {
    if (problem) scrollRef.current?.scrollTo({ y: reminderOffsetRef.current, animated: false });
  }, [problem]);

  return (
    <ScreenContainer scrollRef={scrollRef}>
      <PageHeader title="Settings" overline="Everything stays on this device" />
      <StudySection />
      <View onLayout={({ nativeEvent }) => (reminderOffsetRef.current = nativeEvent.layout.y)}>
        <ReminderSection />
      </View>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          label="Credits & licences"
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          icon="information-circle-outline"
          label="About"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      <ResetSection />
    </ScreenContainer>
  );
}
