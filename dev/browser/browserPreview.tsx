import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { App } from '../../src/App';
import type { LearnerState } from '../../src/domain/learnerState';
import { toLocalDate } from '../../src/domain/localDate';
import { SAMPLE_LEARNERS } from '../sampleLearners';
import { serializeLearnerState } from '../serializeLearnerState';
import { createBrowserServices, createPreviewClock } from './browserServices';
import { parsePreviewOptions } from './previewOptions';
import { installTextScaling } from './textScaling';

/** Removes `scenario` from the URL afterwards, so that a reload keeps later changes. */
async function seedStorage(state: LearnerState): Promise<void> {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(serializeLearnerState(state));

  const url = new URL(window.location.href);
  url.searchParams.delete('scenario');
  window.history.replaceState(null, '', url);
}

async function createApp(): Promise<ReactElement> {
  const options = parsePreviewOptions(window.location.search, Object.keys(SAMPLE_LEARNERS));
  if (options.scenario !== null) {
    const today = toLocalDate(createPreviewClock(options).getNow());
    await seedStorage(SAMPLE_LEARNERS[options.scenario]!(today));
  }
  if (options.fontScale !== null) {
    installTextScaling(options.fontScale);
  }
  return <App services={createBrowserServices(options)} />;
}

/** Resolves to the app as the URL parameters configure it, or to the reason why it cannot start. */
export function createBrowserPreview(): Promise<ReactElement> {
  return createApp().catch((error: unknown) => (
    <Text role="alert" style={styles.error}>
      {String(error)}
    </Text>
  ));
}

const styles = StyleSheet.create({
  error: { padding: 24, fontSize: 16, lineHeight: 24 },
});
