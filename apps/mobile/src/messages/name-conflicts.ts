import { placeNameSchema, type Gate } from '@gatepost/api-schema';
import { i18n } from '../i18n/i18n.ts';

/** The labels that the drawer and the place picker list beside the places. */
const RESERVED_NAME_KEYS = [
  'common:sharedWithMe',
  'places:allGates',
  'places:addSharedGate',
  'places:drawer.managePlaces',
  'places:drawer.voiceAssistant',
  'places:drawer.account',
  'setup:place.newPlace',
] as const;

/** Removes letter case, spacing and invisible characters. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{Cf}]/gu, '');
}

function areNamesEqual(first: string, second: string): boolean {
  return normalizeName(first) === normalizeName(second);
}

/** The server accepts a reserved name, because the labels depend on the app. */
export const unreservedPlaceNameSchema = placeNameSchema.refine(
  (name) => !RESERVED_NAME_KEYS.some((key) => areNamesEqual(name, i18n.t(key))),
  { error: () => i18n.t('setup:place.reserved') }
);

/** Returns a field error if another gate in the same place has the same name. */
export function findGateNameError(
  gates: readonly Gate[],
  {
    controllerId,
    name,
    placeName,
  }: { controllerId: string; name: string; placeName: string }
): string | null {
  const duplicate = gates.find(
    (gate) =>
      gate.controllerId !== controllerId &&
      gate.placeName !== null &&
      areNamesEqual(gate.placeName, placeName) &&
      areNamesEqual(gate.name, name)
  );
  return duplicate?.placeName
    ? i18n.t('setup:duplicateName', { placeName: duplicate.placeName })
    : null;
}
