import { DAY_MS, HOUR_MS } from '@gatepost/protocol';
import { Clock } from 'lucide-react';
import type { ReactElement } from 'react';

import { Button } from '../components/button.tsx';
import { InlineForm } from '../components/inline-form.tsx';
import { Panel } from '../components/panel.tsx';
import { runControl } from '../simulator-store.ts';
import { useSimulatedTime } from '../use-simulated-time.ts';

const CLOCK_STEPS_MS = {
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

function setClock(timeMs: number | null): void {
  runControl(({ shared }) => shared.setClock(timeMs));
}

interface ClockPanelProps {
  clockOffsetMs: number;
}

export function ClockPanel({ clockOffsetMs }: ClockPanelProps): ReactElement {
  const time = useSimulatedTime(clockOffsetMs);
  return (
    <Panel
      title="Clock"
      icon={Clock}
      accessory={<time>{TIME_FORMAT.format(time)}</time>}
    >
      <div className="row is-spread">
        <div className="row">
          {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
            <Button
              key={label}
              variant="chip"
              onClick={() =>
                runControl(({ shared }) => shared.advanceClock(durationMs))
              }
            >
              {label}
            </Button>
          ))}
        </div>
        {clockOffsetMs !== 0 && (
          <Button variant="text" onClick={() => setClock(null)}>
            Back to now
          </Button>
        )}
      </div>
      <InlineForm
        label="Date and time"
        inputType="datetime-local"
        submitLabel="Set"
        onSubmit={(value) => setClock(Date.parse(value))}
      />
    </Panel>
  );
}
