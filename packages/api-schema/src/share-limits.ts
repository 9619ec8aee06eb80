import {
  DAY_MS,
  isWithinAccessWindow,
  MINUTE_MS,
  SHARE_ROLES,
  type AccessWindow,
} from '@gatepost/protocol';
import { z } from 'zod';
import { FIELD_MESSAGES, shareLabelSchema } from './form-fields.ts';
import { timestampSchema, uuidSchema } from './wire-fields.ts';

const MINUTES_PER_DAY = 24 * 60;

export const MAX_GATES_PER_LINK = 50;

const shareRoleSchema = z.enum(SHARE_ROLES);
export type ShareRole = z.infer<typeof shareRoleSchema>;

/** What a share allows. A null field sets no limit. */
export const shareLimitsSchema = z.object({
  role: shareRoleSchema,
  startsAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  weekdays: z
    .int()
    .min(1, FIELD_MESSAGES.weekdaysEmpty)
    .max(0b111_1111)
    .nullable()
    .describe('Bit 0 is Monday and bit 6 is Sunday.'),
  dayStart: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY - 1)
    .nullable()
    .describe("Minutes after midnight in the gate's time zone, inclusive."),
  dayEnd: z
    .int()
    .min(0)
    .max(MINUTES_PER_DAY)
    .nullable()
    .describe('Exclusive. A value below dayStart ends on the next day.'),
  isBluetoothOnly: z
    .boolean()
    .default(false)
    .describe("The server refuses the share's internet opens."),
});
export type ShareLimits = z.infer<typeof shareLimitsSchema>;

/** Contains every hour of a weekly schedule, also one that a clock change skips. */
export const SCHEDULE_HORIZON_MS = 15 * DAY_MS;

/** Whether the weekly schedule of `window` allows any time of its validity period. */
export function hasAllowedTime(window: AccessWindow): boolean {
  const { notBeforeMs, notAfterMs } = window;
  const endMs = Math.min(notAfterMs, notBeforeMs + SCHEDULE_HORIZON_MS);
  for (
    let timeMs = notBeforeMs;
    timeMs < endMs;
    timeMs += MINUTE_MS - (timeMs % MINUTE_MS)
  ) {
    if (isWithinAccessWindow(window, timeMs)) return true;
  }
  return false;
}

const { shape } = shareLimitsSchema;

const additionalGateIdsSchema = z
  .array(uuidSchema)
  .max(
    MAX_GATES_PER_LINK - 1,
    `Choose at most ${MAX_GATES_PER_LINK} gates for one link`
  );

/** Strict, because a misspelled limit would otherwise give unlimited access. */
export const newShareSchema = z
  .strictObject({
    idempotencyKey: z
      .string()
      .min(1)
      .max(64)
      .optional()
      .describe(
        'A repeat replaces the pending shares of the same gate and key. ' +
          'Defaults to the Idempotency-Key header.'
      ),
    label: shareLabelSchema,
    role: shape.role,
    startsAt: shape.startsAt.default(null),
    endsAt: shape.endsAt.default(null),
    weekdays: shape.weekdays.default(null),
    dayStart: shape.dayStart.default(null),
    dayEnd: shape.dayEnd.default(null),
    isBluetoothOnly: shape.isBluetoothOnly,
    additionalGateIds: additionalGateIdsSchema
      .default([])
      .describe("The owner's other gates that the link also shares."),
  })
  .refine(
    ({ startsAt, endsAt }) =>
      !startsAt || !endsAt || Date.parse(startsAt) < Date.parse(endsAt),
    { path: ['endsAt'], error: FIELD_MESSAGES.endBeforeStart }
  )
  .refine(
    ({ dayStart, dayEnd }) => (dayStart ?? 0) !== (dayEnd ?? MINUTES_PER_DAY),
    { path: ['dayEnd'], error: FIELD_MESSAGES.hoursEmpty }
  );
export type NewShare = z.infer<typeof newShareSchema>;

/** An omitted field keeps its value. The result must satisfy `newShareSchema`. */
export const shareChangesSchema = z
  .strictObject({
    ...shape,
    label: shareLabelSchema,
    isBluetoothOnly: shape.isBluetoothOnly.unwrap(),
    additionalGateIds: additionalGateIdsSchema.describe(
      "Gates where the same person's share gets the same changes."
    ),
  })
  .partial();
export type ShareChanges = z.infer<typeof shareChangesSchema>;
