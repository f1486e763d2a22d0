import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { runNode } from './run-node';

const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  // Never shown. The App Store requires it because the geolocation library links the API.
  'NSLocationAlwaysAndWhenInUseUsageDescription',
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
  'RECEIVE_BOOT_COMPLETED',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'WAKE_LOCK',
];

interface AutolinkingConfiguration {
  dependencies: Record<
    string,
    { root: string; platforms: Record<'android' | 'ios', object | null> }
  >;
}

function assertFileMatches(filePath: string, pattern: RegExp): void {
  assert.ok(pattern.test(readFileSync(filePath, 'utf8')), `${filePath} does not match ${pattern}`);
}

function checkIos(): void {
  for (const key of IOS_USAGE_KEYS) {
    assertFileMatches('ios/Headrace/Info.plist', new RegExp(`<key>${key}</key>\\s*<string>[^<]`));
    for (const locale of ['en', 'zh-Hans']) {
      assertFileMatches(
        `ios/Headrace/${locale}.lproj/InfoPlist.strings`,
        new RegExp(`"${key}" = "[^"]`),
      );
    }
  }
  assertFileMatches('ios/Headrace/Info.plist', /NSAllowsArbitraryLoads<\/key>\s*<false/);
  // An app built with the iOS 27 SDK does not launch without a scene delegate.
  assertFileMatches('ios/Headrace/Info.plist', /\$\(PRODUCT_MODULE_NAME\)\.SceneDelegate</);
  assertFileMatches('ios/Headrace/AppDelegate.swift', /^class SceneDelegate:/m);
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
    assertFileMatches(ANDROID_MANIFEST_PATH, new RegExp(`"android.permission.${permission}" />`));
  }
  // The image picker fails when CAMERA is declared and not granted, and the app never requests it.
  assert.ok(
    !readFileSync(ANDROID_MANIFEST_PATH, 'utf8').includes('permission.CAMERA'),
    `${ANDROID_MANIFEST_PATH} must not declare CAMERA`,
  );
  // React Native's Gradle plugin sets this placeholder to true only in debug builds.
  assertFileMatches(ANDROID_MANIFEST_PATH, /usesCleartextTraffic="\$\{usesCleartextTraffic}"/);
  assertFileMatches(ANDROID_MANIFEST_PATH, /allowBackup="false"/);
  // KeyboardAvoidingView pads every screen, which assumes that the window itself is not resized.
  assertFileMatches('android/gradle.properties', /^edgeToEdgeEnabled=true$/m);
  assertFileMatches('android/app/build.gradle', /assets\.srcDirs \+= "\.\.\/\.\.\/assets"/);
  assertFileMatches('android/app/build.gradle', /signingConfigs\.findByName\("release"\)/);
}

/** The app's privacy manifest must name every required-reason API category that a library names. */
function checkPrivacyManifest(libraryDirectory: string): void {
  const manifestPaths = readdirSync(libraryDirectory, { recursive: true, encoding: 'utf8' }).filter(
    path => path.endsWith('.xcprivacy'),
  );
  for (const path of manifestPaths) {
    const manifest = readFileSync(join(libraryDirectory, path), 'utf8');
    for (const [category] of manifest.matchAll(/NSPrivacyAccessedAPICategory\w+/g)) {
      assertFileMatches('ios/Headrace/PrivacyInfo.xcprivacy', new RegExp(category));
    }
  }
}

function checkForegroundService(): void {
  // Notifee calls this getter by reflection, and without it takes a path that throws.
  assertFileMatches(
    'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/defaults/DefaultNewArchitectureEntryPoint.kt',
    /@JvmStatic\s+public val bridgelessEnabled/,
  );
  assertFileMatches(
    ANDROID_MANIFEST_PATH,
    /"app\.notifee\.core\.ForegroundService"[^>]*Type="specialUse"[^>]*tools:replace="android:foregroundServiceType"[^>]*>\s*<property[^>]*PROPERTY_SPECIAL_USE_FGS_SUBTYPE/,
  );
  assertFileMatches(ANDROID_MANIFEST_PATH, /"\.ConnectionCheckService"/);
  assertFileMatches(ANDROID_MANIFEST_PATH, /"\.ConnectionCheckReceiver"[^/]*BOOT_COMPLETED/);
  const resourcePaths = readdirSync('android/app/src/main/res', {
    recursive: true,
    encoding: 'utf8',
  });
  assert.ok(
    resourcePaths.some(path => path.includes('ic_notification.')),
    'android/app/src/main/res has no ic_notification drawable',
  );
}

/** Checks the Android and iOS projects and autolinking, and returns a summary line. */
export function checkConfiguration(): string {
  checkIos();
  checkAndroid();
  checkForegroundService();
  const { dependencies } = JSON.parse(
    runNode('node_modules/react-native/cli.js', ['config']),
  ) as AutolinkingConfiguration;
  for (const [name, { root, platforms }] of Object.entries(dependencies)) {
    assert.ok(platforms.android && platforms.ios, `${name} is not autolinked on both platforms`);
    checkPrivacyManifest(root);
  }
  return `configuration: ${Object.keys(dependencies).length} native libraries autolinked on both platforms`;
}
