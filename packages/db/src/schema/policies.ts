import {
  boolean,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, createTimestampColumn } from './columns.ts';
import { gates } from './gates.ts';

/** Each gate's current signed policy. */
export const gatePolicies = pgTable('gate_policies', {
  gateId: uuid()
    .primaryKey()
    .references(() => gates.id, { onDelete: 'cascade' }),
  seq: integer().notNull(),
  signedPolicy: bytea().notNull(),
  acknowledgedSeq: integer().notNull().default(0),
  /** A policy up to this seq is not lost, even if `policyHashes` lacks it. */
  reconciledSeq: integer().notNull().default(0),
  /** When this row was last restored from a backup. */
  restoredAt: createTimestampColumn(),
});

/** Every issued policy, so that the server recognises one that a restore lost. */
export const policyHashes = pgTable(
  'policy_hashes',
  {
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    hash: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.gateId, table.seq] })]
);

export const revocationKind = pgEnum('revocation_kind', [
  'revocation',
  'narrowing',
  'sign_out',
]);

/** The unexpired grants that a controller must refuse. */
export const revocations = pgTable(
  'revocations',
  {
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    /** A device id for a sign-out, and otherwise a share id. */
    subjectId: uuid().notNull(),
    kind: revocationKind().notNull().default('revocation'),
    /** The holder gave the grants up, so the owner need not deliver it. */
    isVoluntary: boolean().notNull().default(false),
    /** For a narrowing, which refuses only the grants below this seq. */
    minGrantSeq: integer(),
    /** When the last refused grant expires. */
    expiresAt: createTimestampColumn().notNull(),
    /**
     * The first policy that lists it: null while none does, and 0 if the owner's
     * phone delivered it to the controller directly.
     */
    seq: integer(),
  },
  (table) => [primaryKey({ columns: [table.gateId, table.subjectId] })]
);

/**
 * Revocations that an owner's phone gave to a controller and that the
 * controller must delete. Each policy lists them until one is acknowledged.
 */
export const settledRevocations = pgTable(
  'settled_revocations',
  {
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    shareId: uuid().notNull(),
    deviceId: uuid().notNull(),
    /** The first policy that lists it. */
    seq: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.gateId, table.shareId, table.deviceId] }),
  ]
);

export type RevocationRow = typeof revocations.$inferSelect;
