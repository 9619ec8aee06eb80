import {
  PickerSheet,
  SelectField,
  type PickerOption,
  type SelectFieldProps,
} from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface PickerFieldProps<Value> extends Omit<
  SelectFieldProps,
  'value' | 'onPress'
> {
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field that chooses one of `options` in a sheet. */
export function PickerField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        isOpen={isPickerOpen}
        title={fieldProps.placeholder ?? fieldProps.label}
        closeLabel={t('cancel')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
