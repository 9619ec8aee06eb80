import { createFakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import {
  createFakeSecureStore,
  invalidateSecureItems,
} from '@gatepost/dev-stand-ins/phone/devices/fake-secure-store';
import { expect, test } from '@jest/globals';
import { createSecureStorageAdapter } from './secure-storage-adapter.ts';

async function createStorageWithItem(platform) {
  const device = createFakeDevice({ platform });
  const items = new Map();
  const storage = createSecureStorageAdapter(
    createFakeSecureStore(device, items)
  );
  await storage.writeItem('key', 'value');
  return { device, items, storage };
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

test.each([
  ['ios', 'missing'],
  ['android', 'unreadable'],
])('after a restore, %s reports %s', async (platform, status) => {
  const { items, storage } = await createStorageWithItem(platform);
  invalidateSecureItems(items);
  expect(await storage.readItem('key')).toEqual({ status });
});
