import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import appConfig from '../app.config';

// Its own identifiers let the preview be installed beside the app, without sharing its data.
const config: ExpoConfig = {
  ...appConfig,
  name: `${appConfig.name} Preview`,
  slug: `${appConfig.slug}-preview`,
  scheme: `${appConfig.scheme}-preview`,
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: `${appConfig.ios?.bundleIdentifier}.preview` },
  android: { ...appConfig.android, package: `${appConfig.android?.package}.preview` },
};

export default config;
