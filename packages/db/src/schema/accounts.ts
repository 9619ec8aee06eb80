import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  createTimestampColumn,
  hasKeyLength,
  hasNameLength,
} from './columns.ts';

/** A deleted account keeps only its id, which other owners' Activity refers to. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    displayName: text().notNull(),
    needsDisplayName: boolean().notNull().default(true),
    wantsExpiryReminder: boolean().notNull().default(true),
    createdAt: createTimestampColumn().notNull(),
    deletedAt: createTimestampColumn(),
  },
  (table) => [
    check('users_display_name_length', hasNameLength(table.displayName, 40)),
    check(
      'users_email_until_deleted',
      sql`(${table.email} is null) = (${table.deletedAt} is not null)`
    ),
  ]
);

/** One row per sign-in. The session ends when the device is revoked. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    publicKey: bytea().notNull(),
    name: text().notNull(),
    sessionTokenHash: bytea().unique('devices_session_token_hash_unique'),
    createdAt: createTimestampColumn().notNull(),
    revokedAt: createTimestampColumn(),
  },
  (table) => [
    index('devices_user_index').on(table.userId),
    check('devices_public_key_length', hasKeyLength(table.publicKey)),
    check('devices_name_length', hasNameLength(table.name, 100)),
    check(
      'devices_session_until_revoked',
      sql`(${table.sessionTokenHash} is null) = (${table.revokedAt} is not null)`
    ),
  ]
);

/** Lets the other phones of a deleted account read why their sessions ended. */
export const deletedAccountSessions = pgTable('deleted_account_sessions', {
  sessionTokenHash: bytea().primaryKey(),
  expiresAt: createTimestampColumn().notNull(),
});

/** Both hashes are HMACs, since a plain hash of 6 digits is reversible. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    codeHash: bytea().notNull(),
    emailHash: bytea().notNull(),
    /** The codes of one mail share it, and are consumed together. */
    mailId: uuid().notNull().defaultRandom(),
    /** Null for a long code, which cannot be guessed. */
    attemptCount: integer(),
    /** The device that the code signed in. */
    deviceId: uuid().references(() => devices.id, { onDelete: 'cascade' }),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.emailHash, table.codeHash] })]
);

/** Fixed-window counters that all server instances share. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export type UserRow = typeof users.$inferSelect;
export type DeviceRow = typeof devices.$inferSelect;
