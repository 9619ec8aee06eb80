import type { SessionContext } from '../session/session-context.ts';

/** Keeps the device registered while the app is in the foreground and online. */
export function startPushSubscription(
  context: Pick<
    SessionContext,
    | 'addCleanup'
    | 'applyPushMessage'
    | 'appState'
    | 'getState'
    | 'isActive'
    | 'pushChannel'
    | 'setState'
    | 'subscribeToState'
  >
): void {
  const { appState, pushChannel, setState } = context;
  let unregisterDevice: (() => void) | undefined;

  function updateRegistration(): void {
    const { session, isOnline } = context.getState();
    const isNeeded =
      context.isActive() && isOnline && appState.isInForeground();
    if (isNeeded && session.status === 'signed_in') {
      unregisterDevice ??= pushChannel.register(session.deviceId);
    } else {
      unregisterDevice?.();
      unregisterDevice = undefined;
      setState({ isPushConnected: false });
    }
  }

  context.addCleanup(
    pushChannel.onMessage((message) => {
      setState({ isPushConnected: message.type !== 'interrupted' });
      context.applyPushMessage(message);
    })
  );
  context.addCleanup(appState.subscribeToForeground(updateRegistration));
  context.addCleanup(updateRegistration);
  context.subscribeToState((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) updateRegistration();
  });
  updateRegistration();
}
