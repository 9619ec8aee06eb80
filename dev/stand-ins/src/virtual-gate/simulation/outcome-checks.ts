import { MINUTE_MS, PULSE_COALESCING_MS } from '@gatepost/protocol';
import type { VirtualGate } from '../create-virtual-gate.ts';
import { TIME_ZONE, type Account, type GateSettings } from '../gate-model.ts';
import type { Check, FinishedTap } from './tap.ts';

/** Every clock stays this close to the true time, unless its user sets it. */
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** The owner's phone can pass its skew, and a stale offset, to the controller. */
export const TIME_TOLERANCE_MS = 2 * MAX_CLOCK_SKEW_MS + MINUTE_MS;

/** What the relay has done for one `requestId`, over all taps that used it. */
export interface RequestHistory {
  firstTapAtMs: number;
  hasPulse: boolean;
}

const HOUR_FORMAT = new Intl.DateTimeFormat('en', {
  timeZone: TIME_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

/** An oracle for whole-hour schedules that shares no code with `evaluateAccess`. */
export function classifyTime(
  { schedule: { dayStart, dayEnd } }: Account,
  timeMs: number
): 'inside' | 'outside' | 'boundary' {
  if (dayStart === null || dayEnd === null) return 'inside';
  const [isEarlyInside, isLateInside] = [-1, 1].map((sign) => {
    const minutes =
      60 * Number(HOUR_FORMAT.format(timeMs + sign * TIME_TOLERANCE_MS));
    return minutes >= dayStart && minutes < dayEnd;
  });
  if (isEarlyInside !== isLateInside) return 'boundary';
  return isEarlyInside ? 'inside' : 'outside';
}

export function coalescesPulses({ type, motorInput }: GateSettings): boolean {
  return motorInput === 'open_only' && type !== 'door';
}

/** Compares what the app reported with what happened. */
export function listOutcomeChecks(
  { controller, endpoint, model: { settings } }: VirtualGate,
  {
    user: { account },
    options,
    outcome,
    requestId = '',
    pulseCount,
    phoneSkewMs,
    endedAtMs,
  }: FinishedTap,
  { request, isRevoked }: { request?: RequestHistory; isRevoked: boolean }
): Check[] {
  if (outcome.status === 'opened') {
    const lastPulseMs = controller.pulses.at(-1)?.startedAtMs ?? 0;
    const coverageMs = Math.max(PULSE_COALESCING_MS, settings.relayMs);
    const isCoalesced =
      coalescesPulses(settings) &&
      lastPulseMs + coverageMs >= (request?.firstTapAtMs ?? Infinity);
    const isDirectionUnknown =
      settings.motorInput === 'toggle' &&
      !controller.motor.getSnapshot().hasSensor;
    return [
      [
        request?.hasPulse === true || isCoalesced,
        '3: "opened" was reported without a pulse',
      ],
      [
        !isDirectionUnknown ||
          outcome.effect === 'toggled' ||
          outcome.effect === 'stopped',
        '3: a direction was reported without a sensor',
      ],
      [
        // Either route can return the result of a pulse that the other caused.
        pulseCount === 0 ||
          !endpoint.hasExecuted(requestId) ||
          outcome.effect === undefined ||
          (outcome.effect === 'toggled' && !options.isVoice),
        '7: a stop, a close or a phrase of unknown direction used the internet',
      ],
    ];
  }

  const failure = outcome.status === 'failed' ? outcome : null;
  return [
    [
      pulseCount === 0 || failure?.mayHaveOpened === true,
      '3: a pulse was reported as a certain failure',
    ],
    [
      failure?.reason !== 'outside_window' ||
        classifyTime(account, endedAtMs) !== 'inside' ||
        Math.abs(phoneSkewMs) > MAX_CLOCK_SKEW_MS,
      '6: an open was refused inside its window',
    ],
    [
      failure?.reason !== 'access_revoked' || isRevoked,
      '6: an active share was reported as revoked',
    ],
  ];
}
