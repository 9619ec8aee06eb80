import type { RouteInput, RouteName, RouteOutput } from '@gatepost/api-schema';
import { SECOND_MS, type Clock } from '@gatepost/protocol';
import { isOutcomeUnknown } from '../api/api-error.ts';
import type { RequestOptions, SendRequest } from '../ports/api-client.ts';
import type { PushChannelMessage } from '../ports/client-dependencies.ts';
import { debounceBursts } from '../scheduling/debounce-bursts.ts';
import type { StateContainer } from '../state/state-container.ts';
import type { StoredState } from '../state/stored-state.ts';
import {
  CACHE_RULES,
  type CacheKey,
  type MessageByType,
  type PushRule,
  type PushType,
  type RouteRule,
} from './cache-rules.ts';

const MAX_READ_COUNT = 3;
const PUSH_DEBOUNCE = { burstSize: 4, intervalMs: 10 * SECOND_MS };

export type StaleKeyListener = (key: CacheKey) => void;

/** Applies `CACHE_RULES`. */
export interface ResponseCache {
  /** Stores the response before it resolves. */
  sendRequest: SendRequest;
  applyPushMessage: (message: PushChannelMessage) => void;
  hasDebouncedKeys: () => boolean;
}

export function createResponseCache(options: {
  clock: Clock;
  state: Pick<StateContainer, 'getState' | 'saveState'>;
  forwardRequest: SendRequest;
  onStaleKey: StaleKeyListener;
}): ResponseCache {
  const { clock, forwardRequest, onStaleKey } = options;
  const { getState, saveState } = options.state;
  /** A logical clock, which orders the starts of reads and the other writes. */
  let revision = 0;
  const revisionByField = new Map<string, number>();
  const revisionByRead = new Map<string, number>();
  const debouncedKeys = new Map<string, CacheKey>();
  const debouncedPublication = debounceBursts(clock, PUSH_DEBOUNCE, () => {
    const keys = [...debouncedKeys.values()];
    debouncedKeys.clear();
    publishKeys(keys);
  });

  function publishKeys(keys: readonly CacheKey[] = []): void {
    for (const key of keys) onStaleKey(key);
  }

  function saveChanges(changes: Partial<StoredState> = {}): Promise<void> {
    const previousState = getState();
    const write = saveState(changes);
    revision += 1;
    for (const field of Object.keys(changes) as (keyof StoredState)[]) {
      if (getState()[field] !== previousState[field]) {
        revisionByField.set(field, revision);
      }
    }
    return write;
  }

  async function sendRead<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    requestOptions: RequestOptions | undefined,
    getChanges: (output: RouteOutput<Name>) => Partial<StoredState>
  ): Promise<RouteOutput<Name>> {
    for (let readCount = 1; ; readCount += 1) {
      const readRevision = (revision += 1);
      const output = await forwardRequest(name, input, requestOptions);
      const changes = getChanges(output);
      const fields = Object.keys(changes);
      const readKey = JSON.stringify([name, input]);
      const hasNewerRead = (revisionByRead.get(readKey) ?? 0) > readRevision;
      if (fields.length === 0 || hasNewerRead) return output;
      // The response may predate a change that was stored during the request.
      const isSuperseded = fields.some(
        (field) => (revisionByField.get(field) ?? 0) > readRevision
      );
      if (!isSuperseded || readCount === MAX_READ_COUNT) {
        revisionByRead.set(readKey, readRevision);
        await saveState(changes);
        return output;
      }
    }
  }

  async function sendCachedRequest<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    requestOptions?: RequestOptions
  ): Promise<RouteOutput<Name>> {
    const rule: RouteRule<Name> = CACHE_RULES.routes[name];
    const getChanges = (output: RouteOutput<Name>): Partial<StoredState> =>
      rule.getChanges?.(getState(), output, input) ?? {};
    if (rule.kind === 'read') {
      return sendRead(name, input, requestOptions, getChanges);
    }
    try {
      const previousGates = getState().gates;
      const output = await forwardRequest(name, input, requestOptions);
      const changes = getChanges(output);
      const isSuperseded =
        'gates' in changes && getState().gates !== previousGates;
      await saveChanges(changes);
      // Only a new list shows which of two concurrent responses was the newer.
      if (isSuperseded) onStaleKey(['listGates']);
      publishKeys(rule.listStaleKeys?.(input, getState()));
      return output;
    } catch (error) {
      if (rule.kind === 'mutation' && isOutcomeUnknown(error)) onStaleKey([]);
      throw error;
    }
  }

  function applyPushRule<Type extends PushType>(
    type: Type,
    message: MessageByType[Type]
  ): void {
    const rule: PushRule<Type> = CACHE_RULES.messages[type];
    void saveChanges(rule.getChanges?.(getState(), message));
    const keys = rule.listStaleKeys?.(message, getState()) ?? [];
    if (!rule.isDebounced || keys.length === 0) return publishKeys(keys);
    for (const key of keys) debouncedKeys.set(key.join(), key);
    debouncedPublication.requestRun();
  }

  return {
    sendRequest: sendCachedRequest,
    applyPushMessage: (message) => applyPushRule(message.type, message),
    hasDebouncedKeys: debouncedPublication.isPending,
  };
}
