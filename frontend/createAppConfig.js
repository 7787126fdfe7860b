const path = require('node:path');

const { withInfoPlist } = require('expo/config-plugins');

const BRAND_COLOR = '#067A66';
const APPLICATION_ID = 'com.superdelivery.app';

// assets/locales/km.json holds the Khmer versions.
const CAMERA_TEXT = 'Take a photo of your product, parcel or ad.';
const PHOTOS_TEXT = 'Choose photos for your product, parcel or ad.';
const LOCATION_TEXT =
  'Find stores and pickup points near you. Drivers share their position while they are online.';

const COLLECTED_DATA_TYPES = [
  'Name',
  'PhoneNumber',
  'PhysicalAddress',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'CustomerSupport',
  'PurchaseHistory',
  'UserID',
];
const ACCESSED_API_REASONS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

/** Removes the `fetch` mode that expo-task-manager adds and the app does not use. */
function withLocationBackgroundModeOnly(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['location'];
    return modConfig;
  });
}

/** Returns the Expo config of a project in `projectRoot` that runs this app on a phone. */
module.exports = function createAppConfig(projectRoot, applicationId = APPLICATION_ID) {
  const resolveAsset = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
  return {
    name: 'Super Delivery',
    slug: 'super-delivery',
    version: require('./package.json').version,
    scheme: 'superdelivery',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: '#FAF9F7',
    icon: resolveAsset('icon.png'),
    locales: { km: resolveAsset('locales/km.json') },
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
      privacyManifests,
    },
    android: {
      package: applicationId,
      // The session and cached orders stay off cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // The storage permissions stay, because the camera needs them before Android 10.
      blockedPermissions: [
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      withLocationBackgroundModeOnly,
      'expo-router',
      '@rnmapbox/maps',
      ['expo-localization', { supportedLocales: ['en', 'km'] }],
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon.png'), imageWidth: 200, backgroundColor: BRAND_COLOR },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_TEXT,
          photosPermission: PHOTOS_TEXT,
          microphonePermission: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-location',
        {
          // A driver starts tracking in the foreground, so "while in use" is the only permission.
          locationWhenInUsePermission: LOCATION_TEXT,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
    ],
  };
};
