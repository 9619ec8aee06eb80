import {
  encryptCommand,
  openDirectConnection,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import { SILENT_LOGGER } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import {
  createClaimedFixture,
  createOpenCommand,
} from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  BLUETOOTH_IDLE_TIMEOUT_MS,
  MAX_MESSAGE_BYTES,
  splitMessage,
  UNDECRYPTABLE_RESPONSE,
} from '@gatepost/protocol';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import * as fc from 'fast-check';
import { MAX_BLUETOOTH_CONNECTIONS } from './gatt-server.ts';

let fixture, controller, logger;

beforeEach(() => {
  logger = { ...SILENT_LOGGER, error: jest.fn() };
  fixture = createClaimedFixture({ logger });
  controller = fixture.controller;
  controller.injectStorageFault = jest.fn(() => null);
});

function prepareOpen(connection) {
  return encryptCommand(
    controller.registration.encryptionPublicKey,
    connection.readChallenge(),
    createOpenCommand(),
    fixture.owner
  );
}

/** Nothing was pulsed, stored or thrown, and `connection` can still open. */
function expectNoEffect(connection) {
  expect(controller.pulses).toHaveLength(0);
  expect(controller.injectStorageFault).not.toHaveBeenCalled();
  expect(logger.error).not.toHaveBeenCalled();
  expect(connection.sendRequest(prepareOpen(connection)).type).toBe('opened');
}

test.each([23, 24, 185, 247, 515, 517])('opens at MTU %d', (mtu) => {
  const connection = openDirectConnection(controller, mtu);

  expect(connection.sendRequest(prepareOpen(connection)).type).toBe('opened');
  expect(controller.pulses).toHaveLength(1);
});

describe('nonces', () => {
  test('a replayed request gets no second pulse and no authenticated response', async () => {
    const connection = openDirectConnection(controller);
    const request = prepareOpen(connection);
    connection.sendRequest(request);
    await fixture.clock.advanceTime(4000);

    expect(connection.sendRequest(request)).toBeNull();
    connection.readChallenge();
    expect(connection.sendRequest(request)).toBeNull();
    expect(controller.pulses).toHaveLength(1);
  });

  test('a nonce belongs to one connection', () => {
    const request = prepareOpen(openDirectConnection(controller));
    const otherConnection = openDirectConnection(controller);
    otherConnection.readChallenge();

    expect(otherConnection.sendRequest(request)).toBeNull();
    expectNoEffect(otherConnection);
  });

  test.each([
    ['a new challenge', (connection) => connection.readChallenge()],
    [
      'an undecryptable request',
      (connection) => connection.writeMessage(Uint8Array.of(1)),
    ],
  ])('%s discards the nonce', (_name, discardNonce) => {
    const connection = openDirectConnection(controller);
    const request = prepareOpen(connection);
    discardNonce(connection);

    expect(connection.sendRequest(request)).toBeNull();
    expectNoEffect(connection);
  });
});

describe('malformed input', () => {
  function prepareFragment(connection) {
    const fragments = splitMessage(prepareOpen(connection).message, 517);
    expect(fragments).toHaveLength(1);
    return fragments[0];
  }

  test('each flipped bit of a request, its fragment header included', () => {
    const connection = openDirectConnection(controller);
    const bitCount = prepareFragment(connection).length * 8;

    for (let bitIndex = 0; bitIndex < bitCount; bitIndex++) {
      const fragment = prepareFragment(connection);
      fragment[bitIndex >> 3] ^= 1 << (bitIndex & 7);
      connection.writeFragment(fragment);
    }

    expectNoEffect(connection);
  });

  test('a fragment truncated to each length', () => {
    const connection = openDirectConnection(controller);
    const fullLength = prepareFragment(connection).length;

    for (let length = 0; length < fullLength; length++) {
      connection.writeFragment(prepareFragment(connection).subarray(0, length));
      expect(connection.readResponse()).toEqual(UNDECRYPTABLE_RESPONSE);
    }

    expectNoEffect(connection);
  });

  test.each([
    ['missing first', (fragments) => fragments.slice(1)],
    ['missing middle', (fragments) => fragments.toSpliced(3, 1)],
    ['missing last', (fragments) => fragments.slice(0, -1)],
    ['repeated', (fragments) => fragments.toSpliced(3, 0, fragments[3])],
    ['reversed', (fragments) => fragments.toReversed()],
    [
      'oversized',
      (fragments) =>
        fragments.with(3, Uint8Array.of(3, ...new Uint8Array(600))),
    ],
  ])('a %s fragment', (_name, corruptFragments) => {
    const connection = openDirectConnection(controller, 23);
    const fragments = splitMessage(prepareOpen(connection).message, 23);

    corruptFragments(fragments).forEach(connection.writeFragment);

    expectNoEffect(connection);
  });

  test('a message is refused as soon as it exceeds the size limit', () => {
    const connection = openDirectConnection(controller);
    const chunk = new Uint8Array(511);

    for (let index = 0; index * chunk.length <= MAX_MESSAGE_BYTES; index++) {
      expect(connection.readResponse()).toBeNull();
      connection.writeFragment(
        Uint8Array.of(index === 0 ? 0x80 : index & 0x3f, ...chunk)
      );
    }

    expect(connection.readResponse()).toEqual(UNDECRYPTABLE_RESPONSE);
    expectNoEffect(connection);
  });

  test('arbitrary fragments', async () => {
    const connection = openDirectConnection(controller);
    const headers = fc.oneof(
      fc.constantFrom(0x80, 0xc0, 0x01, 0x41, 0x42),
      fc.nat(255)
    );
    const fragments = fc.array(
      fc.tuple(headers, fc.uint8Array({ maxLength: 600, size: 'max' }))
    );

    await fc.assert(
      fc.property(fragments, (items) => {
        connection.readChallenge();
        for (const [header, body] of items) {
          connection.writeFragment(Uint8Array.of(header, 1, ...body));
        }
        return connection.isOpen();
      }),
      { seed: 1, numRuns: 200 }
    );

    expectNoEffect(connection);
  });
});

describe('connections', () => {
  test('an idle connection is dropped after 10 s, although it polls for a response', async () => {
    const connection = openDirectConnection(controller);
    await fixture.clock.advanceTime(BLUETOOTH_IDLE_TIMEOUT_MS - 1);
    connection.readResponse();
    expect(connection.isOpen()).toBe(true);

    await fixture.clock.advanceTime(1);

    expect(connection.isOpen()).toBe(false);
  });

  test('at capacity, a new phone replaces the one that has been idle longest', () => {
    const connections = Array.from({ length: MAX_BLUETOOTH_CONNECTIONS }, () =>
      openDirectConnection(controller)
    );
    connections[0].readChallenge();

    expect(fixture.sendOpen(fixture.owner).type).toBe('opened');
    expect(connections.map(({ isOpen }) => isOpen())).toEqual([
      true,
      false,
      true,
      true,
    ]);
  });
});
