import { randomBytes, randomUUID } from 'node:crypto';
import {
  type Device,
  type Gate,
  type NewGate,
  type NewShare,
  type PhoneEvent,
  type Share,
  type User,
} from '@gatepost/api-schema';
import {
  CLAIM_RECEIPT_FORMAT,
  CLAIM_TICKET_FORMAT,
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  KEY_BYTES,
  signDocument,
  type ClaimReceipt,
  type DocumentFormat,
  type Signer,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import type { ControllerRegistration } from '@gatepost/server/operator/register-controller';
import { createApiCaller, type ApiCaller } from './api-caller.ts';
import type { ApiServer } from './start-dev-server.ts';

/** One signed-in device. */
export interface TestAccount extends ApiCaller {
  user: User;
  device: Device;
  deviceSigner: Signer;
  sessionToken: string;
}

/** A controller's identity, without its state machine. */
export interface ControllerIdentity extends ControllerRegistration {
  signer: Signer;
}

export const DEFAULT_GATE_SETTINGS: NewGate = {
  name: 'Front gate',
  place: { name: 'Home' },
  type: 'gate',
  relayMs: 1000,
  timeZone: 'Europe/London',
};

export function createRandomSigner(): Signer {
  return nodePrimitives.createSigner(randomBytes(KEY_BYTES));
}

export function createRandomEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Decodes a signed document of a response, without checking its signature. */
export function readDocument<T>(format: DocumentFormat<T>, text: string): T {
  const document = decodeDocument(format, decodeBase64Url(text));
  if (document === null) {
    throw new TypeError(`text is not a document with tag ${format.typeTag}`);
  }
  return document;
}

/** Signs in a new device, by default to a new account. */
export async function signInAccount(
  server: Pick<ApiServer, 'url' | 'createSignInCode'>,
  options: { email?: string; displayName?: string; deviceName?: string } = {}
): Promise<TestAccount> {
  const { email = createRandomEmail(), displayName } = options;
  const deviceSigner = createRandomSigner();
  const body = {
    email,
    code: await server.createSignInCode(email),
    devicePublicKey: encodeBase64Url(deviceSigner.publicKey),
    deviceName: options.deviceName ?? 'Test phone',
  };
  const session = await createApiCaller(server.url).sendRequest(
    'verifySignInCode',
    { body }
  );
  const caller = createApiCaller(server.url, session.sessionToken);
  const { user } = displayName
    ? await caller.sendRequest('updateAccount', { body: { displayName } })
    : session;
  return { ...caller, ...session, user, deviceSigner };
}

export async function registerRandomController(
  server: Pick<ApiServer, 'registerController'>
): Promise<ControllerIdentity> {
  const signer = createRandomSigner();
  const keyAgreement = nodePrimitives.createKeyAgreement(
    randomBytes(KEY_BYTES)
  );
  const registration = {
    id: `GP-${randomBytes(6).toString('hex').toUpperCase()}`,
    publicKey: signer.publicKey,
    encryptionPublicKey: keyAgreement.publicKey,
  };
  await server.registerController(registration);
  return { ...registration, signer };
}

export type ClaimOptions = Partial<
  NewGate & Pick<ClaimReceipt, 'claimEpoch' | 'capabilities'>
>;

/** Gets a claim ticket, and returns the receipt that the controller would sign. */
export async function obtainReceipt(
  owner: ApiCaller,
  controller: ControllerIdentity,
  { claimEpoch = 0, capabilities, ...settings }: ClaimOptions = {}
): Promise<string> {
  const { ticket } = await owner.sendRequest('createClaimTicket', {
    params: { id: controller.id },
    body: { ...DEFAULT_GATE_SETTINGS, ...settings },
  });
  const claim = readDocument(CLAIM_TICKET_FORMAT, ticket);
  const receipt = { ...claim, claimEpoch, capabilities, firmware: '1.0.0' };
  return encodeBase64Url(
    signDocument(CLAIM_RECEIPT_FORMAT, receipt, controller.signer)
  );
}

export async function claimController(
  owner: ApiCaller,
  controller: ControllerIdentity,
  options?: ClaimOptions
): Promise<Gate> {
  const { gate } = await owner.sendRequest('completeClaim', {
    params: { id: controller.id },
    body: { receipt: await obtainReceipt(owner, controller, options) },
  });
  return gate;
}

/** Creates a gate whose controller never connects. */
export async function createGate(
  server: Pick<ApiServer, 'registerController'>,
  owner: ApiCaller,
  settings?: Partial<NewGate>
): Promise<Gate> {
  return claimController(
    owner,
    await registerRandomController(server),
    settings
  );
}

export async function createPendingShare(
  owner: ApiCaller,
  gateId: string,
  settings?: Partial<NewShare>
): Promise<{ share: Share; link: string; token: string }> {
  const { share, link } = await owner.sendRequest('createShare', {
    params: { id: gateId },
    body: { label: 'Guest', role: 'guest', ...settings },
  });
  return { share, link, token: new URL(link).hash.slice(1) };
}

/** Creates a share and accepts it as `member`. Returns the share's id. */
export async function shareGate(
  owner: ApiCaller,
  gateId: string,
  member: ApiCaller,
  settings?: Partial<NewShare>
): Promise<string> {
  const { share, token } = await createPendingShare(owner, gateId, settings);
  await member.sendRequest('acceptShare', { body: { token } });
  return share.id;
}

export function createPhoneEvent(
  gateId: string,
  occurredAtMs: number,
  fields?: Partial<PhoneEvent>
): PhoneEvent {
  return {
    id: randomUUID(),
    gateId,
    shareId: null,
    method: 'ble',
    result: 'opened',
    reason: null,
    userVerified: false,
    occurredAt: new Date(occurredAtMs).toISOString(),
    ...fields,
  };
}
