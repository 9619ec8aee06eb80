import { alertEpisodes, type Database } from '@gatepost/db';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { enqueueMails, type UserMail } from '../mail/mail-queue.ts';

type Episode = typeof alertEpisodes.$inferSelect;

export interface Alert extends Episode {
  mail: UserMail;
}

export function isEpisodeUnreported(
  kind: Episode['kind'],
  subjectId: SQLWrapper,
  startedAt: SQLWrapper
): SQL {
  const isSameEpisode = and(
    eq(alertEpisodes.kind, kind),
    eq(alertEpisodes.subjectId, subjectId),
    eq(alertEpisodes.startedAt, startedAt)
  );
  return sql`not exists (select from ${alertEpisodes} where ${isSameEpisode})`;
}

/** Queues one mail per episode, however many instances detect it. */
export async function enqueueAlerts(
  database: Database,
  alerts: Alert[],
  now: Date
): Promise<void> {
  for (const { mail, ...episode } of alerts) {
    await database.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .insert(alertEpisodes)
        .values(episode)
        .onConflictDoUpdate({
          target: [alertEpisodes.kind, alertEpisodes.subjectId],
          set: episode,
          setWhere: ne(alertEpisodes.startedAt, episode.startedAt),
        });
      if (rowCount === 1) await enqueueMails(transaction, [mail], now);
    });
  }
}

export function formatAlertTime(time: Date, timeZone: string): string {
  return new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: '2-digit',
    minute: '2-digit',
  }).format(time);
}
