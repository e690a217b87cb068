import type { ExpoConfig } from 'expo/config';

import englishLocale from './locales/en.json';
import packageJson from './package.json';
import palettes from './src/theme/palettes.json';

const applicationId = process.env.MOBILE_APPLICATION_ID ?? 'app.lucarne.mobile';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;

const permissionTexts = englishLocale.ios;

const config: ExpoConfig = {
  name: 'Lucarne',
  slug: 'lucarne',
  scheme: 'lucarne',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // Full-screen playback and Android's viewfinder override this.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: palettes.light.primary,
  locales: { en: './locales/en.json', fr: './locales/fr.json' },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },

  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },

  android: {
    package: applicationId,
    // A backup would copy tokens, cached profiles and queued uploads off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: palettes.dark.background,
    },
    // The project template and the libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  plugins: [
    // iOS 27 terminates an app that does not adopt the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: palettes.dark.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: permissionTexts.NSMicrophoneUsageDescription,
        // On Android, only a source build reads this: see `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: permissionTexts.NSPhotoLibraryUsageDescription }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, so the App Store requires a text for it.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    './plugins/removePushEntitlement',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.primary },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    // On a phone set to Arabic, Android would mirror the English or French layout.
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-background-task',
  ],
};

export default config;
