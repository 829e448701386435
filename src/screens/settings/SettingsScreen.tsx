import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ui/ListRow';
import { PageHeader } from '../../components/ui/PageHeader';
import { RowGroup } from '../../components/ui/RowGroup';
import { ScreenContainer } from '../../components/ui/ScreenContainer';
import { ReminderSection } from './ReminderSection';
import { ResetSection } from './ResetSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenContainer>
      <PageHeader title="Settings" overline="Everything stays on this device" />
      <StudySection />
      <ReminderSection />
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
