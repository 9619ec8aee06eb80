import { MAX_RELAY_MS, MIN_RELAY_MS, SECOND_MS } from '@gatepost/protocol';
import {
  announceMessage,
  FormField,
  IconButton,
  TapArea,
  Text,
  useInputStyles,
} from '@gatepost/ui';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export interface RelayDurationFieldProps {
  /** In milliseconds. */
  value: number;
  onChange: (relayMs: number) => void;
}

export function RelayDurationField({
  value,
  onChange,
}: RelayDurationFieldProps): ReactElement {
  const { t } = useTranslation('setup');
  const inputStyles = useInputStyles();

  function formatDuration(relayMs: number): string {
    return t('relay.seconds', { count: relayMs / SECOND_MS });
  }

  function changeDuration(deltaMs: number): void {
    const relayMs = Math.min(
      Math.max(value + deltaMs, MIN_RELAY_MS),
      MAX_RELAY_MS
    );
    onChange(relayMs);
    announceMessage(formatDuration(relayMs), 'replaceable');
  }

  return (
    <FormField label={t('relay.label')} hint={t('relay.hint')}>
      <TapArea
        isRepeatable
        role="group"
        aria-label={t('relay.label')}
        style={inputStyles.outline}
      >
        <IconButton
          icon={Minus}
          label={t('relay.decrease')}
          isDisabled={value <= MIN_RELAY_MS}
          onPress={() => changeDuration(-SECOND_MS)}
        />
        <Text variant="bodyStrong" isCentered style={styles.value}>
          {formatDuration(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t('relay.increase')}
          isDisabled={value >= MAX_RELAY_MS}
          onPress={() => changeDuration(SECOND_MS)}
        />
      </TapArea>
    </FormField>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
