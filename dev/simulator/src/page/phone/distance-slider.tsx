import { MIN_RSSI_DBM } from '@gatepost/protocol';
import { useId, useState, type ReactElement } from 'react';

import type { PhoneSnapshot } from '../../controls/control-types.ts';
import { runPhoneControl } from './phone-actions.ts';

// The slider's value is the negated RSSI, so that distance grows to the right.
const MIN_VALUE = 40;
const OUT_OF_RANGE_VALUE = 100;

function describeRssi(rssiDbm: number | null): string {
  if (rssiDbm === null) return 'Out of range';
  return `${rssiDbm > MIN_RSSI_DBM ? 'Near' : 'Too far'}, −${-rssiDbm} dBm`;
}

interface DistanceSliderProps {
  phone: PhoneSnapshot;
}

export function DistanceSlider({ phone }: DistanceSliderProps): ReactElement {
  const inputId = useId();
  // Snapshots lag behind a drag, so the local value wins while focused.
  const [localValue, setLocalValue] = useState<number | null>(null);
  const description = describeRssi(phone.rssiDbm);

  function changeValue(value: number): void {
    setLocalValue(value);
    const rssiDbm = value === OUT_OF_RANGE_VALUE ? null : -value;
    runPhoneControl(phone, ({ setRssi }) => setRssi(rssiDbm));
  }

  return (
    <div className="distance-slider">
      <div className="row is-spread hint">
        <label htmlFor={inputId}>Distance from the gates</label>
        <span>{description}</span>
      </div>
      <input
        id={inputId}
        type="range"
        min={MIN_VALUE}
        max={OUT_OF_RANGE_VALUE}
        step={5}
        aria-valuetext={description}
        value={localValue ?? -(phone.rssiDbm ?? -OUT_OF_RANGE_VALUE)}
        onChange={(event) => changeValue(event.target.valueAsNumber)}
        onBlur={() => setLocalValue(null)}
      />
    </div>
  );
}
