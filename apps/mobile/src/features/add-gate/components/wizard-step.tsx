import { SPACING, StepIndicator } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  StackScreen,
  type StackScreenProps,
} from '../../../components/stack-screen.tsx';
import { useHardwareBack } from '../../../hooks/use-hardware-back.ts';

const STEP_NAMES = ['controller', 'code', 'details', 'wifi'] as const;

export interface WizardStepProps extends Pick<
  StackScreenProps,
  'footer' | 'onBack' | 'children'
> {
  name: (typeof STEP_NAMES)[number];
}

export function WizardStep({
  name,
  ...screenProps
}: WizardStepProps): ReactElement {
  const { t } = useTranslation('addGate');
  const stepIndex = STEP_NAMES.indexOf(name);
  const stepCount = STEP_NAMES.length;
  useHardwareBack(screenProps.onBack);

  return (
    <StackScreen
      {...screenProps}
      title={t('title')}
      headerActions={
        <View style={styles.indicator}>
          <StepIndicator
            label={t('step', { stepNumber: stepIndex + 1, stepCount })}
            stepCount={stepCount}
            stepIndex={stepIndex}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { marginEnd: SPACING[2] } });
