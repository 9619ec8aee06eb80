export {
  getOfflineAccessWarning,
  type OfflineAccessWarning,
} from './access/offline-access.ts';
export type * from './ports/api-client.ts';
export {
  ApiError,
  isOutcomeUnknown,
  type ApiErrorKind,
} from './api/api-error.ts';
export * from './api/http-api-client.ts';
export {
  getCachedActivityPage,
  listCachedShares,
  listUndeliveredChanges,
  type CachedShare,
} from './cache/cached-lists.ts';
export {
  getExpectedAccess,
  type ExpectedAccess,
} from './cache/final-refusal.ts';
export { FINAL_REFUSALS } from './state/stored-state.ts';
export {
  getGatePosition,
  type CurrentPosition,
} from './cache/gate-position.ts';
export type * from './ports/bluetooth-central.ts';
export type * from './outcomes/setup-result.ts';
export * from './claim/wifi-schema.ts';
export { getWifiUpdateStatus } from './claim/wifi-update.ts';
export type * from './client.ts';
export * from './create-client.ts';
export { getGateControl, type GateControl } from './open/gate-control.ts';
export type * from './outcomes/open-outcome.ts';
export type * from './ports/client-dependencies.ts';
export * from './push/websocket-push-channel.ts';
export type * from './state/client-state.ts';
export * from './state/selectors.ts';
