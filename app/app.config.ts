import type { ExpoConfig } from 'expo/config';
import permissionTexts from './src/i18n/ios-permissions.json' with { type: 'json' };
import languages from './src/i18n/languages.json' with { type: 'json' };

const { APP_ID = 'com.example.reseller', EAS_PROJECT_ID, EAS_BUILD_PROFILE, EXPO_PUBLIC_SERVER_URL } = process.env;

if (EAS_BUILD_PROFILE && !EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the https:// address of your server before building the app');
}

const AUBERGINE = '#3A1740';

const usageDescriptions = (texts: typeof permissionTexts.en) => ({
  NSCameraUsageDescription: texts.camera,
  NSFaceIDUsageDescription: texts.faceId,
  NSPhotoLibraryUsageDescription: texts.choosePhoto,
  NSPhotoLibraryAddUsageDescription: texts.savePhotos,
});

export default {
  name: 'Reseller',
  slug: 'reseller',
  version: '0.2.0',
  scheme: 'reseller',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([language, texts]) => [language, { ios: usageDescriptions(texts) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: usageDescriptions(permissionTexts.en),
  },
  android: {
    package: APP_ID,
    permissions: ['android.permission.CAMERA'],
    // The offline cache holds orders and addresses.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: AUBERGINE,
    },
    // Libraries ask for these, but the app only adds photos, and picks one through the system's own chooser.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'RECORD_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: AUBERGINE },
  plugins: [
    ['expo-localization', { supportsRTL: true, supportedLocales: languages }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: AUBERGINE }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#7A2A7F', defaultChannel: 'default' }],
    'expo-secure-store',
    'expo-local-authentication',
    ['expo-media-library', { granularPermissions: [] }],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
} satisfies ExpoConfig;
