import type { ControllerMessage, Verifier } from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';

/** The context of one socket. Its `clock` cancels all timers when that closes. */
export interface SessionContext extends ControllerContext {
  serverVerifier: Verifier;
  sendMessage: (message: ControllerMessage) => void;
}
