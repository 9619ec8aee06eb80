import type { OpenCommand, OpenResponse } from '@gatepost/protocol';

/** The instance that holds the connection adds its nonce and signs. */
export type UnboundCommand = Omit<OpenCommand, 'connectionNonce'>;

export type CommandOutcome =
  | OpenResponse
  // The command did not leave the servers, so it caused no pulse.
  | { type: 'not_sent' }
  // No result arrived by the deadline; the command may have caused a pulse.
  | { type: 'unanswered' };
