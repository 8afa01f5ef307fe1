// Generates the iOS and Android projects in a scratch copy, and checks what a
// phone would show and ask for. It needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { expo, fromRoot } from './run.mjs';

const scratch = mkdtempSync(join(tmpdir(), 'reef-prebuild-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
  cpSync(fromRoot(`client/${name}`), join(scratch, name), { recursive: true });
symlinkSync(
  fromRoot('node_modules'),
  join(scratch, 'node_modules'),
  'junction',
);
expo(['prebuild', '--no-install'], scratch);

const read = (path) => readFileSync(join(scratch, path), 'utf8');
const found = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match[1]);
const IOS = 'ios/ReefAquariumManager';
const ANDROID = 'android/app/src/main';

/** Sizes and margins differ, so both are cut to what they show and shrunk. */
async function assertPicture(generated, asset) {
  const [made, ours] = await Promise.all(
    [generated, `assets/${asset}`].map(async (path) =>
      sharp(
        await sharp(join(scratch, path))
          .flatten({ background: '#0A3D62' })
          .toBuffer(),
      )
        .trim()
        .resize(16, 16, { fit: 'fill' })
        .raw()
        .toBuffer(),
    ),
  );
  const distance = made.reduce((sum, at, i) => sum + Math.abs(at - ours[i]), 0);
  assert.ok(distance / made.length < 8, `${generated} is not ${asset}`);
}

for (const [generated, asset] of Object.entries({
  [`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`]:
    'icon.png',
  [`${IOS}/Images.xcassets/SplashScreenLogo.imageset/image@3x.png`]: 'mark.png',
  [`${ANDROID}/res/mipmap-xxxhdpi/ic_launcher_foreground.webp`]: 'mark.png',
  [`${ANDROID}/res/drawable-xxxhdpi/splashscreen_logo.png`]: 'mark.png',
  [`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`]: 'notification.png',
})) {
  await assertPicture(generated, asset);
}

assert.match(read('ios/Podfile.properties.json'), /useSQLCipher": "true"/);
assert.match(read('android/gradle.properties'), /useSQLCipher=true/);

const info = read(`${IOS}/Info.plist`);
assert.deepEqual(found(info, /NS(\w+)UsageDescription/g).sort(), [
  'Camera',
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
]);
for (const text of found(info, /UsageDescription<\/key>\s*<string>(.*)</g))
  assert.match(text, /your tank/, `Not our permission text: ${text}`);
assert.doesNotMatch(info, /UIBackgroundModes/);

// The app and its widget share a group, and ask for nothing else.
const WIDGET = 'ios/ExpoWidgetsTarget';
for (const path of [
  `${IOS}/ReefAquariumManager.entitlements`,
  `${WIDGET}/ExpoWidgetsTarget.entitlements`,
]) {
  assert.deepEqual(found(read(path), /<(?:key|string)>(.*)</g), [
    'com.apple.security.application-groups',
    'group.app.reefaquariummanager',
  ]);
}
assert.match(read(`${WIDGET}/DueToday.swift`), /struct DueToday: Widget/);
assert.match(
  read(`${IOS}.xcodeproj/project.pbxproj`),
  /ExpoWidgetsTarget\.appex/,
);
assert.match(
  read(`${ANDROID}/AndroidManifest.xml`),
  /<receiver android:name="\.widget\.DueToday"/,
);
assert.match(
  read(`${ANDROID}/res/xml/widgetprovider_duetoday.xml`),
  /updatePeriodMillis="1800000"/,
);

function autolinked(platform) {
  const cli = createRequire(import.meta.url).resolve('expo/bin/autolinking');
  const args = [cli, 'resolve', '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: scratch }))
    .modules;
}

const store = autolinked('apple').find(
  ({ packageName }) => packageName === 'app-store',
);
assert.equal(store?.pods[0].podName, 'ReefAppStore');
assert.match(JSON.stringify(store.modules), /ReefAppStoreModule/);

// Gradle merges each module's manifest into the app's, less those it removes.
const requests = [
  join(scratch, ANDROID),
  ...autolinked('android').flatMap(({ projects = [] }) =>
    projects.map(({ sourceDir }) => join(sourceDir, 'src/main')),
  ),
]
  .map((folder) => join(folder, 'AndroidManifest.xml'))
  .filter(existsSync)
  .flatMap((path) =>
    found(readFileSync(path, 'utf8'), /<uses-permission([^>]*)/g),
  );
const nameOf = (request) =>
  /(\w+)"/.exec(request.split('android:name="')[1])[1];
const permissions = new Set(requests.map(nameOf));
for (const request of requests)
  if (request.includes('tools:node="remove"'))
    permissions.delete(nameOf(request));
assert.deepEqual([...permissions].sort(), [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
]);

console.log(
  'Both projects have our pictures, the widget, SQLCipher and only the permissions in use.',
);
