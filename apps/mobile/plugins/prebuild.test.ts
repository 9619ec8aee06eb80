import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const requireModule = createRequire(import.meta.url);
const { IOSConfig, XML } = requireModule('expo/config-plugins');

const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'app-intents',
  'assets',
  'modules',
  'plugins',
];
const PREBUILD_TIMEOUT_MS = 300_000;

const projectDirectory = fs.mkdtempSync(join(tmpdir(), 'gatepost-prebuild-'));

function runExpoProgram(programName, programArguments, variables) {
  return execFileSync(
    process.execPath,
    [requireModule.resolve(`expo/bin/${programName}`), ...programArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SERVER_URL: 'https://gatepost.example',
        ...variables,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    }
  );
}

function readProjectFile(path) {
  return fs.readFileSync(join(projectDirectory, path), 'utf8');
}

function readAndroidXml(path) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/main/${path}`));
}

async function readApplication() {
  return (await readAndroidXml('AndroidManifest.xml')).manifest.application[0];
}

function getShortName(qualifiedName) {
  return qualifiedName?.split('.').at(-1);
}

/** Returns `[name, exported, permission]` for each component. */
async function listComponents() {
  const application = await readApplication();
  return ['activity', 'activity-alias', 'service', 'receiver', 'provider']
    .flatMap((tagName) => application[tagName] ?? [])
    .map(({ $ }) => [
      getShortName($['android:name']),
      $['android:exported'],
      getShortName($['android:permission']),
    ]);
}

async function listPermissions({ isBlocked }) {
  const { manifest } = await readAndroidXml('AndroidManifest.xml');
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => getShortName($['android:name']))
    .sort();
}

function listLinkedModules(platform) {
  const { modules } = JSON.parse(
    runExpoProgram('autolinking', ['resolve', '--json', '--platform', platform])
  );
  return modules.map(({ packageName }) => packageName);
}

beforeAll(() => {
  for (const path of PREBUILD_INPUTS) {
    fs.cpSync(join(APP_DIRECTORY, path), join(projectDirectory, path), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    join(APP_DIRECTORY, '../../node_modules'),
    join(projectDirectory, 'node_modules'),
    'junction'
  );
  runExpoProgram('cli', ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

test.each([undefined, '', 'http://gatepost.example'])(
  'the app config refuses the server URL %j',
  (EXPO_PUBLIC_SERVER_URL) => {
    expect(() =>
      runExpoProgram('cli', ['config'], { EXPO_PUBLIC_SERVER_URL })
    ).toThrow('EXPO_PUBLIC_SERVER_URL must be');
  }
);

describe('the iOS project', () => {
  test('compiles app-intents in the app target', () => {
    const { objects } =
      IOSConfig.XcodeUtils.getPbxproj(projectDirectory).hash.project;
    const target = Object.values(objects.PBXNativeTarget).find(
      ({ productType }) => productType?.includes('product-type.application')
    );

    const groupPaths = target.fileSystemSynchronizedGroups.map(
      ({ value }) => objects.PBXFileSystemSynchronizedRootGroup[value].path
    );
    expect(groupPaths).toEqual(['../app-intents']);
  });

  test('registers the Swift module', () => {
    const providerPath = 'ios/Pods-Gatepost/ExpoModulesProvider.swift';
    runExpoProgram('autolinking', [
      'generate-modules-provider',
      '--platform=apple',
      `--target=${providerPath}`,
      '--podfile-properties-file-path=ios/Podfile.properties.json',
    ]);

    expect(readProjectFile(providerPath)).toContain('GatepostVoiceModule.self');
  });

  test('has the app delegate through which an intent starts JavaScript', () => {
    expect(readProjectFile('ios/Gatepost/AppDelegate.swift')).toMatch(
      /class AppDelegate:.*ExpoReactNativeFactoryProvider/
    );
  });

  test('starts JavaScript in a launch for the background task', () => {
    expect(readProjectFile('ios/Gatepost/AppDelegate.swift')).toMatch(
      /reactNativeFactory = factory[^}]*ReactHostLauncher\.startHostUnlessSceneConnects\(\)[^}]*return super/
    );
    expect(readProjectFile('app-intents/ReactHostLauncher.swift')).toContain(
      'static func startHostUnlessSceneConnects()'
    );
  });

  test('declares the collected data in its privacy manifest', () => {
    const manifest = readProjectFile('ios/Gatepost/PrivacyInfo.xcprivacy');

    expect(
      manifest.match(/(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g)
    ).toEqual([
      'EmailAddress',
      'Name',
      'UserID',
      'DeviceID',
      'OtherUserContent',
      'ProductInteraction',
    ]);
    expect(manifest).toContain('CA92.1');
    expect(manifest).not.toMatch(/Tracking<\/key>\s*<true/);
  });

  test('has background modes only for Bluetooth and grant refresh', () => {
    const [modesXml] = readProjectFile('ios/Gatepost/Info.plist').match(
      /<key>UIBackgroundModes<.*?<\/array>/s
    );

    expect(modesXml.match(/(?<=<string>)[^<]+/g).sort()).toEqual([
      'bluetooth-central',
      'processing',
    ]);
  });

  test('asks for no tracking, location or microphone permission', () => {
    const usageNames = readProjectFile('ios/Gatepost/Info.plist').match(
      /(?<=<key>NS)\w+(?=UsageDescription)/g
    );

    // expo-dev-client adds LocalNetwork, to find the development server.
    expect(usageNames).toEqual([
      'BluetoothAlways',
      'Camera',
      'FaceID',
      'LocalNetwork',
    ]);
  });

  test('links expo-camera', () => {
    expect(listLinkedModules('apple')).toContain('expo-camera');
  });
});

describe('the Android project', () => {
  test('requests only the permissions that the app uses', async () => {
    expect(await listPermissions({ isBlocked: false })).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'FOREGROUND_SERVICE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('blocks the advertising id and unneeded library permissions', async () => {
    expect(await listPermissions({ isBlocked: true })).toEqual([
      'AD_ID',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('needs no location permission from Android 12', async () => {
    const { manifest } = await readAndroidXml('AndroidManifest.xml');

    expect(manifest['uses-permission-sdk-23']).toMatchObject([
      { $: { 'android:maxSdkVersion': '30' } },
      { $: { 'android:maxSdkVersion': '30' } },
    ]);
    expect(manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      }),
    });
  });

  test('links the voice module but not expo-camera, which includes ML Kit', () => {
    const moduleNames = listLinkedModules('android');

    expect(moduleNames).toContain('gatepost-voice');
    expect(moduleNames).not.toContain('expo-camera');
  });

  test("replaces Expo's app loader, which destroys the React host", async () => {
    const { $: metadata } = (await readApplication())['meta-data'].find(
      ({ $ }) => $['android:name'].includes('AppLoader')
    );
    const classPath = metadata['android:value'].replaceAll('.', '/');

    expect(metadata['tools:replace']).toBe('android:value');
    expect(
      readProjectFile(
        'node_modules/expo-modules-core/android/src/main/AndroidManifest.xml'
      )
    ).toContain(`android:name="${metadata['android:name']}"`);
    expect(
      readProjectFile(
        `modules/gatepost-voice/android/src/main/java/${classPath}.kt`
      )
    ).toMatch(/@DoNotStrip\nclass \w+\s+@DoNotStrip\s+constructor\(\)/);
  });

  test('keeps the catalog and its secret out of backups', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('exports no service without a system permission', async () => {
    expect(await listComponents()).toEqual([
      ['MainActivity', 'true', undefined],
      ['OpenGateActivity', 'true', undefined],
      ['VoiceTaskService', 'false', undefined],
      ['GateTileService', 'true', 'BIND_QUICK_SETTINGS_TILE'],
    ]);
  });

  test('drops the link of a restored launch before expo-linking reads it', () => {
    const source = readProjectFile(
      'android/app/src/main/java/com/gatepost/app/MainActivity.kt'
    );

    expect(source).toMatch(
      /fun onCreate\(savedInstanceState:[^}]*intent\.data = null[^}]*super\.onCreate/
    );
  });

  test.each([
    ['values', '#c73800'],
    ['values-night', '#ff5c0a'],
  ])('gives system controls the accent colour in %s', (directory, expected) => {
    const resourceDirectory = 'android/app/src/main/res';

    expect(
      readProjectFile(`${resourceDirectory}/${directory}/colors.xml`)
    ).toContain(`<color name="colorAccent">${expected}<`);
    expect(readProjectFile(`${resourceDirectory}/values/styles.xml`)).toContain(
      '<item name="colorAccent">@color/colorAccent<'
    );
  });

  test('routes no URL to OpenGateActivity', async () => {
    const [, openGateActivity] = (await readApplication()).activity;

    expect(Object.keys(openGateActivity)).toEqual(['$']);
  });

  test('runs the voice task in a short service', async () => {
    const [taskService] = (await readApplication()).service;

    expect(taskService.$['android:foregroundServiceType']).toBe('shortService');
  });

  test('declares the App Actions capability on the launcher activity', async () => {
    const [mainActivity] = (await readApplication()).activity;
    const { shortcuts } = await readAndroidXml('res/xml/shortcuts.xml');
    const [{ $: capability, intent }] = shortcuts.capability;

    expect(mainActivity['meta-data'].map(({ $ }) => Object.values($))).toEqual([
      ['android.app.shortcuts', '@xml/shortcuts'],
    ]);
    expect(capability['android:name']).toBe('actions.intent.OPEN_APP_FEATURE');
    expect(intent).toMatchObject([
      {
        $: { 'android:targetClass': 'com.gatepost.voice.OpenGateActivity' },
        parameter: [{ $: { 'android:key': 'feature' } }],
      },
    ]);
    expect(readProjectFile('android/app/build.gradle')).toContain(
      `applicationId '${intent[0].$['android:targetPackage']}'`
    );
  });
});

// This test changes the generated project, so it runs last.
test(
  'enabling the AppFunction on an existing project adds only its service',
  async () => {
    const previousComponents = await listComponents();
    fs.writeFileSync(
      join(projectDirectory, 'app.config.ts'),
      readProjectFile('app.config.ts').replace(
        'isAppFunctionEnabled: false',
        'isAppFunctionEnabled: true'
      )
    );

    runExpoProgram('cli', [
      'prebuild',
      '--no-install',
      '--no-clean',
      '--platform=android',
    ]);

    expect(await listComponents()).toEqual([
      ...previousComponents,
      ['GateAppFunctionService', 'true', 'BIND_APP_FUNCTION_SERVICE'],
    ]);
    expect(
      readProjectFile('android/gradle.properties').match(/^gatepost\..*/gm)
    ).toEqual(['gatepost.isAppFunctionEnabled=true']);
  },
  PREBUILD_TIMEOUT_MS
);
