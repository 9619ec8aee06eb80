import { pgTable, text } from 'drizzle-orm/pg-core';

/**
 * One row that records its own table OID and inserting transaction. A restore
 * from `pg_dump` copies the text but not those, which is how it is detected.
 */
export const restoreMarker = pgTable('restore_marker', {
  origin: text().primaryKey(),
});
