import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Certday',
  slug: 'certday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
};

export default config;
