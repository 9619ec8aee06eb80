import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import {
  gateSchema,
  phoneEventSchema,
  placeSchema,
  userSchema,
} from '@gatepost/api-schema';
import { getAccessStatus } from '@gatepost/client';
import { createSimulatedRadio } from '@gatepost/dev-stand-ins/environment/radio/simulated-radio';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { expect, test } from '@jest/globals';
import { createTestPhone } from '@gatepost/dev-stand-ins/phone/client/create-test-phone';

const FORMAT_1_TIME_MS = Date.parse('2027-03-02T00:00:00Z');
const FORMAT_1_SECRETS = {
  deviceId: '92e94fcf-1561-4a6a-b642-21c183fc1e12',
  sessionToken: 'token',
  deviceSeed: 'A'.repeat(43),
};

test('data in format version 1 loads and satisfies the current schemas', async () => {
  const database = new DatabaseSync(':memory:');
  database.exec(
    readFileSync(new URL('stored-format-1.sql', import.meta.url), 'utf8')
  );
  const clock = createVirtualClock(FORMAT_1_TIME_MS);
  const phone = createTestPhone({
    serverUrl: 'https://gatepost.test',
    central: createSimulatedRadio({ clock }).createCentral(),
    clock,
    database,
    secureItems: new Map([
      [
        'gatepost.device-secrets.v1',
        { value: JSON.stringify(FORMAT_1_SECRETS) },
      ],
    ]),
    settings: { isAirplaneMode: true },
  });

  await phone.client.waitUntilLoaded();

  const { session, gates, places, credentials, voiceSettings } =
    phone.getState();
  const gate = gateSchema.parse(gates[0]);
  const { json } = database
    .prepare("SELECT json FROM outbox WHERE kind = 'event'")
    .get();
  expect(userSchema.parse(session.user).email).toBe('owner@example.com');
  expect(placeSchema.parse(places[0]).name).toBe('Home');
  expect(phoneEventSchema.parse(JSON.parse(json)).result).toBe('opened');
  expect(voiceSettings[gate.id]).toEqual({ isAllowedWhileLocked: true });
  expect(
    getAccessStatus(gate, credentials[gate.id], FORMAT_1_TIME_MS)
  ).toMatchObject({ grant: { role: 'owner' } });
});
