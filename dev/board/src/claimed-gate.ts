import type { Gate, NewGate } from '@gatepost/api-schema';
import {
  DEFAULT_GATE_SETTINGS,
  shareGate,
  signInAccount,
  type TestAccount,
} from '@gatepost/dev-server/fixtures';
import type { PhoneCredentials } from '@gatepost/dev-stand-ins/controller/direct-connection';
import { createOpenCommand } from '@gatepost/dev-stand-ins/controller/testing/controller-fixture';
import {
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  type BluetoothOpenCommand,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import { readDisplay } from './board.ts';
import { CONTROLLER_ID } from './install-controller.ts';
import type { Site } from './site.ts';

type GateUser = TestAccount & PhoneCredentials;

export interface ClaimedGate {
  id: string;
  owner: GateUser;
  addMember: () => Promise<GateUser>;
  /** The gate as the server shows it to the owner. */
  fetchGate: () => Promise<Gate | undefined>;
  /** The controller's own report, over Bluetooth. */
  readStatus: () => Promise<PolicyAcknowledgement | null>;
}

/** States its age, so it also opens just after another test damaged the journal. */
export function createFirstOpenCommand(): BluetoothOpenCommand {
  return createOpenCommand({ requestAgeMs: 0 });
}

export async function claimGate(
  { server, sendCommand }: Site,
  settings?: Partial<NewGate>
): Promise<ClaimedGate> {
  async function addGrant(account: TestAccount): Promise<GateUser> {
    const { gates } = await account.sendRequest('refreshGrants', { body: {} });
    return { ...account, grant: decodeBase64Url(gates[0]?.grants[0] ?? '') };
  }

  const account = await signInAccount(server);
  const params = { id: CONTROLLER_ID };
  const { ticket, policy } = await account.sendRequest('createClaimTicket', {
    params,
    body: { ...DEFAULT_GATE_SETTINGS, ...settings },
  });
  const response = await sendCommand({
    type: 'claim',
    setupCode: await readDisplay(),
    ticket: decodeBase64Url(ticket),
    policy: decodeBase64Url(policy),
    wifi: null,
  });
  if (response.type !== 'claimed') {
    throw new Error(`claim returned ${JSON.stringify(response)}`);
  }
  const { gate } = await account.sendRequest('completeClaim', {
    params,
    body: { receipt: encodeBase64Url(response.receipt) },
  });
  const owner = await addGrant(account);

  return {
    id: gate.id,
    owner,
    fetchGate: async () => (await owner.sendRequest('listGates')).gates[0],

    async addMember() {
      const member = await signInAccount(server);
      await shareGate(owner, gate.id, member);
      return addGrant(member);
    },

    async readStatus() {
      const status = await sendCommand({ type: 'get_status' }, owner);
      return status.type === 'status'
        ? decodeDocument(POLICY_ACKNOWLEDGEMENT_FORMAT, status.acknowledgement)
        : null;
    },
  };
}
