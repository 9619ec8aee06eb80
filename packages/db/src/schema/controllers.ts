import type {
  Capability,
  ControllerFault,
  GatePosition,
  WifiReport,
} from '@gatepost/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  integer,
  json,
  pgSequence,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.ts';
import { bytea, createTimestampColumn, hasKeyLength } from './columns.ts';

export const controllers = pgTable(
  'controllers',
  {
    /** The hardware serial. */
    id: text().primaryKey(),
    /** Ed25519. */
    publicKey: bytea().notNull(),
    /** X25519. */
    encryptionPublicKey: bytea().notNull(),
    claimedBy: uuid().references(() => users.id),
    /** From the newest receipt. Null until these keys have signed one. */
    claimEpoch: bigint({ mode: 'number' }),
    /** The `claimEpoch` that the controller had at its latest connection. */
    connectedClaimEpoch: bigint({ mode: 'number' }),
    firmware: text(),
    capabilities: text().array().$type<Capability[]>().notNull().default([]),
    faults: text().array().$type<ControllerFault[]>().notNull().default([]),
    wifi: json().$type<WifiReport>(),
    /** Null without a sensor. */
    position: text().$type<GatePosition>(),
    /** A reconnection or a restart of the controller does not change it. */
    positionChangedAt: createTimestampColumn(),
    /** `position` is current while this equals `connectionSeq` and `online` is set. */
    positionConnectionSeq: bigint({ mode: 'number' }),
    /** The time of the report that set `firmware`, `faults` and `wifi`. */
    statusReportedAt: createTimestampColumn(),
    /** The latest contact by any route, Bluetooth included. */
    lastSeenAt: createTimestampColumn(),
    /** When its socket last closed. */
    disconnectedAt: createTimestampColumn(),
    revocationSeq: integer().notNull().default(0),
    /** The server instance that holds the controller's socket. */
    instanceId: uuid(),
    /** From `controllerConnectionSeq`: orders connections across instances. */
    connectionSeq: bigint({ mode: 'number' }).notNull().default(0),
    online: boolean()
      .notNull()
      .generatedAlwaysAs(sql`instance_id is not null`),
  },
  (table) => [
    check('controllers_public_key_length', hasKeyLength(table.publicKey)),
    check(
      'controllers_encryption_public_key_length',
      hasKeyLength(table.encryptionPublicKey)
    ),
  ]
);

export const controllerConnectionSeq = pgSequence('controller_connection_seq');

export type ControllerRow = typeof controllers.$inferSelect;
