import type {
  ApiServer,
  DevServer,
} from '@gatepost/dev-server/start-dev-server';
import { connectControlClient } from '@gatepost/dev-simulator/controls/control-client';
import type { ControllerHardware } from '@gatepost/dev-simulator/installed-controller';
import type { PhoneOptions } from '@gatepost/dev-simulator/phone/simulated-phone';
import {
  claimGate,
  getGateHardware,
  signInWithoutMail,
  type GateSetup,
} from '@gatepost/dev-simulator/setup-flows';
import type { Simulator } from '@gatepost/dev-simulator/start-simulator';
import type { BrowserContextOptions, Page } from '@playwright/test';

import {
  createControllerDriver,
  createGateDriver,
  type ControllerDriver,
  type GateDriver,
} from './gate-driver.ts';
import { createPhoneDriver, type PhoneDriver } from './phone-driver.ts';
import { PHONE_VIEWPORT } from './screen-checks.ts';

const TIME_ZONE = 'Europe/London';

export type OpenPage = (options?: BrowserContextOptions) => Promise<Page>;

export interface AddPhoneOptions extends Partial<
  Pick<PhoneOptions, 'platform' | 'deviceName' | 'settings' | 'hasFakePush'>
> {
  displayName?: string;
  /** Another phone's address gives that account a second phone. */
  email?: string;
  isSignedIn?: boolean;
  /** Replaces the real server for this phone. */
  server?: ApiServer;
  contextOptions?: BrowserContextOptions;
}

/** One test's own server, database, radio and clock. */
export interface TestStack {
  server: DevServer;
  /** By default an iPhone that is signed in to a new account. Its app is closed. */
  addPhone: (options?: AddPhoneOptions) => Promise<PhoneDriver>;
  /** Factory-fresh, registered and in range of every phone. */
  addController: (hardware?: ControllerHardware) => Promise<ControllerDriver>;
  /** By default "Front gate" at "Home", online. The owner's app must be closed. */
  addGate: (owner: PhoneDriver, setup?: GateSetup) => Promise<GateDriver>;
  getTimeMs: () => number;
  advanceClock: (durationMs: number) => Promise<void>;
  setClock: (isoTime: string) => Promise<void>;
}

const DISPLAY_NAMES = ['Olivia', 'Gabriel', 'Tomas'];

export async function createTestStack(
  simulator: Simulator,
  openPage: OpenPage
): Promise<TestStack> {
  const client = await connectControlClient(simulator.url);
  const displayNamesByEmail = new Map<string, string>();

  async function addPhone(options: AddPhoneOptions = {}): Promise<PhoneDriver> {
    const accountIndex = displayNamesByEmail.size;
    const {
      email = `user${accountIndex}@example.com`,
      displayName = displayNamesByEmail.get(email) ??
        DISPLAY_NAMES[accountIndex] ??
        `User ${accountIndex}`,
      isSignedIn = true,
      server = simulator.server,
      contextOptions,
      ...phoneOptions
    } = options;
    displayNamesByEmail.set(email, displayName);

    const page = await openPage({
      viewport: PHONE_VIEWPORT,
      ...contextOptions,
    });
    let pageLoaded: Promise<unknown> | undefined;
    const phone = await simulator.addPhone({
      platform: 'ios',
      ...phoneOptions,
      serverUrl: server.url,
      onPageRequired: (url) => (pageLoaded ??= page.goto(url)),
    });
    if (isSignedIn) {
      await phone.runClient((nodePhone) =>
        signInWithoutMail(nodePhone, server, { email, displayName })
      );
    }
    return createPhoneDriver(phone, client.getPhone(phone.id), {
      page,
      email,
      displayName,
    });
  }

  async function addGate(
    owner: PhoneDriver,
    setup: GateSetup = {}
  ): Promise<GateDriver> {
    const controller = await simulator.addController(getGateHardware(setup));
    const gate = createGateDriver(
      await owner.runClient((nodePhone) =>
        claimGate(nodePhone, controller, { timeZone: TIME_ZONE, ...setup })
      ),
      owner,
      createControllerDriver(controller, client)
    );
    if (setup.hasWifi !== false) {
      await gate.waitForState({ online: true });
      await owner.synchronizeState();
    }
    return gate;
  }

  return {
    server: simulator.server,
    addPhone,
    addGate,
    addController: async (hardware) =>
      createControllerDriver(await simulator.addController(hardware), client),
    getTimeMs: () => simulator.clock.getTimeMs(),
    advanceClock: client.shared.advanceClock,
    setClock: (isoTime) => client.shared.setClock(Date.parse(isoTime)),
  };
}
