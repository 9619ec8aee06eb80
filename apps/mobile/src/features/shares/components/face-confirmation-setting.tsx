import {
  IconLabel,
  ListGroup,
  SPACING,
  SwitchRow,
  Text,
  type IconLabelProps,
} from '@gatepost/ui';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Minus from 'lucide-react-native/icons/minus';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';

const STATUS_ICONS = {
  saving: { icon: Hourglass },
  deliveredOn: { icon: Check },
  deliveredOff: { icon: Minus },
  undelivered: { icon: Hourglass, color: 'warning' },
} as const satisfies Record<string, Omit<IconLabelProps, 'label'>>;

export function FaceConfirmationSetting({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'face' });
  const mutation = useApiMutation('updateGate');
  const pendingValue = mutation.isPending
    ? mutation.variables.body.guestBiometric
    : undefined;
  const isEnabled = pendingValue ?? gate.guestBiometric;
  const deliveredStatus = isEnabled ? 'deliveredOn' : 'deliveredOff';
  const deliveryStatus = gate.isGuestBiometricDelivered
    ? deliveredStatus
    : 'undelivered';
  const status = mutation.isPending ? 'saving' : deliveryStatus;
  // After a lost response, a later synchronisation can show that it was saved.
  const isUnsaved =
    mutation.isError &&
    mutation.variables.body.guestBiometric !== gate.guestBiometric;

  return (
    <ListGroup>
      <SwitchRow
        icon={ScanFace}
        tone={isEnabled ? 'accent' : 'neutral'}
        title={t('title')}
        value={isEnabled}
        isDisabled={mutation.isPending}
        onChange={(guestBiometric) =>
          mutation.mutate({ params: { id: gate.id }, body: { guestBiometric } })
        }
      />
      <View style={styles.details}>
        <Text variant="small" color="textSecondary">
          {t('description')}
        </Text>
        {isUnsaved ? (
          <ApiErrorBanner error={mutation.error} />
        ) : (
          <IconLabel {...STATUS_ICONS[status]} label={t(status)} />
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: SPACING[2],
    paddingHorizontal: SPACING[4],
    paddingVertical: SPACING[3],
  },
});
