import { ROUTES } from '@gatepost/api-schema';
import { controllers, getOnlyRow, serviceUptime } from '@gatepost/db';
import { SECOND_MS } from '@gatepost/protocol';
import { eq, sql } from 'drizzle-orm';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';

const PROBE_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Returns how long some instance has been calling this function with no gap of
 * a minute. A gap means that every instance, or the database, was down.
 */
export async function confirmUptime(
  context: Pick<ServerContext, 'clock' | 'database'>
): Promise<number> {
  const now = getCurrentDate(context);
  const isContinuous = sql`${serviceUptime.confirmedAt} > now() - interval '1 minute'`;
  const { startedAt } = await context.database
    .insert(serviceUptime)
    .values({ id: 1, startedAt: now, confirmedAt: sql`now()` })
    .onConflictDoUpdate({
      target: serviceUptime.id,
      set: {
        // `least` ignores null, and follows a clock that is set back.
        startedAt: sql`least(excluded.started_at, case when ${isContinuous} then ${serviceUptime.startedAt} end)`,
        confirmedAt: sql`now()`,
      },
    })
    .returning()
    .then(getOnlyRow);
  return now.getTime() - startedAt.getTime();
}

/**
 * Tells a controller's outage from one of the proxy, the certificate or DNS.
 * If `PUBLIC_URL` is unreachable, the uptime restarts.
 */
export async function confirmReachability(
  context: Pick<
    ServerContext,
    'clock' | 'configuration' | 'database' | 'logger'
  >
): Promise<boolean> {
  const { configuration, database, logger } = context;
  if ((await database.$count(controllers, eq(controllers.online, true))) > 0)
    return true;

  const isReachable = await fetch(
    configuration.publicUrl + ROUTES.checkHealth.path,
    {
      method: 'HEAD',
      signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
    }
  ).then(
    ({ ok }) => ok,
    () => false
  );
  if (!isReachable) {
    logger.warn('offline alerts postponed: PUBLIC_URL is unreachable');
    await database
      .update(serviceUptime)
      .set({ startedAt: getCurrentDate(context) });
  }
  return isReachable;
}
