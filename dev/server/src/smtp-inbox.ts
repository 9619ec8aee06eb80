import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listenOnLoopback } from './listen-on-loopback.ts';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  /** The 6-digit code in the text, if there is one. */
  code: string | null;
  longCode: string | null;
}

export interface SmtpInbox {
  url: string;
  /** Oldest first. */
  listMessages: () => InboxMessage[];
  /** Returns a function that removes the listener. */
  addMessageListener: (listener: (message: InboxMessage) => void) => () => void;
  /** Resolves with the address's newest code that no earlier call returned. */
  waitForCode: (address: string) => Promise<string>;
  stopInbox: () => Promise<void>;
}

/** An SMTP server on loopback that keeps messages in memory. It refuses `*.invalid`. */
export async function startSmtpInbox(
  port?: number,
  serverOptions?: SMTPServerOptions
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const readMessages = new Set<InboxMessage>();
  const listeners = new Set<(message: InboxMessage) => void>();

  async function storeMessage(
    source: Buffer,
    addresses: string[]
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(source);
    const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
    const longCode = /^\w{5}(-\w{5}){3}$/m.exec(text)?.[0] ?? null;
    for (const to of addresses) {
      const message = { to, subject, text, code, longCode };
      messages.push(message);
      for (const listener of listeners) listener(message);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(
        address.endsWith('.invalid') ? new Error('Unknown domain') : null
      );
    },
    onData(stream, { envelope }, callback) {
      const addresses = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((source) => storeMessage(source, addresses))
        .then(() => callback(), callback);
    },
    ...serverOptions,
  });
  // A sender that drops its connection must not end the process.
  smtpServer.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server, port)}`,
    listMessages: () => [...messages],
    addMessageListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    waitForCode: (address) =>
      new Promise((resolve) => {
        function checkMessages(): void {
          const message = messages.findLast(({ to }) => to === address);
          if (!message?.code || readMessages.has(message)) return;
          readMessages.add(message);
          listeners.delete(checkMessages);
          resolve(message.code);
        }
        listeners.add(checkMessages);
        checkMessages();
      }),
    stopInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
