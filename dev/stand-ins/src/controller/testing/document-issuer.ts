import {
  CLAIM_TICKET_FORMAT,
  createAccessWindow,
  createUuid,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  GRANT_BACKDATE_MS,
  GRANT_FORMAT,
  GRANT_MAX_VALIDITY_MS,
  KEY_BYTES,
  MIN_RELAY_MS,
  POLICY_FORMAT,
  signDocument,
  TIME_TOKEN_FORMAT,
  type ClaimTicket,
  type Clock,
  type ControllerPolicy,
  type Grant,
  type LogRange,
  type Role,
  type Signer,
  type TimeToken,
} from '@gatepost/protocol';
import {
  getNodeRandomBytes,
  nodePrimitives,
} from '@gatepost/protocol/node-primitives';
import type { PhoneCredentials } from '../direct-connection.ts';

type WindowOptions = Partial<Parameters<typeof createAccessWindow>[0]>;

export interface IssuedGrant extends PhoneCredentials {
  fields: Grant;
}

/** Signs one gate's documents as a server would, with any field overridden. */
export interface DocumentIssuer {
  readonly controllerId: string;
  readonly gateId: string;
  readonly serverSigner: Signer;
  signTicket(overrides?: Partial<ClaimTicket>): Uint8Array;
  signPolicy(overrides?: Partial<ControllerPolicy>): Uint8Array;
  signTimeToken(nonce: Uint8Array, overrides?: Partial<TimeToken>): Uint8Array;
  signEventAcknowledgement(range: LogRange): Uint8Array;
  /** Each call creates a new phone. */
  issueGrant(
    role: Role,
    overrides?: Partial<Grant> & { window?: WindowOptions }
  ): IssuedGrant;
}

export function createRandomId(): string {
  return createUuid(getNodeRandomBytes);
}

export function createRandomSigner(): Signer {
  return nodePrimitives.createSigner(getNodeRandomBytes(KEY_BYTES));
}

export function createDocumentIssuer({
  controllerId,
  clock,
  serverUrl = 'https://server.invalid',
  serverSigner = createRandomSigner(),
}: {
  controllerId: string;
  clock: Clock;
  serverUrl?: string;
  serverSigner?: Signer;
}): DocumentIssuer {
  const gate = { controllerId, gateId: createRandomId() };
  const ownerId = createRandomId();

  return {
    ...gate,
    serverSigner,

    signTicket(overrides) {
      const serverPublicKey = serverSigner.publicKey;
      const ticket = { ...gate, ownerId, serverUrl, serverPublicKey };
      return signDocument(
        CLAIM_TICKET_FORMAT,
        { ...ticket, ...overrides },
        serverSigner
      );
    },

    signPolicy(overrides) {
      const policy: ControllerPolicy = {
        ...gate,
        seq: 1,
        gateType: 'gate',
        relayMs: MIN_RELAY_MS,
        guestBiometric: false,
        isRemoved: false,
        revocations: [],
        ...overrides,
      };
      return signDocument(POLICY_FORMAT, policy, serverSigner);
    },

    signTimeToken: (nonce, overrides) =>
      signDocument(
        TIME_TOKEN_FORMAT,
        { controllerId, nonce, timeMs: clock.getTimeMs(), ...overrides },
        serverSigner
      ),

    signEventAcknowledgement: (range) =>
      signDocument(EVENT_ACKNOWLEDGEMENT_FORMAT, range, serverSigner),

    issueGrant(role, { window, ...overrides } = {}) {
      const deviceSigner = createRandomSigner();
      const issuedAtMs = clock.getTimeMs();
      const notBeforeMs = issuedAtMs - GRANT_BACKDATE_MS;
      const fields: Grant = {
        ...gate,
        role,
        userId: role === 'owner' ? ownerId : createRandomId(),
        shareId: role === 'owner' ? null : createRandomId(),
        deviceId: createRandomId(),
        devicePublicKey: deviceSigner.publicKey,
        requireBiometric: false,
        seq: 1,
        issuedAtMs,
        accessWindow: createAccessWindow({
          timeZone: 'UTC',
          weekdays: null,
          dayStart: null,
          dayEnd: null,
          notBeforeMs,
          notAfterMs: notBeforeMs + GRANT_MAX_VALIDITY_MS,
          ...window,
        }),
        ...overrides,
      };
      const grant = signDocument(GRANT_FORMAT, fields, serverSigner);
      return { grant, deviceSigner, fields };
    },
  };
}
