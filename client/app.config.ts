import 'tsx/cjs';

import path from 'node:path';

import { PALETTE } from '@sparedex/domain/look';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** Absolute, so that another Expo project can reuse this config. */
const own = (file: string): string => path.join(__dirname, file);

const config: ExpoConfig = {
  name: 'Sparedex',
  slug: 'sparedex',
  scheme: 'sparedex',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PALETTE.page,
  icon: own('assets/icon.png'),
  ios: { bundleIdentifier: 'app.sparedex', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.sparedex',
    adaptiveIcon: { foregroundImage: own('assets/adaptive-icon.png'), backgroundColor: PALETTE.page },
    // A backup would copy the sign-in token, saved messages and queued edits off the device.
    allowBackup: false,
    // Removed from the manifest even if a library should ask for them.
    blockedPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_BACKGROUND_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: '../client/assets/icon.png', themeColor: PALETTE.page },
  plugins: [
    ['expo-splash-screen', { image: own('assets/mark.png'), imageWidth: 140, backgroundColor: PALETTE.page }],
    own('plugins/withLargeAsyncStorage.js'),
  ],
  experiments: { reactCompiler: true },
};

export default config;
