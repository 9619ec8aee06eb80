import type { Gate, NewShare } from '@gatepost/api-schema';
import {
  GRANT_FORMAT,
  POLICY_FORMAT,
  type ControllerPolicy,
  type Grant,
  decodeBase64Url,
  encodeBase64Url,
  hashPolicy,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import type { ApiCaller } from './api-caller.ts';
import {
  claimController,
  readDocument,
  registerRandomController,
  shareGate,
  signInAccount,
  type ControllerIdentity,
  type TestAccount,
} from './fixtures.ts';
import type { ApiServer, DevServer } from './start-dev-server.ts';

/** The starting state of most API tests: an owner, a gate and one member. */
export interface SharedGate {
  owner: TestAccount;
  member: TestAccount;
  controller: ControllerIdentity;
  gate: Gate;
  /** The `params` of the gate's routes. */
  params: { id: string };
  shareId: string;
}

export async function createSharedGate(
  server: ApiServer,
  shareSettings?: Partial<NewShare>
): Promise<SharedGate> {
  const owner = await signInAccount(server, { displayName: 'Olive' });
  const member = await signInAccount(server, { displayName: 'Marek' });
  const controller = await registerRandomController(server);
  const gate = await claimController(owner, controller);
  const shareId = await shareGate(owner, gate.id, member, shareSettings);
  return { owner, member, controller, gate, params: { id: gate.id }, shareId };
}

/** Refreshes, and returns the decoded grants of all of the account's gates. */
export async function fetchGrants(account: ApiCaller): Promise<Grant[]> {
  const { gates } = await account.sendRequest('refreshGrants');
  return gates.flatMap(({ grants }) =>
    grants.map((grant) => readDocument(GRANT_FORMAT, grant))
  );
}

async function fetchSignedPolicy({
  owner,
  gate,
}: Pick<SharedGate, 'owner' | 'gate'>): Promise<string> {
  const { gates, removedGates } = await owner.sendRequest('refreshGrants');
  const entry = [...gates, ...removedGates].find(
    ({ gateId }) => gateId === gate.id
  );
  if (!entry) throw new Error(`refreshGrants returned no gate ${gate.id}`);
  return entry.policy;
}

export async function fetchPolicy(
  sharedGate: Pick<SharedGate, 'owner' | 'gate'>
): Promise<ControllerPolicy> {
  return readDocument(POLICY_FORMAT, await fetchSignedPolicy(sharedGate));
}

/** Uploads the controller's acknowledgement of the current policy. */
export async function acknowledgePolicy(sharedGate: SharedGate): Promise<void> {
  const { owner, controller } = sharedGate;
  const policy = await fetchSignedPolicy(sharedGate);
  const acknowledgement = signDocument(
    POLICY_ACKNOWLEDGEMENT_FORMAT,
    {
      ...readDocument(POLICY_FORMAT, policy),
      policyHash: hashPolicy(decodeBase64Url(policy)),
      claimEpoch: 0,
      firmware: '1.0.0',
      issuedAtMs: 0,
    },
    controller.signer
  );
  await owner.sendRequest('uploadControllerReports', {
    params: { id: controller.id },
    body: { acknowledgement: encodeBase64Url(acknowledgement) },
  });
}

/** Signs a newer policy without storing it, as if a restore had lost it. */
export async function signLostPolicy(
  { context }: Pick<DevServer, 'context'>,
  sharedGate: Pick<SharedGate, 'owner' | 'gate'>,
  fields: Partial<ControllerPolicy>
): Promise<string> {
  const policy = await fetchPolicy(sharedGate);
  const lostPolicy = { ...policy, seq: policy.seq + 1, ...fields };
  return encodeBase64Url(
    signDocument(POLICY_FORMAT, lostPolicy, context.signer)
  );
}
