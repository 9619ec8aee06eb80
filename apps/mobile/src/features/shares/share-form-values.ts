import {
  FIELD_MESSAGES,
  hasAllowedTime,
  newShareSchema,
  shareLimitsSchema,
  type NewShare,
  type Share,
  type ShareChanges,
} from '@gatepost/api-schema';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gatepost/protocol';
import { convertToWallClock } from '../../time/wall-clock.ts';

export const DURATIONS = [
  'hour',
  'day',
  'week',
  'unlimited',
  'custom',
] as const;
export type Duration = (typeof DURATIONS)[number];

const DURATIONS_MS = { hour: HOUR_MS, day: DAY_MS, week: 7 * DAY_MS };

export interface ShareFormValues extends Omit<NewShare, 'idempotencyKey'> {
  /** Null follows the role. `endsAt` applies only to `custom`. */
  duration: Duration | null;
}

// Guest is the default because it is the only role that face confirmation covers.
export const NEW_SHARE_VALUES: ShareFormValues = {
  label: '',
  role: 'guest',
  duration: null,
  startsAt: null,
  endsAt: null,
  weekdays: null,
  dayStart: null,
  dayEnd: null,
  isBluetoothOnly: false,
  additionalGateIds: [],
};

/** The other gates of the share's link start selected. */
export function createFormValues(share: Share): ShareFormValues {
  return {
    ...shareLimitsSchema.parse(share),
    label: share.label,
    duration: share.endsAt === null ? 'unlimited' : 'custom',
    additionalGateIds: share.relatedShares
      .filter(({ isSameLink }) => isSameLink)
      .map(({ gateId }) => gateId),
  };
}

export function getDuration({ duration, role }: ShareFormValues): Duration {
  return duration ?? (role === 'guest' ? 'day' : 'unlimited');
}

/** A preset counts from the start, or from `timeMs` if that is later. */
export function computeEndsAt(
  values: ShareFormValues,
  timeMs: number
): string | null {
  const duration = getDuration(values);
  if (duration === 'custom') return values.endsAt;
  if (duration === 'unlimited') return null;
  const startMs = Math.max(
    values.startsAt === null ? 0 : Date.parse(values.startsAt),
    Math.ceil(timeMs / MINUTE_MS) * MINUTE_MS
  );
  return new Date(startMs + DURATIONS_MS[duration]).toISOString();
}

export function convertToNewShare(
  values: ShareFormValues,
  timeMs: number
): NewShare {
  const { duration, ...fields } = values;
  return { ...fields, endsAt: computeEndsAt(values, timeMs) };
}

/** Adds the rules that depend on the current time and the gate's zone. */
export function createFormSchema(
  timeZone: string,
  timeMs: number
): typeof newShareSchema {
  return newShareSchema.superRefine((limits, context) => {
    if (limits.endsAt === null) return;
    const endMs = Date.parse(limits.endsAt);
    const startMs = Math.max(
      limits.startsAt === null ? 0 : Date.parse(limits.startsAt),
      timeMs
    );
    if (endMs <= timeMs) {
      context.addIssue({
        code: 'custom',
        path: ['endsAt'],
        message: FIELD_MESSAGES.endInPast,
      });
    }
    const wallClockWindow = {
      ...limits,
      notBeforeMs: convertToWallClock(startMs, timeZone),
      notAfterMs: convertToWallClock(endMs, timeZone),
      utcOffsetMinutes: 0,
      transitions: [],
    };
    const hasSchedule =
      (limits.weekdays ?? limits.dayStart ?? limits.dayEnd) !== null;
    if (hasSchedule && startMs < endMs && !hasAllowedTime(wallClockWindow)) {
      const path = [limits.weekdays === null ? 'dayEnd' : 'weekdays'];
      context.addIssue({
        code: 'custom',
        path,
        message: FIELD_MESSAGES.neverOpens,
      });
    }
  });
}

/** Fields of one group are sent together, because one alone has no meaning. */
const CHANGE_GROUPS = [
  ['label'],
  ['role'],
  ['startsAt'],
  ['endsAt'],
  ['weekdays'],
  ['dayStart', 'dayEnd'],
  ['isBluetoothOnly'],
] as const;

/** Omits unchanged fields, so that the person's other shares keep their own values. */
export function getShareChanges(share: Share, edited: NewShare): ShareChanges {
  const changedKeys = CHANGE_GROUPS.filter((keys) =>
    keys.some((key) => edited[key] !== share[key])
  ).flat();
  return {
    ...Object.fromEntries(changedKeys.map((key) => [key, edited[key]])),
    additionalGateIds: edited.additionalGateIds,
  };
}
