import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/directories';
import { printLine } from '../../dev/stack/runCommand';
import appPackage from '../../package.json';
import { runExpo } from './runExpo';

const PROJECT_FILE_NAMES = ['app.config.ts', 'app.json', 'assets', 'package.json', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  // expo-image-picker declares the two storage permissions, for Android 12 and older only.
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PERMISSIONS = [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  'LocationWhenInUse',
  'PhotoLibrary',
];

/** expo-dev-launcher adds it, with a build phase that removes it from release builds. */
const DEBUG_ONLY_IOS_PERMISSION = 'LocalNetwork';

function getPermissionName(tag: string): string | undefined {
  return tag.match(/android:name="(?:android\.permission\.)?([^"]+)"/)?.[1];
}

/** Merges the npm libraries' manifests in, as Gradle does. Maven libraries are not visible here. */
function readAndroidPermissions(projectDirectory: string) {
  const libraryManifestPaths = Object.keys(appPackage.dependencies)
    .map((name) =>
      path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const appManifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const tags = [appManifestPath, ...libraryManifestPaths].flatMap(
    (manifestPath) => readFileSync(manifestPath, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
  );
  const blockedNames = tags.filter((tag) => tag.includes('node="remove"')).map(getPermissionName);
  return [...new Set(tags.map(getPermissionName))].filter((name) => !blockedNames.includes(name));
}

function readIosPurposeTexts(projectDirectory: string) {
  const plist = readFileSync(path.join(projectDirectory, 'ios/FreshSheet/Info.plist'), 'utf8');
  return [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string\/?>([^<]*)/g)]
    .map(([, permission, text = '']) => ({ permission, text }))
    .filter(({ permission }) => permission !== DEBUG_ONLY_IOS_PERMISSION);
}

/** The bundles check measures bytecode compiled with a source map, so Xcode must write one too. */
function assertXcodeWritesSourceMap(projectDirectory: string): void {
  const xcodeProjectPath = path.join(projectDirectory, 'ios/FreshSheet.xcodeproj/project.pbxproj');
  assert(
    readFileSync(xcodeProjectPath, 'utf8').includes('SOURCEMAP_FILE = '),
    'the Xcode project has no SOURCEMAP_FILE build setting',
  );
}

/** Runs the config plugins on a copy of the project and checks the native projects that result. */
export async function checkNativeProjects(
  projectDirectory: string,
  signal: AbortSignal,
): Promise<void> {
  for (const name of PROJECT_FILE_NAMES) {
    await cp(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', projectDirectory, '--no-install'], projectDirectory, signal);
  assertXcodeWritesSourceMap(projectDirectory);

  const purposeTexts = readIosPurposeTexts(projectDirectory);
  assert.deepEqual(
    purposeTexts.map(({ permission }) => permission).sort(),
    EXPECTED_IOS_PERMISSIONS,
  );
  for (const { permission, text } of purposeTexts) {
    assert(text.startsWith('Fresh Sheet '), `${permission} has the default purpose text "${text}"`);
  }
  printLine(`ios: ${EXPECTED_IOS_PERMISSIONS.join(', ')}`);

  assert.deepEqual(readAndroidPermissions(projectDirectory).sort(), EXPECTED_ANDROID_PERMISSIONS);
  printLine(`android: ${EXPECTED_ANDROID_PERMISSIONS.join(', ')}`);
}
