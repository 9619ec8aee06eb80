import type { Gate, Place } from '@gatepost/api-schema';

export const ALL_GROUPS_ID = 'all';
export const SHARED_GROUP_ID = 'shared';

/** A place, or "Shared with me". */
export interface GateGroup {
  id: string;
  name: string;
  gates: Gate[];
}

export type GateListRow =
  | { type: 'heading'; id: string; name: string }
  | { type: 'gate'; id: string; gate: Gate };

/** The order ignores link status, so a card never moves under the thumb. */
export function groupGates(
  gates: readonly Gate[],
  places: readonly Place[],
  sharedGroupName: string
): GateGroup[] {
  return [...places, { id: SHARED_GROUP_ID, name: sharedGroupName }].map(
    ({ id, name }) => ({
      id,
      name,
      gates: gates.filter(({ placeId }) => (placeId ?? SHARED_GROUP_ID) === id),
    })
  );
}

export function createGateRows({ gates }: GateGroup): GateListRow[] {
  return gates.map((gate) => ({ type: 'gate', id: gate.id, gate }));
}

export function createGroupedRows(groups: readonly GateGroup[]): GateListRow[] {
  return groups
    .filter(({ gates }) => gates.length > 0)
    .flatMap((group) => [
      { type: 'heading', id: group.id, name: group.name },
      ...createGateRows(group),
    ]);
}
