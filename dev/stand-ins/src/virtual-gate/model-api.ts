import assert from 'node:assert/strict';
import type {
  OpenResponse,
  RouteInput,
  RouteName,
  RouteOutput,
} from '@gatepost/api-schema';
import { ApiError, type ApiClient } from '@gatepost/client';
import {
  applyTimeout,
  decodeBase64Url,
  encodeBase64Url,
  TimeoutError,
  type Clock,
} from '@gatepost/protocol';
import type {
  ControllerEndpoint,
  TransmitPacket,
} from './controller-endpoint.ts';
import type { Account, GateModel } from './gate-model.ts';

export interface ModelServer {
  clock: Clock;
  model: GateModel;
  endpoint: ControllerEndpoint;
  encryptionPublicKey: string;
  transmitPacket: TransmitPacket;
}

type RouteHandlers = {
  [Name in RouteName]?: (
    input: RouteInput<Name>
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

const DEFAULT_TIMEOUT_MS = 15_000;

/** Makes no deadline check, so that only the controller's prevents a late pulse. */
async function relayOpen(
  { model, endpoint }: ModelServer,
  account: Account,
  { body }: RouteInput<'openGate'>
): Promise<OpenResponse> {
  const response = account.isRevoked
    ? ({ type: 'refused', reason: 'revoked' } as const)
    : await endpoint.sendOpen({
        ...model.issuer,
        ...account,
        ...body,
        seq: model.getSeq(),
        requireBiometric: false,
        expiresAtMs: Date.parse(body.expiresAt),
      });
  if (response.type === 'opened') return { result: 'opened' };
  const { reason } = response;
  if (reason === 'outcome_unknown')
    return { result: 'error', reason, mayHaveOpened: true };
  throw new ApiError({
    kind: 'refused',
    status: 403,
    code: reason,
    message: reason,
  });
}

function createRouteHandlers(
  server: ModelServer,
  account: Account
): RouteHandlers {
  const { clock, model, endpoint, encryptionPublicKey } = server;
  const formatTime = (): string => new Date(clock.getTimeMs()).toISOString();
  const createdAt = formatTime();
  const user = {
    id: account.userId,
    email: '',
    displayName: account.role,
    needsDisplayName: false,
    wantsExpiryReminder: true,
    createdAt,
  };
  let publicKey = '';

  return {
    verifySignInCode({ body }) {
      publicKey = body.devicePublicKey;
      const device = {
        id: account.deviceId,
        userId: user.id,
        publicKey,
        name: body.deviceName,
        createdAt,
      };
      return { sessionToken: account.deviceId, user, device };
    },
    getAccount: () => ({ user }),
    listGates: () => ({
      gates: account.isRevoked
        ? []
        : [
            {
              ...model.describeGate(account),
              encryptionPublicKey,
              online: endpoint.isConnected(),
            },
          ],
      places: [],
      serverTime: formatTime(),
    }),
    refreshGrants: () => ({
      gates: account.isRevoked
        ? []
        : [
            {
              ...model.issueGrants(account, decodeBase64Url(publicKey)),
              encryptionPublicKey,
            },
          ],
      removedGates: [],
      serverTime: formatTime(),
    }),
    openGate: (input) => relayOpen(server, account, input),
    // Phone reports are discarded, so Activity depends on the controller alone.
    uploadEvents: () => ({ results: [] }),
    createTimeToken: ({ body }) => ({
      timeToken: encodeBase64Url(
        model.issuer.signTimeToken(decodeBase64Url(body.nonce))
      ),
    }),
    uploadControllerReports({ body: { eventBatches = [] } }) {
      assert(
        account.role === 'owner' || eventBatches.length === 0,
        `invariant 5: role ${account.role} received the event log`
      );
      return {
        eventAcknowledgements: eventBatches.map((batch) =>
          encodeBase64Url(model.storeEventBatch(decodeBase64Url(batch)))
        ),
      };
    },
  };
}

/** One account's in-process connection to the model server. */
export function createModelApi(
  server: ModelServer,
  account: Account
): ApiClient {
  const handlers = createRouteHandlers(server, account);
  const waitForPacket = (): Promise<void> => new Promise(server.transmitPacket);
  let sessionToken: string | null = null;

  return {
    getSessionToken: () => sessionToken,
    setSessionToken: (token) => void (sessionToken = token),
    async sendRequest(name, input, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
      const handleRoute = handlers[name];
      assert(handleRoute, `the model server has no route ${name}`);
      const response = waitForPacket()
        .then(() => handleRoute(input))
        .finally(waitForPacket);
      try {
        return await applyTimeout(server.clock, response, timeoutMs, name);
      } catch (error) {
        if (!(error instanceof TimeoutError)) throw error;
        throw new ApiError({ kind: 'timeout', message: error.message });
      }
    },
  };
}
