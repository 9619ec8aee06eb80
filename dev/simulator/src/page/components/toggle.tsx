import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <button
      type="button"
      role="switch"
      className="toggle"
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
    >
      <span className="toggle-track" />
      {label}
    </button>
  );
}
