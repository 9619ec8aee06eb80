import type { Gate } from '@gatepost/api-schema';
import { Chip, ChipGroup, FormField } from '@gatepost/ui';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { getFieldErrorMessage } from '../../../messages/field-error-message.ts';
import type { ShareFieldProps } from '../hooks/use-share-form.ts';

export interface AdditionalGatesFieldProps extends ShareFieldProps {
  label: string;
  gates: Gate[];
}

export function AdditionalGatesField({
  control,
  label,
  gates,
}: AdditionalGatesFieldProps): ReactElement | null {
  const { field, fieldState } = useController({
    control,
    name: 'additionalGateIds',
  });
  if (gates.length === 0) return null;
  return (
    <FormField label={label} error={getFieldErrorMessage(fieldState.error)}>
      <ChipGroup label={label}>
        {gates.map(({ id, name }) => {
          const isSelected = field.value.includes(id);
          return (
            <Chip
              key={id}
              icon={isSelected ? Check : Plus}
              label={name}
              isSelected={isSelected}
              onPress={() =>
                field.onChange(
                  isSelected
                    ? field.value.filter((gateId) => gateId !== id)
                    : [...field.value, id]
                )
              }
            />
          );
        })}
      </ChipGroup>
    </FormField>
  );
}
