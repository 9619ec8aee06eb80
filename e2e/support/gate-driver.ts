import type {
  ActivityEvent,
  Gate,
  NewShare,
  RouteInput,
  Share,
} from '@gatepost/api-schema';
import { createPendingShare } from '@gatepost/dev-server/fixtures';
import type { ControlClient } from '@gatepost/dev-simulator/controls/control-client';
import type { InstalledController } from '@gatepost/dev-simulator/installed-controller';
import { expect } from '@playwright/test';

import type { PhoneDriver } from './phone-driver.ts';

interface ControllerProbes extends Pick<InstalledController, 'id' | 'board'> {
  getPulseCount: () => number;
  waitForSetupCode: () => Promise<string>;
}

export type ControllerDriver = ReturnType<ControlClient['getController']> &
  ControllerProbes;

export interface CreatedShare {
  share: Share;
  link: string;
  token: string;
}

/** Acts on the server as the gate's owner, bypassing the owner's app. */
export interface GateDriver extends Pick<Gate, 'id' | 'name'> {
  controller: ControllerDriver;
  getPulseCount: () => number;
  /** The first page of the stored Activity, newest first. */
  listEvents: () => Promise<ActivityEvent[]>;
  /** Waits until the server's record of the gate has `expectedFields`. */
  waitForState: (expectedFields: Partial<Gate>) => Promise<void>;
  updateSettings: (body: RouteInput<'updateGate'>['body']) => Promise<void>;
  createShare: (settings?: Partial<NewShare>) => Promise<CreatedShare>;
  /** Resolves when `member` holds the grant. The default role is guest. */
  shareWith: (
    member: PhoneDriver,
    settings?: Partial<NewShare>
  ) => Promise<CreatedShare>;
}

const POLL_OPTIONS = { intervals: [25, 50, 100] };

export function createControllerDriver(
  { id, board }: InstalledController,
  client: ControlClient
): ControllerDriver {
  const probes: ControllerProbes = {
    id,
    board,
    getPulseCount: () => board.pulses.length,
    async waitForSetupCode() {
      await expect
        .poll(() => board.getSnapshot().displayText, POLL_OPTIONS)
        .toMatch(/^\d{6}$/);
      return board.getSnapshot().displayText;
    },
  };
  // The controls are a Proxy, which a spread cannot copy.
  return Object.setPrototypeOf(
    probes,
    client.getController(id)
  ) as ControllerDriver;
}

export function createGateDriver(
  { id, name }: Gate,
  owner: PhoneDriver,
  controller: ControllerDriver
): GateDriver {
  const params = { id };

  async function fetchGate(): Promise<Gate | undefined> {
    const { gates } = await owner.sendRequest('listGates');
    return gates.find((gate) => gate.id === id);
  }

  return {
    id,
    name,
    controller,
    getPulseCount: controller.getPulseCount,
    listEvents: async () =>
      (await owner.sendRequest('listEvents', { params, query: {} })).events,
    waitForState: (expectedFields) =>
      expect.poll(fetchGate, POLL_OPTIONS).toMatchObject(expectedFields),
    async updateSettings(body) {
      await owner.sendRequest('updateGate', { params, body });
    },
    createShare: (settings) => createPendingShare(owner, id, settings),
    async shareWith(member, settings) {
      const created = await createPendingShare(owner, id, {
        label: member.displayName,
        ...settings,
      });
      await member.sendRequest('acceptShare', {
        body: { token: created.token },
      });
      await member.synchronizeState();
      return created;
    },
  };
}
