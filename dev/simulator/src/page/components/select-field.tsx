import { useId, type ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>): ReactElement {
  const selectId = useId();
  return (
    <div className="field">
      <label className="hint" htmlFor={selectId}>
        {label}
      </label>
      <select
        id={selectId}
        className="input"
        value={value}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </div>
  );
}
