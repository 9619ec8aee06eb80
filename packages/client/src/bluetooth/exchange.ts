import {
  signBluetoothRequest,
  type BluetoothCommand,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { CachedGrant } from '../access/decode-credentials.ts';
import type { SessionContext } from '../session/session-context.ts';
import {
  LinkError,
  type ControllerIdentity,
  type ReceivedChallenge,
} from './controller-link.ts';
import type { LinkLease } from './link-pool.ts';

export type ExchangeDependencies = Pick<SessionContext, 'getDeviceSigner'>;

/** The controller that is expected behind a leased peripheral. */
export interface Peer {
  lease: LinkLease;
  controller: ControllerIdentity;
  /** Null sends commands without authentication. */
  grant: CachedGrant | null;
}

/** One challenge, and the one command that can answer it. */
export interface Exchange {
  challenge: ReceivedChallenge;
  sendCommand: (command: BluetoothCommand) => Promise<BluetoothResponse>;
}

/** Both steps reject with `LinkError`. */
export async function beginExchange(
  context: ExchangeDependencies,
  { lease, controller, grant }: Peer,
  onConnected?: () => void
): Promise<Exchange> {
  await lease.waitUntilIdle();
  const link = lease.getLink();
  link.prepareRequest(controller);
  if (await link.waitForConnection()) onConnected?.();
  lease.assertHeld();
  const challenge = await link.getChallenge();
  lease.assertHeld();
  if (challenge.controllerId !== controller.controllerId) {
    void link.closeLink();
    throw new LinkError(
      `controllerId must be ${controller.controllerId}, received ${challenge.controllerId}`
    );
  }

  return {
    challenge,
    async sendCommand(command) {
      lease.assertHeld();
      const request = grant
        ? signBluetoothRequest({
            challenge,
            command,
            grant: grant.document,
            deviceSigner: context.getDeviceSigner(),
          })
        : { command, authentication: null };
      return link.exchangeMessages(controller, challenge, request);
    },
  };
}

export async function sendCommand(
  context: ExchangeDependencies,
  peer: Peer,
  command: BluetoothCommand
): Promise<BluetoothResponse> {
  return (await beginExchange(context, peer)).sendCommand(command);
}
