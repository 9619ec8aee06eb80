import { z } from 'zod';

/** A request that may have fired the relay without the phone learning of it. */
export const unresolvedRequestSchema = z.object({
  requestId: z.string(),
  /** Phone time; the latest expected end while the request is in flight. */
  endedAtMs: z.number(),
  /** From the first request with this id to `endedAtMs`. */
  durationMs: z.number().default(20_000),
  action: z.enum(['open', 'stop', 'close']).default('open'),
  /** `unverified`: refused as `biometric_required`, so it caused no pulse. */
  status: z
    .enum(['unanswered', 'outcome_unknown', 'unverified'])
    .default('unanswered'),
});
export type UnresolvedRequest = z.infer<typeof unresolvedRequestSchema>;
