import type { Gate } from '@gatepost/api-schema';
import type { ClientState, EndedAccessRecord } from '@gatepost/client';
import type { GateType } from '@gatepost/protocol';

export const ALL_GROUPS_ID = 'all';
export const SHARED_GROUP_ID = 'shared';
const UNFINISHED_GROUP_ID = 'unfinished';

/** A claim that the server, or a removal that the controller, has not received. */
export interface UnfinishedGateRow {
  type: 'claim' | 'removal';
  id: string;
  gateId: string;
  gateName: string;
  gateType: GateType;
}

export type GateListRow =
  | { type: 'heading'; id: string; name: string }
  | { type: 'gate'; id: string; gate: Gate }
  | ({ type: 'ended'; id: string } & EndedAccessRecord)
  | UnfinishedGateRow;

/** The rows under one heading: a place, "Shared with me", or unfinished changes. */
export interface GateGroup {
  id: string;
  name: string;
  gates: Gate[];
  /** The cards of `gates`, and those of gates that cannot be opened. */
  rows: GateListRow[];
}

function getGroupId({ placeId }: Gate): string {
  return placeId ?? SHARED_GROUP_ID;
}

/** Sorts by creation time, so that neither a status nor a rename reorders cards. */
export function groupGates(
  {
    gates,
    places,
    endedAccess,
  }: Pick<ClientState, 'gates' | 'places' | 'endedAccess'>,
  sharedGroupName: string
): GateGroup[] {
  const rows = [
    ...gates.map((gate) => ({ type: 'gate', id: gate.id, gate }) as const),
    ...Object.values(endedAccess)
      .filter(({ isDismissed, gate }) => !isDismissed && gate.role !== 'owner')
      .map(
        (record) => ({ ...record, type: 'ended', id: record.gate.id }) as const
      ),
  ].sort(
    (first, second) =>
      Date.parse(first.gate.createdAt) - Date.parse(second.gate.createdAt)
  );
  return [...places, { id: SHARED_GROUP_ID, name: sharedGroupName }].map(
    ({ id, name }) => ({
      id,
      name,
      gates: gates.filter((gate) => getGroupId(gate) === id),
      rows: rows.filter(({ gate }) => getGroupId(gate) === id),
    })
  );
}

export function groupUnfinishedGates(
  {
    pendingClaims,
    removedGates,
  }: Pick<ClientState, 'pendingClaims' | 'removedGates'>,
  name: string
): GateGroup {
  const rows = [
    ...Object.entries(pendingClaims).map(
      ([gateId, claim]) => ({ ...claim, type: 'claim', gateId }) as const
    ),
    ...removedGates
      .filter(({ isDismissed }) => !isDismissed)
      .map((removedGate) => ({ ...removedGate, type: 'removal' }) as const),
  ];
  return {
    id: UNFINISHED_GROUP_ID,
    name,
    gates: [],
    rows: rows.map((row) => ({ ...row, id: `${row.type}:${row.gateId}` })),
  };
}

export function createGroupedRows(groups: readonly GateGroup[]): GateListRow[] {
  return groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ id, name, rows }) => [{ type: 'heading', id, name }, ...rows]);
}
