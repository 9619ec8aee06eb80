import type { Client, ClientState, VoiceSetting } from '@gatepost/client';
import type { Adapters } from '../ports/app-adapters.ts';
import { buildGateCatalog } from './gate-catalog.ts';
import { listVoiceGates, type VoiceGate } from './voice-gates.ts';
import { getEmptyCatalogMessage } from './voice-result.ts';

const SOURCE_FIELDS = [
  'session',
  'gates',
  'hasGateList',
  'endedAccess',
  'voiceSettings',
] as const;

/** `listVoiceGates` only adds names, and only turns Open while locked off. */
function isStored(setting: VoiceSetting, stored?: VoiceSetting): boolean {
  return (
    setting.names.length === stored?.names.length &&
    setting.isAllowedWhileLocked === stored.isAllowedWhileLocked
  );
}

/**
 * Keeps the native catalog equal to the one derived from the client's state,
 * and stores each name that enters it.
 */
export function synchronizeCatalog(
  { store, setVoiceSettings }: Pick<Client, 'store' | 'setVoiceSettings'>,
  { voiceModule, reportError }: Pick<Adapters, 'voiceModule' | 'reportError'>
): void {
  let publishedJson: string | null = null;

  function storeSettings(state: ClientState, voiceGates: VoiceGate[]): void {
    const changes = voiceGates
      .filter(
        ({ gate, setting }) => !isStored(setting, state.voiceSettings[gate.id])
      )
      .map(({ gate, setting }) => [gate.id, setting] as const);
    if (changes.length === 0) return;
    setVoiceSettings(Object.fromEntries(changes)).catch(reportError);
  }

  function publishCatalog(state: ClientState): void {
    // In any other state the gates are unread or being rebuilt, not absent.
    const { session, hasGateList } = state;
    const isComplete =
      session.status === 'signed_out' ||
      (session.status === 'signed_in' && hasGateList);
    if (!isComplete) return;

    const voiceGates = listVoiceGates(state);
    storeSettings(state, voiceGates);

    const catalog = buildGateCatalog(state, voiceGates);
    const emptyMessage = getEmptyCatalogMessage(session);
    const catalogJson = JSON.stringify([catalog, emptyMessage]);
    if (catalogJson === publishedJson) return;
    publishedJson = catalogJson;
    voiceModule
      .setGateCatalog(catalog, emptyMessage)
      .catch((error: unknown) => {
        publishedJson = null;
        reportError(error);
      });
  }

  publishCatalog(store.getState());
  store.subscribe((state, previousState) => {
    const isStale =
      publishedJson === null ||
      SOURCE_FIELDS.some((field) => state[field] !== previousState[field]);
    if (isStale) publishCatalog(state);
  });
}
