import { PERMISSION_TEXTS } from './permissionTexts.js';

const APPLICATION_ID = 'app.embellie';
const BACKGROUND_COLOR = '#101014';
const ACCENT_COLOR = '#2563EB';

function buildPlugins({ androidMapsKey, sentryDsn }) {
  return [
    './config/plugins/withLocalNotificationsOnly.cjs',
    './config/plugins/withoutOfflineBackup.cjs',
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
  ];
}

/** Returns the Expo configuration for `settings`, as read by `readReleaseSettings`. */
export function buildExpoConfig(settings) {
  const { firebaseOptions, contactEmail, sentryDsn, androidMapsKey, easProjectId } = settings;
  return {
    name: 'Embellie',
    slug: 'embellie',
    scheme: 'embellie',
    version: '0.1.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, fr: { ios: PERMISSION_TEXTS.fr } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // Offline maps would exceed the backup quota; trips are restored from the account.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: buildPlugins({ androidMapsKey, sentryDsn }),
    extra: {
      firebaseOptions,
      contactEmail,
      sentryDsn,
      hasAndroidMapsKey: Boolean(androidMapsKey),
      eas: { projectId: easProjectId },
    },
  };
}
