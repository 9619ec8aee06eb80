import { join } from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { MINUTE_MS } from '@gatepost/protocol';
import { runProgram } from './run-program.ts';

/** Software emulation on a loaded host is many times slower than a board. */
const TIMEOUT_MS = 5 * MINUTE_MS;
const RETRY_DELAY_MS = 500;
const MAX_POLL_INTERVAL_MS = 3000;
const MAX_ATTEMPT_COUNT = 10;

export interface Guest {
  /** Each connection to this socket is a new LE radio in range of the guest's. */
  readonly radioSocketPath: string;
  /** Runs Bash as root, and resolves with the trimmed standard output. */
  runScript: (script: string) => Promise<string>;
  /** Makes `port` of the host's loopback address reachable on the guest's. */
  forwardPort: (port: number) => Promise<void>;
  waitForBoot: () => Promise<void>;
  /** Resets the machine without writing its page cache. Forwarded ports close. */
  cyclePower: () => Promise<void>;
}

/** Resolves with the first truthy result. A check loads the guest, so it backs off. */
export async function pollUntil<T>(
  checkCondition: () => T | Promise<T>
): Promise<NonNullable<T>> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  for (
    let delayMs = RETRY_DELAY_MS;
    performance.now() < deadlineMs;
    delayMs *= 1.3
  ) {
    const result = await checkCondition();
    if (result) return result;
    await waitForDelay(Math.min(delayMs, MAX_POLL_INTERVAL_MS));
  }
  throw new Error(
    `no result within ${TIMEOUT_MS} ms from ${String(checkCondition)}`
  );
}

/** Repeats `runOperation` after a rejection, up to `MAX_ATTEMPT_COUNT` times. */
export async function retryOperation<T>(
  runOperation: () => Promise<T>
): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await runOperation();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await waitForDelay(RETRY_DELAY_MS);
    }
  }
}

export function connectToGuest(runDirectory: string): Guest {
  const radioSocketPath = join(runDirectory, 'radio.sock');

  function runSsh(options: string[], ...command: string[]): Promise<string> {
    const configurationPath = join(runDirectory, 'ssh_config');
    return runProgram('ssh', [
      '-nF',
      configurationPath,
      ...options,
      'guest',
      ...command,
    ]);
  }

  function runScript(script: string): Promise<string> {
    // Without `exit`, Bash execs the last command, and nothing reports a fatal signal.
    return runSsh([], `set -eu\n${script}\nexit`);
  }

  async function waitForBoot(): Promise<void> {
    await pollUntil(() => runScript('echo ready').catch(() => false));
    await runScript('systemctl is-system-running --wait || true');
    await runSsh(['-Oforward', `-L${radioSocketPath}:/tmp/bt-server-le`]);
  }

  return {
    radioSocketPath,
    runScript,
    waitForBoot,

    async forwardPort(port) {
      await runSsh(['-Oforward', `-R127.0.0.1:${port}:127.0.0.1:${port}`]);
    },

    async cyclePower() {
      // The reset follows the end of this connection, and nothing accepts another.
      await runScript(`
        systemctl stop ssh
        systemd-run -q sh -c "tail --pid=$PPID -s 0.1 -f /dev/null; echo b >/proc/sysrq-trigger"`);
      await runSsh(['-Oexit']);
      await waitForBoot();
    },
  };
}
