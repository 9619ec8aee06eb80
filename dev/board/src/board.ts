import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { ControllerRegistration } from '@gatepost/controller/storage/identity';
import { decodeBase64Url } from '@gatepost/protocol';
import { connectToGuest, pollUntil } from './guest.ts';
import { readManualBlock } from './manual.ts';

const PARAMETER_DIRECTORY = '/sys/module/gatepost_board/parameters';
const SHORT_PRESS_MS = 300;

/** A parameter of image/source/gatepost_board.c. */
type BoardParameter =
  | 'relay_level'
  | 'button_level'
  | 'sensor_level'
  | 'rtc_offset_seconds'
  | 'rtc_oscillator_stopped'
  | 'display_memory';

interface AccessPoint {
  ssid: string;
  password: string;
  keyManagement?: 'WPA-PSK' | 'SAE';
  isHidden?: boolean;
}

const { BOARD_RUN_DIRECTORY } = process.env;
if (!BOARD_RUN_DIRECTORY) {
  throw new Error('BOARD_RUN_DIRECTORY is not set: use `npm run test:board`');
}
export const guest = connectToGuest(BOARD_RUN_DIRECTORY);
const { runScript } = guest;

export function readParameter(name: BoardParameter): Promise<string> {
  return runScript(`cat ${PARAMETER_DIRECTORY}/${name}`);
}

export async function writeParameter(
  name: BoardParameter,
  ...values: number[]
): Promise<void> {
  await runScript(
    `for value in ${values.join(' ')}; do echo $value >${PARAMETER_DIRECTORY}/${name}; sleep 0.01; done`
  );
}

/** Holds the button down until `waitForRelease` resolves. */
export async function pressButton(
  waitForRelease: () => Promise<unknown> = () => waitForDelay(SHORT_PRESS_MS)
): Promise<void> {
  await writeParameter('button_level', 0);
  await waitForRelease().finally(() => writeParameter('button_level', 1));
}

export async function readDisplay(): Promise<string> {
  const text = await runScript(
    'cat /sys/bus/i2c/devices/1-0070/linedisp.0/message'
  );
  return text === '(null)' ? '' : text;
}

/**
 * Waits for the relay to release. Returns the duration of each pulse since the
 * previous call, from the kernel's timestamps.
 */
export async function takePulseDurationsMs(): Promise<number[]> {
  await pollUntil(async () => (await readParameter('relay_level')) === '0');
  const log = await runScript('dmesg --read-clear | grep gpio17= || true');
  return log
    .matchAll(/([\d.]+)\] gpio17=1\n\[ *([\d.]+)\] gpio17=0/g)
    .map(([, start, end]) => Math.round((Number(end) - Number(start)) * 1000))
    .toArray();
}

export function readUnitProperty(unit: string, name: string): Promise<string> {
  return runScript(`systemctl show --value -p ${name} ${unit}`);
}

/** The log of the service's current run. */
export function readServiceLog(): Promise<string> {
  return runScript('journalctl -o cat -I -u gatepost-controller');
}

/** Runs `script` while the service is stopped. */
export async function restartService(script = ''): Promise<void> {
  await runScript(`
    systemctl stop gatepost-controller
    ${script}
    systemctl start gatepost-controller`);
}

export async function printRegistration(): Promise<{
  registration: ControllerRegistration;
  setupCode: string | undefined;
}> {
  const output = await runScript(readManualBlock('print-registration'));
  const [id = '', publicKey = '', encryptionPublicKey = ''] =
    output.split(/\s/);
  return {
    registration: {
      id,
      publicKey: decodeBase64Url(publicKey),
      encryptionPublicKey: decodeBase64Url(encryptionPublicKey),
    },
    setupCode: /Setup code: (\d+)/.exec(output)?.[1],
  };
}

export async function countWifiProfiles(): Promise<number> {
  return Number(
    await runScript('ls /etc/NetworkManager/system-connections | wc -l')
  );
}

/** Replaces the access point on one of the guest's two spare radios. */
export async function startAccessPoint(
  radioName: 'wlan1' | 'wlan2',
  { ssid, password, keyManagement = 'WPA-PSK', isHidden = false }: AccessPoint
): Promise<void> {
  const securityLines = [
    'wpa=2',
    'rsn_pairwise=CCMP',
    `wpa_key_mgmt=${keyManagement}`,
    `wpa_passphrase=${password}`,
    `ieee80211w=${keyManagement === 'SAE' ? 2 : 0}`,
  ];
  const lines = [
    `ssid2=${Buffer.from(ssid).toString('hex')}`,
    `ignore_broadcast_ssid=${Number(isHidden)}`,
    ...(password === '' ? [] : securityLines),
  ];
  await runScript(
    `/opt/gatepost/dev/board/guest/start-access-point.sh ${radioName} <<'END'\n${lines.join('\n')}\nEND`
  );
}
