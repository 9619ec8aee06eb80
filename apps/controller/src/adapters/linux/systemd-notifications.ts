import { execFile } from 'node:child_process';
import type { Logger } from '../../ports/logger.ts';

const NOTIFICATIONS_PER_TIMEOUT = 3;

/**
 * Reports readiness, and then that the event loop runs. Node.js cannot write to
 * systemd's datagram socket, so systemd-notify(1) does.
 */
export function startSystemdNotifications(
  watchdogTimeoutMs: number,
  logger: Logger
): void {
  function sendNotification(assignment: string): void {
    execFile('systemd-notify', [assignment], (error) => {
      if (error) logger.error({ err: error }, 'systemd notification failed');
    });
  }

  sendNotification('READY=1');
  setInterval(
    () => sendNotification('WATCHDOG=1'),
    watchdogTimeoutMs / NOTIFICATIONS_PER_TIMEOUT
  );
}
