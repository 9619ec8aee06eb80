import type { FakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { Adapters } from '@gatepost/mobile/ports/app-adapters';
import type { AppRuntime } from '@gatepost/mobile/runtime/app-runtime';
import { startApp } from '@gatepost/mobile/start-app';
import { registerRootComponent } from 'expo';

import type { AppStatus } from './rpc/phone-contract.ts';

interface AppProcessOptions {
  device: FakeDevice;
  createAdapters: () => Adapters;
  onStatusChange: (status: AppStatus) => void;
}

/** The ways in which the operating system starts the app. Each is idempotent. */
export interface AppProcess {
  startHeadless: () => AppRuntime;
  launchApp: () => Promise<void>;
  openLink: (url: string) => Promise<void>;
}

export function createAppProcess(options: AppProcessOptions): AppProcess {
  const { device } = options;
  let runtime: AppRuntime | undefined;
  let mounted: Promise<void> | undefined;

  function startHeadless(): AppRuntime {
    if (!runtime) {
      runtime = startApp(options.createAdapters());
      options.onStatusChange('headless');
    }
    return runtime;
  }

  async function mountRoot(): Promise<void> {
    const { adapters } = startHeadless();
    const { createAppRoot } = await import('@gatepost/mobile/app-root');
    registerRootComponent(createAppRoot(adapters));
    options.onStatusChange('mounted');
  }

  function launchApp(): Promise<void> {
    device.settings.setState({ isAppInForeground: true });
    return (mounted ??= mountRoot());
  }

  return {
    startHeadless,
    launchApp,
    openLink(url) {
      const launched = launchApp();
      device.sendInput({ type: 'link', url });
      return launched;
    },
  };
}
