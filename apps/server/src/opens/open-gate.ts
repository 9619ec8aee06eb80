import type { OpenResponse } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  INTERNET_OPEN_TIMEOUT_MS,
  verifyInternetRequest,
  type InternetRequest,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest } from '../http/route-handler.ts';
import type { ServerContext } from '../core/server-context.ts';
import { authorizeOpen, isGateKnownToUser } from './authorize-open.ts';
import type { CommandRelay } from './command-relay.ts';
import {
  answerRefusal,
  answerTimeout,
  checkDeadline,
} from './open-refusals.ts';
import { createOpenStateLoader } from './open-state.ts';
import { waitForOutcome } from './wait-for-outcome.ts';

/**
 * Returns the handler of `POST /gates/:id/open`. It checks authentication, a
 * repeated `requestId`, the deadline, access and the rate limit, in that order.
 *
 * A successful open needs one SQL read and no write: the controller logs it
 * durably before the pulse, and that log entry becomes the event.
 */
export function createOpenHandler(
  context: ServerContext,
  relay: CommandRelay
): (request: HandlerRequest<'openGate'>) => Promise<OpenResponse> {
  const loadOpenState = createOpenStateLoader(context.database);

  return async ({ params: { id: gateId }, body, sessionTokenHash }) => {
    const { signature, expiresAt, ...parameters } = body;
    const expiresAtMs = Date.parse(expiresAt);
    const request: InternetRequest = { ...parameters, gateId, expiresAtMs };
    const stateKey = { sessionTokenHash, gateId, requestId: body.requestId };

    const state = await loadOpenState(stateKey);
    if (!state) throw createApiError('session_ended');
    const isSigned = verifyInternetRequest(
      request,
      decodeBase64Url(signature),
      nodePrimitives.createVerifier(state.device.publicKey)
    );
    if (!isSigned) throw createApiError('invalid_signature');
    if (!isGateKnownToUser(state)) throw createApiError('forbidden');
    if (state.isOpened) return { result: 'opened' };

    const timeMs = context.clock.getTimeMs();
    checkDeadline(expiresAtMs, timeMs);
    const { command, denialReason } = authorizeOpen(state, request, timeMs);
    const attempt = { command, timeMs };
    if (denialReason) return answerRefusal(context, attempt, denialReason);

    const outcome = await waitForOutcome(
      context,
      relay.relayCommand(command, state.controller),
      expiresAtMs,
      async () => (await loadOpenState(stateKey))?.isOpened ?? false
    );
    switch (outcome.type) {
      case 'opened':
      case 'reported_opened':
        return { result: 'opened' };
      case 'refused':
        return answerRefusal(context, attempt, outcome.reason);
      case 'unanswered':
        return answerTimeout(context, attempt, { mayHaveOpened: true });
      case 'not_sent': {
        relay.releaseCommand(command);
        // An HTTP stack can resend silently, so an earlier delivery may have
        // reached a controller that was online since the request was signed.
        const { instanceId, lastSeenAt } = state.controller;
        const mayHaveOpened =
          instanceId !== null ||
          Number(lastSeenAt) > expiresAtMs - INTERNET_OPEN_TIMEOUT_MS;
        return answerTimeout(context, attempt, { mayHaveOpened });
      }
    }
  };
}
