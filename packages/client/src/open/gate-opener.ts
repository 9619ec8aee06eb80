import type { Gate } from '@gatepost/api-schema';
import { isOpenRateLimited } from '@gatepost/protocol';
import type { Client } from '../client.ts';
import type { MaintenanceScheduler } from '../maintenance/maintenance-scheduler.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import { findGate } from '../state/selectors.ts';
import { createAttemptDeadline } from './attempt-deadline.ts';
import type { Attempt } from './attempt.ts';
import { canShowPrompt } from './face-confirmation.ts';
import { createOpenEvent } from './open-event.ts';
import {
  createOpenFailure,
  type OpenAttempt,
  type OpenOptions,
  type OpenOutcome,
} from '../outcomes/open-outcome.ts';
import { createRequestTracker } from './request-tracker.ts';
import { runAttempt } from './run-attempt.ts';

function publishAttempt(
  context: ServiceContext,
  gateId: string,
  attempt: OpenAttempt | null
): void {
  const { openAttempts } = context.getState();
  context.setState({
    openAttempts: replaceEntry(openAttempts, gateId, attempt),
  });
}

function describeOutcome(
  { id, name }: Gate,
  outcome: OpenOutcome
): OpenAttempt | null {
  const gate = { gateId: id, gateName: name, intent: {}, isMinimized: false };
  if (outcome.status === 'opened') return { ...gate, stage: 'opened', outcome };
  if (outcome.status === 'failed')
    return { ...gate, stage: 'failed', outcome, isRetrySafe: true };
  return null;
}

function createAttempt(
  context: ServiceContext,
  gate: Gate,
  options: OpenOptions
): Attempt {
  return {
    options,
    requests: createRequestTracker(context, gate.id),
    showStage: (stage, transport) =>
      publishAttempt(context, gate.id, {
        gateId: gate.id,
        gateName: gate.name,
        intent: {},
        isMinimized: false,
        stage,
        transport: transport ?? null,
      }),
    gate,
    deadline: createAttemptDeadline(context.clock, options.deadlineMs),
    userVerified: false,
    peer: null,
    answeredChallenge: null,
    lastResult: null,
  };
}

async function recordAttempt(
  context: ServiceContext,
  attempt: Attempt
): Promise<void> {
  const event = createOpenEvent(attempt);
  await attempt.requests.saveResolution(attempt.lastResult?.type === 'opened');
  if (!event) return;
  await context.outbox.enqueueItem('event', event.id, event);
  void context.synchronizer.uploadOutbox();
  // A denial that the cached state did not predict means that it is stale.
  if (event.result === 'denied') void context.synchronizer.synchronizeGates();
}

export function createGateOpener(
  context: ServiceContext,
  maintenance: MaintenanceScheduler
): Client['openGate'] {
  const { appState, clock } = context;
  const pendingOutcomes = new Map<string, Promise<OpenOutcome>>();
  const lastOpenTimesMs = new Map<string, number>();

  async function completeAttempt(attempt: Attempt): Promise<OpenOutcome> {
    const isStartedInForeground = appState.isInForeground();
    attempt.showStage('checking');
    let outcome = await runAttempt(context, attempt).catch((error: unknown) => {
      context.reportError(error);
      return createOpenFailure('internal_error');
    });

    const { gate, peer, answeredChallenge, requests } = attempt;
    peer?.lease.releaseLease();
    if (peer && answeredChallenge) {
      maintenance.startPostOpenWork(gate, peer, answeredChallenge);
    }

    if (outcome.status === 'opened') {
      lastOpenTimesMs.set(gate.id, clock.getTimeMs());
    } else {
      // Once a failure is reported, no request in transit may fire the relay.
      await requests.waitForExpiry();
      if (!context.isActive()) outcome = createOpenFailure('signed_out');
    }
    await recordAttempt(context, attempt);
    if (outcome.status === 'failed') {
      outcome = { ...outcome, mayHaveOpened: requests.mayHaveOpened() };
    }

    pendingOutcomes.delete(gate.id);
    // A failure waits for the user who left the app during the attempt. The
    // caller of a background attempt presents its result.
    const isShown =
      appState.isInForeground() ||
      (isStartedInForeground && outcome.status === 'failed');
    publishAttempt(
      context,
      gate.id,
      isShown ? describeOutcome(gate, outcome) : null
    );
    return outcome;
  }

  async function openGate(
    gateId: string,
    options: OpenOptions = {}
  ): Promise<OpenOutcome> {
    const pendingOutcome = pendingOutcomes.get(gateId);
    if (pendingOutcome) {
      const joinedOutcome = await pendingOutcome;
      // A tap can show the prompt that the attempt which it joined could not.
      return joinedOutcome.status === 'requires_foreground' &&
        canShowPrompt(context, options)
        ? openGate(gateId, options)
        : joinedOutcome;
    }
    const gate = findGate(context.getState(), gateId);
    if (!gate) return createOpenFailure('unknown_gate');
    if (
      isOpenRateLimited(lastOpenTimesMs.get(gateId) ?? null, clock.getTimeMs())
    ) {
      return { status: 'rate_limited' };
    }
    const outcome = completeAttempt(createAttempt(context, gate, options));
    pendingOutcomes.set(gateId, outcome);
    return outcome;
  }

  return openGate;
}
