import type { CatalogGate } from '../ports/voice-module.ts';
import { normalizeGateName } from './gate-name.ts';
import {
  hasCommonForm,
  listSpokenForms,
  removeDuplicateForms,
} from './spoken-forms.ts';
import {
  listGarageNames,
  listNames,
  listVoiceGates,
  type VoiceSource,
} from './voice-gates.ts';

/** Generates every form of each added gate, so that native code only compares keys. */
export function buildGateCatalog(
  source: VoiceSource,
  voiceGates = listVoiceGates(source)
): CatalogGate[] {
  const storedNames = voiceGates.flatMap(listNames);
  const gateCountsByKey = new Map<string, number>();
  const entries = voiceGates.map((voiceGate) => {
    const garageNames = listGarageNames(source, voiceGate).filter(
      (name) => !hasCommonForm(name, storedNames)
    );
    const names = [
      voiceGate.spokenName,
      ...listNames(voiceGate),
      ...garageNames,
    ];
    const forms = removeDuplicateForms(names.flatMap(listSpokenForms));
    for (const key of forms.map(normalizeGateName)) {
      gateCountsByKey.set(key, (gateCountsByKey.get(key) ?? 0) + 1);
    }
    return { ...voiceGate, forms };
  });
  const isShared = (form: string): boolean =>
    gateCountsByKey.get(normalizeGateName(form)) !== 1;

  return entries.map(({ gate, setting, spokenName, hasAccess, forms }) => ({
    gateId: gate.id,
    spokenName,
    synonyms: forms.filter((form) => form !== spokenName && !isShared(form)),
    sharedNames: forms.filter(isShared),
    isAllowedWhileLocked: setting.isAllowedWhileLocked,
    hasAccess,
  }));
}
