// The parts of react-native-ble-plx and PermissionsAndroid that the adapter
// uses. Types are structural so that this module loads no native code.

export interface BleError {
  errorCode: number;
  androidErrorCode: number | null;
}

export interface BleDevice {
  id: string;
  rssi: number | null;
  /** A snapshot; it is reliable only after service discovery. */
  mtu: number;
  /** Base64, starting with the little-endian company identifier. */
  manufacturerData: string | null;
}

export type BleManagerState =
  | 'Unknown'
  | 'Resetting'
  | 'Unsupported'
  | 'Unauthorized'
  | 'PoweredOff'
  | 'PoweredOn';

export interface BleSubscription {
  remove(): void;
}

type WriteCharacteristic = (
  deviceId: string,
  serviceUuid: string,
  characteristicUuid: string,
  base64Value: string
) => Promise<unknown>;

export interface BleManager {
  onStateChange(
    listener: (state: BleManagerState) => void,
    emitCurrentState?: boolean
  ): BleSubscription;
  startDeviceScan(
    serviceUuids: string[],
    options: { allowDuplicates: boolean; scanMode: number },
    listener: (error: BleError | null, device: BleDevice | null) => void
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(
    deviceId: string,
    options: { timeout: number }
  ): Promise<BleDevice>;
  cancelDeviceConnection(deviceId: string): Promise<unknown>;
  onDeviceDisconnected(deviceId: string, listener: () => void): BleSubscription;
  requestMTUForDevice(deviceId: string, mtu: number): Promise<BleDevice>;
  discoverAllServicesAndCharacteristicsForDevice(
    deviceId: string
  ): Promise<BleDevice>;
  readCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string
  ): Promise<{ value: string | null }>;
  writeCharacteristicWithResponseForDevice: WriteCharacteristic;
  writeCharacteristicWithoutResponseForDevice: WriteCharacteristic;
}

export type AndroidPermission =
  | 'android.permission.ACCESS_FINE_LOCATION'
  | 'android.permission.BLUETOOTH_CONNECT'
  | 'android.permission.BLUETOOTH_SCAN';

export interface BluetoothLibrary {
  /** `() => new BleManager()`. On iOS, construction shows the permission prompt. */
  createManager(): BleManager;
  /** `PermissionsAndroid`. */
  androidPermissions: {
    check(permission: AndroidPermission): Promise<boolean>;
    requestMultiple(permissions: AndroidPermission[]): Promise<unknown>;
  };
  /** `Platform.Version` on Android; null on iOS. */
  androidApiLevel: number | null;
  /** `expo-sqlite/kv-store`. It records that the prompt has been shown. */
  keyValueStore: {
    getItemAsync(key: string): Promise<string | null>;
    setItemAsync(key: string, value: string): Promise<void>;
  };
}

export function isBleError(error: unknown): error is BleError {
  return typeof error === 'object' && error !== null && 'errorCode' in error;
}
