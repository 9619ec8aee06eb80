import {
  CHARACTERISTIC_UUIDS,
  createReassembler,
  decodeChallenge,
  splitMessage,
  type BluetoothCommand,
  type BluetoothResponse,
} from '@gatepost/protocol';
import { encryptCommand, type PhoneCredentials } from '../direct-connection.ts';
import type { FakeBluezDevice } from './fake-bluez.ts';

async function readMessage(
  device: FakeBluezDevice,
  uuid: string
): Promise<Uint8Array> {
  const reassembler = createReassembler();
  while (device.isConnected()) {
    const result = reassembler.addFragment(await device.readValue(uuid));
    if (result.status === 'complete') return result.message;
  }
  throw new Error(`device was disconnected while reading ${uuid}`);
}

/** Runs one exchange through the BlueZ stand-in. */
export async function exchangeThroughBluez(
  device: FakeBluezDevice,
  encryptionPublicKey: Uint8Array,
  command: BluetoothCommand,
  credentials?: PhoneCredentials
): Promise<BluetoothResponse | null> {
  const challenge = decodeChallenge(
    await readMessage(device, CHARACTERISTIC_UUIDS.challenge)
  );
  if (challenge === null) throw new Error('challenge is malformed');
  const request = encryptCommand(
    encryptionPublicKey,
    challenge,
    command,
    credentials
  );
  for (const fragment of splitMessage(request.message, device.mtu)) {
    device.writeValue(CHARACTERISTIC_UUIDS.request, fragment);
  }
  return request.decryptResponse(
    await readMessage(device, CHARACTERISTIC_UUIDS.response)
  );
}
