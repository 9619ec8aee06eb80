import {
  createSilenceableOpener,
  type OpenSilenceableSocket,
} from '@gatepost/dev-stand-ins/controller/hardware/simulated-socket';
import { SILENT_LOGGER } from '@gatepost/dev-stand-ins/controller/simulated-controller';
import {
  decodeControllerMessage,
  decodeServerMessage,
} from '@gatepost/protocol';
import type { TestClock } from './test-clock.ts';

/** A controller's WebSocket that stops virtual time while a renewal is at the server. */
export function createRenewalTrackingOpener(
  clock: TestClock
): OpenSilenceableSocket {
  const openSocket = createSilenceableOpener(SILENT_LOGGER);
  let endRenewal: (() => void) | undefined;
  return (url, handlers) => {
    const socket = openSocket(url, {
      ...handlers,
      handleMessage(frame) {
        if (decodeServerMessage(frame)?.type === 'renewal_result')
          endRenewal?.();
        handlers.handleMessage(frame);
      },
      handleClose() {
        endRenewal?.();
        handlers.handleClose();
      },
    });
    return {
      ...socket,
      sendMessage(frame) {
        if (decodeControllerMessage(frame)?.type === 'renewal_request') {
          void clock.trackRequest(
            new Promise<void>((resolve) => (endRenewal = resolve))
          );
        }
        socket.sendMessage(frame);
      },
    };
  };
}
