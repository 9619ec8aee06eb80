import { systemClock } from '@gatepost/protocol/system-clock';
import * as dateTimePicker from '@react-native-community/datetimepicker';
import netInfo from '@react-native-community/netinfo';
import { requireNativeModule } from 'expo';
import * as backgroundTask from 'expo-background-task';
import * as clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { modelName } from 'expo-device';
import { File, Paths } from 'expo-file-system';
import * as haptics from 'expo-haptics';
import * as linking from 'expo-linking';
import * as localAuthentication from 'expo-local-authentication';
import * as secureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as sqlite from 'expo-sqlite';
import keyValueStore from 'expo-sqlite/kv-store';
import * as taskManager from 'expo-task-manager';
import {
  AppRegistry,
  AppState,
  PermissionsAndroid,
  Platform,
  Share,
} from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { z } from 'zod';
import { i18n } from '../i18n/i18n.ts';
import type { Adapters } from '../ports/app-adapters.ts';
import { VOICE_MODULE_NAME, type VoiceModule } from '../ports/voice-module.ts';
import { createBluetoothAdapter } from './bluetooth/create-bluetooth-adapter.ts';
import { createAdapters } from './create-adapters.ts';
import type { CameraLibrary } from './qr-scanner-adapter.ts';

const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ serverUrl: z.string() }),
});

// On Android, expo-camera depends on ML Kit, which reports usage to Google, so
// package.json excludes it from autolinking and evaluating it would throw.
const camera =
  Platform.OS === 'android'
    ? null
    : // eslint-disable-next-line @typescript-eslint/no-require-imports
      (require('expo-camera') as CameraLibrary);

export function createProductionAdapters(): Adapters {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return createAdapters({
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    serverUrl: extra.serverUrl,
    appVersion: version,
    deviceName: modelName ?? i18n.t('unknownPhone'),
    clock: systemClock,
    bluetooth: createBluetoothAdapter(
      {
        createManager: () => new BleManager(),
        androidPermissions: PermissionsAndroid,
        androidApiLevel: Platform.OS === 'android' ? Platform.Version : null,
        keyValueStore,
      },
      systemClock
    ),
    voiceModule: requireNativeModule<VoiceModule>(VOICE_MODULE_NAME),
    headlessTaskRegistry: AppRegistry,
    libraries: {
      appState: AppState,
      backgroundTask,
      camera,
      clipboard,
      crypto: { getRandomValues },
      dateTimePicker,
      haptics,
      linking,
      localAuthentication,
      netInfo,
      secureStore,
      share: {
        share: (content) => Share.share(content),
        shareAsync,
        File,
        Paths,
      },
      sqlite,
      taskManager,
    },
  });
}
