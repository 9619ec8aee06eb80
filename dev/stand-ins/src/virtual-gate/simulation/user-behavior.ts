import type { OpenOptions } from '@gatepost/client';
import { SECOND_MS } from '@gatepost/protocol';
import type { VirtualGate, VirtualUser } from '../create-virtual-gate.ts';
import type { FinishedTap } from './tap.ts';

export interface Intent {
  user: VirtualUser;
  options: OpenOptions;
  isAppInForeground: boolean;
}

export function selectIntent(
  { model, random }: VirtualGate,
  user: VirtualUser
): Intent {
  const isVoice = random.getBoolean(0.2);
  const action =
    !isVoice && model.settings.motorInput === 'toggle'
      ? random.pickItem([
          'open',
          'open',
          'open',
          'close',
          'close',
          'stop',
        ] as const)
      : 'open';
  return { user, options: { isVoice, action }, isAppInForeground: !isVoice };
}

/** Returns what the user does next, if anything: a retry, a confirmation or a stop. */
export function selectFollowUp(
  { model, random }: VirtualGate,
  { user, options, outcome }: FinishedTap
): Intent | null {
  const { action, isVoice } = options;
  const createIntent = (
    probability: number,
    changes?: OpenOptions
  ): Intent | null =>
    random.getBoolean(probability)
      ? {
          user,
          options: { action, isVoice, ...changes },
          isAppInForeground: true,
        }
      : null;

  switch (outcome.status) {
    case 'failed':
      return outcome.mayHaveOpened
        ? createIntent(0.7, { isNewRequest: random.getBoolean(0.05) })
        : createIntent(0.3);
    case 'requires_confirmation':
      return createIntent(0.8, { isConfirmed: true });
    case 'requires_foreground':
      return createIntent(0.8);
    case 'opened':
      return model.settings.motorInput === 'toggle'
        ? createIntent(0.15, { action: 'stop', isVoice: false })
        : null;
    default:
      return null;
  }
}

/** The assistant gives a phrase a deadline, on the phone's clock. */
export function addVoiceDeadline(
  { clock, random }: VirtualGate,
  { user, options, isAppInForeground }: Intent
): OpenOptions {
  if (isAppInForeground) return options;
  const phoneTimeMs = clock.getTimeMs() + user.phoneClock.skewMs;
  const maxDelayMs = random.pickItem([2, 20, 20]) * SECOND_MS;
  return {
    ...options,
    deadlineMs: phoneTimeMs + random.getInteger(0, maxDelayMs),
  };
}

/** Answers each face prompt of this phone after a delay; most answers pass. */
export function answerFacePrompts(
  { clock, random }: VirtualGate,
  { phone }: VirtualUser
): void {
  const { device } = phone;
  const { recordEvent } = device;
  phone.changeSettings({ biometricResult: 'ask' });
  device.recordEvent = (event) => {
    recordEvent(event);
    if (event.type !== 'biometric_prompt') return;
    const result = random.getBoolean(0.85) ? 'pass' : 'cancel';
    const maxDelayMs = (random.getBoolean(0.05) ? 90 : 2) * SECOND_MS;
    clock.setTimer(
      () => device.sendInput({ type: 'biometric_answer', result }),
      random.getInteger(0, maxDelayMs)
    );
  };
}
