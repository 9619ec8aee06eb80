import { REQUEST_ID_REUSE_MS, type PulseAction } from '@gatepost/protocol';

export interface RequestKey {
  gateId: string;
  userId: string;
  requestId: string;
}

export interface StoredRequest extends RequestKey {
  occurredAtMs: number;
  /** False from before the relay is energized until after. */
  isComplete: boolean;
  action?: PulseAction;
}

/** Recent authorised opens. They are retained after their log entries are deleted. */
export interface RequestTable {
  /** Oldest first. */
  listRequests(): IteratorObject<StoredRequest>;
  countRequests(): number;
  findRequest(key: RequestKey): StoredRequest | undefined;
  findLatestOfUser(key: RequestKey): StoredRequest | undefined;
  putRequest(request: StoredRequest): void;
  deleteRequest(key: RequestKey): void;
}

// A request is dropped only when it is past both limits, so neither a burst of
// opens nor a clock correction can drop one that a phone may still repeat.
const MIN_RETAINED_REQUEST_COUNT = 256;
const MIN_RETENTION_MS = 2 * REQUEST_ID_REUSE_MS;

function getUserKey({ gateId, userId }: RequestKey): string {
  return `${gateId}/${userId}`;
}

function getRequestKey(key: RequestKey): string {
  return `${getUserKey(key)}/${key.requestId}`;
}

export function createRequestTable(): RequestTable {
  const requests = new Map<string, StoredRequest>();
  const latestByUser = new Map<string, StoredRequest>();

  function deleteRequest(key: RequestKey): void {
    requests.delete(getRequestKey(key));
    if (latestByUser.get(getUserKey(key))?.requestId === key.requestId) {
      latestByUser.delete(getUserKey(key));
    }
  }

  function pruneRequests(timeMs: number): void {
    for (const request of requests.values()) {
      const ageMs = Math.abs(timeMs - request.occurredAtMs);
      if (requests.size <= MIN_RETAINED_REQUEST_COUNT) return;
      if (ageMs < MIN_RETENTION_MS) return;
      deleteRequest(request);
    }
  }

  return {
    listRequests: () => requests.values(),
    countRequests: () => requests.size,
    findRequest: (key) => requests.get(getRequestKey(key)),
    findLatestOfUser: (key) => latestByUser.get(getUserKey(key)),
    deleteRequest,

    putRequest(request) {
      requests.set(getRequestKey(request), request);
      latestByUser.set(getUserKey(request), request);
      pruneRequests(request.occurredAtMs);
    },
  };
}
