import {
  controllers,
  devices,
  eventReports,
  gates,
  openRateLimits,
  shares,
  type Database,
  type GateRow,
  type ShareRow,
} from '@gatepost/db';
import { and, eq, exists, or, sql } from 'drizzle-orm';
import type { CredentialShare } from '../grants/create-credential.ts';
import type { ConnectionRoute } from './command-relay.ts';

export interface AttemptKey {
  gateId: string;
  userId: string;
  requestId: string;
}

/** Everything that decides one open, read in one snapshot. */
export interface OpenState {
  device: { id: string; userId: string; publicKey: Uint8Array };
  gate: Pick<
    GateRow,
    'ownerId' | 'timeZone' | 'guestBiometric' | 'removedAt'
  > | null;
  controller: (ConnectionRoute & { id: string; revocationSeq: number }) | null;
  /** The user's shares of the gate, including revoked and expired ones. */
  shares: (CredentialShare & Pick<ShareRow, 'status'>)[];
  /** The user's latest authorised open of the gate. */
  reservation: { requestId: string; startedAtMs: number } | null;
  /** Whether the controller has reported that this request opened the gate. */
  isOpened: boolean;
}

export interface OpenStatements {
  /** Returns null for an unknown session. */
  loadOpenState(key: {
    sessionTokenHash: Uint8Array;
    gateId: string;
    requestId: string;
  }): Promise<OpenState | null>;
  /**
   * Compare-and-swap: returns false if another request has replaced the
   * reservation of `previousRequestId` since `loadOpenState`.
   */
  reserveOpen(
    reservation: AttemptKey & {
      startedAtMs: number;
      previousRequestId: string | null;
    }
  ): Promise<boolean>;
  releaseOpen(key: AttemptKey): Promise<void>;
}

const gateId = sql.placeholder('gateId');
const userId = sql.placeholder('userId');
const requestId = sql.placeholder('requestId');

/** Named statements: PostgreSQL plans each one once per connection. */
export function prepareOpenStatements(database: Database): OpenStatements {
  const openedReports = database
    .select({ id: eventReports.id })
    .from(eventReports)
    .where(
      and(
        eq(eventReports.gateId, gateId),
        eq(eventReports.userId, devices.userId),
        eq(eventReports.id, requestId),
        sql`${eventReports.source} = 'controller'`,
        sql`${eventReports.result} = 'opened'`
      )
    );

  const selectOpenState = database
    .select({
      device: {
        id: devices.id,
        userId: devices.userId,
        publicKey: devices.publicKey,
      },
      gate: {
        ownerId: gates.ownerId,
        timeZone: gates.timeZone,
        guestBiometric: gates.guestBiometric,
        removedAt: gates.removedAt,
      },
      controller: {
        id: controllers.id,
        revocationSeq: controllers.revocationSeq,
        instanceId: controllers.instanceId,
        connectionSeq: controllers.connectionSeq,
      },
      share: {
        id: shares.id,
        role: shares.role,
        status: shares.status,
        startsAt: shares.startsAt,
        endsAt: shares.endsAt,
        weekdays: shares.weekdays,
        dayStart: shares.dayStart,
        dayEnd: shares.dayEnd,
      },
      reservation: {
        requestId: openRateLimits.requestId,
        startedAtMs: openRateLimits.startedAtMs,
      },
      isOpened: exists(openedReports).mapWith(Boolean),
    })
    .from(devices)
    .leftJoin(gates, eq(gates.id, gateId))
    .leftJoin(controllers, eq(controllers.id, gates.controllerId))
    .leftJoin(
      shares,
      and(eq(shares.gateId, gateId), eq(shares.recipientId, devices.userId))
    )
    .leftJoin(
      openRateLimits,
      and(
        eq(openRateLimits.gateId, gateId),
        eq(openRateLimits.userId, devices.userId)
      )
    )
    .where(eq(devices.sessionTokenHash, sql.placeholder('sessionTokenHash')))
    .prepare('select_open_state');

  const upsertReservation = database
    .insert(openRateLimits)
    .values({
      gateId,
      userId,
      requestId,
      startedAtMs: sql.placeholder('startedAtMs'),
    })
    .onConflictDoUpdate({
      target: [openRateLimits.gateId, openRateLimits.userId],
      set: {
        requestId: sql`excluded.request_id`,
        startedAtMs: sql`excluded.started_at_ms`,
      },
      setWhere: or(
        eq(openRateLimits.requestId, sql.placeholder('previousRequestId')),
        eq(openRateLimits.requestId, sql`excluded.request_id`)
      ),
    })
    // The row matters for 3 s, which a database crash outlasts, so this commit
    // does not wait for the disk.
    .returning({ mode: sql`set_config('synchronous_commit', 'off', true)` })
    .prepare('upsert_open_reservation');

  return {
    async loadOpenState(key) {
      const rows = await selectOpenState.execute(key);
      if (!rows[0]) return null;
      return { ...rows[0], shares: rows.flatMap(({ share }) => share ?? []) };
    },

    async reserveOpen(reservation) {
      const rows = await upsertReservation.execute({ ...reservation });
      return rows.length > 0;
    },

    async releaseOpen(key) {
      await database
        .delete(openRateLimits)
        .where(
          and(
            eq(openRateLimits.gateId, key.gateId),
            eq(openRateLimits.userId, key.userId),
            eq(openRateLimits.requestId, key.requestId)
          )
        );
    },
  };
}
