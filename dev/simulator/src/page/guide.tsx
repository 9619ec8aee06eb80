import './guide.css';

import { clsx } from 'clsx';
import { Check } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

import type { SimulatorSnapshot } from '../controls/control-types.ts';
import { EMPTY_ACCOUNT, OWNER_ACCOUNT, OWNER_GATES } from '../seed-data.ts';
import { CopyButton } from './components/copy-button.tsx';

interface GuideStep {
  title: string;
  hint: ReactNode;
  isComplete: (snapshot: SimulatorSnapshot) => boolean;
}

const GUIDE_STEPS: GuideStep[] = [
  {
    title: 'Sign in on the iPhone',
    hint: (
      <>
        as <CopyButton text={OWNER_ACCOUNT.email} /> with the Inbox code
      </>
    ),
    isComplete: ({ phones }) => phones.some((phone) => phone.isSignedIn),
  },
  {
    title: 'Tap Open and watch the gate',
    hint: 'Then try it in airplane mode, or from far away',
    isComplete: ({ controllers }) =>
      controllers.some((controller) => controller.pulseCount > 0),
  },
  {
    title: 'Add a gate on the Android phone',
    hint: (
      <>
        as <CopyButton text={EMPTY_ACCOUNT.email} /> or with any address
      </>
    ),
    isComplete: ({ controllers }) =>
      controllers.filter(({ gate }) => gate).length > OWNER_GATES.length,
  },
];

interface GuideProps {
  snapshot: SimulatorSnapshot;
}

export function Guide({ snapshot }: GuideProps): ReactElement {
  const currentStep = GUIDE_STEPS.find((step) => !step.isComplete(snapshot));

  return (
    <section className="guide" aria-label="Getting started">
      <ol>
        {GUIDE_STEPS.map((step, index) => {
          const isComplete = step.isComplete(snapshot);
          return (
            <li key={step.title} aria-current={step === currentStep && 'step'}>
              <span
                className={clsx('guide-marker', isComplete && 'is-complete')}
              >
                {isComplete ? (
                  <Check role="img" aria-label="Done" />
                ) : (
                  index + 1
                )}
              </span>
              <div>
                <strong>{step.title}</strong>
                <p className="hint">{step.hint}</p>
              </div>
            </li>
          );
        })}
      </ol>
    </section>
  );
}
