import type { OpenResponse } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  INTERNET_OPEN_TIMEOUT_MS,
  isOpenRateLimited,
  OPEN_RATE_LIMIT_MS,
  SECOND_MS,
  verifyInternetRequest,
  type InternetRequest,
  type OpenResult,
  type RefusalReason,
} from '@gatepost/protocol';
import type {
  CommandOutcome,
  UnboundCommand,
} from '../controllers/controller-connection.ts';
import { storePhoneReports } from '../events/store-phone-reports.ts';
import { createApiError, HttpError } from '../http/errors.ts';
import type { HandlerRequest } from '../http/route-handler.ts';
import type { ServerContext } from '../server-context.ts';
import { authorizeOpen, isGateKnownToUser } from './authorize-open.ts';
import type { CommandRelay } from './command-relay.ts';
import { prepareOpenStatements, type OpenState } from './open-statements.ts';

const REPORT_POLL_INTERVAL_MS = SECOND_MS;
/** Lets "nothing was sent" reach the phone before its own timeout does. */
const RESPONSE_MARGIN_MS = 300;

/** Users see these. Any other refusal is a fault, not a denial of access. */
export const DENIAL_MESSAGES: Partial<Record<RefusalReason, string>> = {
  gate_removed: 'This gate has been removed.',
  revoked: 'Your access to this gate has been removed.',
  not_started: "Your access to this gate hasn't started yet.",
  expired: 'Your access to this gate has ended.',
  outside_window: "You can't open this gate at this time.",
  biometric_required: 'Confirm with face recognition to open this gate.',
};

export function checkDeadline(expiresAtMs: number, timeMs: number): void {
  const remainingMs = expiresAtMs - timeMs;
  if (remainingMs > 0 && remainingMs <= INTERNET_OPEN_TIMEOUT_MS) return;
  const serverTime = new Date(timeMs).toISOString();
  throw createApiError('invalid_deadline', { serverTime });
}

function createRateLimitError(): HttpError {
  return createApiError('rate_limited', { retryAfterMs: OPEN_RATE_LIMIT_MS });
}

/**
 * Returns the handler of `POST /gates/:id/open`. A successful open waits for no
 * durable commit here: the controller logs it durably before the pulse, and
 * that log entry becomes the event.
 */
export function createOpenHandler(
  context: ServerContext,
  relay: CommandRelay
): (request: HandlerRequest<'openGate'>) => Promise<OpenResponse> {
  const { clock, logger, primitives } = context;
  const statements = prepareOpenStatements(context.database);

  async function applyRateLimit(
    { gateId, userId, requestId }: UnboundCommand,
    reservation: OpenState['reservation'],
    timeMs: number
  ): Promise<void> {
    const isRecent =
      reservation !== null &&
      isOpenRateLimited(reservation.startedAtMs, timeMs);
    if (isRecent && reservation.requestId === requestId) return;
    const isReserved =
      !isRecent &&
      (await statements.reserveOpen({
        gateId,
        userId,
        requestId,
        startedAtMs: timeMs,
        previousRequestId: reservation?.requestId ?? null,
      }));
    if (!isReserved) throw createRateLimitError();
  }

  /**
   * Without a result, waits for the deadline. Meanwhile the controller's log can
   * still show that this request opened the gate, over Bluetooth or over a
   * connection that lost the result.
   */
  async function waitForOutcome(
    relayedOutcome: Promise<CommandOutcome>,
    expiresAtMs: number,
    loadOpenState: () => Promise<OpenState | null>
  ): Promise<CommandOutcome | { type: 'opened' }> {
    const { promise, resolve } = Promise.withResolvers<
      CommandOutcome | { type: 'opened' }
    >();
    let cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);

    function pollReports(): void {
      cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);
      loadOpenState().then(
        (state) => state?.isOpened && resolve({ type: 'opened' }),
        (err: unknown) => logger.debug({ err }, 'reports could not be read')
      );
    }

    void relayedOutcome.then((outcome) => {
      if (outcome.type !== 'not_sent') return resolve(outcome);
      const delayMs = expiresAtMs - RESPONSE_MARGIN_MS - clock.getTimeMs();
      clock.setTimer(() => resolve(outcome), Math.max(delayMs, 0));
    });
    return promise.finally(() => cancelPoll());
  }

  /** Never rejects, so that a database fault does not hide the open's result. */
  async function recordFailure(
    command: UnboundCommand,
    result: OpenResult,
    reason: string,
    timeMs: number
  ): Promise<void> {
    const { userId, requestId, gateId, shareId, method, userVerified } =
      command;
    const event = { id: requestId, gateId, shareId, method, userVerified };
    const occurredAt = new Date(timeMs).toISOString();
    await storePhoneReports(context, userId, [
      { ...event, result, reason, occurredAt },
    ]).catch((err: unknown) =>
      logger.warn({ err }, 'event could not be stored')
    );
  }

  async function answerRefusal(
    command: UnboundCommand,
    reason: RefusalReason,
    timeMs: number
  ): Promise<OpenResponse> {
    if (reason === 'rate_limited') throw createRateLimitError();
    const message = DENIAL_MESSAGES[reason];
    await recordFailure(command, message ? 'denied' : 'error', reason, timeMs);
    if (message) throw new HttpError(403, { code: reason, message });
    const mayHaveOpened = reason === 'outcome_unknown';
    return { result: 'error', reason, mayHaveOpened };
  }

  return async ({ params, body, sessionTokenHash }) => {
    const { signature, expiresAt, ...parameters } = body;
    const request: InternetRequest = {
      ...parameters,
      gateId: params.id,
      expiresAtMs: Date.parse(expiresAt),
    };
    const { gateId, requestId, expiresAtMs } = request;
    const loadOpenState = (): Promise<OpenState | null> =>
      statements.loadOpenState({ sessionTokenHash, gateId, requestId });

    const state = await loadOpenState();
    if (!state) throw createApiError('session_ended');
    const verifier = primitives.createVerifier(state.device.publicKey);
    if (!verifyInternetRequest(request, decodeBase64Url(signature), verifier)) {
      throw createApiError('invalid_signature');
    }
    if (!isGateKnownToUser(state)) throw createApiError('forbidden');
    if (state.isOpened) return { result: 'opened' };

    const timeMs = clock.getTimeMs();
    checkDeadline(expiresAtMs, timeMs);
    const { command, denialReason } = authorizeOpen(state, request, timeMs);
    if (denialReason) return answerRefusal(command, denialReason, timeMs);
    await applyRateLimit(command, state.reservation, timeMs);

    const outcome = await waitForOutcome(
      relay.relayCommand(command, state.controller),
      expiresAtMs,
      loadOpenState
    );
    if (outcome.type === 'opened') return { result: 'opened' };

    // An earlier delivery of this request keeps its reservation if it was sent.
    const mayHaveOpened =
      outcome.type === 'unanswered' ||
      (outcome.type === 'not_sent' &&
        state.reservation?.requestId === requestId);
    if (!mayHaveOpened) await statements.releaseOpen(command);
    if (outcome.type === 'refused' && outcome.reason !== 'deadline_exceeded') {
      return answerRefusal(command, outcome.reason, timeMs);
    }
    const reason = 'controller_not_responding';
    await recordFailure(command, 'timeout', reason, timeMs);
    return { result: 'timeout', reason, mayHaveOpened };
  };
}
