import { randomUUID } from 'node:crypto';
import { eventReports } from '@gatepost/db';
import {
  createGate,
  shareGate,
  signInAccount,
} from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { expect, test } from '@jest/globals';
import { createOpenStateLoader } from './open-state.ts';

const server = setUpTestServer();

test('each key of a batch gets only its own gate, shares and report', async () => {
  const { database } = server.context;
  const owner = await signInAccount(server);
  const member = await signInAccount(server);
  const sharedGateId = (await createGate(server, owner)).id;
  const memberGateId = (await createGate(server, member)).id;
  const revokedShareId = await shareGate(owner, sharedGateId, member);
  await owner.sendRequest('revokeShare', { params: { id: revokedShareId } });
  const activeShareId = await shareGate(owner, sharedGateId, member);
  const requestId = randomUUID();
  await database.insert(eventReports).values({
    gateId: sharedGateId,
    userId: member.user.id,
    id: requestId,
    source: 'controller',
    result: 'opened',
    occurredAt: new Date(),
  });

  const states = await Promise.all(
    [
      { gateId: sharedGateId, userId: member.user.id, requestId },
      { gateId: randomUUID(), userId: member.user.id, requestId },
      { gateId: sharedGateId, userId: owner.user.id, requestId },
      { gateId: memberGateId, userId: member.user.id, requestId },
      { gateId: sharedGateId, userId: member.user.id, requestId: randomUUID() },
    ].map(createOpenStateLoader(database))
  );

  expect(
    states.map(
      (state) =>
        state && [
          state.gate.ownerId,
          state.shares.map(({ id }) => id),
          state.openedReport !== null,
        ]
    )
  ).toEqual([
    [owner.user.id, [revokedShareId, activeShareId], true],
    null,
    [owner.user.id, [], false],
    [member.user.id, [], false],
    [owner.user.id, [revokedShareId, activeShareId], false],
  ]);
});
