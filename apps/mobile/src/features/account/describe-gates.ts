import { isolateText } from '@gatepost/api-schema';
import { i18n } from '../../i18n/i18n.ts';

type MessageKey =
  | `delete.${'ownedGates' | 'unreachableGates'}`
  | `devices.${'offlineGates' | 'undeliveredGates'}`
  | 'signOut.unsentRevocations';

/** The sentence that names `gates`; null if there are none. */
export function describeGates(
  key: MessageKey,
  gates: readonly { name: string }[]
): string | null {
  if (gates.length === 0) return null;
  return i18n.t(`account:${key}`, {
    count: gates.length,
    gateNames: gates.map(({ name }) => isolateText(name)).join(', '),
  });
}
