// Generates the Android project in a scratch copy of the app, and checks what a build would be
// made from. Needs no Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');

const app = path.join(import.meta.dirname, '..');
// Inside the app, so that the copy finds the same node_modules.
const scratch = path.join(app, '.expo', 'native-check');

const run = (...args) => execFileSync(process.execPath, args, { cwd: app, encoding: 'utf8' });
const generated = (file) => readFileSync(path.join(scratch, 'android', file), 'utf8');
const removeScratch = () => rmSync(scratch, { recursive: true, force: true });

removeScratch();
after(removeScratch);
for (const entry of ['package.json', 'app.config.js', 'assets', 'plugins']) {
  cpSync(path.join(app, entry), path.join(scratch, entry), { recursive: true });
}
run('scripts/expo.mjs', 'prebuild', scratch, '--platform', 'android', '--no-install');

const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
  path.join(scratch, 'android/app/src/main/AndroidManifest.xml'),
);
const application = manifest.application[0].$;
const linked = JSON.parse(run(require.resolve('expo/bin/autolinking'), 'resolve', '-p', 'android', '--json'));
const linkedProject = (name) => linked.modules.find((module) => module.packageName === name).projects[0];

test('nothing goes into a backup or a transfer to another device', () => {
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');
  const rules = generated('app/src/main/res/xml/data_extraction_rules.xml');
  assert.equal(rules.match(/<exclude domain="(file|sharedpref)"/g).length, 4);
  assert.doesNotMatch(rules, /<include/);
});

test("traffic is TLS only, under the system's or the site's authorities", () => {
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.equal(application['android:networkSecurityConfig'], '@xml/network_security_config');
  const rules = generated('app/src/main/res/xml/network_security_config.xml');
  assert.deepEqual(rules.match(/(?<=cleartextTrafficPermitted=")\w+/g), ['false']);
  assert.deepEqual(rules.match(/(?<=certificates src=")\w+/g), ['system', 'user']);
});

test('the barcode decoder cannot send usage reports', () => {
  const removed = manifest.application[0].service.filter(({ $ }) => $['tools:node'] === 'remove');
  assert.match(removed[0].$['android:name'], /TransportBackendDiscovery$/);
  assert.ok(manifest.$['xmlns:tools']);
});

test('connecting a wedge scanner does not restart the screen', () => {
  const handled = manifest.application[0].activity[0].$['android:configChanges'].split('|');
  for (const change of ['keyboard', 'keyboardHidden', 'navigation'])
    assert.ok(handled.includes(change), change);
});

test('the app asks only for the permissions it uses', () => {
  const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [$['android:name'].split('.').pop(), $['android:maxSdkVersion']].join(' ').trim());
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION 30',
    'ACCESS_FINE_LOCATION 30',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('SQLCipher is on and R8 is off', () => {
  assert.match(generated('gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
  assert.match(generated('gradle.properties'), /^android\.enableMinifyInReleaseBuilds=false$/m);
});

test('the scanner module is linked', () => {
  assert.match(
    JSON.stringify(linkedProject('rugged-handheld').modules),
    /porttally\.handheld\.RuggedHandheldModule/,
  );
});

test('the camera is compiled from its patched source, not taken prebuilt', () => {
  const camera = linkedProject('expo-camera');
  assert.deepEqual(linked.configuration.buildFromSource, [camera.name]);
  const view = path.join(camera.sourceDir, 'src/main/java/expo/modules/camera/ExpoCameraView.kt');
  assert.ok(readFileSync(view, 'utf8').includes('retireDecoder()'));
});
