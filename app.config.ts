import type { ExpoConfig } from 'expo/config';
import { withXcodeProject } from 'expo/config-plugins';

// Only a development build may talk to a plain http server on the local network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const cameraPermission = 'Kontor uses the camera to take photos and make video calls.';
const microphonePermission = 'Kontor uses the microphone to record your voice and make calls.';
const faceIDPermission = 'Kontor uses Face ID to unlock the app.';
const localNetworkPermission = 'Kontor uses the local network to call colleagues on the same Wi-Fi.';
const photosPermission = 'Kontor opens your photos so that you can choose which ones to send.';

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
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopmentBuild },
      NSLocalNetworkUsageDescription: localNetworkPermission,
      // Keeps a call running while the phone is locked or another app is open.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: 'app.kontor.mobile',
    allowBackup: false,
    permissions: [
      // Without it, Android 12 and later may delay a follow-up reminder by up to an hour.
      'android.permission.SCHEDULE_EXACT_ALARM',
      // Without it, Android 12 and later route no call to a Bluetooth headset.
      'android.permission.BLUETOOTH_CONNECT',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00338D',
    },
  },
  locales: {
    es: {
      ios: {
        NSCameraUsageDescription: 'Kontor usa la cámara para hacer fotos y videollamadas.',
        NSFaceIDUsageDescription: 'Kontor usa Face ID para desbloquear la app.',
        NSLocalNetworkUsageDescription: 'Kontor usa la red local para llamar a compañeros en la misma wifi.',
        NSMicrophoneUsageDescription: 'Kontor usa el micrófono para grabar tu voz y hacer llamadas.',
        NSPhotoLibraryUsageDescription: 'Kontor abre tus fotos para que elijas cuáles enviar.',
      },
    },
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    // Android would otherwise mirror the English layout on a phone with a right-to-left language.
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: '#00338D' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 96, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#151B2E' } },
    ],
  ],
};

/** With a source map, Hermes leaves its debug tables out of the bytecode. Android's release build writes one by default. */
function withIosSourceMap(baseConfig: ExpoConfig): ExpoConfig {
  return withXcodeProject(baseConfig, (projectConfig) => {
    const project = projectConfig.modResults as {
      addBuildProperty: (name: string, value: string, configurationName: string) => void;
    };
    project.addBuildProperty('SOURCEMAP_FILE', '"$(DERIVED_FILE_DIR)/main.jsbundle.map"', 'Release');
    return projectConfig;
  });
}

export default withIosSourceMap(config);
