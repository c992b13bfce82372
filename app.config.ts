import type { ExpoConfig } from 'expo/config';

// Only a development build may talk to a plain http server on the local network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Kontor',
  slug: 'kontor',
  scheme: 'kontor',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.kontor.mobile',
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopmentBuild } },
  },
  android: {
    package: 'app.kontor.mobile',
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00338D',
    },
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 96, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#151B2E' } },
    ],
  ],
};

export default config;
