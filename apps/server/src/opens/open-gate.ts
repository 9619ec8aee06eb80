import type { OpenResponse } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  INTERNET_OPEN_TIMEOUT_MS,
  verifyInternetRequest,
  type InternetRequest,
} from '@gatepost/protocol';
import { hasConnectedSinceClaim } from '../access/controller-state.ts';
import type { CommandOutcome } from '../cluster/open-commands.ts';
import { createApiError } from '../core/errors.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { HandlerRequest } from '../http/route-handler.ts';
import { authorizeOpen } from './authorize-open.ts';
import type { CommandRelay } from './command-relay.ts';
import {
  answerRefusal,
  answerTimeout,
  checkDeadline,
} from './open-refusals.ts';
import { createOpenStateLoader, type OpenState } from './open-state.ts';
import { waitForOutcome } from './wait-for-outcome.ts';

type OpenedOutcome = Extract<CommandOutcome, { type: 'opened' }>;

const NEVER_CONNECTED_RESPONSE: OpenResponse = {
  result: 'error',
  reason: 'controller_never_connected',
  mayHaveOpened: false,
};

function getReportedOutcome(
  state: OpenState | null,
  timeMs: number
): OpenedOutcome | null {
  if (!state?.openedReport) return null;
  const { occurredAt, action } = state.openedReport;
  const occurredAtMs = occurredAt.getTime();
  const ageMs = Math.max(timeMs - occurredAtMs, 0);
  return { type: 'opened', occurredAtMs, ageMs, action: action ?? undefined };
}

function answerOpened({ ageMs, action }: OpenedOutcome): OpenResponse {
  return { result: 'opened', ageMs, action };
}

/**
 * Returns the handler of `POST /gates/:id/open`. It checks the signature, a
 * repeated `requestId`, the deadline, access and the rate limit, in that order.
 *
 * A successful open writes nothing: the controller logs it durably before the
 * pulse, and that log entry becomes the event.
 */
export function createOpenHandler(
  context: Pick<ServerContext, 'clock' | 'database' | 'logger' | 'primitives'>,
  relay: CommandRelay
): (request: HandlerRequest<'openGate'>) => Promise<OpenResponse> {
  const { clock, database, primitives } = context;
  const loadOpenState = createOpenStateLoader(database);

  return async ({ params: { id: gateId }, body, session }) => {
    const { signature, expiresAt, ...parameters } = body;
    const expiresAtMs = Date.parse(expiresAt);
    const request: InternetRequest = { ...parameters, gateId, expiresAtMs };
    const isSigned = verifyInternetRequest(
      request,
      decodeBase64Url(signature),
      primitives.createVerifier(session.devicePublicKey)
    );
    if (!isSigned) throw createApiError('invalid_signature');

    const { requestId } = request;
    const stateKey = { gateId, userId: session.userId, requestId };
    const state = await loadOpenState(stateKey);
    const timeMs = clock.getTimeMs();
    const authorization =
      state && authorizeOpen({ ...state, session }, request, timeMs);
    if (!authorization) throw createApiError('forbidden');
    const reportedOutcome = getReportedOutcome(state, timeMs);
    if (reportedOutcome) return answerOpened(reportedOutcome);

    checkDeadline(expiresAtMs, timeMs);
    const { command, denialReason } = authorization;
    const open = { command, timeMs };
    if (denialReason) return answerRefusal(context, open, denialReason);

    const { controller } = state;
    const hasConnected = hasConnectedSinceClaim(controller);
    const relayedOutcome = relay.relayCommand(command, controller);
    const outcome = hasConnected
      ? await waitForOutcome(context, relayedOutcome, expiresAtMs, async () =>
          getReportedOutcome(await loadOpenState(stateKey), clock.getTimeMs())
        )
      : await relayedOutcome;
    switch (outcome.type) {
      case 'opened':
        return answerOpened(outcome);
      case 'refused':
        return answerRefusal(context, open, outcome.reason);
      case 'unanswered':
        return answerTimeout(context, open, { mayHaveOpened: true });
      case 'not_sent': {
        relay.releaseCommand(command);
        if (!hasConnected) return NEVER_CONNECTED_RESPONSE;
        // An HTTP stack can resend silently, so an earlier delivery may have
        // reached a controller that was online since the request was signed.
        const signedAtMs = expiresAtMs - INTERNET_OPEN_TIMEOUT_MS;
        const mayHaveOpened =
          controller.instanceId !== null ||
          Number(controller.disconnectedAt) > signedAtMs;
        return answerTimeout(context, open, { mayHaveOpened });
      }
    }
  };
}
