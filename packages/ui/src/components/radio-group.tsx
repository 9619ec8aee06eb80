import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZES } from '../tokens/index.ts';
import { FormField, type FieldText } from './form-field.tsx';
import { Icon } from './icon.tsx';
import { ListGroup, ListRow } from './list-row.tsx';
import type { PickerOption } from './picker-sheet.tsx';

export interface RadioGroupProps<Value> extends FieldText {
  options: readonly PickerOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled choice between a few options that each need a description. */
export function RadioGroup<Value>({
  options,
  value,
  onChange,
  ...fieldText
}: RadioGroupProps<Value>): ReactElement {
  return (
    <FormField {...fieldText}>
      <View role="radiogroup" aria-label={fieldText.label}>
        <ListGroup>
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <ListRow
                key={option.label}
                role="radio"
                aria-checked={isSelected}
                aria-label={option.label}
                accessibilityHint={option.description}
                title={option.label}
                description={option.description}
                icon={option.icon}
                onPress={() => onChange(option.value)}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'accentText' : 'borderInput'}
                    size={SIZES.iconLarge}
                  />
                }
              />
            );
          })}
        </ListGroup>
      </View>
    </FormField>
  );
}
