/** Checks as much of the phone build as can be checked without the Android SDK. Regenerates android/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const BUNDLE_DIRECTORY = 'dist';
const MODULE_CLASSES = {
  'usb-serial': 'app.drawtube.usbserial.UsbSerialModule',
  'volume-keys': 'app.drawtube.volumekeys.VolumeKeysModule',
};

function runTool(...commandArguments: string[]): string {
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1' };
  return execFileSync('npx', commandArguments, {
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function checkBundle(): void {
  runTool(
    'expo',
    'export',
    '--platform',
    'android',
    '--no-bytecode',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    BUNDLE_DIRECTORY,
  );
  const mapName = readdirSync(BUNDLE_DIRECTORY, {
    recursive: true,
    encoding: 'utf8',
  }).find((name) => name.endsWith('.js.map'));
  assert(mapName, `${BUNDLE_DIRECTORY} has no source map`);
  const { sources } = JSON.parse(
    readFileSync(path.join(BUNDLE_DIRECTORY, mapName), 'utf8'),
  ) as { sources: string[] };
  assert(
    sources.includes('/src/services/android/usbSerialPort.ts'),
    'The bundle lacks the USB serial port',
  );
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
    [],
  );

  const assetMap = JSON.parse(
    readFileSync(path.join(BUNDLE_DIRECTORY, 'assetmap.json'), 'utf8'),
  ) as Record<string, { name: string; type: string }>;
  const fontNames = Object.values(assetMap)
    .filter(({ type }) => type === 'ttf')
    .map(({ name }) => name);
  // expo-router imports Material Symbols for its native tabs whether or not an app uses them.
  assert.deepEqual(fontNames.sort(), [
    'MaterialCommunityIcons',
    'MaterialSymbols_400Regular',
  ]);
}

async function readManifest(
  variant: string,
): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    `android/app/src/${variant}/AndroidManifest.xml`,
  );
}

function getPermissions(
  { manifest }: AndroidConfig.Manifest.AndroidManifest,
  isRemoved: boolean,
): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

async function checkManifests(): Promise<void> {
  runTool(
    'expo',
    'prebuild',
    '--platform',
    'android',
    '--clean',
    '--no-install',
  );
  const main = await readManifest('main');
  assert.deepEqual(getPermissions(main, false), ['VIBRATE']);
  // A removal also overrides the manifests of libraries.
  for (const permission of [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'WRITE_SETTINGS',
  ]) {
    assert(
      getPermissions(main, true).includes(permission),
      `The main manifest does not remove ${permission}`,
    );
  }
  assert.equal(
    AndroidConfig.Manifest.getMainApplicationOrThrow(main).$[
      'android:allowBackup'
    ],
    'false',
  );
  assert(
    getPermissions(await readManifest('debug'), false).includes('INTERNET'),
    'The debug manifest lacks INTERNET',
  );
  for (const file of [
    'assets/fonts/Pretendard-Regular.ttf',
    'res/values-night/drawtube_theme.xml',
  ]) {
    assert(
      existsSync(`android/app/src/main/${file}`),
      `The generated project lacks ${file}`,
    );
  }
}

function checkAutolinking(): void {
  const resolution = runTool(
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    'android',
    '--json',
  );
  for (const [moduleName, className] of Object.entries(MODULE_CLASSES)) {
    assert(
      resolution.includes(`"${className}"`),
      `Autolinking does not find ${className}`,
    );
    const sourcePath = `modules/${moduleName}/android/src/main/java/${className.replaceAll('.', '/')}.kt`;
    assert.match(
      readFileSync(sourcePath, 'utf8'),
      new RegExp(`class ${className.split('.').at(-1)} : Module`),
    );
  }
  assert(
    resolution.includes('app.drawtube.volumekeys.VolumeKeysPackage'),
    'Autolinking does not find VolumeKeysPackage',
  );
}

async function checkAndroid(): Promise<void> {
  checkAutolinking();
  await checkManifests();
  checkBundle();
  console.log('The Android autolinking, manifest and bundle checks passed.');
}

void checkAndroid();
