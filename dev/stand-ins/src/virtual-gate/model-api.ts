import assert from 'node:assert/strict';
import {
  phoneEventSchema,
  shareSchema,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@gatepost/api-schema';
import { ApiError, type ApiClient } from '@gatepost/client';
import {
  applyTimeout,
  decodeBase64Url,
  encodeBase64Url,
  TimeoutError,
} from '@gatepost/protocol';
import type { Account } from './gate-model.ts';
import { relayOpen } from './model-open.ts';
import {
  formatTime,
  issueAccess,
  listGates,
  type ModelServer,
} from './model-server.ts';

type RouteHandlers = {
  [Name in RouteName]?: (
    input: RouteInput<Name>
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

const DEFAULT_TIMEOUT_MS = 15_000;

function createRouteHandlers(
  server: ModelServer,
  account: Account
): RouteHandlers {
  const { clock, model, activity } = server;
  const createdAt = formatTime(clock.getTimeMs());
  const user = {
    id: account.userId,
    email: `${account.role}@example.test`,
    displayName: account.role,
    needsDisplayName: false,
    wantsExpiryReminder: true,
    createdAt,
  };

  return {
    verifySignInCode({ body }) {
      account.devicePublicKey = decodeBase64Url(body.devicePublicKey);
      const device = {
        id: account.deviceId,
        userId: user.id,
        publicKey: body.devicePublicKey,
        name: body.deviceName,
        createdAt,
      };
      return { sessionToken: account.deviceId, user, device };
    },
    getAccount: () => ({ user }),
    listGates: () => listGates(server, account),
    refreshGrants: () => issueAccess(server, account),
    returnPolicy: () => ({ access: issueAccess(server, account) }),
    openGate: (input) => relayOpen(server, account, input),
    // The owner's phone fetches these two only to cache them for its screens.
    listShares: () => ({ shares: [] }),
    listEvents: () => ({ events: [], nextCursor: null, collectedAt: null }),
    revokeShare({ params: { id } }) {
      assert.equal(account.role, 'owner');
      model.revokeShare(id);
      const share = shareSchema.parse({
        ...account.schedule,
        startsAt: null,
        endsAt: null,
        id,
        gateId: model.issuer.gateId,
        label: 'Guest',
        role: 'guest',
        status: 'revoked',
        recipientId: null,
        recipientName: null,
        linkExpiresAt: createdAt,
        canReplaceLink: false,
        lastUsedAt: null,
        createdAt,
        revocation: null,
      });
      return { share, shares: [share], access: issueAccess(server, account) };
    },
    uploadEvents({ body }) {
      const events = body.events.map((event) => phoneEventSchema.parse(event));
      activity.storePhoneEvents(user.id, events);
      return { results: events.map(({ id }) => ({ id, status: 'accepted' })) };
    },
    createTimeToken: ({ body }) => ({
      timeToken: encodeBase64Url(
        model.issuer.signTimeToken(decodeBase64Url(body.nonce))
      ),
    }),
    uploadControllerReports({ body: { acknowledgement, eventBatches = [] } }) {
      if (acknowledgement) {
        model.acceptAcknowledgement(decodeBase64Url(acknowledgement));
      }
      assert(
        account.role === 'owner' || eventBatches.length === 0,
        `invariant 5: role ${account.role} received the event log`
      );
      return {
        eventAcknowledgements: eventBatches.map((batch) =>
          encodeBase64Url(activity.storeEventBatch(decodeBase64Url(batch)))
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
