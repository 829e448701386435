// Expo transpiles this file only; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS } from './plugins/androidPermissions';
import { darkColors, lightColors } from './src/lib/tokens';

const APPLICATION_ID = 'app.inkday';

const config: ExpoConfig = {
  name: 'Inkday',
  slug: 'inkday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundColor: lightColors.accentFillColor,
    },
  },
  plugins: [
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withoutReleaseInternet.ts',
    // Mods run in reverse order, so this precedes the plugin whose entitlement it removes.
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: lightColors.accentTextColor },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 128,
        backgroundColor: lightColors.screenColor,
        dark: { image: './assets/icons/splash.png', backgroundColor: darkColors.screenColor },
      },
    ],
    // The interface is in English only, so a right-to-left device language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
  ],
};

export default config;
