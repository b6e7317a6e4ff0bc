import { execFileSync } from 'node:child_process';

let androidManifest;
let infoPlist;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  androidManifest = android.manifest.manifest;
  infoPlist = ios.infoPlist;
});

test('Android backup is off', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android asks only for the camera and the network', () => {
  const permissions = androidManifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(permissions.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
  ]);
});

test('iOS asks only for the camera and photos', () => {
  expect(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('iOS storage is excluded from iCloud backup', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});
