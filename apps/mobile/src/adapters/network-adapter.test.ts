import { expect, jest, test } from '@jest/globals';
import { createNetworkAdapter } from './network-adapter.ts';

function createFixture(state) {
  const library = {
    configure: jest.fn(),
    fetch: async () => state,
    addEventListener: (listener) => listener(state),
  };
  const adapter = createNetworkAdapter(library, 'https://gatepost.example');
  return { library, adapter };
}

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('maps %j to isOnline %s', async (state, expected) => {
  const { adapter } = createFixture(state);
  const listener = jest.fn();

  adapter.subscribeToOnline(listener);

  expect(await adapter.checkOnline()).toBe(expected);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('disables the reachability probe', () => {
  const [[configuration]] = createFixture().library.configure.mock.calls;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});
