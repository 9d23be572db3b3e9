import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Retrace Preview',
  slug: 'retrace-preview',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
