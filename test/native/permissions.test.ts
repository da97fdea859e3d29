import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

// What `expo prebuild` would write, without writing it.
const { extra, _internal } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: new URL('../../mobile', import.meta.url),
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        APP_ID: 'org.example.linnet',
      },
    },
  ),
);
const { infoPlist, entitlements } = _internal.modResults.ios;
const { manifest } = _internal.modResults.android.manifest;

test('iOS asks for the photo library and nothing else', () => {
  const texts = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(texts).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(entitlements).toEqual({});
});

test("Android's manifest asks for the network, photos and vibration, and allows no backup", () => {
  const entries: { $: Record<string, string> }[] = manifest['uses-permission'];
  const asked = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('both apps open the address that Google returns to', () => {
  for (const platform of ['ios', 'android']) {
    expect(extra[platform].googleClient.redirectUri).toBe('org.example.linnet:/oauthredirect');
  }
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('org.example.linnet');
  expect(JSON.stringify(manifest)).toContain('"android:scheme":"org.example.linnet"');
});
