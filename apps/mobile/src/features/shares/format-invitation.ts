import type { Gate, Share } from '@gatepost/api-schema';
import { i18n } from '../../i18n/i18n.ts';
import { formatList } from '../../messages/format-list.ts';
import { formatSchedule } from '../../time/format-schedule.ts';
import { formatGateDateTime } from '../../time/gate-time.ts';

/** The text that precedes a link. It is read later, so its dates are absolute. */
export function formatInvitation(
  share: Share,
  { ownerName, timeZone }: Pick<Gate, 'ownerName' | 'timeZone'>,
  gateNames: string[],
  timeMs: number
): string {
  const t = i18n.getFixedT(null, 'shares', 'invitation');
  const formatTime = (timestamp: string): string =>
    formatGateDateTime(Date.parse(timestamp), timeZone, timeMs);
  const start = share.startsAt === null ? t('now') : formatTime(share.startsAt);
  const schedule = formatSchedule(share);
  return [
    t('gates', { ownerName, gateNames: formatList(gateNames) }),
    share.endsAt === null
      ? t('openPeriod', { start })
      : t('period', { start, end: formatTime(share.endsAt) }),
    schedule && t('schedule', { schedule }),
    t('deadline', { deadline: formatTime(share.linkExpiresAt) }),
  ]
    .filter(Boolean)
    .join(' ');
}
