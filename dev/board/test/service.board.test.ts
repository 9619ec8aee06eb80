import { shareGate } from '@gatepost/dev-server/fixtures';
import { beforeAll, expect, test } from '@jest/globals';
import {
  guest,
  readParameter,
  readUnitProperty,
  restartService,
  takePulseDurationsMs,
} from '../src/board.ts';
import { claimGate, createFirstOpenCommand } from '../src/claimed-gate.ts';
import { pollUntil, retryOperation } from '../src/guest.ts';
import { setUpSite } from '../src/set-up-site.ts';
import { openWithRetries } from '../src/site.ts';

const RELAY_MS = 10_000;
/** The watchdog acts at least this long after the service stops responding. */
const MIN_WATCHDOG_DELAY_MS = 20_000;

const site = setUpSite();
let gate;

beforeAll(async () => {
  gate = await claimGate(site, { type: 'door', relayMs: RELAY_MS });
});

async function readValueHandles() {
  const { central } = await retryOperation(site.openLink);
  const { valueHandles } = central.getAttClient();
  await site.removePhones();
  return valueHandles;
}

test('after SIGSTOP the kernel ends the pulse, and the watchdog restarts the service with the same handles and requests', async () => {
  const valueHandles = await readValueHandles();
  const processId = await readUnitProperty('gatepost-controller', 'MainPID');
  const command = createFirstOpenCommand();
  const { occurredAtMs } = await site.sendCommand(command, gate.owner);

  await guest.runScript(`kill -STOP ${processId}`);
  expect(await readParameter('relay_level')).toBe('1');
  const [durationMs] = await takePulseDurationsMs();
  await pollUntil(() =>
    guest.runScript(`[ -d /proc/${processId} ] || echo ended`)
  );

  expect(durationMs).toBeGreaterThan(RELAY_MS - 500);
  expect(durationMs).toBeLessThan(MIN_WATCHDOG_DELAY_MS);
  expect(await readValueHandles()).toEqual(valueHandles);
  expect(await site.sendCommand(command, gate.owner)).toMatchObject({
    type: 'opened',
    occurredAtMs,
  });
  expect(await takePulseDurationsMs()).toEqual([]);
});

test("a second open restarts a door's pulse", async () => {
  for (const user of [gate.owner, await gate.addMember()]) {
    await site.sendCommand(createFirstOpenCommand(), user);
  }

  const [firstDurationMs, secondDurationMs] = await takePulseDurationsMs();
  expect(firstDurationMs).toBeLessThan(RELAY_MS);
  expect(secondDurationMs).toBeGreaterThan(RELAY_MS - 500);
});

test('after a power cut with no network, a member opens, and neither the boot nor a retry pulses', async () => {
  const member = await site.addPhone();
  await shareGate(gate.owner, gate.id, member.client);
  await member.stopApp();
  const command = createFirstOpenCommand();
  await site.sendCommand(command, gate.owner);

  await guest.cyclePower();

  const { type, reason = type } = await site.sendCommand(command, gate.owner);
  expect(['opened', 'outcome_unknown']).toContain(reason);
  expect(await takePulseDurationsMs()).toEqual([]);
  expect((await gate.readStatus()).faults).toBeUndefined();
  await member.restartApp({ isAirplaneMode: true });
  expect(await openWithRetries(member, gate.id)).toBe('bluetooth');
  expect(await takePulseDurationsMs()).toHaveLength(1);
});

test('with damaged files on a read-only card, the owner opens and the fault is reported', async () => {
  await restartService(`
    cd /var/lib/gatepost
    truncate -s 0 identity claim journal
    sync
    echo u >/proc/sysrq-trigger
    while [ -w . ]; do sleep 0.1; done`);
  try {
    const command = createFirstOpenCommand();

    expect(await site.sendCommand(command, gate.owner)).toMatchObject({
      type: 'opened',
    });
    expect(await takePulseDurationsMs()).toHaveLength(1);
    expect((await gate.readStatus()).faults).toEqual(['storage']);
  } finally {
    await guest.runScript('mount -o remount,rw /');
  }
});
