import { MAX_RELAY_MS, MIN_RELAY_MS } from '@gatepost/protocol';
import { z } from 'zod';
import {
  MAX_DEVICE_NAME_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PLACE_NAME_LENGTH,
} from './limits.ts';
import {
  normalizeApostrophes,
  normalizeDigits,
  removeInvisibleCharacters,
} from './text-input.ts';

/** The text that a form shows beside a field that fails validation. */
export const FIELD_MESSAGES = {
  emailInvalid: 'Enter an e-mail address, such as name@example.com',
  codeInvalid: 'Enter the 6-digit code',
  longCodeInvalid: 'Enter all 20 characters of the long code',
  nameEmpty: 'Enter a name',
  nameUnprintable: 'Use one line of ordinary text',
  nameTooLong: `Use at most ${MAX_NAME_LENGTH} characters`,
  placeNameTooLong: `Use at most ${MAX_PLACE_NAME_LENGTH} characters`,
  deviceNameTooLong: `Use at most ${MAX_DEVICE_NAME_LENGTH} characters`,
  relayOutOfRange: `Choose between ${MIN_RELAY_MS / 1000} and ${MAX_RELAY_MS / 1000} seconds`,
  timeZoneInvalid: 'Choose a time zone, such as Europe/London',
  weekdaysEmpty: 'Choose at least one day',
  hoursEmpty: 'Choose different start and end times',
  endBeforeStart: 'Choose an end after the start',
  endInPast: 'Choose an end in the future',
  neverOpens: 'These days and hours never fall between the start and the end',
} as const;

// Accepts any script, and no character that separates addresses in a header.
const EMAIL_PATTERN =
  /^(?!\.)(?!.*\.[.@])[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]{1,64}@(?:[\p{L}\p{M}\p{N}-]{1,63}\.)+[\p{L}\p{M}\p{N}-]{2,63}$/u;
// Control characters, unpaired surrogates, and line or paragraph separators.
const UNPRINTABLE_CHARACTER = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]/u;

/** Counts code points, as the database's `char_length` constraints do. */
function createNameSchema(
  maxLength: number,
  tooLongMessage: string
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (name) => removeInvisibleCharacters(name) !== '',
      FIELD_MESSAGES.nameEmpty
    )
    .refine((name) => [...name].length <= maxLength, tooLongMessage)
    .refine(
      (name) => !UNPRINTABLE_CHARACTER.test(name),
      FIELD_MESSAGES.nameUnprintable
    )
    .meta({ minLength: 1, maxLength });
}

const nameSchema = createNameSchema(
  MAX_NAME_LENGTH,
  FIELD_MESSAGES.nameTooLong
);

export const displayNameSchema = nameSchema;
export const gateNameSchema = nameSchema;
export const shareLabelSchema = nameSchema;

export const placeNameSchema = createNameSchema(
  MAX_PLACE_NAME_LENGTH,
  FIELD_MESSAGES.placeNameTooLong
);

export const deviceNameSchema = createNameSchema(
  MAX_DEVICE_NAME_LENGTH,
  FIELD_MESSAGES.deviceNameTooLong
);

export const emailSchema = z
  .string()
  // Checked first, because normalisation takes quadratic time on combining marks.
  .max(2 * MAX_EMAIL_LENGTH, {
    error: FIELD_MESSAGES.emailInvalid,
    abort: true,
  })
  .overwrite(normalizeApostrophes)
  .normalize('NFKC')
  .overwrite(removeInvisibleCharacters)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: FIELD_MESSAGES.emailInvalid, abort: true })
  .overwrite(normalizeDigits)
  .refine((email) => EMAIL_PATTERN.test(email), FIELD_MESSAGES.emailInvalid)
  .meta({ format: 'idn-email' });

/** A sign-in code or a controller's setup code. The output is 6 ASCII digits. */
export const sixDigitCodeSchema = z
  .string()
  .overwrite((code) => removeInvisibleCharacters(code).replace(/\p{Pd}/gu, ''))
  .refine((code) => /^\p{Nd}{6}$/u.test(code), {
    error: FIELD_MESSAGES.codeInvalid,
    abort: true,
  })
  .overwrite(normalizeDigits);

export const relayMsSchema = z
  .int(FIELD_MESSAGES.relayOutOfRange)
  .min(MIN_RELAY_MS, FIELD_MESSAGES.relayOutOfRange)
  .max(MAX_RELAY_MS, FIELD_MESSAGES.relayOutOfRange);

const UTC_OFFSET_PATTERN = /^([+-])([01]\d):([0-5]\d)$/;
const ZONE_NAME_PATTERN = /^[A-Za-z][\w+/-]{0,63}$/;

/** Returns the minutes east of UTC for `+05:30`, and null for a zone's name. */
export function parseUtcOffsetMinutes(timeZone: string): number | null {
  const match = UTC_OFFSET_PATTERN.exec(timeZone);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** Rewrites `GMT+5:30`, `UTC+0530` and the like as `+05:30`. */
function normalizeUtcOffset(timeZone: string): string {
  const match = /^(?:GMT|UTC)?([+-])(\d\d?)(?::?(\d\d))?$/i.exec(timeZone);
  if (!match) return timeZone;
  const [, sign, hours = '', minutes = '00'] = match;
  return `${sign}${hours.padStart(2, '0')}:${minutes}`;
}

/**
 * An IANA name or a fixed offset. It checks only the syntax of a name: the
 * server checks that it exists, because a phone's zone data can lack valid names.
 */
export const timeZoneSchema = z
  .string()
  .overwrite(normalizeUtcOffset)
  .refine(
    (timeZone) =>
      ZONE_NAME_PATTERN.test(timeZone) || UTC_OFFSET_PATTERN.test(timeZone),
    FIELD_MESSAGES.timeZoneInvalid
  );
