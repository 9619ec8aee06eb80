import type { BleError } from '@gatepost/mobile/adapters/bluetooth/bluetooth-library';

/** The `BleErrorCode` values of react-native-ble-plx that the fake produces. */
const ERROR_CODES = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  BluetoothInUnknownState: 103,
  DeviceConnectionFailed: 200,
  DeviceDisconnected: 201,
  DeviceNotFound: 204,
  DeviceNotConnected: 205,
  ServiceNotFound: 302,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

export function createBleError(
  name: keyof typeof ERROR_CODES,
  androidErrorCode: number | null = null
): Error & BleError {
  return Object.assign(new Error(name), {
    errorCode: ERROR_CODES[name],
    androidErrorCode,
  });
}
