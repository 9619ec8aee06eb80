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
import type { HandleOpen } from '../opens/open-handler.ts';
import type { IssuedNonce } from '../context/time-token.ts';
import { createEventUploader } from './event-uploader.ts';
import { trackServerTime } from './server-time.ts';
import type { SessionContext } from './session-context.ts';

const MAX_PLAUSIBLE_REMAINING_MS = INTERNET_OPEN_TIMEOUT_MS + SECOND_MS;

export interface CommandHandlers {
  claimManager: ClaimManager;
  handleOpen: HandleOpen;
}

/** A connection on which both sides are authenticated. */
export interface ServerSession {
  handleMessage(message: ServerMessage): void;
  sendPolicyAcknowledgement(acknowledgement: Uint8Array): void;
  scheduleEventUpload(): void;
  requestTime(): void;
}

export function startServerSession(
  context: SessionContext,
  { claimManager, handleOpen }: CommandHandlers,
  handshake: { connectionNonce: IssuedNonce; serverTimeMs: number }
): ServerSession {
  const { controllerId, claimStore, serverVerifier, clock, logger } = context;
  const { connectionNonce, serverTimeMs } = handshake;
  const serverTime = trackServerTime(context, serverTimeMs, connectionNonce);
  const eventUploader = createEventUploader(context);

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
    const credential = { ...command, accessWindow: null };
    return handleOpen(claim, { ...command, credential, deadlineMs });
  }

  function sendPolicyAcknowledgement(acknowledgement: Uint8Array): void {
    context.sendMessage({ type: 'policy_acknowledged', acknowledgement });
  }

  function acceptPolicy(policy: Uint8Array): void {
    const claim = claimStore.getClaim();
    if (claim === null) return;
    const { status, acknowledgement } = claimManager.acceptPolicy(
      claim,
      policy
    );
    // An applied policy is acknowledged through the claim change, whichever
    // transport delivered it.
    if (status === 'applied') return;
    if (status !== 'not_newer') logger.warn({ status }, 'policy refused');
    sendPolicyAcknowledgement(acknowledgement);
  }

  return {
    sendPolicyAcknowledgement,
    scheduleEventUpload: () => eventUploader.scheduleUpload(),
    requestTime: () => serverTime.requestTime(),

    handleMessage(message) {
      switch (message.type) {
        case 'open':
          return context.sendMessage({
            type: 'open_result',
            commandId: message.commandId,
            response: runOpenCommand(message.command),
          });
        case 'policy':
          return acceptPolicy(message.policy);
        case 'time':
          return serverTime.acceptTimeToken(message.timeToken);
        case 'events_acknowledged':
          return eventUploader.acceptAcknowledgement(message.acknowledgement);
        default:
          throw new Error(`received "${message.type}" after the handshake`);
      }
    },
  };
}
