/**
 * Keeps external URLs from the router, so that a link cannot select an arbitrary
 * route and no token enters navigation state. `useIncomingLinks` handles them.
 */
export function redirectSystemPath({
  initial,
}: {
  initial: boolean;
}): string | null {
  return initial ? '/' : null;
}
