import assert from 'node:assert/strict';
import type { Gate } from '@gatepost/api-schema';
import {
  decodeDocument,
  DEFAULT_TRAVEL_TIME_MS,
  GRANT_FORMAT,
  MIN_RELAY_MS,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  signDocument,
  type Clock,
  type Grant,
  type Role,
  type WeeklySchedule,
} from '@gatepost/protocol';
import { createCredentials } from '@gatepost/server/access/create-credential';
import type { AccessState } from '@gatepost/server/opens/authorize-open';
import {
  createDocumentIssuer,
  createRandomId,
  type DocumentIssuer,
} from '../controller/testing/document-issuer.ts';

export interface Account extends Pick<
  Grant,
  'role' | 'userId' | 'deviceId' | 'shareId' | 'devicePublicKey'
> {
  schedule: WeeklySchedule;
  /** When the server revoked the share. */
  revokedAtMs: number | null;
  /** When the last grant issued to this account expires. */
  grantsExpireAtMs: number;
}

export type GateSettings = Pick<
  Gate,
  'type' | 'relayMs' | 'guestBiometric' | 'motorInput' | 'travelTimeMs'
>;

/** What the server knows about one gate's access. It runs on any `Clock`, with no I/O. */
export interface GateModel {
  readonly issuer: DocumentIssuer;
  readonly accounts: readonly Account[];
  readonly settings: Readonly<GateSettings>;
  readonly policy: Readonly<{
    seq: number;
    openSettingsSeq: number;
    acknowledgedSeq: number;
    document: Uint8Array;
  }>;
  addAccount(role: Role, schedule: WeeklySchedule): Account;
  updateSettings(changes: Partial<GateSettings>): void;
  /** Idempotent. */
  revokeShare(shareId: string): void;
  subscribeToPolicy(listener: () => void): void;
  /** The input of the server's own `authorizeOpen`. */
  getAccessState(account: Account): AccessState;
  issueGrants(account: Account): Uint8Array[];
  /** Also applies the owner revocations that it reports. */
  acceptAcknowledgement(document: Uint8Array): void;
}

export const TIME_ZONE = 'Europe/Berlin';

const DEFAULT_SETTINGS: GateSettings = {
  type: 'gate',
  relayMs: MIN_RELAY_MS,
  guestBiometric: false,
  motorInput: 'open_only',
  travelTimeMs: DEFAULT_TRAVEL_TIME_MS,
};

export function createGateModel(options: {
  controllerId: string;
  clock: Clock;
  settings?: Partial<GateSettings>;
}): GateModel {
  const { controllerId, clock } = options;
  const issuer = createDocumentIssuer(options);
  const ownerId = createRandomId();
  const accounts: Account[] = [];
  const policyListeners: (() => void)[] = [];
  const settings = { ...DEFAULT_SETTINGS, ...options.settings };
  const policy = {
    seq: 1,
    openSettingsSeq: 1,
    acknowledgedSeq: 1,
    document: signPolicy(1),
  };

  function signPolicy(seq: number): Uint8Array {
    const revocations = accounts.flatMap(
      ({ shareId: id, revokedAtMs, grantsExpireAtMs: expiresAtMs }) =>
        id === null || revokedAtMs === null ? [] : { id, expiresAtMs }
    );
    return issuer.signPolicy({
      ...settings,
      seq,
      revocations,
      gateType: settings.type,
      toggleMotor: settings.motorInput === 'toggle' ? settings : undefined,
    });
  }

  function issuePolicy(): void {
    policy.document = signPolicy(++policy.seq);
    for (const listener of policyListeners) listener();
  }

  function revokeShare(shareId: string): void {
    const account = accounts.find((item) => item.shareId === shareId);
    assert(account, `no account has shareId ${shareId}`);
    if (account.revokedAtMs !== null) return;
    account.revokedAtMs = clock.getTimeMs();
    issuePolicy();
  }

  function getAccessState(account: Account): AccessState {
    const { role, shareId, schedule, revokedAtMs } = account;
    return {
      session: account,
      seq: policy.seq,
      gate: {
        ...settings,
        ownerId,
        controllerId,
        timeZone: TIME_ZONE,
        removedAt: null,
      },
      shares:
        role === 'owner' || shareId === null
          ? []
          : [
              {
                ...schedule,
                id: shareId,
                role,
                status: revokedAtMs === null ? 'active' : 'revoked',
                startsAt: null,
                endsAt: null,
                isBluetoothOnly: false,
              },
            ],
    };
  }

  return {
    issuer,
    accounts,
    settings,
    policy,
    revokeShare,
    getAccessState,
    subscribeToPolicy: (listener) => void policyListeners.push(listener),

    addAccount(role, schedule) {
      const isOwner = role === 'owner';
      const account = {
        role,
        schedule,
        userId: isOwner ? ownerId : createRandomId(),
        deviceId: createRandomId(),
        shareId: isOwner ? null : createRandomId(),
        devicePublicKey: new Uint8Array(),
        revokedAtMs: null,
        grantsExpireAtMs: 0,
      };
      accounts.push(account);
      return account;
    },

    updateSettings(changes) {
      Object.assign(settings, changes);
      policy.openSettingsSeq = policy.seq + 1;
      issuePolicy();
    },

    issueGrants(account) {
      const issuedAtMs = clock.getTimeMs();
      const { gateId, serverSigner } = issuer;
      return createCredentials(getAccessState(account), issuedAtMs).map(
        (credential) => {
          account.grantsExpireAtMs = credential.accessWindow.notAfterMs;
          const grant = { ...account, ...credential, gateId, issuedAtMs };
          return signDocument(GRANT_FORMAT, grant, serverSigner);
        }
      );
    },

    acceptAcknowledgement(document) {
      const acknowledgement = decodeDocument(
        POLICY_ACKNOWLEDGEMENT_FORMAT,
        document
      );
      assert(acknowledgement, 'document must be a policy acknowledgement');
      const { seq, ownerRevocations = [] } = acknowledgement;
      policy.acknowledgedSeq = Math.max(policy.acknowledgedSeq, seq);
      for (const { shareId } of ownerRevocations) revokeShare(shareId);
    },
  };
}
