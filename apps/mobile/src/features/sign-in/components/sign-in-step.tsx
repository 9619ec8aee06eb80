import {
  Banner,
  Button,
  Logo,
  Screen,
  SPACING,
  type Action,
} from '@gatepost/ui';
import type { UseMutationResult } from '@tanstack/react-query';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  StepHeading,
  type StepHeadingProps,
} from '../../../components/step-heading.tsx';
import {
  getApiErrorMessage,
  isConnectionError,
} from '../../../messages/api-error-message.ts';

/** Mails a code to an address. Its result outlasts the e-mail step. */
export type CodeRequest = UseMutationResult<void, Error, string>;

export interface SignInStepProps extends StepHeadingProps {
  submitAction: Action;
  /** The failure of the step's last request, if any. */
  error: Error | null;
  /** Defaults to the submit action. */
  onRetry?: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export function SignInStep({
  submitAction,
  error,
  onRetry = submitAction.onPress,
  onBack,
  children,
  ...headingProps
}: SignInStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      navigationButton={
        onBack && { icon: ArrowLeft, label: t('back'), onPress: onBack }
      }
      footer={
        <>
          {isConnectionError(error) && (
            <Banner
              tone="danger"
              message={getApiErrorMessage(error)}
              action={{ label: t('retry'), onPress: onRetry }}
            />
          )}
          <Button {...submitAction} />
        </>
      }
    >
      {!onBack && (
        <View style={styles.logo}>
          <Logo size={SPACING[16]} />
        </View>
      )}
      <StepHeading {...headingProps} />
      {children}
    </Screen>
  );
}

/** The server's message for a refused request, which belongs beside the field. */
export function getRefusalMessage(error: Error | null): string | undefined {
  return error && !isConnectionError(error)
    ? getApiErrorMessage(error)
    : undefined;
}

const styles = StyleSheet.create({
  logo: { marginTop: SPACING[10], marginBottom: SPACING[2] },
});
