// Generates the native projects in a temporary folder. That needs no native SDK.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { scripts } = require('../../package.json');

let project;
const read = (file) => fs.readFileSync(path.join(project, file), 'utf8');
const run = (args) =>
  execFileSync(process.execPath, args, {
    cwd: project,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

function permissions(manifest, isRemoved) {
  const tags = manifest.match(/<uses-permission [^>]*>/g);
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => tag.match(/permission\.(\w+)/)[1])
    .sort();
}

beforeAll(() => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'diary-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'modules'])
    fs.cpSync(name, path.join(project, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  run([require.resolve('expo/bin/cli'), 'prebuild', '--no-install']);
}, 180_000);

afterAll(() => fs.rmSync(project, { recursive: true }));

test('Android keeps the diary out of cloud backup and device transfer', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain(
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
  );
  const rules = read(
    'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml',
  );
  expect(rules.match(/<include domain="\w+"/g)).toEqual(
    Array(2).fill('<include domain="sharedpref"'),
  );
});

test('Android asks for biometrics alone, and a release build has no network', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(permissions(manifest, false)).toEqual(['INTERNET', 'USE_BIOMETRIC', 'USE_FINGERPRINT']);
  expect(permissions(manifest, true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions(read('android/app/src/release/AndroidManifest.xml'), true)).toEqual([
    'INTERNET',
  ]);
});

test('iOS asks for Face ID alone, shares no files and links the backup exclusion', () => {
  const plist = read('ios/DiaryCard/Info.plist');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
  expect(plist).toContain('Face ID unlocks your diary.');
  expect(plist).not.toContain('UIFileSharingEnabled');
  expect(
    run([require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json']),
  ).toContain('DiaryPrivacyModule');
});

test('iOS adopts scenes, without which a build for iOS 27 stops at launch', () => {
  expect(read('ios/DiaryCard/Info.plist')).toMatch(
    /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
  );
  expect(read('ios/DiaryCard/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

test('Android sends Back to the app, which closes its sheets and dialogs with it', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:enableOnBackInvokedCallback="false"',
  );
});

test('the phone command alone lets the Expo CLI see its sign-in', () => {
  const offlineFlagOf = (script) => {
    const [runner, ...options] = scripts[script].split(' expo ')[0].split(' ').slice(1);
    const print = ['--call', 'node --print process.env.EXPO_OFFLINE'];
    const env = { ...process.env, EXPO_OFFLINE: undefined };
    return execFileSync(process.execPath, [runner, ...options, ...print], { env })
      .toString()
      .trim();
  };
  expect(['start', 'start:phone'].map(offlineFlagOf)).toEqual(['1', 'undefined']);
});
