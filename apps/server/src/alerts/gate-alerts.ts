import { isolateText } from '@gatepost/api-schema';
import { controllers, gates, places, type Database } from '@gatepost/db';
import { MINUTE_MS } from '@gatepost/protocol';
import {
  and,
  arrayContains,
  eq,
  isNull,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import {
  formatAlertTime,
  isEpisodeUnreported,
  type Alert,
} from './enqueue-alerts.ts';

export const OFFLINE_ALERT_DELAY_MS = 30 * MINUTE_MS;

interface GateAlertRule {
  kind: Alert['kind'];
  startedAtColumn: PgColumn;
  condition: SQL | undefined;
  /** Follows the gate's name in the subject. */
  summary: string;
  /** Follows the gate's name in the text. */
  describeEpisode: (startTime: string) => string;
}

async function findGateAlerts(
  database: Database,
  { kind, startedAtColumn, condition, summary, describeEpisode }: GateAlertRule
): Promise<Alert[]> {
  const rows = await database
    .select({
      gate: gates,
      placeName: places.name,
      startedAt: sql`${startedAtColumn}`.mapWith(gates.createdAt),
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .innerJoin(places, eq(places.id, gates.placeId))
    .where(
      and(
        isNull(gates.removedAt),
        condition,
        isEpisodeUnreported(kind, gates.id, startedAtColumn)
      )
    );
  return rows.map(({ gate, placeName, startedAt }) => {
    const title = `${isolateText(gate.name)} at ${isolateText(placeName)}`;
    return {
      kind,
      subjectId: gate.id,
      startedAt,
      mail: {
        userId: gate.ownerId,
        subject: `${title} ${summary}`,
        text: [
          `${title} ${describeEpisode(formatAlertTime(startedAt, gate.timeZone))}`,
          "You can turn this alert off in the gate's Settings in the Gatepost app.",
        ].join('\n\n'),
      },
    };
  });
}

/** Only a position from the controller's current connection counts. */
export function findLeftOpenAlerts(
  database: Database,
  now: Date
): Promise<Alert[]> {
  return findGateAlerts(database, {
    kind: 'left_open',
    startedAtColumn: controllers.positionChangedAt,
    condition: and(
      controllers.online,
      arrayContains(controllers.capabilities, ['position_sensor']),
      eq(controllers.positionConnectionSeq, controllers.connectionSeq),
      eq(controllers.position, 'not_closed'),
      sql`${controllers.positionChangedAt} + ${gates.leftOpenAlertMs} * interval '1 millisecond' <= ${now}`
    ),
    summary: 'was left open',
    describeEpisode: (startTime) =>
      `was left open on ${startTime}, according to its sensor. The app shows whether it has closed since.`,
  });
}

/** A controller that has not connected since its claim is not expected to. */
export function findOfflineAlerts(
  database: Database,
  now: Date
): Promise<Alert[]> {
  return findGateAlerts(database, {
    kind: 'offline',
    startedAtColumn: controllers.disconnectedAt,
    condition: and(
      gates.hasOfflineAlert,
      not(controllers.online),
      eq(controllers.connectedClaimEpoch, controllers.claimEpoch),
      lte(
        controllers.disconnectedAt,
        new Date(now.getTime() - OFFLINE_ALERT_DELAY_MS)
      )
    ),
    summary: 'went offline',
    describeEpisode: (startTime) =>
      `went offline on ${startTime}. Check its controller's power and internet connection. If it has power, it still opens over Bluetooth.`,
  });
}
