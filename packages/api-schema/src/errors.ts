import { z } from 'zod';
import { timestampSchema } from './wire-fields.ts';

/** The status and default message of each error code. Users see the messages. */
export const API_ERRORS = {
  invalid_request: { status: 400, message: 'The request is not valid.' },
  invalid_json: { status: 400, message: 'The body is not valid JSON.' },
  invalid_deadline: {
    status: 400,
    message: 'expiresAt must be in the next 8 seconds of server time.',
  },
  invalid_signature: { status: 400, message: 'The signature is not valid.' },
  email_undeliverable: {
    status: 400,
    message: "We can't deliver e-mail to this address. Check it for typos.",
  },
  code_incorrect: {
    status: 400,
    message: "That code isn't right. Check the e-mail and try again.",
  },
  code_expired: {
    status: 400,
    message: 'That code has expired. Ask for a new one.',
  },
  code_attempts_exceeded: {
    status: 400,
    message:
      'Too many wrong tries. Use the long code from the same e-mail, or ask for a new code.',
  },
  code_already_sent: {
    status: 429,
    message: "We've already sent codes to this address. Use the newest e-mail.",
  },
  session_ended: {
    status: 401,
    message: "You've been signed out. Sign in again.",
  },
  account_deleted: { status: 401, message: 'This account was deleted.' },
  forbidden: { status: 403, message: "You don't have access to this." },
  not_found: { status: 404, message: 'This no longer exists.' },
  controller_unregistered: {
    status: 404,
    message: "This controller isn't registered. Contact its supplier.",
  },
  claim_superseded: {
    status: 409,
    message: 'This controller was reset or removed. Add it again.',
  },
  place_name_taken: {
    status: 409,
    message: 'You already have a place with this name.',
  },
  place_not_empty: {
    status: 409,
    message: 'Move or remove the gates in this place first.',
  },
  own_share: {
    status: 409,
    message: 'This is your own gate. Send the link to the person it is for.',
  },
  already_accepted: {
    status: 409,
    message: "You've already accepted this share. It's under Shared with me.",
  },
  link_not_replaceable: {
    status: 409,
    message: 'This share was accepted or has ended. Create a new share.',
  },
  share_not_editable: {
    status: 409,
    message:
      'This share was revoked, or ended more than 7 days ago. Create a new share.',
  },
  limit_reached: { status: 409, message: "You've reached the limit." },
  link_invalid: { status: 410, message: 'This link is no longer valid' },
  body_too_large: { status: 413, message: 'The body is too large.' },
  unsupported_media_type: {
    status: 415,
    message: 'The body must be uncompressed application/json in UTF-8.',
  },
  /** A repeated open of one gate. The app answers it with a haptic tick. */
  rate_limited: { status: 429, message: 'You have just opened this gate.' },
  too_many_requests: {
    status: 429,
    message: 'Too many requests. Try again in a moment.',
  },
  internal_error: {
    status: 500,
    message: 'Something went wrong on the server. Try again.',
  },
  service_unavailable: {
    status: 503,
    message: 'The server is unavailable. Try again in a moment.',
  },
  mail_unavailable: {
    status: 503,
    message: "We can't send e-mail right now. Try again in a moment.",
  },
} as const satisfies Record<string, { status: number; message: string }>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export const errorResponseSchema = z.object({
  error: z.object({
    // A string, so that an installed app can parse the codes of a newer server.
    code: z.string().describe('For a refused open, the denial reason.'),
    message: z.string(),
    serverTime: timestampSchema.optional().describe('For invalid_deadline.'),
    retryAfterMs: z.int().optional().describe('For status 429.'),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
