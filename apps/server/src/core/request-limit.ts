/**
 * Counts one request, and returns 0 or the milliseconds until a caller over the
 * limit may retry. An address counts only for unauthenticated requests, so
 * phones and controllers that share one cannot exhaust each other's limit.
 */
export type CountRequest = (
  callerType: 'address' | 'device' | 'controller',
  callerId: string
) => number;
