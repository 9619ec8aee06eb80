import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens/index.ts';
import { Button, type Action } from './button.tsx';
import { Text } from './text.tsx';

export interface SectionProps {
  title: string;
  /** A text button at the end of the title row. */
  action?: Action;
  /** Explanatory text below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  footnote,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <Text variant="label" role="heading" color="textSecondary">
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button {...action} variant="ghost" isCompact />
          </View>
        )}
      </View>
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
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING[3],
  },
  action: { margin: -SPACING[3] },
});
