import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { characters } from '../data/catalog';
import { fontFamilies } from '../lib/tokens';
import type { Services } from '../services/services';
import { type LearnerStore, openLearnerStore } from '../storage/learnerStore';

// This must run outside a component, before the first commit would hide the splash screen.
void SplashScreen.preventAutoHideAsync();

const FONT_SOURCES = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf') as number,
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf') as number,
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf') as number,
  [fontFamilies.extrabold]: require('../../assets/fonts/Inter-ExtraBold.ttf') as number,
  [fontFamilies.chinese]: require('../../assets/fonts/NotoSansSC-Regular.ttf') as number,
};

/** Loads the fonts and the learner state behind the splash screen. Null until both are ready. */
export function useStartup({ storage, clock, random }: Services): LearnerStore | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<LearnerStore | null>(null);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void openLearnerStore({ storage, characters, getNow: clock.getNow, random }).then(setStore);
  }, [clock, random, storage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? store : null;
}
