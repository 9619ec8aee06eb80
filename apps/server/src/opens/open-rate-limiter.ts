import { isOpenRateLimited, type Clock } from '@gatepost/protocol';

interface AttemptKey {
  gateId: string;
  userId: string;
  requestId: string;
}

/**
 * One open per gate per user in 3 s. Every open of a gate passes through the
 * instance that holds its controller's socket, so counting in that instance's
 * memory covers the cluster. The controller's own durable count covers the 3 s
 * after it moves to another instance.
 */
export interface OpenRateLimiter {
  /** Returns false if another `requestId` holds a recent reservation. */
  reserveOpen(key: AttemptKey): boolean;
  releaseOpen(key: AttemptKey): void;
}

export function createOpenRateLimiter(clock: Clock): OpenRateLimiter {
  /** By gate id and user id, oldest first. */
  const reservations = new Map<string, { requestId: string; timeMs: number }>();

  function deleteExpiredReservations(timeMs: number): void {
    for (const [key, reservation] of reservations) {
      if (isOpenRateLimited(reservation.timeMs, timeMs)) return;
      reservations.delete(key);
    }
  }

  return {
    reserveOpen({ gateId, userId, requestId }) {
      const timeMs = clock.getTimeMs();
      const key = gateId + userId;
      const previous = reservations.get(key);
      if (isOpenRateLimited(previous?.timeMs ?? null, timeMs)) {
        return previous?.requestId === requestId;
      }
      deleteExpiredReservations(timeMs);
      reservations.set(key, { requestId, timeMs });
      return true;
    },

    releaseOpen({ gateId, userId, requestId }) {
      const key = gateId + userId;
      if (reservations.get(key)?.requestId === requestId) {
        reservations.delete(key);
      }
    },
  };
}
