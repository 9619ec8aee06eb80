import { replaceEntry, type ByGateId } from './by-gate-id.ts';
import { findGate } from './selectors.ts';
import type { StateContainer } from './state-container.ts';
import type { Preferences, VoiceSetting } from './stored-state.ts';

/** The user's choices that only this phone stores. */
export interface LocalSettings {
  setPreferences: (changes: Partial<Preferences>) => Promise<void>;
  /** A null setting removes its gate from the voice assistant. */
  setVoiceSettings: (changes: ByGateId<VoiceSetting | null>) => Promise<void>;
  /** Hides the card of a gate in `endedAccess` or `removedGates`. */
  dismissEndedAccess: (gateId: string) => Promise<void>;
}

export function createLocalSettings({
  getState,
  saveState,
}: Pick<StateContainer, 'getState' | 'saveState'>): LocalSettings {
  return {
    setPreferences: (changes) =>
      saveState({ preferences: { ...getState().preferences, ...changes } }),
    setVoiceSettings(changes) {
      const state = getState();
      let { voiceSettings } = state;
      for (const [gateId, setting] of Object.entries(changes)) {
        if (findGate(state, gateId) || state.endedAccess[gateId]) {
          voiceSettings = replaceEntry(voiceSettings, gateId, setting);
        }
      }
      return saveState({ voiceSettings });
    },
    dismissEndedAccess(gateId) {
      const { endedAccess, removedGates } = getState();
      const record = endedAccess[gateId];
      return saveState({
        endedAccess: replaceEntry(
          endedAccess,
          gateId,
          record ? { ...record, isDismissed: true } : null
        ),
        removedGates: removedGates.map((gate) =>
          gate.gateId === gateId ? { ...gate, isDismissed: true } : gate
        ),
      });
    },
  };
}
