import type { Gate, NewGate, RouteInput, Share } from '@gatepost/api-schema';
import type { WifiCredentials } from '@gatepost/protocol';
import type { TestPhone } from './create-test-phone.ts';

/** Signs in as a user would, and waits for the gates and grants. */
export async function signInPhone(
  { client }: Pick<TestPhone, 'client'>,
  options: {
    email: string;
    displayName?: string;
    /** Returns the code that was just sent to `email`. */
    readCode: (email: string) => string | Promise<string>;
  }
): Promise<void> {
  const { email, displayName, readCode } = options;
  await client.requestSignInCode(email);
  await client.signIn({ email, code: await readCode(email) });
  if (displayName) {
    await client.sendRequest('updateAccount', { body: { displayName } });
  }
  await client.synchronizeState();
}

/** Runs Add gate. @throws If a step fails. */
export async function claimController(
  { client }: Pick<TestPhone, 'client'>,
  options: {
    /** As `discoveredControllers` lists it on this phone. */
    peripheralId: string;
    readSetupCode: () => string;
    gate?: Partial<NewGate>;
    wifi?: WifiCredentials | null;
  }
): Promise<Gate> {
  let result = await client.identifyController(options.peripheralId);
  if (result.status === 'identified') {
    result = await client.claimGate({
      target: result.target,
      setupCode: options.readSetupCode(),
      gate: { ...DEFAULT_GATE, ...options.gate },
      wifi: options.wifi ?? null,
    });
  }
  if (result.status === 'failed') {
    throw new Error(
      `claim of peripheral ${options.peripheralId} failed: ${result.reason}`
    );
  }
  return result.gate;
}

export const DEFAULT_GATE: NewGate = {
  name: 'Front gate',
  place: { name: 'Home' },
  type: 'gate',
  relayMs: 1000,
  timeZone: 'UTC',
};

/** Creates a share on the owner's phone and accepts its link on the member's. */
export async function shareGate(options: {
  owner: TestPhone;
  member: TestPhone;
  gateId: string;
  share?: Partial<RouteInput<'createShare'>['body']>;
}): Promise<Share> {
  const { owner, member, gateId } = options;
  const { share, link } = await owner.client.sendRequest('createShare', {
    params: { id: gateId },
    body: { label: 'Guest', role: 'guest', ...options.share },
  });
  await member.client.holdShareLink(link);
  const token = member.getState().heldShareTokens.at(-1) ?? '';
  await member.client.sendRequest('acceptShare', { body: { token } });
  return share;
}
