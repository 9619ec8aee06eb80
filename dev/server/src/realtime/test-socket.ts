import { once } from 'node:events';
import {
  PUSH_PATH,
  pushServerFrameSchema,
  type PushServerFrame,
} from '@gatepost/api-schema';
import { getSocketUrl } from '@gatepost/protocol';
import { WebSocket, type ClientOptions } from 'ws';
import { waitUntil } from '../wait-until.ts';

/** A WebSocket client that records what the server sends. */
export interface TestSocket<Message extends { type: string }> {
  socket: WebSocket;
  /** Every message received, in order. */
  messages: Message[];
  closeCode: Promise<number>;
  /** Resolves once the frames sent so far, in both directions, have arrived. */
  flushFrames: () => Promise<void>;
  /** Counts after `flushFrames`, so it can show that a message was not sent. */
  countMessages: (type: Message['type']) => Promise<number>;
  /** Resolves with the oldest message of `type` that no earlier call returned. */
  takeMessage: <Type extends Message['type']>(
    type: Type
  ) => Promise<Extract<Message, { type: Type }>>;
}

export async function openTestSocket<Message extends { type: string }>(
  url: string,
  decodeFrame: (frame: Buffer) => Message | null,
  options?: ClientOptions
): Promise<TestSocket<Message>> {
  const socket = new WebSocket(url, options);
  const messages: Message[] = [];
  const takenCounts = new Map<string, number>();
  const closeCode = new Promise<number>((resolve) =>
    socket.on('close', resolve)
  );
  socket.on('message', (frame: Buffer) => {
    const message = decodeFrame(frame);
    if (message === null)
      throw new TypeError(
        `frame from ${url} failed to decode (${frame.length} bytes)`
      );
    messages.push(message);
  });
  await once(socket, 'open');

  async function flushFrames(): Promise<void> {
    socket.ping();
    await once(socket, 'pong');
  }

  function filterMessages(type: Message['type']): Message[] {
    return messages.filter((message) => message.type === type);
  }

  return {
    socket,
    messages,
    closeCode,
    flushFrames,
    async countMessages(type) {
      await flushFrames();
      return filterMessages(type).length;
    },
    async takeMessage(type) {
      const index = takenCounts.get(type) ?? 0;
      takenCounts.set(type, index + 1);
      const message = await waitUntil(() => filterMessages(type)[index]);
      return message as Extract<Message, { type: typeof type }>;
    },
  };
}

export function openPushSocket(
  serverUrl: string,
  options?: ClientOptions
): Promise<TestSocket<PushServerFrame>> {
  return openTestSocket(
    getSocketUrl(serverUrl, PUSH_PATH),
    (frame) => pushServerFrameSchema.parse(JSON.parse(String(frame))),
    options
  );
}

/** Resolves once the server has confirmed the session. */
export async function subscribeToPush(
  serverUrl: string,
  { sessionToken }: { sessionToken: string }
): Promise<TestSocket<PushServerFrame>> {
  const push = await openPushSocket(serverUrl);
  push.socket.send(JSON.stringify({ type: 'authenticate', sessionToken }));
  await push.takeMessage('ready');
  return push;
}
