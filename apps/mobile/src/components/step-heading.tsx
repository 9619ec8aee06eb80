import { SPACING, Text, useAnnouncement } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface StepHeadingProps {
  title: string;
  message: string;
}

/** Announces its title, because a change of step is not a change of screen. */
export function StepHeading({
  title,
  message,
}: StepHeadingProps): ReactElement {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING[1], marginBottom: SPACING[2] },
});
