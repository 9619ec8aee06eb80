import { randomUUID } from 'node:crypto';
import type { ActivityEvent, Gate, RouteInput } from '@gatepost/api-schema';
import {
  encodeBase64Url,
  INTERNET_OPEN_TIMEOUT_MS,
  signInternetRequest,
  type InternetRequest,
  type Signer,
} from '@gatepost/protocol';
import type { ApiCaller } from '../api-caller.ts';
import {
  obtainReceipt,
  registerRandomController,
  signInAccount,
  type ClaimOptions,
  type ControllerIdentity,
  type TestAccount,
} from '../fixtures.ts';
import type { ApiServer } from '../start-dev-server.ts';
import { waitUntil } from '../wait-until.ts';
import {
  createScriptedController,
  type ScriptedConnection,
  type ScriptedController,
} from './scripted-controller.ts';

export interface ScriptedGate {
  gateId: string;
  owner: TestAccount;
  identity: ControllerIdentity;
  controller: ScriptedController;
}

/** Creates an account with a claimed gate whose controller has not connected. */
export async function createOfflineGate(
  server: ApiServer,
  settings?: ClaimOptions
): Promise<ScriptedGate> {
  const owner = await signInAccount(server);
  const identity = await registerRandomController(server);
  const receipt = await obtainReceipt(owner, identity, settings);
  await owner.sendRequest('completeClaim', {
    params: { id: identity.id },
    body: { receipt },
  });
  const controller = createScriptedController(identity, receipt);
  return { gateId: controller.gateId, owner, identity, controller };
}

export async function createOnlineGate(
  server: ApiServer,
  settings?: ClaimOptions
): Promise<ScriptedGate & { connection: ScriptedConnection }> {
  const gate = await createOfflineGate(server, settings);
  const connection = await gate.controller.connect(server.url);
  await connection.acceptPolicy();
  await waitForGate(gate.owner, { online: true, isPolicyDelivered: true });
  return { ...gate, connection };
}

/** Resolves with the first of the caller's gates that has `expectedFields`. */
export function waitForGate(
  caller: ApiCaller,
  expectedFields: Partial<Gate>
): Promise<Gate> {
  return waitUntil(async () => {
    const { gates } = await caller.sendRequest('listGates');
    return gates.find((gate) =>
      Object.entries(expectedFields).every(
        ([name, value]) => gate[name as keyof Gate] === value
      )
    );
  });
}

export async function listActivity(
  owner: ApiCaller,
  gateId: string
): Promise<ActivityEvent[]> {
  const input = { params: { id: gateId }, query: {} };
  return (await owner.sendRequest('listEvents', input)).events;
}

/** Returns the signed input of `POST /gates/:id/open` for a tap at `timeMs`. */
export function signOpenRequest(
  { deviceSigner }: { deviceSigner: Signer },
  gateId: string,
  timeMs: number,
  fields?: Partial<InternetRequest & { method: 'internet' | 'voice' }>
): RouteInput<'openGate'> {
  const request = {
    gateId,
    requestId: randomUUID(),
    method: 'internet' as const,
    userVerified: false,
    expiresAtMs: timeMs + INTERNET_OPEN_TIMEOUT_MS,
    ...fields,
  };
  const { gateId: _signedGateId, expiresAtMs, ...parameters } = request;
  const expiresAt = new Date(expiresAtMs).toISOString();
  const signature = encodeBase64Url(signInternetRequest(request, deviceSigner));
  return {
    params: { id: gateId },
    body: { ...parameters, expiresAt, signature },
  };
}
