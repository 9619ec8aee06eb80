import assert from 'node:assert/strict';
import type { Gate, GateGrants } from '@gatepost/api-schema';
import {
  createDocumentIssuer,
  createRandomId,
  type DocumentIssuer,
} from '../controller/testing/document-issuer.ts';
import {
  computeGrantValidity,
  createAccessWindow,
  decodeDocument,
  encodeBase64Url,
  EVENT_BATCH_FORMAT,
  GRANT_FORMAT,
  MIN_RELAY_MS,
  signDocument,
  type AttemptLogEntry,
  type Clock,
  type Grant,
  type Role,
  type WeeklySchedule,
} from '@gatepost/protocol';

export interface Account extends Pick<
  Grant,
  'role' | 'userId' | 'deviceId' | 'shareId'
> {
  schedule: WeeklySchedule;
  isRevoked: boolean;
  /** When the last grant issued to this account expires. */
  grantsExpireAtMs: number;
}

/** What the server knows about one gate. It runs on any `Clock`, with no I/O. */
export interface GateModel {
  readonly issuer: DocumentIssuer;
  /** The controller's uploaded log entries, by sequence number. */
  readonly logEntries: ReadonlyMap<number, AttemptLogEntry>;
  getSeq(): number;
  addAccount(role: Role, schedule: WeeklySchedule): Account;
  signPolicy(): Uint8Array;
  describeGate(account: Account): Omit<Gate, 'online' | 'encryptionPublicKey'>;
  issueGrants(
    account: Account,
    devicePublicKey: Uint8Array
  ): Omit<GateGrants, 'encryptionPublicKey'>;
  /** Returns the signed acknowledgement. */
  storeEventBatch(signedBatch: Uint8Array): Uint8Array;
}

export const TIME_ZONE = 'Europe/Berlin';

export function createGateModel(controllerId: string, clock: Clock): GateModel {
  const issuer = createDocumentIssuer({ controllerId, clock });
  const { gateId, serverSigner } = issuer;
  const accounts: Account[] = [];
  const logEntries = new Map<number, AttemptLogEntry>();
  const listRevokedAccounts = (): Account[] =>
    accounts.filter(({ isRevoked }) => isRevoked);
  const getSeq = (): number => 1 + listRevokedAccounts().length;

  function signPolicy(): Uint8Array {
    const revocations = listRevokedAccounts().map((account) => ({
      id: account.shareId ?? account.deviceId,
      expiresAtMs: account.grantsExpireAtMs,
    }));
    return issuer.signPolicy({ seq: getSeq(), revocations });
  }

  return {
    issuer,
    logEntries,
    getSeq,
    signPolicy,
    addAccount(role, schedule) {
      const account = {
        role,
        schedule,
        userId: createRandomId(),
        deviceId: createRandomId(),
        shareId: role === 'owner' ? null : createRandomId(),
        isRevoked: false,
        grantsExpireAtMs: 0,
      };
      accounts.push(account);
      return account;
    },
    describeGate: ({ role, shareId, schedule }) => ({
      id: gateId,
      name: 'Farm gate',
      type: 'gate',
      timeZone: TIME_ZONE,
      relayMs: MIN_RELAY_MS,
      guestBiometric: false,
      isGuestBiometricDelivered: true,
      createdAt: new Date(0).toISOString(),
      role,
      ownerName: 'Owner',
      placeId: null,
      placeName: null,
      shares:
        role === 'owner' || shareId === null
          ? []
          : [{ id: shareId, role, startsAt: null, endsAt: null, ...schedule }],
      controllerId,
      firmware: null,
      lastSeenAt: null,
      seq: getSeq(),
      isPolicyDelivered: false,
    }),
    issueGrants(account, devicePublicKey) {
      const issuedAtMs = clock.getTimeMs();
      const validity = computeGrantValidity({
        issuedAtMs,
        startsAtMs: null,
        endsAtMs: null,
      });
      assert(validity, 'a share without dates must have a validity period');
      account.grantsExpireAtMs = validity.notAfterMs;
      const gate = { controllerId, gateId, seq: getSeq() };
      const accessWindow = createAccessWindow({
        timeZone: TIME_ZONE,
        ...account.schedule,
        ...validity,
      });
      const grant = {
        ...gate,
        ...account,
        devicePublicKey,
        issuedAtMs,
        accessWindow,
        requireBiometric: false,
      };
      return {
        ...gate,
        policy: encodeBase64Url(signPolicy()),
        grants: [
          encodeBase64Url(signDocument(GRANT_FORMAT, grant, serverSigner)),
        ],
        isLimitReached: false,
      };
    },
    storeEventBatch(signedBatch) {
      const batch = decodeDocument(EVENT_BATCH_FORMAT, signedBatch);
      assert(batch, 'signedBatch must be an event batch');
      for (const entry of batch.entries) {
        if (entry.type === 'attempt') logEntries.set(entry.sequence, entry);
      }
      return issuer.signEventAcknowledgement(batch);
    },
  };
}
