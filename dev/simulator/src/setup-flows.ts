import type { Gate, NewGate } from '@gatepost/api-schema';
import type { TestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';
import { claimController } from '@gatepost/dev-stand-ins/phone/client/phone-flows';
import type { ApiServer } from '@gatepost/dev-server/start-dev-server';

import type {
  ControllerHardware,
  InstalledController,
} from './installed-controller.ts';
import { WIFI_NETWORK } from './seed-data.ts';

export interface GateSetup extends Partial<Omit<NewGate, 'place'>> {
  placeName?: string;
  hasWifi?: boolean;
  hasSensor?: boolean;
}

/** The motor that matches a gate's settings. */
export function getGateHardware({
  motorInput,
  travelTimeMs,
  hasSensor,
}: GateSetup = {}): ControllerHardware {
  return { motor: { input: motorInput, travelTimeMs, hasSensor } };
}

/** Leaves the inbox empty and counts against no rate limit. */
export async function signInWithoutMail(
  { client }: TestPhone,
  server: ApiServer,
  { email, displayName }: { email: string; displayName: string }
): Promise<void> {
  await client.signIn({ email, code: await server.createSignInCode(email) });
  await client.sendRequest('updateAccount', { body: { displayName } });
  await client.synchronizeState();
}

/** Runs the real claim over the simulated radio. */
export async function claimGate(
  phone: TestPhone,
  { id, board }: InstalledController,
  { placeName = 'Home', hasWifi = true, hasSensor, ...settings }: GateSetup
): Promise<Gate> {
  const gate = await claimController(phone, {
    peripheralId: id,
    readSetupCode: () => board.getSnapshot().displayText,
    gate: { ...settings, place: { name: placeName } },
    wifi: hasWifi ? WIFI_NETWORK : null,
  });
  await phone.client.synchronizeState();
  return gate;
}
