import { randomBytes } from 'node:crypto';
import type { ActivityEvent, Gate, NewGate } from '@gatepost/api-schema';
import {
  createHttpApiClient,
  type ApiClient,
  type OpenOptions,
  type OpenOutcome,
} from '@gatepost/client';
import {
  createSimulatedController,
  type SimulatedController,
  type SimulatedControllerOptions,
} from '@gatepost/dev-stand-ins/controller/simulated-controller';
import {
  createSimulatedRadio,
  type SimulatedRadio,
} from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import { createRandomEmail } from '@gatepost/dev-server/fixtures';
import {
  startTestServer,
  type TestServer,
} from '@gatepost/dev-server/start-test-server';
import {
  createTestPhone,
  type TestPhone,
  type TestPhoneOptions,
} from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import {
  claimController,
  shareGate,
  signInPhone,
} from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import { createTestClock, type TestClock } from './test-clock.ts';

/** A Monday. */
export const START_TIME_MS = Date.parse('2027-03-01T12:00:00Z');
export const HOME_WIFI = { ssid: 'Home', password: 'correct horse' };

type PhoneOptions = Partial<TestPhoneOptions> & { email?: string };
type ControllerOptions = Partial<SimulatedControllerOptions>;
type ShareOptions = Parameters<typeof shareGate>[0]['share'];

export interface InstalledGate {
  owner: TestPhone;
  gate: Gate;
  controller: SimulatedController;
  addMember: (
    share?: ShareOptions,
    phoneOptions?: PhoneOptions
  ) => Promise<{ member: TestPhone; shareId: string }>;
  /** Opens on `phone`, advancing time until the outcome. */
  openGate: (phone: TestPhone, options?: OpenOptions) => Promise<OpenOutcome>;
  /** The first page of Activity, read on the owner's phone. */
  listEvents: () => Promise<ActivityEvent[]>;
}

/** The real server, controllers and clients, on one radio and one clock. */
export interface TestSystem {
  clock: TestClock;
  radio: SimulatedRadio;
  server: TestServer;
  signIn: (phone: TestPhone, email?: string) => Promise<void>;
  /** Signs in, by default to a new account. */
  addPhone: (options?: PhoneOptions) => Promise<TestPhone>;
  /** Registered and factory-fresh, with `HOME_WIFI` in range. */
  addController: (options?: ControllerOptions) => Promise<SimulatedController>;
  installGate: (options?: {
    owner?: TestPhone;
    controller?: SimulatedController;
    hasWifi?: boolean;
    gate?: Partial<NewGate>;
  }) => Promise<InstalledGate>;
  /** @throws The first error that a client reported. */
  stopSystem: () => Promise<void>;
}

export async function startTestSystem(): Promise<TestSystem> {
  const clock = createTestClock(START_TIME_MS);
  const radio = createSimulatedRadio({ clock, connectionIntervalMs: 30 });
  const server = await startTestServer({ clock });
  const phones: TestPhone[] = [];
  const controllers: SimulatedController[] = [];

  /** The server holds an open for a disconnected controller until time passes. */
  function createTrackedApiClient(): ApiClient {
    const api = createHttpApiClient({ serverUrl: server.url, clock });
    return {
      ...api,
      sendRequest(name, input, options) {
        const request = api.sendRequest(name, input, options);
        const isHeld =
          name === 'openGate' &&
          !controllers.some((item) => item.getSnapshot().isServerConnected);
        return clock.trackRequest(
          request,
          isHeld ? (options?.timeoutMs ?? 0) - 100 : 0
        );
      },
    };
  }

  function signIn(
    phone: TestPhone,
    email = createRandomEmail()
  ): Promise<void> {
    return signInPhone(phone, { email, readCode: server.inbox.waitForCode });
  }

  async function addPhone({
    email,
    ...options
  }: PhoneOptions = {}): Promise<TestPhone> {
    const phone = createTestPhone({
      serverUrl: server.url,
      central: radio.createCentral(),
      clock,
      ...options,
      overrides: { api: createTrackedApiClient(), ...options.overrides },
    });
    phones.push(phone);
    await signIn(phone, email);
    return phone;
  }

  async function addController(
    options?: ControllerOptions
  ): Promise<SimulatedController> {
    const controllerId = `GP-${randomBytes(4).toString('hex').toUpperCase()}`;
    const controller = createSimulatedController({
      controllerId,
      clock,
      bluetooth: radio.createPeripheral(controllerId),
      visibleNetworks: [HOME_WIFI],
      ...options,
    });
    controllers.push(controller);
    await server.registerController(controller.registration);
    return controller;
  }

  return {
    clock,
    radio,
    server,
    signIn,
    addPhone,
    addController,
    async installGate(options = {}) {
      const owner = options.owner ?? (await addPhone());
      const controller = options.controller ?? (await addController());
      const gate = await clock.runUntilSettled(
        claimController(owner, {
          peripheralId: controller.controllerId,
          readSetupCode: () => controller.getSnapshot().displayText,
          gate: options.gate,
          wifi: options.hasWifi ? HOME_WIFI : null,
        })
      );
      if (options.hasWifi) {
        await clock.waitUntil(
          () =>
            controller.getSnapshot().isServerConnected &&
            owner
              .getState()
              .gates.some(({ id, online }) => id === gate.id && online)
        );
      }
      const params = { id: gate.id };
      return {
        owner,
        gate,
        controller,
        async addMember(share, phoneOptions) {
          const member = await addPhone(phoneOptions);
          const { id } = await shareGate({
            owner,
            member,
            gateId: gate.id,
            share,
          });
          return { member, shareId: id };
        },
        openGate: (phone, openOptions) =>
          clock.runUntilSettled(phone.client.openGate(gate.id, openOptions)),
        listEvents: async () =>
          (await owner.client.sendRequest('listEvents', { params, query: {} }))
            .events,
      };
    },
    async stopSystem() {
      await Promise.all(phones.map((phone) => phone.stopApp()));
      for (const controller of controllers) controller.cutPower();
      await clock.runUntilSettled(server.stopServer());
      const errors = phones.flatMap(({ reportedErrors }) => reportedErrors);
      if (errors.length > 0) throw errors[0];
    },
  };
}
