import { z } from 'zod';
import { FIELD_MESSAGES } from './form-fields.ts';
import { normalizeDigits, removeInvisibleCharacters } from './text-input.ts';

/** Crockford's base 32, which omits I, L, O and U. */
export const LONG_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const LONG_CODE_LENGTH = 20;

const MAX_INPUT_LENGTH = 200;
const CODE_PATTERN = new RegExp(
  `^(\\d{6}|[${LONG_CODE_ALPHABET}]{${LONG_CODE_LENGTH}})$`
);

function normalizeCode(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text.normalize('NFKC')))
    .replace(/\p{P}/gu, '')
    .toUpperCase()
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
}

/** The output is 6 ASCII digits, or a long code in upper case without separators. */
export const signInCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, { error: FIELD_MESSAGES.codeInvalid, abort: true })
  .overwrite(normalizeCode)
  .refine((code) => CODE_PATTERN.test(code), {
    error: ({ input }) =>
      String(input).length > LONG_CODE_LENGTH / 2
        ? FIELD_MESSAGES.longCodeInvalid
        : FIELD_MESSAGES.codeInvalid,
  });
