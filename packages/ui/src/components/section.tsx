import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens/index.ts';
import { Text } from './text.tsx';

export interface SectionProps {
  title: string;
  /** Explanatory text below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({
  title,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading" color="textSecondary">
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="small" color="textSecondary">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // With the 16-point gap of `Screen`, sections are 24 points apart.
  section: { gap: SPACING[2], paddingTop: SPACING[2] },
});
