import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';

import { dependencies } from '../package.json';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
let projectDirectory;

const readOutput = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

function listElements(xmlText, tagName) {
  const document = new DOMParser().parseFromString(xmlText, 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

function readLibraryManifests() {
  const manifestPaths = Object.keys(dependencies).map((name) =>
    path.join(ROOT_DIRECTORY, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  return manifestPaths
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
}

/** Applies Gradle's merge rule: the union of all manifests, less what the app's one removes. */
function listAndroidPermissions() {
  const elements = [readOutput(MANIFEST_PATH), ...readLibraryManifests()].flatMap((xmlText) =>
    listElements(xmlText, 'uses-permission'),
  );
  const getName = (element) => element.getAttribute('android:name').split('.').at(-1);
  const removedNames = elements
    .filter((element) => element.getAttribute('tools:node') === 'remove')
    .map(getName);
  return [...new Set(elements.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

beforeAll(() => {
  // Prebuild writes into the project, so it runs on a copy.
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'fenceline-prebuild-'));
  for (const name of ['app.config.js', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), `${projectDirectory}/node_modules`);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 180000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('Android asks only for foreground location, the network and adding photos', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backups are off', () => {
  const [application] = listElements(readOutput(MANIFEST_PATH), 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('iOS asks only for foreground location and adding photos', () => {
  const keys = listElements(readOutput('ios/Fenceline/Info.plist'), 'key');

  const permissionKeys = keys
    .map((key) => key.textContent)
    .filter((key) => /UsageDescription$|BackgroundModes/.test(key));

  expect(permissionKeys.sort()).toEqual([
    'NSLocalNetworkUsageDescription', // Debug builds only; see the next test.
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
});

test('an iOS release build strips the local network permission of the development client', () => {
  expect(readOutput('ios/Fenceline.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('iOS excludes the offline directory from backups', () => {
  expect(readOutput('ios/Fenceline/AppDelegate.swift')).toMatch(
    /appendingPathComponent\("offline".*isExcludedFromBackup = true/s,
  );
});
