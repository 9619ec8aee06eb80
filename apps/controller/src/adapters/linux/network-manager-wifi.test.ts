// Behaviour that takes a day. `npm run test:board` covers NetworkManager itself.
import { SILENT_LOGGER as logger } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import { createVirtualClock } from '@gatepost/dev-stand-ins/environment/virtual-clock';
import { DAY_MS, MINUTE_MS } from '@gatepost/protocol';
import { expect, jest, test } from '@jest/globals';
import { createProfileUuid } from './network-manager-profile.ts';

const RELEASE_1_0_UUID = '6f0c7a52-3b1e-4d89-a7c4-91e25d0b8f36';

const createNetworkManagerClient = jest.fn();
jest.unstable_mockModule('./network-manager-client.ts', () => ({
  createNetworkManagerClient,
}));
const { createNetworkManagerWifi } = await import('./network-manager-wifi.ts');

test('the first profile has the UUID that release 1.0.0 stored', () => {
  expect(createProfileUuid(undefined)).toBe(RELEASE_1_0_UUID);
});

test.each([
  ['deleted if the stored network is connected', RELEASE_1_0_UUID, ['Home']],
  ['kept if no network is connected', undefined, ['Home', 'Barn']],
])(
  'after a day, a failed update is %s',
  async (_name, connectedUuid, expectedSsids) => {
    const profiles = new Set([
      { uuid: RELEASE_1_0_UUID, ssid: 'Home' },
      { uuid: createProfileUuid(RELEASE_1_0_UUID), ssid: 'Barn' },
    ]);
    createNetworkManagerClient.mockReturnValue({
      listProfiles: async () => [...profiles],
      deleteProfile: async (profile) => profiles.delete(profile),
      activateProfile: async () => {},
      isDeviceIdle: () => connectedUuid === undefined,
      getConnectedUuid: () => connectedUuid,
    });
    const clock = createVirtualClock(0);
    const wifi = createNetworkManagerWifi({ clock, logger });
    await clock.advanceTime(DAY_MS - MINUTE_MS);
    expect(wifi.getReport().update).toEqual({ ssid: 'Barn', state: 'failed' });

    await clock.advanceTime(MINUTE_MS);

    expect([...profiles].map(({ ssid }) => ssid)).toEqual(expectedSsids);
    expect(wifi.getReport().update?.ssid).toBe(expectedSsids[1]);
  }
);
