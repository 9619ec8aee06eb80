import { SECOND_MS } from '@gatepost/protocol';
import type { CommandOutcome } from '../cluster/open-commands.ts';
import type { ServerContext } from '../core/server-context.ts';

const REPORT_POLL_INTERVAL_MS = SECOND_MS;
/** Lets "nothing was sent" reach the phone before its own timeout does. */
const RESPONSE_MARGIN_MS = 300;

type OpenOutcome = CommandOutcome | { type: 'reported_opened' };

/**
 * Without a result, waits for the deadline. Meanwhile the controller's log can
 * still show that this request opened the gate, over Bluetooth or over a
 * connection that lost the result.
 */
export function waitForOutcome(
  { clock, logger }: ServerContext,
  relayedOutcome: Promise<CommandOutcome>,
  expiresAtMs: number,
  hasOpenedReport: () => Promise<boolean>
): Promise<OpenOutcome> {
  const { promise, resolve, reject } = Promise.withResolvers<OpenOutcome>();
  let cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);
  let cancelTimeout: (() => void) | undefined;

  function pollReports(): void {
    cancelPoll = clock.setTimer(pollReports, REPORT_POLL_INTERVAL_MS);
    hasOpenedReport().then(
      (isOpened) => isOpened && resolve({ type: 'reported_opened' }),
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
