import type { OpenResponse } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  encodePayload,
  INTERNET_REQUEST_FORMAT,
  isOpenRateLimited,
  type InternetRequest,
} from '@gatepost/protocol';
import { verifySignatureInThreadPool } from '@gatepost/protocol/node-primitives';
import { createApiError } from '../http/errors.ts';
import type { HandlerRequest } from '../http/route-handler.ts';
import type { ServerContext } from '../server-context.ts';
import { authorizeOpen, isGateKnownToUser } from './authorize-open.ts';
import type { CommandRelay } from './command-relay.ts';
import { createOpenRateLimiter } from './open-rate-limiter.ts';
import {
  answerRefusal,
  answerTimeout,
  checkDeadline,
  createRateLimitError,
} from './open-refusals.ts';
import { createOpenStateLoader } from './open-state.ts';
import { waitForOutcome } from './wait-for-outcome.ts';

/**
 * Returns the handler of `POST /gates/:id/open`. It checks authentication, a
 * repeated `requestId`, the deadline, access and the rate limit, in that order.
 *
 * A successful open waits for no durable commit here: the controller logs it
 * durably before the pulse, and that log entry becomes the event.
 */
export function createOpenHandler(
  context: ServerContext,
  relay: CommandRelay
): (request: HandlerRequest<'openGate'>) => Promise<OpenResponse> {
  const loadOpenState = createOpenStateLoader(context.database);
  const rateLimiter = createOpenRateLimiter(context);

  return async ({ params: { id: gateId }, body, sessionTokenHash }) => {
    const { signature, expiresAt, ...parameters } = body;
    const expiresAtMs = Date.parse(expiresAt);
    const request: InternetRequest = { ...parameters, gateId, expiresAtMs };
    const stateKey = { sessionTokenHash, gateId, requestId: body.requestId };

    const state = await loadOpenState(stateKey);
    if (!state) throw createApiError('session_ended');
    const isSigned = await verifySignatureInThreadPool(
      state.device.publicKey,
      encodePayload(INTERNET_REQUEST_FORMAT, request),
      decodeBase64Url(signature)
    );
    if (!isSigned) throw createApiError('invalid_signature');
    if (!isGateKnownToUser(state)) throw createApiError('forbidden');
    if (state.isOpened) return { result: 'opened' };

    const timeMs = context.clock.getTimeMs();
    checkDeadline(expiresAtMs, timeMs);
    const { command, denialReason } = authorizeOpen(state, request, timeMs);
    const attempt = { command, timeMs };
    if (denialReason) return answerRefusal(context, attempt, denialReason);
    if (!(await rateLimiter.reserveOpen(command, state.reservation, timeMs))) {
      throw createRateLimitError();
    }

    const outcome = await waitForOutcome(
      context,
      relay.relayCommand(command, state.controller),
      expiresAtMs,
      async () => (await loadOpenState(stateKey))?.isOpened ?? false
    );
    switch (outcome.type) {
      case 'reported_opened':
        return { result: 'opened' };
      case 'opened':
        // A late repeat of an earlier open must not restart the rate limit.
        if (
          !isOpenRateLimited(outcome.occurredAtMs, context.clock.getTimeMs())
        ) {
          await rateLimiter.releaseOpen(command);
        }
        return { result: 'opened' };
      case 'refused':
        await rateLimiter.releaseOpen(command);
        return answerRefusal(context, attempt, outcome.reason);
      case 'unanswered':
        return answerTimeout(context, attempt, { mayHaveOpened: true });
      case 'not_sent': {
        // An earlier delivery of this request kept its reservation if it was sent.
        const mayHaveOpened = state.reservation?.requestId === body.requestId;
        if (!mayHaveOpened) await rateLimiter.releaseOpen(command);
        return answerTimeout(context, attempt, { mayHaveOpened });
      }
    }
  };
}
