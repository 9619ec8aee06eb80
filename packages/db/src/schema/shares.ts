import { SHARE_ROLES } from '@gatepost/protocol';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { devices, users } from './accounts.ts';
import {
  bytea,
  createTimestampColumn,
  hasNameLength,
  isBetween,
} from './columns.ts';
import { gates } from './gates.ts';

export const shareRole = pgEnum('share_role', SHARE_ROLES);
export const shareStatus = pgEnum('share_status', [
  'pending',
  'active',
  'revoked',
  'expired',
]);

export const revocationCause = pgEnum('revocation_cause', [
  'revoked',
  'left',
  'account_deleted',
  'gate_removed',
]);

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    /** The device that issued the link. Its row may have been deleted. */
    createdByDeviceId: uuid(),
    recipientId: uuid().references(() => users.id),
    label: text().notNull(),
    role: shareRole().notNull(),
    /** The same for all shares of one link. */
    tokenHash: bytea().notNull(),
    /** The retention job writes `expired`, so readers also compare the times. */
    status: shareStatus().notNull(),
    /** Null until the link is replaced. */
    linkReplacedAt: createTimestampColumn(),
    linkExpiresAt: createTimestampColumn().notNull(),
    startsAt: createTimestampColumn(),
    endsAt: createTimestampColumn(),
    weekdays: smallint(),
    dayStart: smallint(),
    dayEnd: smallint(),
    isBluetoothOnly: boolean().notNull().default(false),
    limitsChangedAt: createTimestampColumn(),
    lastUsedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    revokedAt: createTimestampColumn(),
    /** Meaningful only with `revokedAt`. */
    revocationCause: revocationCause().notNull().default('revoked'),
  },
  (table) => [
    unique('shares_link_gate_unique').on(table.tokenHash, table.gateId),
    index('shares_gate_index').on(table.gateId),
    index('shares_recipient_index').on(table.recipientId, table.gateId),
    check('shares_label_length', hasNameLength(table.label, 40)),
    check('shares_weekdays_range', isBetween(table.weekdays, 1, 127)),
    check('shares_day_start_range', isBetween(table.dayStart, 0, 1439)),
    check('shares_day_end_range', isBetween(table.dayEnd, 0, 1440)),
    check('shares_dates_ordered', sql`${table.startsAt} < ${table.endsAt}`),
    check(
      'shares_not_with_creator',
      sql`${table.recipientId} <> ${table.createdBy}`
    ),
    check(
      'shares_recipient_matches_status',
      sql`case ${table.status} when 'pending' then ${table.recipientId} is null when 'active' then ${table.recipientId} is not null end`
    ),
    check(
      'shares_revoked_at_matches_status',
      sql`(${table.status} = 'revoked') = (${table.revokedAt} is not null)`
    ),
  ]
);

/** The newest grant issued to each device for each share or owned gate. */
export const grants = pgTable(
  'grants',
  {
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    /** Null for the owner's grant. */
    shareId: uuid().references(() => shares.id, { onDelete: 'cascade' }),
    /** Exists because a primary key cannot include the nullable `shareId`. */
    accessId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(share_id, gate_id)`),
    seq: integer().notNull(),
    issuedAt: createTimestampColumn().notNull(),
    /** The latest `notAfter` of this grant and of those that it replaced. */
    notAfter: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.deviceId, table.accessId] }),
    index('grants_gate_index').on(table.gateId),
    index('grants_share_index').on(table.shareId),
  ]
);

export type ShareRow = typeof shares.$inferSelect;
