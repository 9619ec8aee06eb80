import {
  CLAIM_TICKET_FORMAT,
  decodeDocument,
  MAX_RELAY_MS,
  MAX_TRAVEL_TIME_MS,
  MIN_RELAY_MS,
  MIN_TRAVEL_TIME_MS,
  POLICY_FORMAT,
  verifyDocument,
  type ControllerPolicy,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import type { Claim } from '../storage/claim-store.ts';

export type DocumentFault = 'invalid_document' | 'wrong_gate';

function hasValidDurations({
  relayMs,
  toggleMotor,
}: ControllerPolicy): boolean {
  const travelTimeMs = toggleMotor?.travelTimeMs ?? MIN_TRAVEL_TIME_MS;
  return (
    relayMs >= MIN_RELAY_MS &&
    relayMs <= MAX_RELAY_MS &&
    travelTimeMs >= MIN_TRAVEL_TIME_MS &&
    travelTimeMs <= MAX_TRAVEL_TIME_MS
  );
}

export function verifyPolicy(
  { ticket, serverVerifier }: Pick<Claim, 'ticket' | 'serverVerifier'>,
  signedPolicy: Uint8Array
): ControllerPolicy | DocumentFault {
  const policy = verifyDocument(POLICY_FORMAT, signedPolicy, serverVerifier);
  if (policy === null || !hasValidDurations(policy)) return 'invalid_document';
  return policy.controllerId === ticket.controllerId &&
    policy.gateId === ticket.gateId
    ? policy
    : 'wrong_gate';
}

function isServerUrl(text: string): boolean {
  return /^https?:\/\/[^?#\s]+$/.test(text) && URL.canParse(text);
}

/** Checks a ticket and a policy against the server key in the ticket. */
export function verifyClaim(
  adapters: Pick<ControllerAdapters, 'controllerId' | 'primitives'>,
  documents: { ticket: Uint8Array; policy: Uint8Array }
): Claim | DocumentFault {
  const { ticket: signedTicket, policy: signedPolicy } = documents;
  const ticket = decodeDocument(CLAIM_TICKET_FORMAT, signedTicket);
  if (!ticket || !isServerUrl(ticket.serverUrl)) return 'invalid_document';
  const serverVerifier = adapters.primitives.createVerifier(
    ticket.serverPublicKey
  );
  if (!verifyDocument(CLAIM_TICKET_FORMAT, signedTicket, serverVerifier)) {
    return 'invalid_document';
  }
  if (ticket.controllerId !== adapters.controllerId) return 'wrong_gate';
  const policy = verifyPolicy({ ticket, serverVerifier }, signedPolicy);
  if (typeof policy === 'string') return policy;
  if (policy.isRemoved) return 'invalid_document';
  return {
    signedTicket,
    ticket,
    serverVerifier,
    signedPolicy,
    policy,
    retainedRevocations: [],
    retainedNarrowings: [],
    ownerRevocations: [],
  };
}
