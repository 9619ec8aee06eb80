import type {
  Access,
  Place,
  RouteInput,
  RouteName,
  RouteOutput,
  Share,
  User,
} from '@gatepost/api-schema';
import type { PushChannelMessage } from '../ports/client-dependencies.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { ClientState } from '../state/client-state.ts';
import type { StoredState } from '../state/stored-state.ts';
import {
  applyAccess,
  applyGateList,
  applyLeave,
  omitGate,
} from './access-changes.ts';
import { upsertShares } from './cached-lists.ts';
import { addEventAcknowledgements } from './event-acknowledgements.ts';

/** Selects responses by route, then by gate. The empty key selects all. */
export type CacheKey = readonly [routeName?: RouteName, gateId?: string];

type Changes = Partial<StoredState>;

export interface RouteRule<Name extends RouteName> {
  /**
   * - `read` is repeated if the state that it replaces changes meanwhile.
   * - `mutation` is a user's change. If its response is lost, it is repeated
   *   with the same idempotency key, and every response becomes stale.
   * - `command` is repeated only by its caller.
   */
  kind: 'read' | 'mutation' | 'command';
  /** The result is stored in one transaction. */
  getChanges?: (
    state: ClientState,
    output: RouteOutput<Name>,
    input: RouteInput<Name>
  ) => Changes;
  listStaleKeys?: (input: RouteInput<Name>, state: ClientState) => CacheKey[];
}

export type PushType = PushChannelMessage['type'];
export type MessageByType = {
  [Message in PushChannelMessage as Message['type']]: Message;
};

export interface PushRule<Type extends PushType> {
  getChanges?: (state: ClientState, message: MessageByType[Type]) => Changes;
  listStaleKeys?: (
    message: MessageByType[Type],
    state: ClientState
  ) => CacheKey[];
  /** For a message that one change sends to every member of a gate. */
  isDebounced?: true;
}

function storeAccess(state: ClientState, output: { access: Access }): Changes {
  return applyAccess(state, output.access);
}

function storeShares(
  state: ClientState,
  { shares, access }: { shares: Share[]; access?: Access }
): Changes {
  const shareLists = upsertShares(state, shares);
  return access
    ? applyAccess({ ...state, shareLists }, access)
    : { shareLists };
}

function storePlace(
  { places }: ClientState,
  output: { place: Place }
): Changes {
  const placeById = new Map(places.map((place) => [place.id, place]));
  return { places: [...placeById.set(output.place.id, output.place).values()] };
}

function storeUser(
  { session }: ClientState,
  { user }: { user: User }
): Changes {
  return session.status === 'signed_in'
    ? { session: { ...session, user } }
    : {};
}

function updateGate(
  { gates }: ClientState,
  gateId: string,
  fields: Partial<ClientState['gates'][number]>
): Changes {
  return {
    gates: gates.map((gate) =>
      gate.id === gateId ? { ...gate, ...fields } : gate
    ),
  };
}

/** A share lists its related shares, and Activity shows its label. */
function listShareKeys(): CacheKey[] {
  return [['listShares'], ['listPeople'], ['listEvents']];
}

const READ = { kind: 'read' } as const;
const COMMAND = { kind: 'command' } as const;
const MUTATION = { kind: 'mutation' } as const;
const SHARE_MUTATION = {
  ...MUTATION,
  getChanges: storeShares,
  listStaleKeys: listShareKeys,
};

/** What each response and each push message stores, and what it makes stale. */
export const CACHE_RULES: {
  routes: { [Name in RouteName]: RouteRule<Name> };
  messages: { [Type in PushType]: PushRule<Type> };
} = {
  routes: {
    listGates: { ...READ, getChanges: applyGateList },
    refreshGrants: { ...COMMAND, getChanges: applyAccess },
    returnPolicy: {
      ...COMMAND,
      getChanges: storeAccess,
      listStaleKeys: listShareKeys,
    },
    updateGate: { ...MUTATION, getChanges: storeAccess },
    removeGate: {
      ...MUTATION,
      getChanges: (state, output, { params }) =>
        storeAccess(omitGate(state, params.id), output),
    },
    leaveGate: {
      ...MUTATION,
      getChanges: (state, _output, { params }) => applyLeave(state, params.id),
    },
    openGate: COMMAND,

    listShares: {
      ...READ,
      getChanges: ({ shareLists }, output, { params }) => ({
        shareLists: replaceEntry(shareLists, params.id, output),
      }),
    },
    createShare: SHARE_MUTATION,
    replaceShareLink: SHARE_MUTATION,
    updateShare: SHARE_MUTATION,
    revokeShare: {
      ...SHARE_MUTATION,
      getChanges(state, output, { params }) {
        const offlineRevocations = state.offlineRevocations.map((revocation) =>
          revocation.shareId === params.id
            ? { ...revocation, isReceivedByServer: true }
            : revocation
        );
        return storeShares({ ...state, offlineRevocations }, output);
      },
    },
    previewShare: READ,
    acceptShare: {
      ...MUTATION,
      getChanges: (state, output, { body }) => ({
        ...storeAccess(state, output),
        heldShareTokens: state.heldShareTokens.filter(
          (token) => token !== body.token
        ),
      }),
    },

    listEvents: {
      ...READ,
      getChanges: ({ activityPages }, page, { params, query }) =>
        Object.values(query).every((value) => value === undefined)
          ? { activityPages: replaceEntry(activityPages, params.id, page) }
          : {},
    },
    exportEvents: READ,
    listPeople: READ,
    uploadEvents: COMMAND,

    listPlaces: { ...READ, getChanges: (_state, { places }) => ({ places }) },
    createPlace: { ...MUTATION, getChanges: storePlace },
    renamePlace: {
      ...MUTATION,
      getChanges: (state, output) => ({
        ...storePlace(state, output),
        gates: state.gates.map((gate) =>
          gate.placeId === output.place.id
            ? { ...gate, placeName: output.place.name }
            : gate
        ),
      }),
    },
    reorderPlaces: {
      ...MUTATION,
      getChanges: (_state, { places }) => ({ places }),
    },
    deletePlace: {
      ...MUTATION,
      getChanges: ({ places }, _output, { params }) => ({
        places: places.filter(({ id }) => id !== params.id),
      }),
    },

    getController: READ,
    createClaimTicket: MUTATION,
    completeClaim: { ...MUTATION, getChanges: storeAccess },
    createTimeToken: COMMAND,
    uploadControllerReports: {
      ...COMMAND,
      getChanges: (state, output, { body }) => ({
        eventAcknowledgements: addEventAcknowledgements(
          state.eventAcknowledgements,
          body.eventBatches ?? [],
          output.eventAcknowledgements
        ),
      }),
      listStaleKeys({ params, body }, { gates }) {
        const gate = gates.find(
          ({ controllerId }) => controllerId === params.id
        );
        if (body.acknowledgement) return [['listGates']];
        return gate ? [['listEvents', gate.id]] : [];
      },
    },

    // The session manager stores and erases the session.
    requestSignInCode: MUTATION,
    verifySignInCode: MUTATION,
    endSession: COMMAND,
    deleteAccount: MUTATION,
    getAccount: { ...READ, getChanges: storeUser },
    updateAccount: {
      ...MUTATION,
      getChanges: storeUser,
      listStaleKeys: () => [['listEvents'], ['listPeople']],
    },
    listDevices: READ,
    revokeDevice: {
      ...MUTATION,
      getChanges: storeAccess,
      listStaleKeys: () => [['listDevices']],
    },

    checkHealth: READ,
    checkReadiness: READ,
    getOpenApiDocument: READ,
    getLandingPage: READ,
    getEncodedLinkPage: READ,
    getLandingScript: READ,
    getAppleAssociation: READ,
    getAndroidAssociation: READ,
    getPrivacyPage: READ,
    getDeletionPage: READ,
    submitDeletionForm: COMMAND,
  },

  messages: {
    ready: { listStaleKeys: () => [[]] },
    interrupted: {},
    gates_changed: { listStaleKeys: () => [['listGates']] },
    access_revoked: { listStaleKeys: () => [['listGates']] },
    policy_changed: {
      listStaleKeys: ({ gateId, seq }, { credentials }) =>
        credentials[gateId]?.seq === seq ? [] : [['listGates']],
      isDebounced: true,
    },
    gate_presence: {
      getChanges: (state, { gateId, online }) =>
        updateGate(state, gateId, {
          online,
          ...(online && { hasConnected: true }),
        }),
      listStaleKeys: () => [['listGates']],
      isDebounced: true,
    },
    gate_position: {
      getChanges: (state, { gateId, position }) =>
        updateGate(state, gateId, { position }),
    },
    gate_not_moved: {},
    shares_changed: {
      listStaleKeys: ({ gateId }) => [
        ['listGates'],
        ['listShares'],
        ['listPeople', gateId],
        ['listEvents', gateId],
      ],
    },
    events_changed: {
      listStaleKeys: ({ gateId }) => [
        ['listEvents', gateId],
        ['listShares', gateId],
      ],
    },
    account_changed: {
      listStaleKeys: () => [
        ['getAccount'],
        ['listDevices'],
        ['listEvents'],
        ['listPeople'],
      ],
    },
  },
};
