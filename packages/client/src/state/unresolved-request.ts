import { z } from 'zod';

/** A request that may have fired the relay without the phone learning of it. */
export const unresolvedRequestSchema = z.object({
  requestId: z.string(),
  /** Phone time; the latest expected end while the request is in flight. */
  endedAtMs: z.number(),
  action: z.enum(['open', 'stop', 'close']).default('open'),
  status: z
    .enum(['unanswered', 'outcome_unknown', 'handed_off'])
    .default('unanswered'),
});
export type UnresolvedRequest = z.infer<typeof unresolvedRequestSchema>;
