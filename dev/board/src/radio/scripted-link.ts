import { waitUntil } from '@gatepost/dev-server/wait-until';
import {
  encryptCommand,
  type PhoneCredentials,
} from '@gatepost/dev-stand-ins/controller/direct-connection';
import {
  createReassembler,
  decodeChallenge,
  splitMessage,
  type BluetoothCommand,
  type BluetoothResponse,
  type Challenge,
} from '@gatepost/protocol';
import type { HciCentral } from './hci-central.ts';

/** A connection without the app's deadlines and retries. */
export interface ScriptedLink {
  readonly central: HciCentral;
  readChallenge(): Promise<Challenge>;
  sendCommand(
    command: BluetoothCommand,
    credentials?: PhoneCredentials
  ): Promise<BluetoothResponse>;
}

export async function openScriptedLink(
  central: HciCentral,
  options: { address: string; mtu: number; encryptionPublicKey: Uint8Array }
): Promise<ScriptedLink> {
  const { address, encryptionPublicKey } = options;
  await central.openLink(address);
  const mtu = await central.discoverServices(address, options.mtu);

  function readMessage(name: 'challenge' | 'response'): Promise<Uint8Array> {
    const reassembler = createReassembler();
    return waitUntil(async () => {
      const value = await central.readValue(address, name);
      const result = reassembler.addFragment(Buffer.from(value, 'base64'));
      return result.status === 'complete' ? result.message : null;
    });
  }

  async function readChallenge(): Promise<Challenge> {
    const message = await readMessage('challenge');
    const challenge = decodeChallenge(message);
    if (challenge) return challenge;
    throw new Error(`challenge failed to decode (${message.length} bytes)`);
  }

  return {
    central,
    readChallenge,

    async sendCommand(command, credentials) {
      const challenge = await readChallenge();
      const request = encryptCommand(
        encryptionPublicKey,
        challenge,
        command,
        credentials
      );
      for (const fragment of splitMessage(request.message, mtu)) {
        const value = Buffer.from(fragment).toString('base64');
        await central.writeValue(address, value, false);
      }
      const response = request.decryptResponse(await readMessage('response'));
      if (response) return response;
      throw new Error(`response to ${command.type} failed to decrypt`);
    },
  };
}
