import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createClient, type MessageBus } from 'dbus-native';

export interface PrivateBus {
  address: string;
  /** Received variants keep their signatures, so a stand-in can check them. */
  connectClient(): MessageBus;
  stopBus(): Promise<void>;
}

/** Starts a dbus-daemon whose only socket is in `directory`. */
export async function startPrivateBus(directory: string): Promise<PrivateBus> {
  const address = `unix:path=${join(directory, 'bus')}`;
  const configurationPath = join(directory, 'bus.conf');
  writeFileSync(
    configurationPath,
    `<busconfig>
      <listen>${address}</listen>
      <auth>EXTERNAL</auth>
      <policy context="default">
        <allow send_destination="*"/>
        <allow receive_sender="*"/>
        <allow own="*"/>
      </policy>
    </busconfig>`
  );
  const daemon = spawn(
    'dbus-daemon',
    [`--config-file=${configurationPath}`, '--nofork', '--print-address'],
    { stdio: ['ignore', 'pipe', 'ignore'] }
  );
  await once(daemon, 'spawn');
  const exit = once(daemon, 'exit');
  await once(daemon.stdout, 'data');

  return {
    address,
    connectClient: () =>
      createClient({ busAddress: address, variants: 'wrap' }),
    async stopBus() {
      daemon.kill();
      await exit;
    },
  };
}
