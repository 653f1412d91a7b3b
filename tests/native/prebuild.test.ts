import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');
const COPIED_PATHS = ['app', 'app.json', 'assets', 'modules', 'package.json', 'plugins'];
const ANDROID_MAIN = 'android/app/src/main';

let outputDirectory: string;

function runPackageBinary(binaryName: string, args: string[], cwd: string) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', '.bin', binaryName), args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function runAutolinking(command: string, platform: string) {
  return JSON.parse(
    runPackageBinary('expo-modules-autolinking', [command, '--platform', platform, '--json'], PROJECT_DIRECTORY),
  );
}

function listPermissions(manifest: string, { isRemoved }: { isRemoved: boolean }) {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(element)![1]!);
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'rowhelm-prebuild-'));
  for (const name of COPIED_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runPackageBinary('expo', ['prebuild', '--no-install'], outputDirectory);
}, 180_000);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('Android', () => {
  test.each(['android:allowBackup="false"', 'android:usesCleartextTraffic="false"', 'android:scheme="rowhelm"'])(
    'the manifest has %s',
    (attribute) => {
      expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(attribute);
    },
  );

  test('the app and its libraries request only the permissions in use', () => {
    const libraryDirectories: string[] = [
      ...runAutolinking('resolve', 'android').modules.flatMap((module: { projects: object[] }) => module.projects),
      ...Object.values<{ platforms: { android: object } }>(
        runAutolinking('react-native-config', 'android').dependencies,
      ).map(({ platforms }) => platforms.android),
    ].map(({ sourceDir }) => sourceDir);
    const libraryManifests = libraryDirectories
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    const appManifest = readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    const allManifests =
      appManifest + libraryManifests.map((manifestPath) => readFileSync(manifestPath, 'utf8')).join('');
    const removedPermissions = listPermissions(appManifest, { isRemoved: true });

    const permissions = listPermissions(allManifests, { isRemoved: false }).filter(
      (name) => !removedPermissions.includes(name),
    );

    // expo-screen-capture registers a callback at startup, which throws without DETECT_SCREEN_CAPTURE.
    expect(new Set(permissions)).toEqual(
      new Set([
        'ACCESS_NETWORK_STATE',
        'DETECT_SCREEN_CAPTURE',
        'INTERNET',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
      ]),
    );
  });

  test('the application id is app.rowhelm', () => {
    expect(readOutput('android/app/build.gradle')).toMatch(/applicationId[ =]+['"]app\.rowhelm['"]/);
  });

  test('OkHttp retries are disabled before React Native loads', () => {
    expect(readOutput(`${ANDROID_MAIN}/java/app/rowhelm/MainApplication.kt`)).toMatch(
      /retryOnConnectionFailure\(false\).*loadReactNative\(this\)/s,
    );
  });

  test('AsyncStorage can hold a full history', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
  });

  test('the adaptive icon has a monochrome form', () => {
    expect(readOutput(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test.each([
    ['values', '#F2F2F7'],
    ['values-night', '#141414'],
  ])('the splash colour in %s is %s', (directory, color) => {
    expect(readOutput(`${ANDROID_MAIN}/res/${directory}/colors.xml`)).toContain(`"splashscreen_background">${color}`);
  });
});

describe('iOS', () => {
  test('the only permission texts are for Face ID and Photos, in our own words', () => {
    const matches = readOutput('ios/Rowhelm/Info.plist').matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(\w+)/g);

    expect(Object.fromEntries([...matches].map(([, key, firstWord]) => [key, firstWord]))).toEqual({
      NSFaceIDUsageDescription: 'Rowhelm',
      NSPhotoLibraryUsageDescription: 'Rowhelm',
    });
  });

  test('cleartext traffic to the internet is refused', () => {
    expect(readOutput('ios/Rowhelm/Info.plist')).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('the bundle identifier is app.rowhelm', () => {
    expect(readOutput('ios/Rowhelm.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.rowhelm"?;/,
    );
  });

  test('the privacy manifest declares no collected data', () => {
    expect(readOutput('ios/Rowhelm/PrivacyInfo.xcprivacy')).toMatch(/NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/);
  });

  test('the URL cache is disabled first at launch', () => {
    expect(readOutput('ios/Rowhelm/AppDelegate.swift')).toMatch(
      /-> Bool \{\s*URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0/,
    );
  });
});

test.each([
  ['apple', '"StoreBillingModule"'],
  ['android', '"expo.modules.storebilling.StoreBillingModule"'],
])('autolinking for %s finds the billing module', (platform, className) => {
  expect(JSON.stringify(runAutolinking('resolve', platform))).toContain(className);
});
