import { createTestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';

import { EMPTY_ACCOUNT, OWNER_ACCOUNT, OWNER_GATES } from './seed-data.ts';
import {
  claimGate,
  getGateHardware,
  signInWithoutMail,
} from './setup-flows.ts';
import type { Simulator } from './start-simulator.ts';

export async function addPagePhones(simulator: Simulator): Promise<void> {
  for (const platform of ['ios', 'android'] as const) {
    await simulator.addPhone({
      platform,
      shouldLaunchApp: true,
      settings: { biometricResult: 'ask' },
    });
  }
}

/** Creates the two accounts, the owner's gates and a factory-fresh controller. */
export async function seedSimulator(simulator: Simulator): Promise<void> {
  const { server, clock, radio } = simulator;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const phone = createTestPhone({
    serverUrl: server.url,
    clock,
    central: radio.createCentral(),
  });
  await phone.client.waitUntilLoaded();

  await signInWithoutMail(phone, server, OWNER_ACCOUNT);
  for (const gate of OWNER_GATES) {
    await claimGate(
      phone,
      await simulator.addController(getGateHardware(gate)),
      {
        ...gate,
        timeZone,
      }
    );
  }
  await phone.client.signOut();

  await signInWithoutMail(phone, server, EMPTY_ACCOUNT);
  await phone.client.signOut();
  await phone.stopApp();
  await simulator.addController();
}
