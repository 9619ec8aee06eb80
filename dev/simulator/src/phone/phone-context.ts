import type { SimulatedCentral } from '@gatepost/dev-stand-ins/environment/radio/simulated-central';
import type { AppStatus } from '@gatepost/dev-mobile/rpc/phone-contract';
import type { FakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import type { StoreApi } from 'zustand/vanilla';

import type {
  NetworkFault,
  ResponseFault,
  SystemDialog,
} from '../controls/control-types.ts';
import type { PhoneStorage } from './phone-storage.ts';

export interface PhoneState {
  appStatus: AppStatus;
  /** Whether the next page load starts the app, as after a browser reload. */
  shouldLaunchApp: boolean;
  rssiDbm: number | null;
  connectionDelayMs: number;
  networkFault: NetworkFault;
  responseFault: ResponseFault | null;
  dialog: SystemDialog | null;
  /** The last token that the phone sent to the server. */
  sessionToken: string | null;
}

/** What the parts of one simulated phone share. */
export interface PhoneContext {
  device: FakeDevice;
  state: StoreApi<PhoneState>;
  storage: PhoneStorage;
  central: SimulatedCentral;
}
