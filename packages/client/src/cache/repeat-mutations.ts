import { createUuid, type RandomSource } from '@gatepost/protocol';
import {
  ApiError,
  isOutcomeUnknown,
  isPermanentRefusal,
} from '../api/api-error.ts';
import type { SendRequest } from '../ports/api-client.ts';
import { CACHE_RULES } from './cache-rules.ts';

/**
 * Gives each of a user's mutations one idempotency key. After a lost response
 * it repeats the request once; if the outcome stays unknown, the user's Retry,
 * which has the same route and input, gets the same key.
 */
export function repeatLostMutations(
  forwardRequest: SendRequest,
  getRandomBytes: RandomSource
): SendRequest {
  let unresolved: { request: string; idempotencyKey: string } | undefined;

  return async (name, input, options) => {
    if (CACHE_RULES.routes[name].kind !== 'mutation') {
      return forwardRequest(name, input, options);
    }
    const request = JSON.stringify([name, input]);
    const retried = unresolved?.request === request ? unresolved : undefined;
    const idempotencyKey =
      retried?.idempotencyKey ?? createUuid(getRandomBytes);
    let mayHaveSucceeded = retried !== undefined;
    unresolved = undefined;

    for (let isRepeat = false; ; isRepeat = true) {
      try {
        return await forwardRequest(name, input, {
          ...options,
          idempotencyKey,
        });
      } catch (error) {
        mayHaveSucceeded ||= isOutcomeUnknown(error);
        const isResolved = !mayHaveSucceeded || isPermanentRefusal(error);
        if (isResolved || !(error instanceof ApiError)) throw error;
        // A repeat after a timeout would double the user's wait.
        if (error.kind === 'unreachable' && !isRepeat) continue;
        unresolved = { request, idempotencyKey };
        throw new ApiError({
          ...error,
          message: error.message,
          isOutcomeUnknown: true,
        });
      }
    }
  };
}
