import {
  OPEN_METHODS,
  OPEN_RESULTS,
  PULSE_ACTIONS,
  type OpenResult,
  type PulseAction,
  type RefusalReason,
} from '@gatepost/protocol';
import { z } from 'zod';
import { EVENT_PAGE_SIZE, MAX_EVENTS_PER_UPLOAD } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  calendarDateSchema,
  createListSchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';

const methodSchema = z.enum(OPEN_METHODS);
const resultSchema = z.enum(OPEN_RESULTS);
const actionSchema = z
  .enum(PULSE_ACTIONS)
  .describe('For a toggle motor, what the request did if it was not an open.');

/** One item of `POST /events`. The user comes from the session. */
export const phoneEventSchema = z.object({
  id: uuidSchema.describe('The requestId of the attempt.'),
  gateId: uuidSchema,
  shareId: uuidSchema.nullable().default(null),
  method: methodSchema,
  action: actionSchema.nullish(),
  result: resultSchema,
  reason: z
    .string()
    .regex(/^\w{1,64}$/, 'must be a reason code')
    .nullable()
    .default(null),
  userVerified: z.boolean().default(false),
  occurredAt: timestampSchema,
});
export type PhoneEvent = z.infer<typeof phoneEventSchema>;

const eventUploadResultSchema = z.object({
  id: uuidSchema.nullable().describe('Null if the item has no valid id.'),
  status: z
    .enum(['accepted', 'duplicate', 'rejected'])
    .describe('Every status is final.'),
  reason: z.string().optional().describe('Why the item was rejected.'),
});
export type EventUploadResult = z.infer<typeof eventUploadResultSchema>;

const activityEventSchema = z.object({
  id: uuidSchema.describe(
    'The requestId. A timeout shares it with the result of its retry.'
  ),
  gateId: uuidSchema,
  kind: z
    .enum(['attempt', 'gap'])
    .describe(
      "A gap stands for events that the controller's log lost. Its " +
        'userId, label and method are null.'
    ),
  userId: uuidSchema.nullable(),
  shareId: uuidSchema.nullable(),
  label: z
    .string()
    .nullable()
    .describe("The share's label, or the owner's display name."),
  personName: z
    .string()
    .nullable()
    .default(null)
    .describe("The account's display name. Null once it is deleted."),
  method: methodSchema.nullable(),
  action: actionSchema.nullable().default(null),
  result: resultSchema,
  reason: z.string().nullable(),
  userVerified: z.boolean(),
  count: z
    .int()
    .describe(
      'Above 1 for repeated denials and for gaps; 0 for a gap of unknown size.'
    ),
  occurredAt: timestampSchema,
  isTimeUncertain: z
    .boolean()
    .default(false)
    .describe(
      "The controller's clock was unset or ahead, and no phone has dated it."
    ),
  source: z.enum(['phone', 'controller']),
  isConfirmed: z
    .boolean()
    .default(true)
    .describe('False while only a phone has reported it.'),
  didNotMove: z.boolean().default(false),
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

/** A toggle motor needed no pulse, which is not a denial of access. */
const UNCHANGED_REASONS: readonly (string | null)[] = [
  'already_open',
  'already_closed',
  'already_moving',
  'not_moving',
  'confirmation_required',
] satisfies RefusalReason[];

export type EventOutcome = OpenResult | PulseAction | 'unchanged' | 'gap';

/** Returns what Activity and its export say happened. */
export function getEventOutcome({
  kind,
  result,
  action,
  reason,
}: ActivityEvent): EventOutcome {
  if (kind === 'gap') return 'gap';
  if (result === 'opened') return action ?? result;
  return UNCHANGED_REASONS.includes(reason) ? 'unchanged' : result;
}

const activityPersonSchema = z.object({
  userId: uuidSchema,
  label: z.string(),
  name: z
    .string()
    .nullable()
    .default(null)
    .describe("The account's display name. Null once it is deleted."),
  sharedAt: timestampSchema
    .nullable()
    .default(null)
    .describe('When the newest share was created. Null for the owner.'),
  isOwner: z.boolean(),
});
export type ActivityPerson = z.infer<typeof activityPersonSchema>;

const activityFilterSchema = z.object({
  userId: uuidSchema.optional(),
  from: timestampSchema.optional().describe('Inclusive.'),
  to: timestampSchema.optional().describe('Exclusive.'),
  date: calendarDateSchema
    .optional()
    .describe("One calendar day in the gate's time zone."),
  firstDate: calendarDateSchema
    .optional()
    .describe("The first calendar day of a range, in the gate's time zone."),
  lastDate: calendarDateSchema.optional().describe('Inclusive.'),
});
export type ActivityFilter = z.infer<typeof activityFilterSchema>;

export const activityPageSchema = z.object({
  events: createListSchema(activityEventSchema),
  nextCursor: z.string().nullable(),
  collectedAt: timestampSchema
    .nullable()
    .describe("When the controller's log last reached the server."),
});
export type ActivityPage = z.infer<typeof activityPageSchema>;

export const eventRoutes = {
  listEvents: {
    summary: "Get one page of a gate's Activity, newest first (owner)",
    method: 'get',
    path: '/gates/:id/events',
    auth: 'session',
    params: idParamsSchema,
    query: activityFilterSchema.extend({
      cursor: z.string().max(200).optional(),
      limit: z.coerce
        .number<number | string>()
        .int()
        .min(1)
        .max(EVENT_PAGE_SIZE)
        .default(EVENT_PAGE_SIZE),
    }),
    status: 200,
    response: activityPageSchema,
  },
  exportEvents: {
    summary: "Stream a gate's Activity as CSV, newest first (owner)",
    method: 'get',
    path: '/gates/:id/events.csv',
    auth: 'session',
    params: idParamsSchema,
    query: activityFilterSchema,
    status: 200,
    response: z.string(),
    contentType: 'text/csv',
  },
  listPeople: {
    summary: 'List the owner and every past or present member (owner)',
    method: 'get',
    path: '/gates/:id/people',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: z.object({ people: z.array(activityPersonSchema) }),
  },
  uploadEvents: {
    summary: "Upload the phone's queued events (idempotent)",
    method: 'post',
    path: '/events',
    auth: 'session',
    body: z.object({
      // An invalid item passes here, so that it gets its own result.
      events: z
        .array(z.union([phoneEventSchema, z.unknown()]))
        .max(MAX_EVENTS_PER_UPLOAD),
    }),
    status: 200,
    response: z.object({
      results: z
        .array(eventUploadResultSchema)
        .describe('One per item, in the order of the request.'),
    }),
  },
} as const satisfies Record<string, RouteDefinition>;
