import { SHARE_ROLES } from '@gatepost/protocol';
import { z } from 'zod';
import { FIELD_MESSAGES, shareLabelSchema } from './form-fields.ts';
import { timestampSchema } from './wire-fields.ts';

const MINUTES_PER_DAY = 24 * 60;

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
});
export type ShareLimits = z.infer<typeof shareLimitsSchema>;

const { shape } = shareLimitsSchema;

/** Strict, because a misspelled limit would otherwise give unlimited access. */
export const newShareSchema = z
  .strictObject({
    idempotencyKey: z
      .string()
      .min(1)
      .max(64)
      .optional()
      .describe(
        'A repeat replaces the pending share of the same gate and key.'
      ),
    label: shareLabelSchema,
    role: shape.role,
    startsAt: shape.startsAt.default(null),
    endsAt: shape.endsAt.default(null),
    weekdays: shape.weekdays.default(null),
    dayStart: shape.dayStart.default(null),
    dayEnd: shape.dayEnd.default(null),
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
