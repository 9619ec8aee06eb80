import { SECOND_MS } from '@gatepost/protocol';
import {
  announceMessage,
  createThemedStyles,
  IconButton,
  TapArea,
} from '@gatepost/ui';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from './picker-field.tsx';

const PRESET_SECONDS = [1, 2, 3, 5, 10, 15, 20, 30, 45, 60];

export interface DurationFieldProps {
  textKey: 'relay' | 'travelTime';
  valueMs: number;
  minMs: number;
  maxMs: number;
  onChange: (valueMs: number) => void;
}

/** Offers common durations in a sheet, and steps of one second beside the value. */
export function DurationField({
  textKey,
  valueMs,
  minMs,
  maxMs,
  onChange,
}: DurationFieldProps): ReactElement {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  const presetsMs = PRESET_SECONDS.map((seconds) => seconds * SECOND_MS).filter(
    (presetMs) => presetMs >= minMs && presetMs <= maxMs
  );

  function formatDuration(durationMs: number): string {
    return t('relay.seconds', { count: durationMs / SECOND_MS });
  }

  function stepDuration(deltaMs: number): void {
    const durationMs = Math.min(Math.max(valueMs + deltaMs, minMs), maxMs);
    onChange(durationMs);
    announceMessage(formatDuration(durationMs), 'replaceable');
  }

  return (
    <PickerField
      label={t(`${textKey}.label`)}
      hint={t(`${textKey}.hint`)}
      icon={ChevronsUpDown}
      options={[...new Set([...presetsMs, valueMs])]
        .sort((first, second) => first - second)
        .map((value) => ({ value, label: formatDuration(value) }))}
      value={valueMs}
      onChange={onChange}
      trailing={
        <TapArea isRepeatable style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={t(`${textKey}.decrease`)}
            isDisabled={valueMs <= minMs}
            onPress={() => stepDuration(-SECOND_MS)}
          />
          <IconButton
            icon={Plus}
            label={t(`${textKey}.increase`)}
            isDisabled={valueMs >= maxMs}
            onPress={() => stepDuration(SECOND_MS)}
          />
        </TapArea>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    borderStartWidth: 1,
    borderColor: colors.border,
  },
}));
