import type { Gate } from '@gatepost/api-schema';
import type { ClientState, VoiceSetting } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import { findGates, normalizeGateName } from './gate-name.ts';
import type { CatalogGate } from '../ports/voice-module.ts';

export const DEFAULT_VOICE_SETTING: VoiceSetting = {
  isAllowedWhileLocked: false,
};

type CatalogSource = Pick<ClientState, 'gates' | 'voiceSettings'>;

export interface PhrasePreview {
  spokenName: string;
  /** Why the phrase does not identify the gate; null if it does. */
  problem: 'unpronounceable' | 'ambiguous' | null;
}

/** Any guest share counts, because it can become current with the app closed. */
export function canOpenWhileLocked(gate: Gate): boolean {
  return gate.shares.every(({ role }) => role !== 'guest');
}

function qualifyGateName({ name, placeName, ownerName }: Gate): string {
  return placeName === null
    ? i18n.t('voice:names.withOwner', { name, ownerName })
    : i18n.t('voice:names.withPlace', { name, placeName });
}

/** Lists the gates that the user added to the assistant and can still see. */
export function buildGateCatalog({
  gates,
  voiceSettings,
}: CatalogSource): CatalogGate[] {
  const entries = gates.flatMap((gate) => {
    const setting = voiceSettings[gate.id];
    return setting ? { gate, setting, key: normalizeGateName(gate.name) } : [];
  });
  return entries.map(({ gate, setting, key }) => {
    const isAmbiguous = entries.some(
      (other) => other.gate !== gate && other.key === key
    );
    return {
      gateId: gate.id,
      name: gate.name,
      spokenName: isAmbiguous ? qualifyGateName(gate) : gate.name,
      isAllowedWhileLocked:
        setting.isAllowedWhileLocked && canOpenWhileLocked(gate),
    };
  });
}

/** Describes the phrase that the gate has, or would have once it is added. */
export function previewPhrase(
  { gates, voiceSettings }: CatalogSource,
  gateId: string
): PhrasePreview {
  const catalog = buildGateCatalog({
    gates,
    voiceSettings: { ...voiceSettings, [gateId]: DEFAULT_VOICE_SETTING },
  });
  const { name = '', spokenName = '' } =
    catalog.find((gate) => gate.gateId === gateId) ?? {};
  if (normalizeGateName(name) === '') {
    return { spokenName, problem: 'unpronounceable' };
  }
  const isAmbiguous = findGates(catalog, spokenName).length > 1;
  return { spokenName, problem: isAmbiguous ? 'ambiguous' : null };
}
