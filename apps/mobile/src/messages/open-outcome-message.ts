import type {
  OpenAttempt,
  OpenFailure,
  OpenFailureCause,
  OpenSuccess,
} from '@gatepost/client';
import { MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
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
        time: formatGateDateTime(cause.startsAtMs, cause.timeZone, timeMs),
      });
    case 'out_of_range':
    case 'out_of_range_and_offline':
    case 'bluetooth_off':
    case 'bluetooth_denied':
      if (!cause.restriction) break;
      return [
        i18n.t(`open:restrictions.${cause.restriction}`),
        i18n.t(`open:restrictionRemedies.${cause.reason}`),
      ].join(' ');
    case 'storage_failure':
      if (cause.retryAfterMs === 0) break;
      return i18n.t('open:storageDelay', {
        minutes: Math.ceil(cause.retryAfterMs / MINUTE_MS),
      });
  }
  return i18n.t(`open:failures.${cause.reason}.message`);
}

/** The text that the Open overlay shows and the voice assistant speaks. */
export function getOpenFailureText(
  failure: OpenFailure,
  timeMs: number
): OpenFailureText {
  const warningKey = failure.isToggleMotor ? 'mayHaveMoved' : 'mayHaveOpened';
  return {
    title: i18n.t(`open:failures.${failure.reason}.title`),
    message: getOpenFailureMessage(failure, timeMs),
    warning: failure.mayHaveOpened ? i18n.t(`open:${warningKey}`) : null,
  };
}

function formatAge(ageMs: number): string {
  if (ageMs < 2 * SECOND_MS) return i18n.t('open:ages.moment');
  return ageMs < 2 * MINUTE_MS
    ? i18n.t('open:ages.seconds', { seconds: Math.round(ageMs / SECOND_MS) })
    : i18n.t('open:ages.minutes', { minutes: Math.round(ageMs / MINUTE_MS) });
}

export interface OpenAttemptText extends Partial<OpenFailureText> {
  title: string;
}

function getSuccessText(success: OpenSuccess): OpenAttemptText {
  const { ageMs, effect = 'opened', transport } = success;
  if (ageMs === undefined) {
    return {
      title: i18n.t(`open:effects.${effect}`),
      message: i18n.t(`open:transports.${transport}`),
    };
  }
  return {
    title: i18n.t(`open:earlierEffects.${effect}`, { age: formatAge(ageMs) }),
    message: i18n.t('open:earlierEffectMessage'),
  };
}

/** The text of the overlay, or of the gate's card if `attempt` is minimized. */
export function getOpenAttemptText(
  attempt: OpenAttempt,
  timeMs: number
): OpenAttemptText {
  switch (attempt.stage) {
    case 'opened':
      return getSuccessText(attempt.outcome);
    case 'unchanged':
      return {
        title: i18n.t(`open:unchanged.${attempt.outcome.reason}.title`),
        message: i18n.t(`open:unchanged.${attempt.outcome.reason}.message`),
      };
    case 'requires_confirmation':
      return {
        title: i18n.t(`open:confirmations.${attempt.outcome.reason}.title`),
        message: i18n.t(`open:confirmations.${attempt.outcome.reason}.message`),
      };
    case 'failed':
      return getOpenFailureText(attempt.outcome, timeMs);
    default:
      return {
        title: i18n.t(`open:stages.${attempt.stage}`),
        message: attempt.transport
          ? i18n.t(`open:transports.${attempt.transport}`)
          : undefined,
      };
  }
}
