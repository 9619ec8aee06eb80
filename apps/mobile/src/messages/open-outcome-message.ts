import type { OpenFailure, OpenFailureCause } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { formatSchedule } from '../time/format-schedule.ts';
import { appendZoneName, formatGateDateTime } from '../time/gate-time.ts';

export interface OpenFailureText {
  /** The reason, without a full stop. */
  title: string;
  /** The details or the next step. */
  message: string;
  /** Present if the relay may have fired. */
  warning: string | null;
}

export function getOpenFailureMessage(
  cause: OpenFailureCause,
  timeMs: number
): string {
  switch (cause.reason) {
    case 'outside_window': {
      const schedules = new Set(
        cause.schedules.flatMap((schedule) => formatSchedule(schedule) ?? [])
      );
      return i18n.t('open:failures.outside_window.message', {
        schedule: appendZoneName(
          [...schedules].join(i18n.t('open:scheduleSeparator')),
          cause.timeZone,
          timeMs,
          cause.utcOffsetMinutes ?? undefined
        ),
      });
    }
    case 'not_started':
      return i18n.t('open:failures.not_started.message', {
        time: formatGateDateTime(cause.startsAtMs, cause.timeZone),
      });
    default:
      return i18n.t(`open:failures.${cause.reason}.message`);
  }
}

/** The text that the Open overlay shows and the voice assistant speaks. */
export function getOpenFailureText(
  failure: OpenFailure,
  timeMs: number
): OpenFailureText {
  return {
    title: i18n.t(`open:failures.${failure.reason}.title`),
    message: getOpenFailureMessage(failure, timeMs),
    warning: failure.mayHaveOpened ? i18n.t('open:mayHaveOpened') : null,
  };
}
