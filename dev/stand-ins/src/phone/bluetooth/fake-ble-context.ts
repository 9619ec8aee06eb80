import type { RadioCentral } from '../../environment/radio/radio-central.ts';
import type { BleError } from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';
import type { Clock } from '@gatepost/protocol';
import type { FakeDevice } from '../devices/fake-device.ts';

/** Mutable system conditions that the simulator page does not offer. */
export interface BluetoothQuirks {
  /** Android 11 and older cannot scan while this is true. */
  isLocationOff: boolean;
  /** iOS has forgotten its peripherals: an id is unknown until it is scanned. */
  isPeripheralCacheCleared: boolean;
  /** The MTU that iOS asks for by itself. */
  iosMtu: number;
}

/** What the parts of the fake `BleManager` share. */
export interface FakeBleContext {
  device: FakeDevice;
  central: RadioCentral;
  clock: Clock;
  quirks: BluetoothQuirks;
  /** The error with which any operation fails now, or null. */
  findStateError: () => (Error & BleError) | null;
}
