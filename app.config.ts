import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'L17 Logbook',
  slug: 'l17-logbook',
  version: '0.1.0',
  scheme: 'l17logbook',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
    // The plugin only uploads source maps, and without a token that step fails the native build.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  experiments: { typedRoutes: true, baseUrl: '/app' },
};

export default config;
