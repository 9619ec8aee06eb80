import { createRandomEmail } from '@gatepost/dev-server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '@gatepost/dev-server/start-test-server';
import type { PhoneCredentials } from '@gatepost/dev-stand-ins/controller/direct-connection';
import {
  createTestPhone,
  type TestPhone,
} from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import { signInPhone } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import type { BluetoothCommand, BluetoothResponse } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';
import { guest, pressButton, printRegistration, readDisplay } from './board.ts';
import { pollUntil, retryOperation } from './guest.ts';
import { createHciCentral, type HciCentral } from './radio/hci-central.ts';
import { openScriptedLink, type ScriptedLink } from './radio/scripted-link.ts';

/** btvirt derives it from the index of its first radio. */
export const BOARD_ADDRESS = '00:AA:01:00:00:00';
const IOS_MTU = 185;
/** Refusals that depend only on when a request arrives. */
const TIMING_REASONS = ['rate_limited', 'deadline_exceeded', 'nonce_expired'];

/** An unclaimed board, registered with a server that it cannot reach yet. */
export interface Site {
  server: TestServer;
  /** The real client on a new account. */
  addPhone: () => Promise<TestPhone<HciCentral>>;
  openLink: (mtu?: number) => Promise<ScriptedLink>;
  /** Repeats `command` on a new link until timing does not decide its response. */
  sendCommand: (
    command: BluetoothCommand,
    credentials?: PhoneCredentials,
    mtu?: number
  ) => Promise<BluetoothResponse>;
  /** Stops every phone and closes every link. */
  removePhones: () => Promise<void>;
}

export async function startSite(): Promise<Site> {
  if (!(await readDisplay())) await pressButton(() => pollUntil(readDisplay));
  const { registration } = await printRegistration();
  const server = await startTestServer();
  await server.registerController(registration);
  const stopFunctions: (() => Promise<void>)[] = [];

  function connectCentral(
    central: HciCentral,
    mtu = IOS_MTU
  ): Promise<ScriptedLink> {
    return openScriptedLink(central, {
      ...registration,
      address: BOARD_ADDRESS,
      mtu,
    });
  }

  return {
    server,

    async addPhone() {
      const phone = createTestPhone({
        serverUrl: server.url,
        central: createHciCentral(guest.radioSocketPath),
        clock: systemClock,
      });
      stopFunctions.push(phone.stopApp);
      await signInPhone(phone, {
        email: createRandomEmail(),
        readCode: server.inbox.waitForCode,
      });
      return phone;
    },

    openLink(mtu) {
      const central = createHciCentral(guest.radioSocketPath);
      stopFunctions.push(() => central.resetRadio());
      return connectCentral(central, mtu);
    },

    sendCommand: (command, credentials, mtu) =>
      retryOperation(async () => {
        const central = createHciCentral(guest.radioSocketPath);
        const response = await connectCentral(central, mtu)
          .then((link) => link.sendCommand(command, credentials))
          .finally(() => central.resetRadio());
        if (
          response.type === 'refused' &&
          TIMING_REASONS.includes(response.reason)
        ) {
          throw new Error(
            `${command.type} was refused with ${response.reason}`
          );
        }
        return response;
      }),

    async removePhones() {
      await Promise.all(
        stopFunctions.splice(0).map((stopPhone) => stopPhone())
      );
    },
  };
}

/**
 * Taps Open, and then Retry, since a loaded host can miss the app's deadlines.
 * Resolves with the transport.
 */
export function openWithRetries(
  { client }: TestPhone<HciCentral>,
  gateId: string
): Promise<string> {
  return retryOperation(async () => {
    const outcome = await client.openGate(gateId);
    if (outcome.status === 'opened') return outcome.transport;
    throw new Error(`openGate returned ${JSON.stringify(outcome)}`);
  });
}
