import { randomUUID } from 'node:crypto';
import { MAX_PLACES_PER_ACCOUNT } from '@gatepost/api-schema';
import { places } from '@gatepost/db';
import { createGate, signInAccount } from '@gatepost/dev-server/fixtures';
import { setUpTestServer } from '@gatepost/dev-server/set-up-test-server';
import { beforeEach, expect, test } from '@jest/globals';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await signInAccount(server);
});

async function createPlace(name) {
  return (await owner.sendRequest('createPlace', { body: { name } })).place.id;
}

async function listPlaceNames() {
  return (await owner.sendRequest('listPlaces')).places.map(({ name }) => name);
}

test('places keep their order through a stale or partial reordering', async () => {
  const homeId = await createPlace('Home');
  await createPlace('Office');
  const farmId = await createPlace('Farm');
  expect(await listPlaceNames()).toEqual(['Home', 'Office', 'Farm']);

  await owner.sendRequest('reorderPlaces', {
    body: { placeIds: [farmId, randomUUID(), homeId, farmId] },
  });
  await createPlace('Cabin');

  expect(await listPlaceNames()).toEqual(['Farm', 'Home', 'Office', 'Cabin']);
});

test('names are unique within an account, whatever their letter case', async () => {
  const results = await Promise.allSettled(
    ['Home', 'home', 'HOME '].map(createPlace)
  );
  expect(
    results.filter(({ reason }) => /place_name_taken/.test(reason))
  ).toHaveLength(2);

  const params = { id: await createPlace('farm') };
  expect(
    await owner.tryRequest('renamePlace', { params, body: { name: 'Home' } })
  ).toMatchObject({ code: 'place_name_taken' });
  await owner.sendRequest('renamePlace', { params, body: { name: 'Farm' } });
  expect(await listPlaceNames()).toContain('Farm');
});

test('only an empty place can be deleted', async () => {
  const gate = await createGate(server, owner);
  await owner.sendRequest('deletePlace', {
    params: { id: await createPlace('Farm') },
  });

  expect(
    await owner.tryRequest('deletePlace', { params: { id: gate.placeId } })
  ).toMatchObject({ status: 409, code: 'place_not_empty' });
  expect(await listPlaceNames()).toEqual(['Home']);
});

test('of a move into a place and its deletion, exactly one succeeds', async () => {
  const gate = await createGate(server, owner);
  for (let index = 0; index < 10; index += 1) {
    const placeId = await createPlace(`Place ${index}`);
    const outcomes = await Promise.all([
      owner.tryRequest('updateGate', {
        params: { id: gate.id },
        body: { placeId },
      }),
      owner.tryRequest('deletePlace', { params: { id: placeId } }),
    ]);
    expect(['200,409', '404,204']).toContain(
      outcomes.map(({ status }) => status).join()
    );
  }
});

test('the number of places is limited', async () => {
  await server.context.database.insert(places).values(
    Array.from({ length: MAX_PLACES_PER_ACCOUNT }, (_, sortOrder) => ({
      ownerId: owner.user.id,
      name: `Place ${sortOrder}`,
      sortOrder,
    }))
  );
  await expect(createPlace('Farm')).rejects.toThrow('up to 200 places');
  await expect(createGate(server, owner)).rejects.toThrow('up to 200 places');
});
