import type { Gate } from '@gatepost/api-schema';
import {
  encodeBase64Url,
  GRANT_MAX_VALIDITY_MS,
  GRANT_REFRESH_AGE_MS,
  RENEWAL_REQUEST_FORMAT,
  signDocument,
  type Grant,
  type RenewedResponse,
} from '@gatepost/protocol';
import { decodeCredentials } from '../access/decode-credentials.ts';
import { beginExchange, type Peer } from '../bluetooth/exchange.ts';
import { saveEndedAccess } from '../cache/access-changes.ts';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { ClientState } from '../state/client-state.ts';

export type RenewalDependencies = Pick<
  SessionContext,
  'getDeviceSigner' | 'getState' | 'saveState' | 'serverClock'
>;

/** `access_ended`: the gate has moved to `endedAccess`, with the reason. */
export type RenewalResult =
  'renewed' | 'access_ended' | 'signed_out' | 'limit_reached' | 'unavailable';

/**
 * `hasConnected` is not consulted: an offline phone cannot detect that it has
 * changed, and an offline controller answers at once.
 */
export function canRenewGrants(gate: Gate): boolean {
  return gate.capabilities.includes('renewal');
}

/** Whether the grants are due for a refresh that the phone cannot make itself. */
export function needsRenewal(
  state: ClientState,
  gate: Gate,
  timeMs: number
): boolean {
  const refreshedAtMs = state.credentials[gate.id]?.refreshedAtMs ?? 0;
  return (
    canRenewGrants(gate) &&
    !(state.isOnline && state.isServerReachable) &&
    timeMs - refreshedAtMs >= GRANT_REFRESH_AGE_MS
  );
}

/** A renewal returns no gate list, so edits of a share show only in its grant. */
function deriveShares(gate: Gate, grants: readonly Grant[]): Gate['shares'] {
  return grants.flatMap(({ shareId, role, accessWindow, issuedAtMs }) => {
    if (shareId === null || role === 'owner') return [];
    const { notBeforeMs, notAfterMs, weekdays, dayStart, dayEnd } =
      accessWindow;
    const listedShare = gate.shares.find(({ id }) => id === shareId);
    let { startsAt = null, endsAt = null } = listedShare ?? {};
    if (
      Math.max(notBeforeMs, startsAt ? Date.parse(startsAt) : 0) > issuedAtMs
    ) {
      startsAt = new Date(notBeforeMs).toISOString();
    }
    if (notAfterMs - notBeforeMs < GRANT_MAX_VALIDITY_MS) {
      endsAt = new Date(notAfterMs).toISOString();
    } else if (endsAt && Date.parse(endsAt) < notAfterMs) {
      endsAt = null;
    }
    return {
      isBluetoothOnly: false,
      ...listedShare,
      ...{ id: shareId, role, startsAt, endsAt, weekdays, dayStart, dayEnd },
    };
  });
}

async function saveRenewal(
  { getState, saveState }: RenewalDependencies,
  { id: gateId, controllerId, encryptionPublicKey }: Gate,
  response: RenewedResponse
): Promise<RenewalResult> {
  const { credentials, gates } = getState();
  const documents = {
    grants: response.grants.map(encodeBase64Url),
    policy: response.policy
      ? encodeBase64Url(response.policy)
      : (credentials[gateId]?.policy ?? ''),
  };
  const { grants, policy } = decodeCredentials(documents);
  const [firstGrant] = grants;
  if (!firstGrant || policy?.gateId !== gateId) return 'unavailable';

  await saveState({
    credentials: replaceEntry(credentials, gateId, {
      ...documents,
      gateId,
      controllerId,
      encryptionPublicKey,
      seq: policy.seq,
      grantRefusal: null,
      refreshedAtMs: firstGrant.issuedAtMs,
    }),
    gates: gates.map((gate) =>
      gate.id === gateId
        ? { ...gate, shares: deriveShares(gate, grants) }
        : gate
    ),
  });
  return 'renewed';
}

/**
 * Refreshes the gate's grants through its controller's connection to the server.
 * `peer.grant` may be expired: it only selects the controller's rate limit.
 *
 * @throws `LinkError`
 */
export async function renewGrants(
  dependencies: RenewalDependencies,
  peer: Peer,
  gate: Gate
): Promise<RenewalResult> {
  const { challenge, sendCommand } = await beginExchange(dependencies, peer);
  const { credentials, session } = dependencies.getState();
  if (session.status !== 'signed_in') return 'unavailable';
  const request = signDocument(
    RENEWAL_REQUEST_FORMAT,
    {
      controllerId: gate.controllerId,
      gateId: gate.id,
      deviceId: session.deviceId,
      nonce: challenge.nonce,
      policySeq: credentials[gate.id]?.seq ?? 0,
    },
    dependencies.getDeviceSigner()
  );
  const response = await sendCommand({ type: 'renew_grant', request });
  if (response.type === 'renewed') {
    return saveRenewal(dependencies, gate, response);
  }

  const reason = response.type === 'refused' ? response.reason : null;
  switch (reason) {
    case 'expired':
    case 'revoked':
    case 'gate_removed':
      await saveEndedAccess(
        dependencies,
        gate.id,
        reason === 'expired' ? 'ended' : reason
      );
      return 'access_ended';
    case 'signed_out':
    case 'limit_reached':
      return reason;
    default:
      return 'unavailable';
  }
}
