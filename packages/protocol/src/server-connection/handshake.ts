import { defineDocument } from '../documents/signed-document.ts';
import { KEY, NONCE, TEXT, TIME_MS } from '../encoding/codec.ts';

interface Handshake {
  controllerId: string;
  serverNonce: Uint8Array;
  controllerNonce: Uint8Array;
}

/** Signed by the controller. */
export interface ControllerProof extends Handshake {
  /** The claimed server's key, so that another server cannot relay the proof. */
  serverPublicKey: Uint8Array;
}

/** Signed by the server. It is also a time token for `controllerNonce`. */
export interface ServerProof extends Handshake {
  timeMs: number;
}

export const CONTROLLER_SOCKET_PATH = '/sockets/controller';

const HANDSHAKE_FIELDS = {
  controllerId: TEXT,
  serverNonce: NONCE,
  controllerNonce: NONCE,
};

export const CONTROLLER_PROOF_FORMAT = defineDocument<ControllerProof>(
  'controller_proof',
  { ...HANDSHAKE_FIELDS, serverPublicKey: KEY }
);

export const SERVER_PROOF_FORMAT = defineDocument<ServerProof>('server_proof', {
  ...HANDSHAKE_FIELDS,
  timeMs: TIME_MS,
});

/** Maps the server's HTTP(S) address and a path to a WebSocket address. */
export function getSocketUrl(serverUrl: string, path: string): string {
  return serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + path;
}
