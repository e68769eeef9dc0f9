// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_PERMISSIONS, REQUIRED_PERMISSIONS } from './plugins/androidPermissions';
import { readNativeStrings } from './plugins/nativeStrings';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withBackupExclusion } from './plugins/withBackupExclusion';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';
import { LANGUAGES } from './src/domain/settings';

const APPLICATION_ID = 'app.pulsediary.mobile';
const BACKGROUND_COLOR = '#2B216C';
/** The gradient's green; mint has too little contrast on a light notification shade. */
const NOTIFICATION_COLOR = '#1A6B55';
/** Below API level 26, VisionCamera's `getPixelBuffer()` can throw. */
const MIN_SDK_VERSION = 26;

function createLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const { appName, cameraPermission } = readNativeStrings(language);
      const ios = { CFBundleDisplayName: appName, NSCameraUsageDescription: cameraPermission };
      return [language, { ios, android: { app_name: appName } }];
    }),
  );
}

const englishStrings = readNativeStrings('en');

const config: ExpoConfig = {
  name: englishStrings.appName,
  slug: 'pulse-blood-pressure-diary',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: createLocales(),
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Lets dose reminders through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSCameraUsageDescription: englishStrings.cameraPermission },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    permissions: REQUIRED_PERMISSIONS,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: MIN_SDK_VERSION } }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NOTIFICATION_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default withoutPushEntitlement(withBackupExclusion(withAsyncStorageSize(config)));
