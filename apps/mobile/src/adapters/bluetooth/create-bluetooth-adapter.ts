import type { BluetoothCentral } from '@gatepost/client';
import type { Clock } from '@gatepost/protocol';
import type { BluetoothLibrary } from './bluetooth-library.ts';
import { openGattLink } from './gatt-link.ts';
import { createMessageConnection } from './message-connection.ts';
import { createSharedScan } from './shared-scan.ts';
import { createStateMonitor } from './state-monitor.ts';

export function createBluetoothAdapter(
  library: BluetoothLibrary,
  clock: Clock
): BluetoothCentral {
  const monitor = createStateMonitor(library, clock);

  return {
    ...monitor,
    ...createSharedScan(monitor, clock, library.androidApiLevel !== null),
    async openConnection(peripheralId, options) {
      const manager = monitor.getManager();
      const link = await openGattLink({
        manager,
        clock,
        peripheralId,
        ...options,
      });
      return createMessageConnection(link, clock);
    },
  };
}
