import type { ClientDependencies } from '../ports/client-dependencies.ts';
import type { SignOutCause } from '../state/stored-state.ts';
import type { StateContainer } from '../state/state-container.ts';
import type { SendRequest } from '../ports/api-client.ts';
import { ApiError } from './api-error.ts';
import type { ServerClock } from './server-clock.ts';

function createUnsentError(message: string): ApiError {
  return new ApiError({
    kind: 'unreachable',
    message,
    isOutcomeUnknown: false,
  });
}

/** @throws An `unreachable` `ApiError` if the phone has no network. */
export function assertOnline(state: Pick<StateContainer, 'getState'>): void {
  if (!state.getState().isOnline) {
    throw createUnsentError('isOnline must be true to send a request');
  }
}

function readServerTimeMs(output: unknown): number | undefined {
  const serverTime = (output as { serverTime?: string } | undefined)
    ?.serverTime;
  return serverTime === undefined ? undefined : Date.parse(serverTime);
}

/** Wraps `api` to record the server's time, reachability and session state. */
export function createSessionRequestSender(
  options: Pick<ClientDependencies, 'api' | 'clock'> & {
    state: Pick<StateContainer, 'getState' | 'setState'>;
    serverClock: ServerClock;
    isActive: () => boolean;
    onSessionEnded: (cause: SignOutCause) => Promise<void>;
  }
): SendRequest {
  const { api, clock, state, serverClock, isActive, onSessionEnded } = options;

  return async (name, input, requestOptions) => {
    assertOnline(state);
    if (!isActive()) {
      // `api` may already hold the next account's token.
      throw createUnsentError(`${name} was called after its session stopped`);
    }
    const sentAtMs = clock.getMonotonicMs();
    function recordServerTime(serverTimeMs: number | undefined): void {
      if (serverTimeMs === undefined) return;
      serverClock.recordSample(serverTimeMs, clock.getMonotonicMs() - sentAtMs);
    }

    try {
      const output = await api.sendRequest(name, input, requestOptions);
      recordServerTime(readServerTimeMs(output));
      state.setState({ isServerReachable: true });
      return output;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      recordServerTime(error.serverTimeMs);
      const { kind, code } = error;
      state.setState({
        isServerReachable: kind === 'refused' && code !== 'service_unavailable',
      });
      const isSessionEnded =
        code === 'session_ended' || code === 'account_deleted';
      if (isSessionEnded && isActive()) await onSessionEnded(code);
      throw error;
    }
  };
}
