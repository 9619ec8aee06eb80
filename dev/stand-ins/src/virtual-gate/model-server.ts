import {
  gateSchema,
  type Access,
  type Gate,
  type RouteOutput,
} from '@gatepost/api-schema';
import {
  encodeBase64Url,
  type Capability,
  type Clock,
} from '@gatepost/protocol';
import type { TransmitPacket } from '../controller/testing/model-socket.ts';
import type { ControllerEndpoint } from './controller-endpoint.ts';
import { TIME_ZONE, type Account, type GateModel } from './gate-model.ts';
import type { ModelActivity } from './model-activity.ts';

export interface ModelServer {
  clock: Clock;
  model: GateModel;
  activity: ModelActivity;
  endpoint: ControllerEndpoint;
  transmitPacket: TransmitPacket;
  encryptionPublicKey: string;
  capabilities: Capability[];
}

const NAMES = { gateName: 'Farm gate', ownerName: 'Owner' };

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function describeGate(server: ModelServer, account: Account): Gate {
  const { model, endpoint, encryptionPublicKey, capabilities } = server;
  const { issuer, policy } = model;
  const position = endpoint.getPosition();
  return gateSchema.parse({
    ...model.settings,
    id: issuer.gateId,
    name: NAMES.gateName,
    ownerName: NAMES.ownerName,
    timeZone: TIME_ZONE,
    createdAt: formatTime(0),
    role: account.role,
    placeId: null,
    placeName: null,
    shares: model.getAccessState(account).shares,
    controllerId: issuer.controllerId,
    encryptionPublicKey,
    capabilities,
    online: endpoint.isConnected(),
    hasConnected: endpoint.hasConnected(),
    hasSensor: capabilities.includes('position_sensor'),
    position: position && {
      state: position.position,
      changedAt: formatTime(position.changedAtMs ?? 0),
      reportedAt: formatTime(position.reportedAtMs),
    },
    firmware: null,
    lastSeenAt: null,
    seq: policy.seq,
    openSettingsSeq: policy.openSettingsSeq,
    isPolicyDelivered: policy.acknowledgedSeq >= policy.seq,
    isGuestBiometricDelivered: policy.acknowledgedSeq >= policy.openSettingsSeq,
  });
}

export function listGates(
  server: ModelServer,
  account: Account
): RouteOutput<'listGates'> {
  const { clock, model } = server;
  const { revokedAtMs } = account;
  return {
    gates: revokedAtMs === null ? [describeGate(server, account)] : [],
    endedAccess:
      revokedAtMs === null
        ? []
        : [
            {
              ...NAMES,
              gateId: model.issuer.gateId,
              gateType: model.settings.type,
              timeZone: TIME_ZONE,
              reason: 'revoked',
              endedAt: formatTime(revokedAtMs),
            },
          ],
    places: [],
    serverTime: formatTime(clock.getTimeMs()),
  };
}

export function issueAccess(server: ModelServer, account: Account): Access {
  const { model, encryptionPublicKey } = server;
  const { gateId, controllerId } = model.issuer;
  const gateList = listGates(server, account);
  return {
    ...gateList,
    gates: gateList.gates.map((gate) => ({
      gate,
      gateId,
      controllerId,
      encryptionPublicKey,
      seq: model.policy.seq,
      policy: encodeBase64Url(model.policy.document),
      grants: model.issueGrants(account).map(encodeBase64Url),
      isLimitReached: false,
      grantRefusal: null,
    })),
    inaccessibleGateIds: gateList.endedAccess.map((ended) => ended.gateId),
    removedGates: [],
  };
}
