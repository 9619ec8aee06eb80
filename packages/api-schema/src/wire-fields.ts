import {
  CONTROLLER_ID_PATTERN,
  KEY_BYTES,
  MAX_MESSAGE_BYTES,
} from '@gatepost/protocol';
import { z } from 'zod';

const MAX_SIGNED_DOCUMENT_LENGTH = Math.ceil((MAX_MESSAGE_BYTES * 4) / 3);

export const uuidSchema = z.guid().toLowerCase();

const YEAR_RANGE_MESSAGE = 'must be between the years 1970 and 2099';

function isWithinYearRange(isoText: string): boolean {
  const timeMs = Date.parse(isoText);
  return timeMs >= 0 && timeMs < Date.UTC(2100, 0);
}

export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isWithinYearRange, YEAR_RANGE_MESSAGE);

export const calendarDateSchema = z.iso
  .date({ abort: true })
  .refine(isWithinYearRange, YEAR_RANGE_MESSAGE);

export const controllerIdSchema = z
  .string()
  .regex(
    CONTROLLER_ID_PATTERN,
    'must be 4 to 20 capital letters, digits or "-"'
  );

/** Unpadded base64url text of exactly `byteCount` bytes. */
export function createBytesSchema(byteCount: number): z.ZodString {
  return createBase64UrlSchema().length(
    Math.ceil((byteCount * 4) / 3),
    `must be ${byteCount} bytes in base64url`
  );
}

function createBase64UrlSchema(): z.ZodString {
  // The last character of a partial group must leave its unused bits zero.
  return z
    .string()
    .regex(
      /^(?:[\w-]{4})*(?:[\w-][AQgw]|[\w-]{2}[AEIMQUYcgkosw048])?$/,
      'must be unpadded base64url'
    );
}

export const publicKeySchema = createBytesSchema(KEY_BYTES);

/** A signed document of `@gatepost/protocol`, in base64url. */
export const signedDocumentSchema = createBase64UrlSchema()
  .min(1)
  .max(MAX_SIGNED_DOCUMENT_LENGTH);

export const idParamsSchema = z.object({ id: uuidSchema });
export const controllerParamsSchema = z.object({ id: controllerIdSchema });

/**
 * A list in a response. It omits each item that has an unknown enum value, so
 * that an installed app can read the other items from a newer server.
 */
export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodType<z.output<Item>[]> {
  const isSupported = (item: unknown): boolean =>
    !itemSchema
      .safeParse(item, { reportInput: true })
      .error?.issues.every(
        ({ code, input }) =>
          code === 'invalid_value' && typeof input === 'string'
      );
  return z.preprocess(
    (items) => (Array.isArray(items) ? items.filter(isSupported) : items),
    z.array(itemSchema)
  );
}
