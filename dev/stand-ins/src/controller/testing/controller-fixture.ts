import type { FileStorage } from '@gatepost/controller/ports/file-storage';
import { createSeededRandom } from '../../environment/seeded-random.ts';
import {
  createVirtualClock,
  type VirtualClock,
} from '../../environment/virtual-clock.ts';
import {
  EVENT_BATCH_FORMAT,
  verifyDocument,
  type BluetoothCommand,
  type BluetoothOpenCommand,
  type BluetoothResponse,
  type Challenge,
  type ControllerPolicy,
  type DocumentFormat,
  type EventBatch,
  type LogEntry,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import {
  claimController,
  encryptCommand,
  openDirectConnection,
  sendBluetoothCommand,
  type PhoneCredentials,
} from '../direct-connection.ts';
import { createMemoryStorage } from '../hardware/memory-storage.ts';
import type { PowerCutOutcome } from '../hardware/simulated-storage.ts';
import {
  createSimulatedController,
  type SimulatedController,
  type SimulatedControllerOptions,
} from '../simulated-controller.ts';
import {
  createDocumentIssuer,
  createRandomId,
  type DocumentIssuer,
  type IssuedGrant,
} from './document-issuer.ts';
import { createFakeServer, type FakeServer } from './fake-server.ts';

/** A Monday at noon, UTC. */
export const START_TIME_MS = Date.UTC(2027, 0, 4, 12);
export const HOME_WIFI = { ssid: 'Home', password: 'correct horse' };

/** One controller on a virtual clock, with a fake server and no real phone. */
export interface ControllerFixture {
  clock: VirtualClock;
  storage: FileStorage;
  controller: SimulatedController;
  issuer: DocumentIssuer;
  server: FakeServer;
  owner: IssuedGrant;
  readChallenge: () => Challenge;
  sendCommand: (
    command: BluetoothCommand,
    credentials?: PhoneCredentials
  ) => BluetoothResponse | null;
  sendOpen: (
    credentials: PhoneCredentials,
    overrides?: Partial<BluetoothOpenCommand>
  ) => BluetoothResponse | null;
  sendPolicy: (fields: Partial<ControllerPolicy>) => BluetoothResponse | null;
  /** @throws Unless the controller signed `document`. */
  verifyReport: <T>(format: DocumentFormat<T>, document: Uint8Array) => T;
  /** Reads the whole log with a new owner grant, and acknowledges nothing. */
  collectBatches: () => EventBatch[];
  collectEntries: () => LogEntry[];
  cyclePower: (outcome?: PowerCutOutcome) => void;
}

export function createOpenCommand(
  overrides?: Partial<BluetoothOpenCommand>
): BluetoothOpenCommand {
  return {
    type: 'open',
    requestId: createRandomId(),
    method: 'ble',
    userVerified: false,
    deadlineOffsetMs: 8000,
    ...overrides,
  };
}

export function createUnclaimedFixture(
  options: Partial<SimulatedControllerOptions> & { clock?: VirtualClock } = {}
): ControllerFixture {
  const {
    controllerId = 'GP-TEST-0001',
    clock = createVirtualClock(START_TIME_MS),
    storage = createMemoryStorage(),
  } = options;
  const issuer = createDocumentIssuer({ controllerId, clock });
  const server = createFakeServer({ clock, serverSigner: issuer.serverSigner });
  const controller = createSimulatedController({
    getRandomBytes: createSeededRandom(controllerId).getBytes,
    openServerSocket: server.openServerSocket,
    visibleNetworks: [HOME_WIFI],
    ...options,
    controllerId,
    clock,
    storage,
  });
  const { publicKey } = controller.registration;

  function verifyReport<T>(format: DocumentFormat<T>, document: Uint8Array): T {
    const verifier = nodePrimitives.createVerifier(publicKey);
    const report = verifyDocument(format, document, verifier);
    if (report === null) {
      throw new Error(
        `document (${document.length} bytes) must have type tag ${format.typeTag} and the controller's signature`
      );
    }
    return report;
  }

  function collectBatches(afterSequence = 0): EventBatch[] {
    const response = sendBluetoothCommand(
      controller,
      { type: 'collect_events', acknowledgements: [], afterSequence },
      issuer.issueGrant('owner')
    );
    if (response?.type !== 'events') {
      throw new Error(`collect_events returned ${JSON.stringify(response)}`);
    }
    const batch = verifyReport(EVENT_BATCH_FORMAT, response.batch);
    return response.hasMore
      ? [batch, ...collectBatches(batch.lastSequence)]
      : [batch];
  }

  return {
    clock,
    storage,
    controller,
    issuer,
    server,
    owner: issuer.issueGrant('owner'),
    verifyReport,
    collectBatches,
    collectEntries: () => collectBatches().flatMap(({ entries }) => entries),
    sendCommand: (command, credentials) =>
      sendBluetoothCommand(controller, command, credentials),
    sendOpen: (credentials, overrides) =>
      sendBluetoothCommand(
        controller,
        createOpenCommand(overrides),
        credentials
      ),
    sendPolicy: (fields) =>
      sendBluetoothCommand(controller, {
        type: 'deliver_policy',
        policy: issuer.signPolicy(fields),
      }),
    readChallenge() {
      const connection = openDirectConnection(controller);
      const challenge = connection.readChallenge();
      connection.closeConnection();
      return challenge;
    },
    cyclePower(outcome) {
      controller.cutPower(outcome);
      controller.restorePower();
    },
  };
}

/** The controller has no network unless `hasEthernet` is set. */
export function createClaimedFixture(
  options?: Parameters<typeof createUnclaimedFixture>[0]
): ControllerFixture {
  const fixture = createUnclaimedFixture(options);
  const { controller, issuer } = fixture;
  claimController(controller, {
    ticket: issuer.signTicket(),
    policy: issuer.signPolicy(),
  });
  return fixture;
}

/** Sends a command `delayMs` after reading the challenge for it. */
export async function sendDelayedCommand(
  { clock, controller }: ControllerFixture,
  delayMs: number,
  createCommand: (challenge: Challenge) => BluetoothCommand,
  credentials?: PhoneCredentials
): Promise<BluetoothResponse | null> {
  const connection = openDirectConnection(controller);
  const challenge = connection.readChallenge();
  const request = encryptCommand(
    controller.registration.encryptionPublicKey,
    challenge,
    createCommand(challenge),
    credentials
  );
  await clock.advanceTime(delayMs / 2);
  // A first fragment resets the idle timeout.
  connection.writeFragment(Uint8Array.of(0x80, 0));
  await clock.advanceTime(delayMs / 2);
  return connection.sendRequest(request);
}
