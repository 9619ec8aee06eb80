import { SECOND_MS } from '@gatepost/protocol';
import type { CommandOutcome } from '../cluster/open-commands.ts';
import type { ServerContext } from '../core/server-context.ts';

const REPORT_POLL_INTERVAL_MS = SECOND_MS;
/** Lets "nothing was sent" reach the phone before its own timeout does. */
const RESPONSE_MARGIN_MS = 300;

/**
 * Without a result, waits for the deadline. Meanwhile the controller's log can
 * still show that this request opened the gate, over Bluetooth or over a
 * connection that lost the result.
 */
export function waitForOutcome(
  { clock, logger }: Pick<ServerContext, 'clock' | 'logger'>,
  relayedOutcome: Promise<CommandOutcome>,
  expiresAtMs: number,
  findReportedOutcome: () => Promise<CommandOutcome | null>
): Promise<CommandOutcome> {
  const { promise, resolve, reject } = Promise.withResolvers<CommandOutcome>();
  let cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);
  let cancelTimeout: (() => void) | undefined;

  function pollReports(): void {
    cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);
    findReportedOutcome().then(
      (outcome) => outcome && resolve(outcome),
      (err: unknown) => logger.debug({ err }, 'reports could not be read')
    );
  }

  relayedOutcome.then((outcome) => {
    if (outcome.type !== 'not_sent') return resolve(outcome);
    const delayMs = expiresAtMs - RESPONSE_MARGIN_MS - clock.getTimeMs();
    cancelTimeout = clock.setTimer(
      () => resolve(outcome),
      Math.max(delayMs, 0)
    );
  }, reject);

  return promise.finally(() => {
    cancelPoll();
    cancelTimeout?.();
  });
}
