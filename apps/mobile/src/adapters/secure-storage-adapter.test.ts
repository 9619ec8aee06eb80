import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { createFakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import {
  createFakeSecureStore,
  invalidateSecureItems,
} from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { expect, test } from '@jest/globals';
import { createSecureStorageAdapter } from './secure-storage-adapter.ts';

async function createStorageWithItem(platform) {
  const device = createFakeDevice({ platform });
  const clock = createVirtualClock(0);
  const items = new Map();
  const storage = createSecureStorageAdapter(
    createFakeSecureStore(device, items),
    clock
  );
  await storage.writeItem('key', 'value');
  return { clock, device, items, storage };
}

test('reads an item on a locked iPhone', async () => {
  const { device, storage } = await createStorageWithItem('ios');
  device.settings.setState({ isLocked: true });
  expect(await storage.readItem('key')).toEqual({
    status: 'found',
    value: 'value',
  });
});

test('reports locked, not missing, before the first unlock', async () => {
  const { device, storage } = await createStorageWithItem('ios');
  device.settings.setState({ isLocked: true, isBeforeFirstUnlock: true });
  expect(await storage.readItem('key')).toEqual({ status: 'locked' });
});

test.each(['ios', 'android'])(
  'after a restore, %s reports missing',
  async (platform) => {
    const { items, storage } = await createStorageWithItem(platform);
    invalidateSecureItems(items);
    expect(await storage.readItem('key')).toEqual({ status: 'missing' });
  }
);

test.each([
  [2, 'found'],
  [3, 'locked'],
])(
  'after %i Keystore errors, reports %s and keeps the item',
  async (keystoreFailureCount, status) => {
    const { clock, device, storage } = await createStorageWithItem('android');
    device.settings.setState({ keystoreFailureCount });

    const result = storage.readItem('key');
    await clock.advanceTime(1000);

    expect(await result).toMatchObject({ status });
    expect(await storage.readItem('key')).toMatchObject({ value: 'value' });
  }
);
