import type { Gate } from '@gatepost/api-schema';
import type { ByGateId, VoiceSetting } from '@gatepost/client';
import { normalizeGateName } from './gate-name.ts';
import { hasCommonForm, listSpokenForms } from './spoken-forms.ts';
import { findQualifiedName, listNames, type VoiceGate } from './voice-gates.ts';

type NameProblem = 'unpronounceable' | 'taken';

export interface PhrasePreview {
  /** Empty if the user must choose one and there is none to suggest. */
  spokenName: string;
  /** `otherGate`: the gate was renamed to another gate's spoken name. */
  problem: NameProblem | 'otherGate' | null;
}

/** A null setting removes its gate from the assistant. */
export type VoiceSettingChanges = ByGateId<VoiceSetting | null>;

function listOtherGates(voiceGates: VoiceGate[], gate: Gate): VoiceGate[] {
  return voiceGates.filter(
    (other) => other.hasAccess && other.gate.id !== gate.id
  );
}

function checkName(name: string, takenNames: string[]): NameProblem | null {
  if (listSpokenForms(name).length === 0) return 'unpronounceable';
  return hasCommonForm(name, takenNames) ? 'taken' : null;
}

/** The user may take any name from another gate, except the one in its phrase. */
export function checkOwnName(
  voiceGates: VoiceGate[],
  gate: Gate,
  name: string
): NameProblem | null {
  return checkName(
    name,
    listOtherGates(voiceGates, gate).map(({ spokenName }) => spokenName)
  );
}

/** Describes the phrase that `gate` has, or would have once it is added. */
export function previewPhrase(
  voiceGates: VoiceGate[],
  gate: Gate
): PhrasePreview {
  const otherNames = listOtherGates(voiceGates, gate).flatMap(listNames);
  const problem = checkName(gate.name, otherNames);
  const voiceGate = voiceGates.find((entry) => entry.gate.id === gate.id);
  if (voiceGate) {
    const { spokenName, setting } = voiceGate;
    const isMisleading =
      problem === 'taken' &&
      setting.ownName === null &&
      !hasCommonForm(gate.name, setting.names);
    return {
      spokenName,
      problem: isMisleading ? 'otherGate' : checkName(spokenName, []),
    };
  }
  if (problem === null) return { spokenName: gate.name, problem };
  const suggestedName =
    problem === 'taken' ? findQualifiedName(gate, voiceGates) : undefined;
  return { spokenName: suggestedName ?? '', problem };
}

/** Adds or renames `gate` under `name`, which replaces its earlier names. */
export function assignSpokenName(
  voiceGates: VoiceGate[],
  gate: Gate,
  name: string
): VoiceSettingChanges {
  const changes: Record<string, VoiceSetting | null> = {};
  let isAllowedWhileLocked = false;
  // With "Front gate at Farm" added, "Front gate" alone can mean either gate.
  let keepsGateName = normalizeGateName(name).includes(
    normalizeGateName(gate.name)
  );

  for (const { gate: otherGate, setting, spokenName } of voiceGates) {
    if (otherGate.id === gate.id) {
      ({ isAllowedWhileLocked } = setting);
    } else if (hasCommonForm(name, [spokenName])) {
      // `checkOwnName` allows this only for a gate whose access has ended.
      changes[otherGate.id] = null;
    } else {
      const names = setting.names.filter(
        (item) => !hasCommonForm(name, [item])
      );
      if (names.length < setting.names.length) {
        changes[otherGate.id] = { ...setting, names };
      }
      keepsGateName &&= !hasCommonForm(gate.name, [setting.ownName ?? '']);
    }
  }
  const ownName = name === gate.name ? null : name;
  const names = keepsGateName ? [gate.name] : [];
  return { ...changes, [gate.id]: { ownName, names, isAllowedWhileLocked } };
}
