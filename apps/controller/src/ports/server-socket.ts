export interface ServerSocketHandlers {
  handleMessage(message: Uint8Array): void;
  /** A ping or pong frame arrived, which shows that the connection is alive. */
  handleHeartbeat(): void;
  /** Called once and asynchronously, also when the socket never opened. */
  handleClose(): void;
}

/** One WebSocket. Its methods do nothing unless the socket is open. */
export interface ServerSocket {
  sendMessage(message: Uint8Array): void;
  sendPing(): void;
  /** Drops the connection, or the attempt, without a closing handshake. */
  closeSocket(): void;
}

export type OpenServerSocket = (
  url: string,
  handlers: ServerSocketHandlers
) => ServerSocket;
