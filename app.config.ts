import { join } from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.retrace.mobile';

/** Returns an absolute path, because the config in `dev/` extends this one from another root. */
function getAssetPath(fileName: string): string {
  return join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Retrace',
  slug: 'retrace',
  scheme: 'retrace',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  extra: { mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN },
};

export default config;
