import type { ShareRow } from '@gatepost/db';
import {
  computeGrantValidity,
  createAccessWindow,
  GRANT_BACKDATE_MS,
  GRANT_MAX_VALIDITY_MS,
  isWithinAccessWindow,
} from '@gatepost/protocol';

/** Returns the end of the last grant that `share` can ever have had. */
function getLastGrantEndMs({ startsAt, endsAt, revokedAt }: ShareRow): number {
  const endsAtMs = endsAt?.getTime() ?? null;
  const lastGrant =
    revokedAt &&
    computeGrantValidity({
      issuedAtMs: revokedAt.getTime(),
      startsAtMs: startsAt?.getTime() ?? null,
      endsAtMs,
    });
  return lastGrant?.notAfterMs ?? endsAtMs ?? Infinity;
}

function isWithinPossibleGrant(
  share: ShareRow,
  timeZone: string,
  timeMs: number
): boolean {
  if (timeMs < share.createdAt.getTime()) return false;
  // The limits of the grants that were issued before an edit are not stored.
  if (timeMs < Number(share.limitsChangedAt) + GRANT_MAX_VALIDITY_MS)
    return true;
  if (timeMs < Number(share.startsAt) || timeMs >= getLastGrantEndMs(share))
    return false;
  const period = { notBeforeMs: timeMs, notAfterMs: timeMs + 1 };
  return isWithinAccessWindow(
    createAccessWindow({ ...share, ...period, timeZone }),
    timeMs
  );
}

/**
 * Whether any grant of `share` can have opened its gate at `timeMs`, allowing
 * for a difference between the phone's clock and the controller's.
 */
export function couldHaveOpened(
  share: ShareRow,
  timeZone: string,
  timeMs: number
): boolean {
  return [0, -GRANT_BACKDATE_MS, GRANT_BACKDATE_MS].some((offsetMs) =>
    isWithinPossibleGrant(share, timeZone, timeMs + offsetMs)
  );
}
