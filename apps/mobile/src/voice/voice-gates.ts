import type { Gate } from '@gatepost/api-schema';
import {
  findGate,
  type ClientState,
  type VoiceSetting,
} from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { canOpenWhileLocked } from './locked-opening.ts';
import { hasCommonForm, listSpokenForms } from './spoken-forms.ts';

/** Bounds what repeated renames add. A name is never dropped to make room. */
const MAX_NAME_COUNT = 8;
const GARAGE_TERM = /\bgarage([\s-]+door)?\b/i;

export type VoiceSource = Pick<
  ClientState,
  'gates' | 'endedAccess' | 'voiceSettings'
>;

interface AddedGate {
  gate: Gate;
  setting: VoiceSetting;
  /** False while only the record of its ended access remains. */
  hasAccess: boolean;
}

/** A gate that the user added to the assistant, with its up-to-date setting. */
export interface VoiceGate extends AddedGate {
  /** The name to show in its phrase. No other gate answers to it. */
  spokenName: string;
}

export function listNames({ setting }: Pick<AddedGate, 'setting'>): string[] {
  const { ownName, names } = setting;
  return ownName === null ? [...names] : [ownName, ...names];
}

/**
 * "Garage" for "garage door" and the reverse. A garage of any name is "garage
 * door" too, unless the user could mean one that the assistant does not have.
 */
export function listGarageNames(
  { gates, voiceSettings }: VoiceSource,
  addedGate: AddedGate
): string[] {
  const names = listNames(addedGate)
    .filter((name) => GARAGE_TERM.test(name))
    .map((name) =>
      name.replace(GARAGE_TERM, (_term, door) =>
        door ? 'garage' : 'garage door'
      )
    );
  const hasGenericName =
    addedGate.gate.type === 'garage' &&
    gates
      .filter(({ type, name }) => type === 'garage' || GARAGE_TERM.test(name))
      .every(({ id }) => id in voiceSettings);
  return hasGenericName ? [...names, 'garage door'] : names;
}

function qualifyName({ name, placeName, ownerName }: Gate): string {
  // The assistant matches the result, so it must hold no directional isolate.
  const interpolation = { escapeValue: false };
  return placeName === null
    ? i18n.t('voice:names.withOwner', { name, ownerName, interpolation })
    : i18n.t('voice:names.withPlace', { name, placeName, interpolation });
}

/** The name with its Place or owner, if that distinguishes it from `others`. */
export function findQualifiedName(
  gate: Gate,
  others: AddedGate[]
): string | undefined {
  const name = qualifyName(gate);
  const otherNames = others.flatMap((other) => [
    qualifyName(other.gate),
    ...listNames(other),
  ]);
  return hasCommonForm(name, otherNames) ? undefined : name;
}

function listAddedGates(source: VoiceSource): AddedGate[] {
  return Object.entries(source.voiceSettings).flatMap(([gateId, stored]) => {
    const listedGate = findGate(source, gateId);
    const gate = listedGate ?? source.endedAccess[gateId]?.gate;
    if (!gate) return [];
    const hasName = listNames({ setting: stored }).length > 0;
    const setting = {
      ownName: stored.ownName,
      names: hasName ? stored.names : [gate.name],
      // It is stored as off, so that a later share does not turn it on again.
      isAllowedWhileLocked:
        stored.isAllowedWhileLocked && canOpenWhileLocked(gate),
    };
    return { gate, setting, hasAccess: listedGate !== undefined };
  });
}

function addName<Entry extends AddedGate>(entry: Entry, name: string): Entry {
  const { setting } = entry;
  return listNames(entry).includes(name)
    ? entry
    : { ...entry, setting: { ...setting, names: [name, ...setting.names] } };
}

/** The name that a rename of the gate, its Place or its owner adds, if it is free. */
function findNewName(
  source: VoiceSource,
  entry: AddedGate,
  others: AddedGate[]
): string | undefined {
  const { gate, setting, hasAccess } = entry;
  if (!hasAccess || setting.names.length >= MAX_NAME_COUNT) return undefined;
  const takenNames = others.flatMap((other) => [
    ...listNames(other),
    ...listGarageNames(source, other),
  ]);
  if (!hasCommonForm(gate.name, takenNames)) return gate.name;
  const isShared =
    hasCommonForm(gate.name, setting.names) &&
    hasCommonForm(gate.name, others.flatMap(listNames));
  return isShared && setting.ownName === null
    ? findQualifiedName(gate, others)
    : undefined;
}

/** Falls back to a numbered name, which the caller must add. */
function selectSpokenName(entry: AddedGate, others: AddedGate[]): string {
  const { gate, setting } = entry;
  const otherNames = others.flatMap(listNames);
  const names = listNames(entry).filter(
    (name) => listSpokenForms(name).length > 0
  );
  if (names.length === 0) return setting.names[0] ?? gate.name;
  const uniqueName = [setting.ownName ?? gate.name, ...names].find(
    (name) => names.includes(name) && !hasCommonForm(name, otherNames)
  );
  if (uniqueName !== undefined) return uniqueName;
  let suffix = 1;
  while (hasCommonForm(`${gate.name} ${suffix}`, otherNames)) suffix += 1;
  return `${gate.name} ${suffix}`;
}

/**
 * Lists the added gates, those with access first. Names are only ever added to
 * a stored setting, so nobody else's change removes a phrase or moves it.
 */
export function listVoiceGates(source: VoiceSource): VoiceGate[] {
  const storedGates = listAddedGates(source).sort(
    (first, second) => Number(second.hasAccess) - Number(first.hasAccess)
  );
  const renamedGates = storedGates.map((entry) => {
    const others = storedGates.filter((other) => other !== entry);
    const newName = findNewName(source, entry, others);
    return newName === undefined ? entry : addName(entry, newName);
  });
  const voiceGates: VoiceGate[] = [];
  for (const [index, entry] of renamedGates.entries()) {
    const others = [...voiceGates, ...renamedGates.slice(index + 1)];
    const spokenName = selectSpokenName(entry, others);
    voiceGates.push(addName({ ...entry, spokenName }, spokenName));
  }
  return voiceGates;
}
