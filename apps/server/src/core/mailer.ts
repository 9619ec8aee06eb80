import { createTransport } from 'nodemailer';
import type { Configuration } from './configuration.ts';

const DNS_TIMEOUT_MS = 3000;
/** nodemailer counts it from the DNS lookup to the end of a STARTTLS upgrade. */
const CONNECT_TIMEOUT_MS = 7000;
/** Below the sign-in response's deadline, so that a silent server gives 503. */
const GREETING_TIMEOUT_MS = 6000;
/** Longer, since a failure after that deadline loses a code reported as sent. */
const REPLY_TIMEOUT_MS = 12_000;

export interface Mail {
  address: string;
  subject: string;
  text: string;
  /** Lets a mailbox discard a second delivery of the same mail. */
  messageId?: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

/** Whether the SMTP server permanently refused the recipient's address. */
export function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = Object(error) as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createMailer({ smtpUrl, mailFrom }: Configuration): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: DNS_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: GREETING_TIMEOUT_MS,
    socketTimeout: REPLY_TIMEOUT_MS,
  });
  return {
    async sendMail({ address, ...content }) {
      const to = { name: '', address };
      await transport.sendMail({ from: mailFrom, to, ...content });
    },
  };
}
