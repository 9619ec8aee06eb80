import { SHARE_LINK_PATH } from '@gatepost/api-schema';
import { THEMES } from '@gatepost/ui/tokens';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.gatepost.app';
const FACE_ID_PERMISSION =
  "A gate's owner can ask you to confirm it's you before the gate opens.";

/** What the server stores about a user; docs/building.md gives the fields. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'OtherUserContent',
  'ProductInteraction',
];

// Xcode and Gradle evaluate this file again, so a default would reach a release.
function readServerUrl(): URL {
  const value = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const url = URL.parse(value);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be the server's PUBLIC_URL, an https origin; received "${value}". Set it in apps/mobile/.env`
    );
  }
  return url;
}

const serverUrl = readServerUrl();
const { light, dark } = THEMES;

const config: ExpoConfig = {
  name: 'Gatepost',
  slug: 'gatepost',
  scheme: 'gatepost',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: light.colors.accent,
  extra: { serverUrl: serverUrl.origin },
  updates: { enabled: false },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    associatedDomains: [`applinks:${serverUrl.host}`],
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          'NSPrivacyCollectedDataTypePurposeAppFunctionality',
        ],
      })),
      // app-intents/GateCatalog.swift stores data that only this app reads.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.colors.logoBackground,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        // A messenger can encode the "#", and Android matches the decoded path.
        data: [
          { path: SHARE_LINK_PATH },
          { pathPrefix: `${SHARE_LINK_PATH}#` },
        ].map((match) => ({
          scheme: 'https',
          host: serverUrl.hostname,
          ...match,
        })),
      },
    ],
    blockedPermissions: [
      'com.google.android.gms.permission.AD_ID',
      'android.permission.CAMERA',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission:
          'Gatepost uses the camera to scan the QR code of a shared gate.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: light.colors.background,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: dark.colors.background,
        },
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Gatepost uses Bluetooth to set up your gates and to open them with no signal.',
      },
    ],
    [
      './plugins/with-accent-color.ts',
      { light: light.colors.accentText, dark: dark.colors.accentText },
    ],
    './plugins/with-background-launch.ts',
    './plugins/with-launch-link-guard.ts',
    ['./plugins/with-voice-assistant.ts', { isAppFunctionEnabled: false }],
  ],
};

export default config;
