import { SECOND_MS, type Clock } from '@gatepost/protocol';
import type { WebSocket } from 'ws';

/** RFC 6455 and IANA close codes, and one of our own. */
export const CLOSE_CODES = {
  invalidFrame: 1007,
  policyViolation: 1008,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  replaced: 4409,
} as const;

export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
export const MAX_FRAMES_PER_HEARTBEAT = 2000;
const MAX_BUFFERED_BYTES = 1024 * 1024;

/**
 * Pings a peer that was silent for one interval, and drops one that was silent
 * for two, as a half-open socket is. Also limits the peer's frame rate. One
 * timer per socket spreads the pings as the connections were spread.
 */
export function monitorSocket(clock: Clock, socket: WebSocket): void {
  let frameCount = 0;
  let isPingPending = false;
  let cancelTimer = clock.setTimer(checkLiveness, HEARTBEAT_INTERVAL_MS);

  function countFrame(): void {
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      socket.close(
        CLOSE_CODES.policyViolation,
        `more than ${MAX_FRAMES_PER_HEARTBEAT} frames in ${HEARTBEAT_INTERVAL_MS} ms`
      );
    }
  }

  function checkLiveness(): void {
    const isSilent = frameCount === 0;
    if (isSilent && isPingPending) return socket.terminate();
    if (isSilent) socket.ping();
    isPingPending = isSilent;
    frameCount = 0;
    cancelTimer = clock.setTimer(checkLiveness, HEARTBEAT_INTERVAL_MS);
  }

  socket
    .on('message', countFrame)
    .on('ping', countFrame)
    .on('pong', countFrame);
  socket.on('close', () => cancelTimer());
}

export function isSocketOpen(socket: WebSocket): boolean {
  return socket.readyState === socket.OPEN;
}

export function closeAsRateLimited(socket: WebSocket): void {
  socket.close(CLOSE_CODES.tryAgainLater, 'too many requests');
}

/** Drops a peer that has stopped reading, so that its backlog stays bounded. */
export function sendFrame(socket: WebSocket, frame: Uint8Array | string): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

/** Resolves with the next data frame, or with null if the socket closes first. */
export function receiveFrame(socket: WebSocket): Promise<Buffer | null> {
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(null);
    }
    socket.once('close', handleClose).once('message', (frame: Buffer) => {
      socket.off('close', handleClose);
      resolve(frame);
    });
  });
}
