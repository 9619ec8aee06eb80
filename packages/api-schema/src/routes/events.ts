import { OPEN_METHODS, OPEN_RESULTS } from '@gatepost/protocol';
import { z } from 'zod';
import { EVENT_PAGE_SIZE, MAX_EVENTS_PER_UPLOAD } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  calendarDateSchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';

const methodSchema = z.enum(OPEN_METHODS);
const resultSchema = z.enum(OPEN_RESULTS);

/** One item of `POST /events`. The user comes from the session. */
export const phoneEventSchema = z.object({
  id: uuidSchema.describe('The requestId of the attempt.'),
  gateId: uuidSchema,
  shareId: uuidSchema.nullable().default(null),
  method: methodSchema,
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
  id: uuidSchema,
  gateId: uuidSchema,
  kind: z
    .enum(['attempt', 'gap'])
    .describe(
      "A gap counts opens that the controller's full log overwrote. Its " +
        'userId, label and method are null.'
    ),
  userId: uuidSchema.nullable(),
  shareId: uuidSchema.nullable(),
  label: z
    .string()
    .nullable()
    .describe("The share's label, or the owner's display name."),
  method: methodSchema.nullable(),
  result: resultSchema,
  reason: z.string().nullable(),
  userVerified: z.boolean(),
  count: z.int().describe('Above 1 for repeated denials and for gaps.'),
  occurredAt: timestampSchema,
  source: z.enum(['phone', 'controller']),
});
export type ActivityEvent = z.infer<typeof activityEventSchema>;

const activityPersonSchema = z.object({
  userId: uuidSchema,
  label: z.string(),
  isOwner: z.boolean(),
});
export type ActivityPerson = z.infer<typeof activityPersonSchema>;

export const eventRoutes = {
  listEvents: {
    summary: "Get one page of a gate's Activity, newest first (owner)",
    method: 'get',
    path: '/gates/:id/events',
    auth: 'session',
    params: idParamsSchema,
    query: z.object({
      cursor: z.string().max(200).optional(),
      userId: uuidSchema.optional(),
      from: timestampSchema.optional().describe('Inclusive.'),
      to: timestampSchema.optional().describe('Exclusive.'),
      date: calendarDateSchema
        .optional()
        .describe("One calendar day in the gate's time zone."),
      limit: z.coerce
        .number<number | string>()
        .int()
        .min(1)
        .max(EVENT_PAGE_SIZE)
        .default(EVENT_PAGE_SIZE),
    }),
    status: 200,
    response: z.object({
      events: z.array(activityEventSchema),
      nextCursor: z.string().nullable(),
      collectedAt: timestampSchema
        .nullable()
        .describe("When the controller's log last reached the server."),
    }),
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
