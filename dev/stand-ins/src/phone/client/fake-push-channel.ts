import type { PushChannel, PushChannelMessage } from '@gatepost/client';

export interface FakePushChannel extends PushChannel {
  /** Delivers `message`, or drops it while no device is registered. */
  emitMessage(message: PushChannelMessage): void;
  getRegisteredDeviceId(): string | null;
}

export function createFakePushChannel(): FakePushChannel {
  const handlers = new Set<(message: PushChannelMessage) => void>();
  let registeredDeviceId: string | null = null;

  return {
    register(deviceId) {
      registeredDeviceId = deviceId;
      return () => {
        registeredDeviceId = null;
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emitMessage(message) {
      if (registeredDeviceId === null) return;
      for (const handleMessage of [...handlers]) handleMessage(message);
    },
    getRegisteredDeviceId: () => registeredDeviceId,
  };
}
