import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens/index.ts';

export const IsReadOnlyContext = createContext(false);

export interface FieldsetProps {
  /** Set it while the form is being saved, so that no edit can be lost. */
  isReadOnly: boolean;
  children: ReactNode;
}

/** The fields of one form. */
export function Fieldset({
  isReadOnly,
  children,
}: FieldsetProps): ReactElement {
  return (
    <IsReadOnlyContext value={isReadOnly}>
      <View aria-busy={isReadOnly} style={styles.fieldset}>
        {children}
      </View>
    </IsReadOnlyContext>
  );
}

const styles = StyleSheet.create({ fieldset: { gap: SPACING[4] } });
