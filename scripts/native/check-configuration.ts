import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { runNode } from './run-node';

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
];

interface AutolinkingConfiguration {
  dependencies: Record<string, { platforms: Record<'android' | 'ios', object | null> }>;
}

function assertFileMatches(filePath: string, pattern: RegExp): void {
  assert.ok(pattern.test(readFileSync(filePath, 'utf8')), `${filePath} does not match ${pattern}`);
}

function checkIos(): void {
  for (const key of IOS_USAGE_KEYS) {
    assertFileMatches('ios/Headrace/Info.plist', new RegExp(`<key>${key}</key>\\s*<string>[^<]`));
    assertFileMatches(
      'ios/Headrace/zh-Hans.lproj/InfoPlist.strings',
      new RegExp(`"${key}" = "[^"]`),
    );
  }
  for (const fontName of readdirSync('assets/fonts').filter(fileName =>
    fileName.endsWith('.ttf'),
  )) {
    assertFileMatches('ios/Headrace/Info.plist', new RegExp(`<string>${fontName}</string>`));
    assertFileMatches(
      'ios/Headrace.xcodeproj/project.pbxproj',
      new RegExp(`${fontName} in Resources \\*/,`),
    );
  }
}

function checkAndroid(): void {
  for (const permission of ANDROID_PERMISSIONS) {
    assertFileMatches(
      'android/app/src/main/AndroidManifest.xml',
      new RegExp(`"android.permission.${permission}"`),
    );
  }
}

function checkForegroundService(): void {
  assertFileMatches(
    'android/app/src/main/AndroidManifest.xml',
    /"app\.notifee\.core\.ForegroundService"[^>]*Type="specialUse"[^>]*tools:replace="android:foregroundServiceType"[^>]*>\s*<property[^>]*PROPERTY_SPECIAL_USE_FGS_SUBTYPE/,
  );
  assertFileMatches('index.js', /^registerNotificationTasks\(/m);
  const resourcePaths = readdirSync('android/app/src/main/res', {
    recursive: true,
    encoding: 'utf8',
  });
  assert.ok(
    resourcePaths.some(path => path.includes('ic_notification.')),
    'android/app/src/main/res has no ic_notification drawable',
  );
}

/** Checks permissions, the foreground service, fonts and autolinking, and returns a summary line. */
export function checkConfiguration(): string {
  checkIos();
  checkAndroid();
  checkForegroundService();
  const { dependencies } = JSON.parse(
    runNode('node_modules/react-native/cli.js', ['config']),
  ) as AutolinkingConfiguration;
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android && platforms.ios, `${name} is not autolinked on both platforms`);
  }
  return `configuration: ${Object.keys(dependencies).length} native libraries autolinked on both platforms`;
}
