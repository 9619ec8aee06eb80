import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_SHARES_PER_GATE } from '@gatepost/api-schema';
import { devices, restoreMarker, shares, users } from '@gatepost/db';
import { createApiCaller } from '@gatepost/dev-server/api-caller';
import { claimController, signInAccount } from '@gatepost/dev-server/fixtures';
import {
  createOfflineGate,
  waitForGate,
} from '@gatepost/dev-server/realtime/gate-fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { fetchGrants } from '@gatepost/dev-server/shared-gate';
import {
  decodeBase64Url,
  encodeBase64Url,
  MAX_MESSAGE_BYTES,
} from '@gatepost/protocol';
import { beforeAll, expect, test } from '@jest/globals';
import { hashToken } from '../core/tokens.ts';
import { recoverAfterRestore } from '../restore/recover-after-restore.ts';
import { revokeShares } from '../shares/revoke-shares.ts';
import { issuePolicies } from './issue-policies.ts';
import { narrowGrants, revokeGrants } from './revoke-grants.ts';

/** For a claim ticket, or for the grants of a renewal. */
const RESERVED_BYTES = 3000;

const server = setUpTestServer();
let gate, members;

async function insertMembers({ gateId, owner }) {
  const { database } = server.context;
  const createdAt = new Date(server.clock.getTimeMs());
  const rows = Array.from({ length: MAX_SHARES_PER_GATE }, () => ({
    userId: randomUUID(),
    shareId: randomUUID(),
    deviceIds: [randomUUID(), randomUUID()],
  }));
  await database.insert(users).values(
    rows.map(({ userId: id }) => ({
      id,
      email: `${id}@example.com`,
      displayName: 'Member',
      createdAt,
    }))
  );
  await database.insert(devices).values(
    rows.flatMap(({ userId, deviceIds }) =>
      deviceIds.map((id) => ({
        id,
        userId,
        name: 'Phone',
        publicKey: randomBytes(32),
        sessionTokenHash: hashToken(id),
        createdAt,
      }))
    )
  );
  await database.insert(shares).values(
    rows.map(({ userId, shareId }) => ({
      id: shareId,
      gateId,
      createdBy: owner.user.id,
      recipientId: userId,
      label: 'Member',
      role: 'staff',
      status: 'active',
      tokenHash: randomBytes(32),
      linkExpiresAt: createdAt,
      createdAt,
      // Every limit is set, so that a narrowing has its largest encoding.
      startsAt: createdAt,
      endsAt: new Date('2040-01-01'),
      weekdays: 127,
      dayStart: 0,
      dayEnd: 1440,
    }))
  );
  return rows;
}

/** Delivers policies through the owner's phone until none is pending. */
async function deliverPolicies(claimEpoch = 0) {
  const { owner, controller } = gate;
  const policies = [];
  while (!(await waitForGate(owner, {})).isPolicyDelivered) {
    const { gates } = await owner.sendRequest('refreshGrants');
    const document = decodeBase64Url(gates[0].policy);
    expect(document.length).toBeLessThan(MAX_MESSAGE_BYTES - RESERVED_BYTES);
    policies.push(controller.storePolicy(document));
    const acknowledgement = encodeBase64Url(
      controller.signAcknowledgement({ claimEpoch })
    );
    await owner.sendRequest('uploadControllerReports', {
      params: { id: controller.id },
      body: { acknowledgement },
    });
  }
  return policies;
}

function listSubjectIds({ revocations, narrowings = [] }) {
  return [
    ...revocations.map(({ id }) => id),
    ...narrowings.map(({ shareId }) => shareId),
  ];
}

// After a restore, each of the 2,000 phones counts as holding a grant.
beforeAll(async () => {
  gate = await createOfflineGate(server, { capabilities: ['narrowing'] });
  members = await insertMembers(gate);
  await server.context.database.delete(restoreMarker);
  await recoverAfterRestore(server.context.database, server.context);
});

test("at the share limit, both phones of a member and the owner's new phone get a grant", async () => {
  const phones = members
    .at(-1)
    .deviceIds.map((id) => createApiCaller(server.url, id));
  phones.push(
    await signInAccount(server, {
      email: `${members.at(-1).userId}@example.com`,
    }),
    await signInAccount(server, { email: gate.owner.user.email })
  );
  for (const phone of phones) expect(await fetchGrants(phone)).toHaveLength(1);
});

test("entries that exceed one policy arrive in pages, the owner's first, and again after a reset", async () => {
  const { context, clock } = server;
  const now = new Date(clock.getTimeMs());
  const shareIds = members.map(({ shareId }) => shareId);
  const deletedShareIds = shareIds.slice(0, 700);
  const deviceIds = members.slice(0, 700).flatMap((member) => member.deviceIds);
  const [revokedId, ...narrowedIds] = shareIds.slice(700);
  await context.database.transaction(async (transaction) => {
    await revokeShares(transaction, deletedShareIds, now, 'account_deleted');
    await revokeGrants(transaction, 'deviceId', deviceIds, now, {
      isVoluntary: true,
    });
    await issuePolicies(context, transaction, [gate.gateId]);
    await narrowGrants(transaction, narrowedIds, now);
    await issuePolicies(context, transaction, [gate.gateId]);
  });
  await gate.owner.sendRequest('revokeShare', { params: { id: revokedId } });
  const expectedIds = [...shareIds, ...deviceIds].sort();
  const listDeliveredIds = (policies) =>
    [...new Set(policies.flatMap(listSubjectIds))].sort();

  const policies = await deliverPolicies();

  expect(listSubjectIds(policies[0])).toEqual(
    expect.arrayContaining([revokedId, ...narrowedIds])
  );
  expect(listDeliveredIds(policies)).toEqual(expectedIds);
  expect(policies).toHaveLength(3);

  await claimController(gate.owner, gate.identity, {
    claimEpoch: 1,
    capabilities: ['narrowing'],
  });
  expect(listDeliveredIds(await deliverPolicies(1))).toEqual(expectedIds);
});
