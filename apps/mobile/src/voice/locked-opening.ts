import type { Gate } from '@gatepost/api-schema';

/** Whether the user may turn on Open while locked, which guests may not. */
export function canOpenWhileLocked({ role, shares }: Gate): boolean {
  return role === 'owner' || shares.some((share) => share.role !== 'guest');
}
