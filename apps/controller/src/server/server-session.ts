import { isDeepStrictEqual } from 'node:util';
import {
  areBytesEqual,
  createRefusal,
  INTERNET_OPEN_TIMEOUT_MS,
  OPEN_COMMAND_FORMAT,
  SECOND_MS,
  verifyDocument,
  type OpenResponse,
  type ServerMessage,
} from '@gatepost/protocol';
import type { ClaimManager } from '../claim/claim-manager.ts';
import {
  describeStatus,
  signAcknowledgement,
  type AcknowledgementContent,
} from '../context/signed-reports.ts';
import type { HandleOpen } from '../opens/open-handler.ts';
import type { PositionTracker } from '../opens/position-tracker.ts';
import { createEventUploader } from './event-uploader.ts';
import type { Handshake } from './handshake.ts';
import { createPositionReporter } from './position-reporter.ts';
import { createRenewalRelay, type RelayRenewal } from './renewal-relay.ts';
import { trackServerTime } from './server-time.ts';
import type { SessionContext } from './session-context.ts';

const MAX_PLAUSIBLE_REMAINING_MS = INTERNET_OPEN_TIMEOUT_MS + SECOND_MS;

export interface CommandHandlers {
  claimManager: ClaimManager;
  handleOpen: HandleOpen;
  positionTracker: PositionTracker;
}

/** A connection on which both sides are authenticated. */
export interface ServerSession extends Pick<SessionContext, 'sendMessage'> {
  handleMessage(message: ServerMessage): void;
  /** Sends the acknowledgement, position and events that the server lacks. */
  reportChanges(): void;
  scheduleEventUpload(): void;
  relayRenewal: RelayRenewal;
  requestTime(): void;
}

export function startServerSession(
  context: SessionContext,
  { claimManager, handleOpen, positionTracker }: CommandHandlers,
  { connectionNonce, status: initialStatus }: Handshake,
  serverTimeMs: number
): ServerSession {
  const { controllerId, claimStore, serverVerifier, clock, logger } = context;
  const { sendMessage } = context;
  const serverTime = trackServerTime(context, serverTimeMs, connectionNonce);
  const eventUploader = createEventUploader(context);
  const renewalRelay = createRenewalRelay(context);
  const reportPosition = createPositionReporter(context, positionTracker);
  let reportedStatus: AcknowledgementContent | null = initialStatus;

  function runOpenCommand(signedCommand: Uint8Array): OpenResponse {
    const claim = claimStore.getClaim();
    if (claim === null) return createRefusal('gate_removed');
    const command = verifyDocument(
      OPEN_COMMAND_FORMAT,
      signedCommand,
      serverVerifier
    );
    if (
      command?.controllerId !== controllerId ||
      !areBytesEqual(command.connectionNonce, connectionNonce.nonce)
    ) {
      return createRefusal('invalid_document');
    }
    if (command.gateId !== claim.ticket.gateId) {
      return createRefusal('wrong_gate');
    }

    const deadlineMs = serverTime.convertToMonotonicMs(command.expiresAtMs);
    const remainingMs = deadlineMs - clock.getMonotonicMs();
    // Either case can mean that the server's clock was stepped.
    if (remainingMs <= 0 || remainingMs > MAX_PLAUSIBLE_REMAINING_MS) {
      serverTime.requestTime();
    }
    return handleOpen(claim, {
      ...command,
      credential: { ...command, accessWindow: null },
      earliestSentAtMs: deadlineMs - INTERNET_OPEN_TIMEOUT_MS,
      deadlineMs,
    });
  }

  function reportStatus(): void {
    const claim = claimStore.getClaim();
    const status = claim && describeStatus(context, claim);
    if (!status || isDeepStrictEqual(status, reportedStatus)) return;
    reportedStatus = status;
    const acknowledgement = signAcknowledgement(context, status);
    sendMessage({ type: 'policy_acknowledged', acknowledgement });
  }

  function acceptPolicy(policy: Uint8Array): void {
    const claim = claimStore.getClaim();
    if (claim === null) return;
    // Every policy gets one answer, also if it changes nothing.
    reportedStatus = null;
    const response = claimManager.acceptPolicy(claim, policy);
    if (response.type === 'refused') {
      logger.warn({ reason: response.reason }, 'policy was not acknowledged');
    }
    reportStatus();
  }

  function sendHeldPolicy(): void {
    const policy = claimStore.getClaim()?.signedPolicy;
    if (policy) sendMessage({ type: 'held_policy', policy });
  }

  reportStatus();
  reportPosition();

  return {
    sendMessage,
    relayRenewal: renewalRelay.relayRenewal,
    scheduleEventUpload: () => eventUploader.scheduleUpload(),
    requestTime: () => serverTime.requestTime(),

    reportChanges() {
      reportStatus();
      reportPosition();
      eventUploader.scheduleUpload();
    },

    handleMessage(message) {
      switch (message.type) {
        case 'open':
          return sendMessage({
            type: 'open_result',
            commandId: message.commandId,
            response: runOpenCommand(message.command),
          });
        case 'policy':
          return acceptPolicy(message.policy);
        case 'policy_request':
          return sendHeldPolicy();
        case 'time':
          return serverTime.acceptTimeToken(message.timeToken);
        case 'events_acknowledged':
          return eventUploader.acceptAcknowledgement(message.acknowledgement);
        case 'renewal_result':
          return renewalRelay.acceptResult(message.renewalId, message.response);
        case 'unsupported':
          return logger.warn(
            { messageTag: message.messageTag },
            'server does not support a message'
          );
        default:
          throw new Error(`received "${message.type}" after the handshake`);
      }
    },
  };
}
