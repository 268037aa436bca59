import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const { Manifest } = AndroidConfig;

let directory: string;

// Prebuild runs on a copy, so that it cannot overwrite a developer's own native projects.
beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'beckon-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  return runExpo(['prebuild', '--no-install'], directory);
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('iOS', () => {
  function readPlist(name: string): Record<string, unknown> {
    return plist.parse(readFileSync(path.join(directory, 'ios/Beckon', name), 'utf8'));
  }

  test('asks only for Face ID, the local network and photos, each in its own words', () => {
    const entries = Object.entries(readPlist('Info.plist'));

    expect(Object.fromEntries(entries.filter(([key]) => key.endsWith('UsageDescription')))).toEqual(
      {
        NSFaceIDUsageDescription: expect.stringMatching(/^Beckon /),
        NSLocalNetworkUsageDescription: expect.stringMatching(/^Beckon /),
        NSPhotoLibraryUsageDescription: expect.stringMatching(/^Beckon /),
      },
    );
  });

  test('adopts the scene life cycle, without which a build from Xcode 27 traps at launch', () => {
    expect(readPlist('Info.plist').UIApplicationSceneManifest).toBeDefined();
  });

  test('has no entitlement, so none for push', () => {
    expect(Object.keys(readPlist('Beckon.entitlements'))).toEqual([]);
  });

  test('has over-the-air updates off', () => {
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('supports tablets', () => {
    const projectPath = path.join(directory, 'ios/Beckon.xcodeproj/project.pbxproj');

    expect(readFileSync(projectPath, 'utf8')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});

describe('Android', () => {
  const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
  const readAppManifest = () =>
    Manifest.readAndroidManifestAsync(path.join(directory, 'android/app', MANIFEST_PATH));

  /** Gradle merges the manifests of libraries into the app's, except for removed entries. */
  async function listMergedPermissions(): Promise<string[]> {
    const libraryManifests = await Promise.allSettled(
      Object.keys(packageJson.dependencies).map((name) =>
        Manifest.readAndroidManifestAsync(
          path.join(directory, 'node_modules', name, 'android', MANIFEST_PATH),
        ),
      ),
    );
    const entries = [
      await readAppManifest(),
      ...libraryManifests.flatMap((result) => (result.status === 'fulfilled' ? result.value : [])),
    ].flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(entries.map(({ $ }) => $['android:name']));
    entries
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .forEach(({ $ }) => names.delete($['android:name']));
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
  }

  test('requests only the permissions that it uses', async () => {
    expect(await listMergedPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      // expo-screen-capture, which blanks the app switcher's preview, crashes without it.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('has backup off', async () => {
    const application = Manifest.getMainApplicationOrThrow(await readAppManifest());

    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('has over-the-air updates off', async () => {
    const manifest = await readAppManifest();

    expect(Manifest.getMainApplicationMetaDataValue(manifest, 'expo.modules.updates.ENABLED')).toBe(
      'false',
    );
  });
});
