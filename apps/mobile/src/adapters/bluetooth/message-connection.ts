import type { BluetoothConnection } from '@gatepost/client';
import {
  CHARACTERISTIC_UUIDS,
  createReassembler,
  splitMessage,
  TimeoutError,
  waitForDelay,
  type Clock,
} from '@gatepost/protocol';
import type { GattLink } from './gatt-link.ts';

const POLL_INTERVAL_MS = 30;
const POLL_TIMEOUT_MS = 3000;
/**
 * The library does not wait for the iOS transmit queue, which drops writes
 * without response when it is full. A write with response drains the queue.
 */
const FRAGMENTS_PER_CONFIRMATION = 20;

/** Exchanges whole messages over a link whose values hold one fragment each. */
export function createMessageConnection(
  link: GattLink,
  clock: Clock
): BluetoothConnection {
  async function failConnection(error: Error): Promise<never> {
    await link.disconnect();
    throw error;
  }

  async function readFragment(characteristicUuid: string): Promise<Uint8Array> {
    const deadlineMs = clock.getMonotonicMs() + POLL_TIMEOUT_MS;
    do {
      const fragment = await link.readValue(characteristicUuid);
      if (fragment.length > 0) return fragment;
      await waitForDelay(clock, POLL_INTERVAL_MS);
    } while (clock.getMonotonicMs() < deadlineMs);
    return failConnection(
      new TimeoutError(
        `${characteristicUuid} stayed empty for ${POLL_TIMEOUT_MS} ms`
      )
    );
  }

  async function readMessage(characteristicUuid: string): Promise<Uint8Array> {
    const reassembler = createReassembler();
    for (;;) {
      const result = reassembler.addFragment(
        await readFragment(characteristicUuid)
      );
      if (result.status === 'complete') return result.message;
      if (result.status === 'invalid') {
        return failConnection(
          new Error(
            `${characteristicUuid} sent an invalid fragment: ${result.reason}`
          )
        );
      }
    }
  }

  return {
    readChallenge: () => readMessage(CHARACTERISTIC_UUIDS.challenge),
    readResponse: () => readMessage(CHARACTERISTIC_UUIDS.response),
    async writeRequest(message) {
      const fragments = splitMessage(message, link.mtu);
      for (const [index, fragment] of fragments.entries()) {
        const writtenCount = index + 1;
        await link.writeValue(CHARACTERISTIC_UUIDS.request, fragment, {
          withResponse:
            writtenCount === fragments.length ||
            writtenCount % FRAGMENTS_PER_CONFIRMATION === 0,
        });
      }
    },
    isConnected: link.isConnected,
    disconnect: link.disconnect,
  };
}
