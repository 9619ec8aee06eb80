import type { Gate, NewGate, RouteOutput } from '@gatepost/api-schema';
import type { ApiCaller, RequestOutcome } from './api-caller.ts';
import {
  DEFAULT_GATE_SETTINGS,
  registerRandomController,
  signInAccount,
  type ControllerIdentity,
  type TestAccount,
} from './fixtures.ts';
import type { ApiServer } from './start-dev-server.ts';

export async function createOwnerAndController(
  server: ApiServer
): Promise<{ owner: TestAccount; controller: ControllerIdentity }> {
  return {
    owner: await signInAccount(server),
    controller: await registerRandomController(server),
  };
}

export function requestTicket(
  owner: ApiCaller,
  { id }: ControllerIdentity,
  settings?: Partial<NewGate>
): Promise<RouteOutput<'createClaimTicket'>> {
  return owner.sendRequest('createClaimTicket', {
    params: { id },
    body: { ...DEFAULT_GATE_SETTINGS, ...settings },
  });
}

export function submitReceipt(
  owner: ApiCaller,
  { id }: ControllerIdentity,
  receipt: string
): Promise<RequestOutcome> {
  return owner.tryRequest('completeClaim', {
    params: { id },
    body: { receipt },
  });
}

export async function listGates(account: ApiCaller): Promise<Gate[]> {
  return (await account.sendRequest('listGates')).gates;
}
