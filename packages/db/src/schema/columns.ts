import { sql, type SQL } from 'drizzle-orm';
import {
  customType,
  timestamp,
  type AnyPgColumn,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export const bytea = customType<{ data: Uint8Array }>({
  dataType: () => 'bytea',
});

/** No timestamp has a default: the server writes times from its own clock. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function isBetween(
  value: AnyPgColumn | SQL,
  minimum: number,
  maximum: number
): SQL {
  return sql`${value} between ${sql.raw(`${minimum} and ${maximum}`)}`;
}

export function hasNameLength(column: AnyPgColumn, maxLength: number): SQL {
  return isBetween(sql`char_length(${column})`, 1, maxLength);
}

export function hasKeyLength(column: AnyPgColumn): SQL {
  return sql`octet_length(${column}) = 32`;
}
