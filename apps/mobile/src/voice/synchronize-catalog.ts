import type { ClientState, ClientStore } from '@gatepost/client';
import type { Adapters } from '../ports/app-adapters.ts';
import { buildGateCatalog } from './gate-catalog.ts';

/** Keeps the native catalog equal to the one derived from the client's state. */
export function synchronizeCatalog(
  store: ClientStore,
  { voiceModule, reportError }: Pick<Adapters, 'voiceModule' | 'reportError'>
): void {
  let publishedJson: string | null = null;

  function publishCatalog(state: ClientState): void {
    // In any other status the stored gates are unread, not absent.
    const { status } = state.session;
    if (status !== 'signed_in' && status !== 'signed_out') return;

    const catalog = status === 'signed_in' ? buildGateCatalog(state) : [];
    const catalogJson = JSON.stringify(catalog);
    if (catalogJson === publishedJson) return;
    publishedJson = catalogJson;
    voiceModule.setGateCatalog(catalog).catch((error: unknown) => {
      publishedJson = null;
      reportError(error);
    });
  }

  publishCatalog(store.getState());
  store.subscribe((state, previousState) => {
    const isStale =
      publishedJson === null ||
      state.session !== previousState.session ||
      state.gates !== previousState.gates ||
      state.voiceSettings !== previousState.voiceSettings;
    if (isStale) publishCatalog(state);
  });
}
