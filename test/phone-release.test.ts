import { execFileSync } from 'node:child_process';
import { listBundleViolations } from '../dev/bundle-violations';

/** Runs the config plugins without writing the native projects. */
function introspectReleaseConfig() {
  const commandArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return JSON.parse(execFileSync(process.execPath, commandArguments, { env, encoding: 'utf8' }))._internal.modResults;
}

const { ios, android } = introspectReleaseConfig();

describe('the Info.plist of a release build', () => {
  it.each([
    ['NSCameraUsageDescription', 'Kontor uses the camera to take photos and make video calls.'],
    ['NSMicrophoneUsageDescription', 'Kontor uses the microphone to record your voice and make calls.'],
    ['NSPhotoLibraryUsageDescription', 'Kontor opens your photos so that you can choose which ones to send.'],
    ['NSFaceIDUsageDescription', 'Kontor uses Face ID to unlock the app.'],
    ['NSLocalNetworkUsageDescription', 'Kontor uses the local network to call colleagues on the same Wi-Fi.'],
  ])('explains %s', (key, expectedText) => {
    expect(ios.infoPlist[key]).toBe(expectedText);
  });

  it('registers no scheme but kontor and the bundle identifier', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

    expect(schemes).toEqual(['kontor', 'app.kontor.mobile']);
  });

  it('keeps App Transport Security on', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('runs in the background only for audio', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });
});

describe('the Android manifest of a release build', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
  }

  it.each(['CAMERA', 'RECORD_AUDIO', 'BLUETOOTH_CONNECT', 'USE_BIOMETRIC', 'SCHEDULE_EXACT_ALARM'])(
    'declares %s',
    (permission) => {
      expect(listPermissions({ isRemoved: false })).toContain(permission);
    },
  );

  it.each(['SYSTEM_ALERT_WINDOW', 'READ_MEDIA_IMAGES', 'DOWNLOAD_WITHOUT_NOTIFICATION'])('removes %s', (permission) => {
    expect(listPermissions({ isRemoved: true })).toContain(permission);
  });

  it('registers no scheme but kontor', () => {
    const linkData = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);

    expect(linkData.map((data) => data.$['android:scheme'])).toEqual(['kontor']);
  });

  it('turns backups off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('allows no cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });
});

describe('the bundle check', () => {
  const sources = ['__prelude__', '/index.ts', '/src/app.tsx', '/assets/logo.png', '/node_modules/zod/index.js'];

  it('accepts app sources within the budget', () => {
    expect(listBundleViolations({ sizeBytes: 8_999_999, sources })).toEqual([]);
  });

  it.each(['/dev/fakes/fake-push-gateway.ts', '/test/setup.ts', '/server/dev/logins.json', '/src/app.test.tsx'])(
    'reports %s',
    (source) => {
      const violations = listBundleViolations({ sizeBytes: 1, sources: [...sources, source] });

      expect(violations).toEqual([`The bundle contains ${source}.`]);
    },
  );

  it('reports bytecode of 9 MB', () => {
    expect(listBundleViolations({ sizeBytes: 9_000_000, sources })).toEqual([expect.stringContaining('9000000 bytes')]);
  });

  it('reports a source map whose paths have another format', () => {
    const violations = listBundleViolations({ sizeBytes: 1, sources: ['index.ts', 'dev/start.ts'] });

    expect(violations).toEqual(['The source map does not list /index.ts.']);
  });
});
