import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../../src/domain/settings';
import { readNativeStrings } from '../nativeStrings';
import { createDataExtractionRules } from '../withBackupExclusion';

const PROJECT_ROOT = path.join(__dirname, '../..');

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1' } },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getGradleProperty(key) {
  return android.gradleProperties.find((property) => property.key === key)?.value;
}

describe('both platforms', () => {
  it('share one identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.pulsediary.mobile');
    expect(config.android.package).toBe('app.pulsediary.mobile');
  });

  it('have no over-the-air updates', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('use the dark style', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Dark');
    expect(android.strings.resources.string).toContainEqual(expect.objectContaining({ _: 'dark' }));
  });

  it('stay in portrait', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    expect(application.activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  it('offer every language as a per-app language', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  });

  it.each(LANGUAGES)(
    'take the icon label and permission text of %s from its locale',
    (language) => {
      const { appName, cameraPermission } = readNativeStrings(language);
      expect(config.locales[language]).toEqual({
        ios: { CFBundleDisplayName: appName, NSCameraUsageDescription: cameraPermission },
        android: { app_name: appName },
      });
    },
  );

  it.each(LANGUAGES)('have no character in %s that prebuild would leave unescaped', (language) => {
    expect(Object.values(readNativeStrings(language)).join()).not.toMatch(/["\\\n]/);
  });

  it('refer only to images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g);
    expect(new Set(imagePaths).size).toBe(6);
    expect(imagePaths.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
  });
});

describe('Android', () => {
  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it.each([
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s', (permission) => {
    expect(listPermissions({ isBlocked: true })).toContain(permission);
  });

  it('needs API level 26', () => {
    expect(getGradleProperty('android.minSdkVersion')).toBe('26');
  });

  it('gives AsyncStorage 256 MB', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('256');
  });

  it('disables backup', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes the database from %s', (section) => {
    const [, sectionXml] = createDataExtractionRules().split(section);
    expect(sectionXml).toContain('<exclude domain="database" path="." />');
  });
});

describe('iOS', () => {
  it('describes only the camera and the local network of development builds', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  it('has only the entitlement for time-sensitive reminders', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('has no background modes', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('leaves AsyncStorage excluded from backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });
});
