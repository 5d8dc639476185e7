// Lets this file and its plugins import TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { darkColors, lightColors } from './src/theme/colors';

// A development build loads its code from Metro, and installs beside the release build.
const isDevelopment = process.env.APP_VARIANT === 'development';

const APPLICATION_ID = isDevelopment ? 'com.certday.app.dev' : 'com.certday.app';

/** Must increase with every upload to a store. */
const BUILD_NUMBER = 1;

const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Certday Dev' : 'Certday',
  slug: 'certday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: lightColors.header,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : DEVELOPMENT_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: lightColors.surface,
    },
  },
  plugins: [
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withoutICloudBackup.ts',
    './plugins/withoutPushEntitlement.ts',
    // Without scene support, an app built with Xcode 27 fails at launch on iOS 27 (expo/expo#46664).
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.header }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Certday uses the camera to photograph checklist items and certificates. The photos stay on this device.',
        photosPermission:
          'Certday adds the photos you choose to your inspections. They stay on this device.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: lightColors.header,
        dark: { image: './assets/splash-dark.png', backgroundColor: darkColors.header },
      },
    ],
    [
      './plugins/withAndroidAccentColor.ts',
      { light: lightColors.tones.primary.color, dark: darkColors.tones.primary.color },
    ],
  ],
};

export default config;
