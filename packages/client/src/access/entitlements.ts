import type { Gate } from '@gatepost/api-schema';
import type { Role, WeeklySchedule } from '@gatepost/protocol';
import type { GateCredentials } from '../state/client-state.ts';
import { decodeCredentials, type CachedGrant } from './decode-credentials.ts';

/** Ownership or one share, with its cached grant. Absent dates are infinite. */
export interface Entitlement {
  role: Role;
  isBluetoothOnly: boolean;
  startsAtMs: number;
  endsAtMs: number;
  schedule: WeeklySchedule;
  grant: CachedGrant | undefined;
}

const OWNERSHIP = {
  id: null,
  role: 'owner',
  isBluetoothOnly: false,
  startsAt: null,
  endsAt: null,
  weekdays: null,
  dayStart: null,
  dayEnd: null,
} as const;

export function listEntitlements(
  gate: Gate,
  credentials: GateCredentials | undefined
): Entitlement[] {
  const { grants } = decodeCredentials(credentials);
  const shares = gate.role === 'owner' ? [OWNERSHIP] : gate.shares;
  return shares.map(
    ({ id, role, isBluetoothOnly, startsAt, endsAt, ...schedule }) => ({
      role,
      isBluetoothOnly,
      startsAtMs: startsAt === null ? -Infinity : Date.parse(startsAt),
      endsAtMs: endsAt === null ? Infinity : Date.parse(endsAt),
      schedule,
      grant: grants.find(({ shareId }) => shareId === id),
    })
  );
}
