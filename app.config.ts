import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.retrace.mobile';
const BRAND_COLOR = '#C2412D';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#151412';
const GPX_TYPE_ID = 'com.topografix.gpx';
const GPX_MIME_TYPE = 'application/gpx+xml';

/** Returns an absolute path, because the config in `dev/` extends this one from another root. */
function resolvePath(relativePath: string): string {
  return join(__dirname, relativePath);
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // Voice cues with the screen locked. The location plugin adds `location`.
    UIBackgroundModes: ['audio'],
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX file',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE_ID],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_ID,
        UTTypeDescription: 'GPX file',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': [GPX_MIME_TYPE],
        },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: resolvePath('assets/adaptive-icon.png'),
    monochromeImage: resolvePath('assets/adaptive-icon.png'),
    backgroundColor: BRAND_COLOR,
  },
  allowBackup: true,
  // expo-task-manager delivers fixes as persisted jobs, which throw without this permission.
  permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // Android has no MIME type for GPX, so most apps label these files as XML or as binary data.
      data: [
        GPX_MIME_TYPE,
        'application/gpx',
        'application/xml',
        'text/xml',
        'application/octet-stream',
      ].map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  '@rnmapbox/maps',
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Retrace uses your location to record your route, guide you along a track and put your position in an emergency message.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      isAndroidBackgroundLocationEnabled: false,
      androidForegroundServiceIcon: resolvePath('assets/notification-icon.png'),
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  // The generated scheme would also be added to the GPX intent filter.
  ['expo-dev-client', { addGeneratedScheme: false }],
  resolvePath('plugins/withAndroidBackupRules.js'),
  resolvePath('plugins/withoutBackgroundFetch.js'),
  [
    'expo-splash-screen',
    {
      image: resolvePath('assets/splash-light.png'),
      imageWidth: 200,
      backgroundColor: LIGHT_BACKGROUND,
      dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: DARK_BACKGROUND },
    },
  ],
];

const config: ExpoConfig = {
  name: 'Retrace',
  slug: 'retrace',
  scheme: 'retrace',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  ios,
  android,
  plugins,
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
};

export default config;
