import type { Gate } from '@gatepost/api-schema';
import type { ClaimTarget, SetupFailure } from '@gatepost/client';
import {
  Banner,
  EmptyState,
  ListGroup,
  SPACING,
  Spinner,
  Text,
} from '@gatepost/ui';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StepHeading } from '../../../components/step-heading.tsx';
import { useBluetoothNotice } from '../../../hooks/use-bluetooth-notice.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { ControllerRow } from './controller-row.tsx';
import { SetupFailureBanner } from './setup-failure-banner.tsx';
import { WizardStep } from './wizard-step.tsx';

export interface ControllerStepProps {
  /** Why a later step returned to this one. */
  initialFailure?: SetupFailure;
  onIdentified: (target: ClaimTarget) => void;
  /** The controller held the user's interrupted claim, which is now complete. */
  onFinished: (gate: Gate) => void;
}

export function ControllerStep(stepProps: ControllerStepProps): ReactElement {
  const { t } = useTranslation(['addGate', 'setup']);
  const isOnline = useClientState((state) => state.isOnline);
  const bluetoothNotice = useBluetoothNotice();

  return (
    <WizardStep name="controller">
      {!isOnline && (
        <Banner icon={WifiOff} message={t('setup:failures.offline')} />
      )}
      {bluetoothNotice ? (
        <EmptyState
          {...bluetoothNotice}
          title={
            bluetoothNotice.condition === 'undetermined'
              ? t('bluetooth.title')
              : bluetoothNotice.title
          }
          message={
            bluetoothNotice.condition === 'location_off'
              ? bluetoothNotice.message
              : t('bluetooth.message')
          }
        />
      ) : (
        <ControllerList {...stepProps} />
      )}
    </WizardStep>
  );
}

function ControllerList({
  initialFailure,
  onIdentified,
  onFinished,
}: ControllerStepProps): ReactElement {
  const { t } = useTranslation('addGate');
  const client = useClient();
  const isOnline = useClientState((state) => state.isOnline);
  const controllers = useClientState((state) => state.discoveredControllers);
  const identification = useExclusiveMutation({
    mutationFn: (peripheralId: string) =>
      client.identifyController(peripheralId),
    onSuccess: (result) => {
      if (result.status === 'identified') onIdentified(result.target);
      if (result.status === 'claimed') onFinished(result.gate);
    },
  });

  return (
    <>
      <StepHeading
        title={t('controller.title')}
        message={t('controller.message')}
      />
      {isOnline && (
        <SetupFailureBanner
          mutation={
            identification.isIdle
              ? { data: initialFailure, error: null }
              : identification
          }
        />
      )}
      {controllers.length > 0 && (
        <ListGroup>
          {controllers.map((controller) => (
            <ControllerRow
              key={controller.peripheralId}
              controller={controller}
              isBusy={
                identification.isPending &&
                identification.variables === controller.peripheralId
              }
              isDisabled={identification.isPending || !isOnline}
              onPress={() => identification.mutate(controller.peripheralId)}
            />
          ))}
        </ListGroup>
      )}
      {controllers.some(({ isClaimed }) => isClaimed) && (
        <Text variant="small" color="textSecondary">
          {t('controller.resumeHelp')}
        </Text>
      )}
      <View style={styles.search}>
        <Spinner />
        <Text variant="bodyStrong" isCentered>
          {t('controller.searching')}
        </Text>
        <Text variant="small" color="textSecondary" isCentered>
          {t('controller.help')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { alignItems: 'center', gap: SPACING[2], padding: SPACING[6] },
});
