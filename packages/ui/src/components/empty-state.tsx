import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { SPACING, type Tone } from '../tokens/index.ts';
import { Button, type ButtonProps } from './button.tsx';
import { IconTile } from './icon-tile.tsx';
import type { IconComponent } from './icon.tsx';
import { Text } from './text.tsx';

export interface EmptyStateProps {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.text}>
        <Text variant="heading" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

export type ErrorStateProps = Omit<EmptyStateProps, 'icon' | 'tone'> & {
  icon?: IconComponent;
};

/** Replaces content that failed to load, and announces the failure. */
export function ErrorState({
  icon = CloudAlert,
  action,
  ...stateProps
}: ErrorStateProps): ReactElement {
  useAnnouncement(stateProps.title);
  return (
    <View role="alert" style={styles.alert}>
      <EmptyState
        {...stateProps}
        icon={icon}
        tone="danger"
        action={action && { variant: 'secondary', ...action }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexGrow: 1 },
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[4],
    width: '100%',
    maxWidth: 300,
    paddingVertical: SPACING[8],
  },
  text: { alignSelf: 'stretch', gap: SPACING[1], marginBottom: SPACING[2] },
});
