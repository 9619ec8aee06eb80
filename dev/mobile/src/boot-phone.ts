import { createFakePushChannel } from '@gatepost/dev-stand-ins/phone/client/fake-push-channel';
import { createFakeBackgroundTask } from '@gatepost/dev-stand-ins/phone/devices/fake-background-task';
import {
  createFakeDevice,
  type DeviceSettings,
} from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import { createShiftedClock } from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import { createFakeVoiceAssistant } from '@gatepost/dev-stand-ins/phone/voice/fake-voice-assistant';
import { systemClock } from '@gatepost/protocol/system-clock';

import { createAppProcess } from './app-process.ts';
import { createFakeAdapters } from './create-fake-adapters.ts';
import type {
  BootState,
  HostFunctions,
  PageFunctions,
} from './rpc/phone-contract.ts';
import type { Remote } from './rpc/socket-rpc.ts';

function findChanges(
  current: DeviceSettings,
  previous: DeviceSettings
): Partial<DeviceSettings> {
  return Object.fromEntries(
    Object.entries(current).filter(
      ([name, value]) => value !== previous[name as keyof DeviceSettings]
    )
  );
}

/** Plays the operating system. No app code runs until something starts it. */
export function bootPhone(
  bootState: BootState,
  host: Remote<HostFunctions>
): PageFunctions {
  const { platform, deviceName } = bootState;
  let { clockShift, voiceStorage } = bootState;
  let isApplyingHostSettings = false;

  const clock = createShiftedClock(systemClock, () => clockShift);
  const backgroundTask = createFakeBackgroundTask();
  const pushChannel = createFakePushChannel();
  const device = createFakeDevice({
    platform,
    settings: bootState.settings,
    onEvent: (event) => void host.reportEvent(event),
  });
  device.settings.subscribe((current, previous) => {
    if (!isApplyingHostSettings)
      void host.reportSettings(findChanges(current, previous));
  });

  const app = createAppProcess({
    device,
    createAdapters: () => ({
      ...createFakeAdapters({
        device,
        deviceName,
        clock,
        host,
        assistant,
        backgroundTask,
      }),
      ...(bootState.hasFakePush && { pushChannel }),
    }),
    onStatusChange: (status) => void host.reportAppStatus(status),
  });

  const assistant = createFakeVoiceAssistant({
    platform,
    clock,
    isLocked: () => device.settings.getState().isLocked,
    readStorage: () => voiceStorage,
    writeStorage(storage) {
      voiceStorage = storage;
      void host.writeVoiceStorage(storage);
    },
    startJavaScript: app.startHeadless,
    bringToForeground: () => void app.launchApp(),
    openSystemSettings: () =>
      device.recordEvent({ type: 'settings_opened', page: 'shortcuts' }),
  });

  if (bootState.shouldLaunchApp) void app.launchApp();

  return {
    ...assistant,
    launchApp: app.launchApp,
    openLink: app.openLink,
    sendInput: device.sendInput,
    emitPushMessage: (message) => pushChannel.emitMessage(message),
    applySettings(changes) {
      isApplyingHostSettings = true;
      device.settings.setState(changes);
      isApplyingHostSettings = false;
    },
    applyClockShift(shift) {
      clockShift = shift;
    },
    runBackgroundTask() {
      app.startHeadless();
      return backgroundTask.runRegisteredTasks();
    },
    async getClientState() {
      const { client } = app.startHeadless();
      await client.waitUntilLoaded();
      return client.store.getState();
    },
  };
}
