import { expect, test } from '@jest/globals';
import { createAppStateAdapter } from './app-state-adapter.ts';

test('a Face ID prompt deactivates the app without leaving the foreground', () => {
  const listeners = [];
  const appState = createAppStateAdapter({
    currentState: 'active',
    addEventListener: (_type, listener) => listeners.push(listener),
  });
  const activeValues = [];
  const foregroundValues = [];
  appState.subscribeToActive((value) => activeValues.push(value));
  appState.subscribeToForeground((value) => foregroundValues.push(value));

  for (const status of ['inactive', 'active', 'inactive', 'background']) {
    for (const listener of listeners) listener(status);
  }

  expect(activeValues).toEqual([false, true, false]);
  expect(foregroundValues).toEqual([false]);
});
