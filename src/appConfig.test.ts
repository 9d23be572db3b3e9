import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface ManifestElement {
  $: Record<string, string | undefined>;
}

/** Runs every config plugin, as a native build does, without writing a native project. */
function introspectConfig() {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, command, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', MAPBOX_ACCESS_TOKEN: 'pk.test' },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

const config = introspectConfig();
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('requests only the Android permissions in use', () => {
  const permissions = (manifest['uses-permission'] as ManifestElement[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('requests only the iOS permissions in use', () => {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-client adds the local network key and strips it from a release build.
  expect(keys.sort()).toEqual([
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('runs in the iOS background only for voice cues and location', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('replaces the Android backup rules that would exclude the database', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('opens GPX files on iOS', () => {
  expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual(['com.topografix.gpx']);
});

test('opens GPX files on Android', () => {
  const filters: { data?: ManifestElement[] }[] =
    manifest.application[0].activity[0]['intent-filter'];
  expect(filters.flatMap(({ data }) => data ?? [])).toContainEqual({
    $: { 'android:scheme': 'content', 'android:mimeType': 'application/gpx+xml' },
  });
});

test('takes the Mapbox token from the environment', () => {
  expect(config.extra.mapboxAccessToken).toBe('pk.test');
});
