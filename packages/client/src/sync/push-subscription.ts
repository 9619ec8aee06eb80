import type { PushChannelMessage } from '../ports/client-dependencies.ts';
import type { SessionContext } from '../session/session-context.ts';
import type { Synchronizer } from './synchronizer.ts';

function handleMessage(
  context: SessionContext,
  synchronizer: Synchronizer,
  message: PushChannelMessage
): void {
  switch (message.type) {
    case 'ready':
      void synchronizer.uploadOutbox();
      break;
    case 'gate_presence': {
      const { gateId, online } = message;
      const gates = context
        .getState()
        .gates.map((gate) => (gate.id === gateId ? { ...gate, online } : gate));
      void context.saveState({ gates });
      break;
    }
    case 'account_changed':
      void synchronizer.synchronizeAccount();
      return;
    case 'events_changed':
      return;
  }
  void synchronizer.synchronizeGates();
}

/** Keeps the device registered while the app is in the foreground and online. */
export function startPushSubscription(
  context: SessionContext,
  synchronizer: Synchronizer
): void {
  const { appState, pushChannel } = context;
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
    }
  }

  context.addCleanup(
    pushChannel.onMessage((message) =>
      handleMessage(context, synchronizer, message)
    )
  );
  context.addCleanup(appState.subscribeToForeground(updateRegistration));
  context.addCleanup(updateRegistration);
  context.subscribeToState((state, previousState) => {
    if (state.isOnline !== previousState.isOnline) updateRegistration();
  });
  updateRegistration();
}
