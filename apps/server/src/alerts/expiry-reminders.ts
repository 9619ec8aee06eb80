import { isolateText } from '@gatepost/api-schema';
import {
  alertEpisodes,
  controllers,
  devices,
  gates,
  grants,
  shares,
  users,
  type Database,
} from '@gatepost/db';
import { DAY_MS } from '@gatepost/protocol';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { isShareActiveAt } from '../share-state/share-status.ts';
import { formatAlertTime, type Alert } from './enqueue-alerts.ts';

const REMINDER_LEAD_MS = DAY_MS;

interface ExpiringAccess {
  userId: string;
  gateName: string;
  timeZone: string;
  expiresAt: Date;
}

/**
 * Finds access to gates without Wi-Fi that outlasts the account's last grant,
 * unless the account has had a reminder since that grant was issued.
 */
function findExpiringAccess(
  database: Database,
  now: Date
): Promise<ExpiringAccess[]> {
  const expiresAt = sql`max(${grants.notAfter})`.mapWith(grants.notAfter);
  const accessEndsAt = sql`max(coalesce(${shares.endsAt}, 'infinity'))`;
  return database
    .select({
      userId: users.id,
      gateName: gates.name,
      timeZone: gates.timeZone,
      expiresAt,
    })
    .from(grants)
    .innerJoin(devices, eq(devices.id, grants.deviceId))
    .innerJoin(users, eq(users.id, devices.userId))
    .innerJoin(gates, eq(gates.id, grants.gateId))
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .leftJoin(shares, eq(shares.id, grants.shareId))
    .leftJoin(
      alertEpisodes,
      and(
        eq(alertEpisodes.kind, 'grant_expiry'),
        eq(alertEpisodes.subjectId, users.id)
      )
    )
    .where(
      and(
        users.wantsExpiryReminder,
        isNull(devices.revokedAt),
        isNull(gates.removedAt),
        sql`${controllers.connectedClaimEpoch} is distinct from ${controllers.claimEpoch}`,
        or(isNull(grants.shareId), isShareActiveAt(now))
      )
    )
    .groupBy(users.id, gates.id, alertEpisodes.startedAt)
    .having(
      and(
        sql`${expiresAt} between ${now} and ${new Date(now.getTime() + REMINDER_LEAD_MS)}`,
        sql`${expiresAt} < ${accessEndsAt}`,
        sql`(max(${grants.issuedAt}) >= ${alertEpisodes.startedAt}) is not false`
      )
    )
    .orderBy(expiresAt, gates.name);
}

function describeExpiry({
  gateName,
  expiresAt,
  timeZone,
}: ExpiringAccess): string {
  return `- ${isolateText(gateName)}: ${formatAlertTime(expiresAt, timeZone)}`;
}

export async function findExpiryReminders(
  database: Database,
  now: Date
): Promise<Alert[]> {
  const accessByUser = Map.groupBy(
    await findExpiringAccess(database, now),
    ({ userId }) => userId
  );
  return Array.from(accessByUser, ([userId, accessList]) => ({
    kind: 'grant_expiry',
    subjectId: userId,
    startedAt: new Date(
      Math.min(...accessList.map(({ expiresAt }) => expiresAt.getTime())) -
        REMINDER_LEAD_MS
    ),
    mail: {
      userId,
      subject: 'Open Gatepost to renew your offline access',
      text: [
        'Open the Gatepost app while your phone is online. Otherwise your phone stops opening these gates, which have no Wi-Fi, until it is next online:',
        accessList.map(describeExpiry).join('\n'),
        'You can turn this reminder off under Account in the app.',
      ].join('\n\n'),
    },
  }));
}
