import { EventEmitter } from 'node:events';
import path from 'node:path';

import {
  createSimulatedRadio,
  type SimulatedRadio,
} from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import type { DevServer } from '@gatepost/dev-server/start-dev-server';

import { startControlServer } from './controls/control-server.ts';
import type {
  SharedControls,
  SimulatorSnapshot,
} from './controls/control-types.ts';
import { watchGateNames } from './gate-names.ts';
import {
  installController,
  type ControllerHardware,
  type InstalledController,
} from './installed-controller.ts';
import {
  startSimulatedPhone,
  type PhoneOptions,
  type SimulatedPhone,
} from './phone/simulated-phone.ts';
import type { SharedClock } from './shared-clock.ts';

export interface SimulatorOptions {
  /** It must run on `clock`. The caller stops it. */
  server: DevServer;
  clock: SharedClock;
  getBundleDirectory: () => string;
  /** Keeps phones and controllers across starts. Default: in memory. */
  dataDirectory?: string;
  port?: number;
}

export interface Simulator {
  url: string;
  server: DevServer;
  clock: SharedClock;
  radio: SimulatedRadio;
  phones: readonly SimulatedPhone[];
  controllers: readonly InstalledController[];
  /** Ids are sequential, so the same calls in a later run reopen the same data. */
  addPhone: (options: PhoneOptions) => Promise<SimulatedPhone>;
  addController: (
    hardware?: ControllerHardware
  ) => Promise<InstalledController>;
  stopSimulator: () => Promise<void>;
}

/** Connects phones and controllers to one radio, clock and server. */
export async function startSimulator(
  options: SimulatorOptions
): Promise<Simulator> {
  const { server, clock, dataDirectory, getBundleDirectory } = options;
  const phones: SimulatedPhone[] = [];
  const controllers: InstalledController[] = [];
  let phoneCount = 0;
  let activity: SimulatorSnapshot['activity'] = null;

  const changes = new EventEmitter();
  function emitChange(): void {
    changes.emit('change');
  }
  server.inbox.addMessageListener(emitChange);
  const gateNameWatcher = watchGateNames(server.context.database, emitChange);
  const environment = {
    clock,
    radio: createSimulatedRadio({ clock }),
    serverUrl: server.url,
    getBundleDirectory,
    onChange: emitChange,
    onBluetoothConnect(controllerId: string): void {
      const controller = controllers.find(({ id }) => id === controllerId);
      if (!controller?.board.getSnapshot().claim) recordActivity(controllerId);
    },
  };

  function recordActivity(controllerId: string): void {
    const sequenceNumber = (activity?.sequenceNumber ?? 0) + 1;
    activity = { controllerId, sequenceNumber };
    emitChange();
  }

  function getStorageDirectory(kind: string, id: string): string | undefined {
    return dataDirectory && path.join(dataDirectory, kind, id);
  }

  async function addPhone(phoneOptions: PhoneOptions): Promise<SimulatedPhone> {
    const id = `phone-${++phoneCount}`;
    const storageDirectory = getStorageDirectory('phones', id);
    const phone = await startSimulatedPhone(id, phoneOptions, {
      ...environment,
      storageDirectory,
    });
    phones.push(phone);
    emitChange();
    return phone;
  }

  async function addController(
    hardware?: ControllerHardware
  ): Promise<InstalledController> {
    const id = `GP-${String(controllers.length + 1).padStart(4, '0')}`;
    const storageDirectory = getStorageDirectory('controllers', id);
    const controller = installController(id, {
      hardware,
      ...environment,
      storageDirectory,
    });
    controller.board.subscribeToPulses(() => recordActivity(id));
    controllers.push(controller);
    await server.registerController(controller.board.registration);
    emitChange();
    return controller;
  }

  async function shiftClock(durationMs: number): Promise<void> {
    clock.shiftTime(durationMs);
    emitChange();
    for (const { board } of controllers) board.requestServerTime();
    await Promise.all(
      phones.map(({ pageConnection }) =>
        pageConnection.notifyPage((page) =>
          page.applyClockShift(clock.getShift())
        )
      )
    );
  }

  const sharedControls: SharedControls = {
    addController: async () => (await addController()).id,
    advanceClock: shiftClock,
    setClock: (timeMs) =>
      shiftClock(
        timeMs === null ? -clock.getShift().wallMs : timeMs - clock.getTimeMs()
      ),
  };

  function getSnapshot(): SimulatorSnapshot {
    return {
      phones: phones.map((phone) => phone.getSnapshot()),
      controllers: controllers.map((controller) =>
        controller.getSnapshot(gateNameWatcher.getGateNames())
      ),
      activity,
      mail: server.inbox
        .listMessages()
        .map(({ to, subject, text, code, longCode }, index) => ({
          index,
          recipient: to,
          subject,
          text,
          code: code ?? longCode,
        }))
        .reverse(),
      clockOffsetMs: clock.getShift().wallMs,
    };
  }

  const controlServer = await startControlServer({
    port: options.port,
    getSnapshot,
    changes,
    findControls: (target) =>
      target === 'shared'
        ? sharedControls
        : [...phones, ...controllers].find(({ id }) => id === target)?.controls,
  });

  return {
    url: controlServer.url,
    server,
    clock,
    radio: environment.radio,
    phones,
    controllers,
    addPhone,
    addController,
    async stopSimulator() {
      gateNameWatcher.stopWatcher();
      await controlServer.stopServer();
      await Promise.all(phones.map((phone) => phone.stopPhone()));
      for (const { board } of controllers) board.cutPower();
    },
  };
}
