import { MINUTE_MS, SECOND_MS } from '@gatepost/protocol';
import { startPeriodicTask, type PeriodicTask } from '../core/periodic-task.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { consumeRateLimits } from '../limits/rate-limits.ts';
import { enqueueAlerts } from './enqueue-alerts.ts';
import { findExpiryReminders } from './expiry-reminders.ts';
import {
  findLeftOpenAlerts,
  findOfflineAlerts,
  OFFLINE_ALERT_DELAY_MS,
} from './gate-alerts.ts';
import { confirmReachability, confirmUptime } from './service-uptime.ts';

const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Until then, a controller can be listed as online at an instance that died. */
const MIN_PRESENCE_UPTIME_MS = 30 * SECOND_MS;
/** The reminder query reads every grant, so the instances share this limit. */
const REMINDER_QUERY_LIMIT = {
  key: 'expiry-reminders',
  maxCount: 1,
  windowMs: 10 * MINUTE_MS,
};

type AlertContext = Pick<
  ServerContext,
  'clock' | 'configuration' | 'database' | 'logger'
>;

export async function enqueueDueAlerts(context: AlertContext): Promise<void> {
  const { database } = context;
  const uptimeMs = await confirmUptime(context);
  const now = getCurrentDate(context);

  if (uptimeMs >= MIN_PRESENCE_UPTIME_MS) {
    await enqueueAlerts(database, await findLeftOpenAlerts(database, now), now);
  }
  if (uptimeMs >= OFFLINE_ALERT_DELAY_MS) {
    const alerts = await findOfflineAlerts(database, now);
    if (alerts.length > 0 && (await confirmReachability(context)))
      await enqueueAlerts(database, alerts, now);
  }
  if ((await consumeRateLimits(context, [REMINDER_QUERY_LIMIT])) === 0) {
    await enqueueAlerts(
      database,
      await findExpiryReminders(database, now),
      now
    );
  }
}

export function startAlerts(context: AlertContext): PeriodicTask {
  return startPeriodicTask(context, {
    name: 'alerts',
    initialDelayMs: 0,
    intervalMs: POLL_INTERVAL_MS,
    runTask: () => enqueueDueAlerts(context),
  });
}
