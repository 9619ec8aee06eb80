import type { NewShare, Share } from '@gatepost/api-schema';
import type { GateSetup } from '@gatepost/dev-simulator/setup-flows';
import { expect } from '@playwright/test';

import type { GateDriver } from './gate-driver.ts';
import type { PhoneDriver } from './phone-driver.ts';
import { openMenuItem } from './screen-actions.ts';
import type { AddPhoneOptions, TestStack } from './test-stack.ts';

export const PHRASE = 'Open Front gate with Gatepost';
export const OPENED_REPLY = { status: 'opened', message: 'Front gate opened.' };

export interface OwnerScenario {
  owner: PhoneDriver;
  gate: GateDriver;
}

export interface MemberScenario extends OwnerScenario {
  member: PhoneDriver;
  share: Share;
}

interface MemberScenarioOptions {
  gate?: GateSetup;
  share?: Partial<NewShare>;
  phone?: AddPhoneOptions;
}

export function matchFailure(text: string): Record<string, unknown> {
  return { status: 'failed', message: expect.stringContaining(text) };
}

export function listSpokenNames(phone: PhoneDriver): string[] {
  return phone
    .getVoiceCatalog()
    .map(({ spokenName }) => spokenName)
    .sort();
}

export async function openVoiceScreen(
  phone: PhoneDriver,
  gate: GateDriver
): Promise<void> {
  await openMenuItem(phone, 'Voice assistant');
  await phone.page.getByRole('link', { name: gate.name }).click();
}

/** Bypasses the screens. The app must be closed, and is closed afterwards. */
export async function addToAssistant(
  phone: PhoneDriver,
  gate: GateDriver,
  { isAllowedWhileLocked = false } = {}
): Promise<void> {
  await phone.runClient(({ client }) =>
    client.setVoiceSettings({
      [gate.id]: { isAllowedWhileLocked, ownName: null, names: [] },
    })
  );
  await phone.getClientState();
  await expect
    .poll(() => phone.getVoiceCatalog().map(({ gateId }) => gateId))
    .toContain(gate.id);
  await phone.closeApp();
}

/** An owner who has added Front gate to the assistant. */
export async function createOwnerScenario(
  stack: TestStack,
  setup?: GateSetup
): Promise<OwnerScenario> {
  const owner = await stack.addPhone();
  const gate = await stack.addGate(owner, setup);
  await addToAssistant(owner, gate);
  return { owner, gate };
}

/** A member, by default a guest, who has added Front gate to the assistant. */
export async function createMemberScenario(
  stack: TestStack,
  options: MemberScenarioOptions = {}
): Promise<MemberScenario> {
  const owner = await stack.addPhone();
  const member = await stack.addPhone(options.phone);
  const gate = await stack.addGate(owner, options.gate);
  const { share } = await gate.shareWith(member, options.share);
  await addToAssistant(member, gate);
  return { owner, member, gate, share };
}
