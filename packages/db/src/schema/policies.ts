import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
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
});

/** Lets the server recognise the policy that an acknowledgement names. */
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

export const revocations = pgTable(
  'revocations',
  {
    gateId: uuid()
      .notNull()
      .references(() => gates.id, { onDelete: 'cascade' }),
    /** A share id or a device id. */
    subjectId: uuid().notNull(),
    /** When the last grant issued for the subject expires. */
    expiresAt: createTimestampColumn().notNull(),
    /** The first policy that lists it. Null only inside the revoking transaction. */
    seq: integer(),
  },
  (table) => [primaryKey({ columns: [table.gateId, table.subjectId] })]
);
