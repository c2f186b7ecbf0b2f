import type { ExpoConfig } from 'expo/config';

// Apple ties an identifier and its app group to one developer team, so each team sets its own.
const bundleIdentifier = process.env.IOS_BUNDLE_ID ?? 'app.photoselectioncleaner';

const MOST_SHARED_PHOTOS = 2000;

const config: ExpoConfig = {
  name: 'Photo Cleaner',
  slug: 'photo-selection-cleaner',
  version: '1.0.0',
  scheme: 'photoselectioncleaner',
  platforms: ['ios', 'web'],
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Revision 2 of Vision's feature print needs iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        // The share extension hands its list of files over through the app group's defaults.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'],
        },
        // It also clears its old files by their date.
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1'],
        },
      ],
    },
  },
  web: { name: 'Photo Selection Cleaner', bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-media-library',
      {
        photosPermission:
          'Photo Cleaner looks through your photos to pick the best and to find copies and failed shots. They never leave this device.',
        savePhotosPermission: 'Photo Cleaner saves the photos that you picked to your library.',
        // The app shows its own banner for limited access.
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    './plugins/withShareExtensionDetails',
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          extensionBundleIdentifier: `${bundleIdentifier}.share`,
          appGroupId: `group.${bundleIdentifier}`,
          activationRule: { supportsImageWithMaxCount: MOST_SHARED_PHOTOS },
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/icon-dark.png', backgroundColor: '#000000' },
      },
    ],
    'expo-iap',
  ],
};

export default config;
