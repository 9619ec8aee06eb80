import { beforeAll, expect, test } from '@jest/globals';
import {
  guest,
  readDisplay,
  readParameter,
  restartService,
  writeParameter,
} from '../src/board.ts';
import { claimGate, createFirstOpenCommand } from '../src/claimed-gate.ts';
import { pollUntil } from '../src/guest.ts';
import { setUpSite } from '../src/set-up-site.ts';

const site = setUpSite();
let gate, member;

beforeAll(async () => {
  gate = await claimGate(site, { type: 'door' });
  member = await gate.addMember();
});

function sendMemberOpen() {
  return site.sendCommand(createFirstOpenCommand(), member);
}

function waitForPosition(expectedPosition) {
  return pollUntil(async () => {
    const state = await site.sendCommand(
      { type: 'get_gate_state' },
      gate.owner
    );
    return state.position === expectedPosition;
  });
}

test('the reed switch is read after a bouncing change, after its driver reloads, and at start-up', async () => {
  const driverDirectory = '/sys/bus/platform/drivers/gpio-keys';
  await writeParameter('sensor_level', 1, 0, 1, 0, 1);
  await waitForPosition('not_closed');

  await guest.runScript(`echo button@16 >${driverDirectory}/unbind`);
  await waitForPosition('unknown');

  await guest.runScript(`echo button@16 >${driverDirectory}/bind`);
  await waitForPosition('not_closed');

  await writeParameter('sensor_level', 0);
  await waitForPosition('closed');

  await restartService();
  await waitForPosition('closed');
});

test('RTC and display drivers that load after the service are used', async () => {
  await restartService('modprobe -r rtc-ds1307 ht16k33');
  expect(await sendMemberOpen()).toMatchObject({ reason: 'clock_unset' });

  await guest.runScript('modprobe -a rtc-ds1307 ht16k33; udevadm settle');

  // The driver shows the kernel's version until the service blanks it.
  await pollUntil(async () => (await readDisplay()) === '');
  await pollUntil(async () => (await sendMemberOpen()).type === 'opened');
});

test("a stopped RTC is reported, and is set from the server's time", async () => {
  await writeParameter('rtc_offset_seconds', -86_400);
  await writeParameter('rtc_oscillator_stopped', 1);
  await restartService();
  expect(await sendMemberOpen()).toMatchObject({ reason: 'clock_unset' });
  expect((await gate.readStatus()).faults).toContain('clock');

  await guest.forwardPort(site.server.port);

  await pollUntil(
    async () => (await readParameter('rtc_oscillator_stopped')) === 'N'
  );
  expect(Math.abs(await readParameter('rtc_offset_seconds'))).toBeLessThan(30);
  expect(await sendMemberOpen()).toMatchObject({ type: 'opened' });
  await pollUntil(async () => {
    const { online, faults } = await gate.fetchGate();
    return online && !faults.includes('clock');
  });
});
