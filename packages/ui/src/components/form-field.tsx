import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { SPACING } from '../tokens/index.ts';
import { Text } from './text.tsx';

export interface FieldText {
  label: string;
  hint?: string;
  /** Replaces the hint, and is announced. */
  error?: string;
}

export interface FormFieldProps extends FieldText {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  messageId?: string;
  children: ReactNode;
}

/** Puts a label above any control, and a hint or an error below it. */
export function FormField({
  label,
  hint,
  error,
  messageId,
  children,
}: FormFieldProps): ReactElement {
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {message ? (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'textSecondary'}
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING[2] } });
