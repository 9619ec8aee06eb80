import { createClaimedFixture } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { expect, jest, test } from '@jest/globals';
import { readIdentity } from './identity.ts';
import {
  READ_RETRY_INTERVAL_MS,
  waitUntilStateIsReadable,
} from './wait-until-readable.ts';

/** Both copies of `name` fail to read until they are replaced. */
async function startWithReadErrors(name) {
  const fixture = createClaimedFixture();
  const { clock, controller, storage } = fixture;
  controller.cutPower();
  const unreadableNames = new Set([name, `${name}.copy`]);
  const buttonListeners = new Set();
  const handleReadable = jest.fn();
  void waitUntilStateIsReadable({
    clock,
    logger: { error: jest.fn() },
    resetButton: {
      subscribeToLongPress(listener) {
        buttonListeners.add(listener);
        return () => buttonListeners.delete(listener);
      },
    },
    storage: {
      readFile(fileName) {
        if (unreadableNames.has(fileName)) throw new Error('EIO');
        return storage.readFile(fileName);
      },
      replaceFile(fileName, content) {
        unreadableNames.delete(fileName);
        storage.replaceFile(fileName, content);
      },
    },
  }).then(handleReadable);
  await clock.advanceTime(10 * READ_RETRY_INTERVAL_MS);
  expect(handleReadable).not.toHaveBeenCalled();

  async function completeStart() {
    await clock.advanceTime(READ_RETRY_INTERVAL_MS);
    expect(handleReadable).toHaveBeenCalled();
    expect(buttonListeners.size).toBe(0);
    controller.restorePower();
  }
  return { ...fixture, unreadableNames, buttonListeners, completeStart };
}

test.each(['identity', 'claim'])(
  'transient read errors on both copies of %s delay the start and lose no state',
  async (name) => {
    const fixture = await startWithReadErrors(name);

    fixture.unreadableNames.clear();
    await fixture.completeStart();

    expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
  }
);

test.each([
  ['identity', false],
  ['claim', true],
])(
  'a long press resets the controller during permanent read errors on %s',
  async (name, areKeysKept) => {
    const { controller, storage, buttonListeners, completeStart } =
      await startWithReadErrors(name);
    const { claimEpoch } = controller.getSnapshot();

    for (const listener of buttonListeners) listener();
    await completeStart();

    expect(controller.getSnapshot().claim).toBeNull();
    expect(controller.getSnapshot().claimEpoch).toBeGreaterThan(claimEpoch);
    const { registration } = readIdentity({
      controllerId: controller.controllerId,
      storage,
      primitives: nodePrimitives,
    });
    expect(
      Buffer.from(registration.publicKey).equals(
        controller.registration.publicKey
      )
    ).toBe(areKeysKept);
  }
);
