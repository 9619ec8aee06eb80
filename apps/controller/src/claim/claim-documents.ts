import {
  CLAIM_TICKET_FORMAT,
  decodeDocument,
  MAX_RELAY_MS,
  MIN_RELAY_MS,
  POLICY_FORMAT,
  verifyDocument,
  type ControllerPolicy,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import type { Claim } from '../storage/claim-store.ts';

/** These stay even when expired, in case the clock is wrongly ahead. */
const MIN_RETAINED_REVOCATION_COUNT = 200;

export type DocumentFault = 'invalid_document' | 'wrong_gate';

export function verifyPolicy(
  { ticket, serverVerifier }: Pick<Claim, 'ticket' | 'serverVerifier'>,
  signedPolicy: Uint8Array
): ControllerPolicy | DocumentFault {
  const policy = verifyDocument(POLICY_FORMAT, signedPolicy, serverVerifier);
  if (
    policy === null ||
    policy.relayMs < MIN_RELAY_MS ||
    policy.relayMs > MAX_RELAY_MS
  ) {
    return 'invalid_document';
  }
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
  };
}

/**
 * Keeps each revocation that the new policy omits or shortens, as a policy
 * issued after a database restore can.
 */
export function replacePolicy(
  claim: Claim,
  { policy, signedPolicy }: Pick<Claim, 'policy' | 'signedPolicy'>,
  timeMs: number
): Claim {
  const expiryById = new Map(
    policy.revocations.map(({ id, expiresAtMs }) => [id, expiresAtMs])
  );
  const retainedRevocations = claim.retainedRevocations
    .concat(claim.policy.revocations)
    .filter(({ id, expiresAtMs }) => expiresAtMs > (expiryById.get(id) ?? 0))
    .sort((first, second) => second.expiresAtMs - first.expiresAtMs)
    .filter(
      ({ expiresAtMs }, index) =>
        expiresAtMs > timeMs || index < MIN_RETAINED_REVOCATION_COUNT
    );
  return { ...claim, policy, signedPolicy, retainedRevocations };
}
