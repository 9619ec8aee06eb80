import type { EndedAccessRecord } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { formatRelativeGateTime } from '../time/gate-time.ts';

/** Says why a member can no longer open a gate. */
export function getEndedAccessText(
  { gate, reason, endedAtMs }: EndedAccessRecord,
  timeMs: number
): { title: string; message: string } {
  return {
    title: i18n.t(`endedAccess.${reason}.title`),
    message: i18n.t(`endedAccess.${reason}.message`, {
      ownerName: gate.ownerName,
      time: formatRelativeGateTime(endedAtMs, gate.timeZone, timeMs),
    }),
  };
}
