import type { LucideIcon } from 'lucide-react';
import { useState, type ReactElement } from 'react';

import { Button } from './button.tsx';

interface InlineFormProps {
  label: string;
  placeholder?: string;
  inputType?: 'text' | 'datetime-local';
  submitLabel: string;
  submitIcon?: LucideIcon;
  /** Returns the message for an invalid value, or an empty string. */
  validateValue?: (value: string) => string;
  onSubmit: (value: string) => void;
}

/** One required input with its submit button. */
export function InlineForm({
  label,
  placeholder,
  inputType = 'text',
  submitLabel,
  submitIcon,
  validateValue,
  onSubmit,
}: InlineFormProps): ReactElement {
  const [value, setValue] = useState('');
  return (
    <form
      className="inline-form"
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(value);
      }}
    >
      <input
        required
        className="input"
        type={inputType}
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChange={({ target }) => {
          target.setCustomValidity(validateValue?.(target.value) ?? '');
          setValue(target.value);
        }}
      />
      <Button type="submit" icon={submitIcon}>
        {submitLabel}
      </Button>
    </form>
  );
}
