import {
  DEFAULT_TRAVEL_TIME_MS,
  GATE_TYPES,
  MAX_RELAY_MS,
  MAX_TRAVEL_TIME_MS,
  MIN_RELAY_MS,
  MIN_TRAVEL_TIME_MS,
  MOTOR_INPUTS,
} from '@gatepost/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { createTimestampColumn, hasNameLength, isBetween } from './columns.ts';
import { controllers } from './controllers.ts';

export const gateType = pgEnum('gate_type', GATE_TYPES);
export const motorInput = pgEnum('motor_input', MOTOR_INPUTS);

export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    sortOrder: integer().notNull(),
  },
  (table) => [
    unique('places_id_owner_unique').on(table.id, table.ownerId),
    uniqueIndex('places_name_unique').on(
      table.ownerId,
      sql`lower(${table.name})`
    ),
    check('places_name_length', hasNameLength(table.name, 30)),
  ]
);

/** A removed gate keeps its row until its controller has been reset. */
export const gates = pgTable(
  'gates',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    placeId: uuid(),
    controllerId: text()
      .notNull()
      .references(() => controllers.id),
    name: text().notNull(),
    type: gateType().notNull(),
    relayMs: integer().notNull(),
    timeZone: text().notNull(),
    motorInput: motorInput().notNull().default('open_only'),
    travelTimeMs: integer().notNull().default(DEFAULT_TRAVEL_TIME_MS),
    /** Null if the alert is off. */
    leftOpenAlertMs: integer(),
    hasOfflineAlert: boolean().notNull().default(false),
    guestBiometric: boolean().notNull().default(false),
    /** The seq of the first policy with the current `guestBiometric`. */
    guestBiometricSeq: integer().notNull().default(0),
    /** The seq of the first policy with all current settings that affect an open. */
    openSettingsSeq: integer().notNull().default(0),
    /** Incremented by each transaction that stores event reports. */
    eventRevision: bigint({ mode: 'number' }).notNull().default(0),
    eventsCollectedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
    removedAt: createTimestampColumn(),
  },
  (table) => [
    foreignKey({
      name: 'gates_place_of_owner',
      columns: [table.placeId, table.ownerId],
      foreignColumns: [places.id, places.ownerId],
    }),
    index('gates_owner_index').on(table.ownerId, table.placeId),
    index('gates_controller_index').on(table.controllerId),
    uniqueIndex('gates_one_per_controller')
      .on(table.controllerId)
      .where(sql`${table.removedAt} is null`),
    check('gates_name_length', hasNameLength(table.name, 40)),
    check(
      'gates_relay_ms_range',
      isBetween(table.relayMs, MIN_RELAY_MS, MAX_RELAY_MS)
    ),
    check(
      'gates_travel_time_ms_range',
      isBetween(table.travelTimeMs, MIN_TRAVEL_TIME_MS, MAX_TRAVEL_TIME_MS)
    ),
    check(
      'gates_place_until_removed',
      sql`(${table.placeId} is null) = (${table.removedAt} is not null)`
    ),
  ]
);

/** A claim whose ticket was issued and whose receipt has not arrived. */
export const pendingClaims = pgTable(
  'pending_claims',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    controllerId: text()
      .notNull()
      .references(() => controllers.id),
    gateId: uuid().notNull().unique('pending_claims_gate_id_unique'),
    placeId: uuid().references(() => places.id, { onDelete: 'set null' }),
    /** Used when `placeId` is null. */
    placeName: text().notNull(),
    name: text().notNull(),
    type: gateType().notNull(),
    relayMs: integer().notNull(),
    timeZone: text().notNull(),
    motorInput: motorInput().notNull().default('open_only'),
    travelTimeMs: integer().notNull().default(DEFAULT_TRAVEL_TIME_MS),
    /** Set if the owner chose not to keep the shares created until then. */
    shareCutoffAt: createTimestampColumn(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.controllerId] })]
);

export type GateRow = typeof gates.$inferSelect;
export type PendingClaimRow = typeof pendingClaims.$inferSelect;
