import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';

const APPLICATION_ID = 'com.example.fieldreporting';
const BRAND_BLUE = '#0B4F9E';

// NODE_ENV is production when Gradle or Xcode bundles a release. Such an app would stop at launch with any other URL.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a release build, but is ${JSON.stringify(apiUrl)}`);
}

const config: ExpoConfig = {
  name: 'Field Reporting',
  slug: 'field-reporting',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_BLUE,
  locales: { en: './locales/en.json', es: './locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...englishTexts.ios,
      CFBundleAllowMixedLocalizations: true,
      // A debug build loads its code from Metro over the local network.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: process.env.APP_VARIANT === 'development',
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BLUE,
    },
    // Expo's template and libraries declare these for functions that the app does not call.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_BLUE,
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B121B' },
      },
    ],
    './plugins/with-backup-exclusion',
  ],
};

export default config;
