import type { Clock, CryptoPrimitives, RandomSource } from '@gatepost/protocol';
import type { BluetoothPeripheral } from './bluetooth-peripheral.ts';
import type { FileStorage } from './file-storage.ts';
import type {
  Display,
  PositionSensor,
  RealTimeClock,
  Relay,
  ResetButton,
} from './hardware.ts';
import type { Logger } from './logger.ts';
import type { OpenServerSocket } from './server-socket.ts';
import type { WifiInterface } from './wifi-interface.ts';

export interface ControllerAdapters {
  /** The hardware serial. */
  controllerId: string;
  firmware: string;
  /** Supplies timers and monotonic time. Wall time comes only from `rtc`. */
  clock: Clock;
  primitives: CryptoPrimitives;
  getRandomBytes: RandomSource;
  storage: FileStorage;
  bluetooth: BluetoothPeripheral;
  wifi: WifiInterface;
  openServerSocket: OpenServerSocket;
  relay: Relay;
  /** Null on a board whose setup code is on a label. */
  display: Display | null;
  positionSensor: PositionSensor | null;
  rtc: RealTimeClock;
  resetButton: ResetButton;
  logger: Logger;
}
