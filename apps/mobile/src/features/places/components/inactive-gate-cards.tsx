import type { EndedAccessRecord } from '@gatepost/client';
import {
  Card,
  CardFooter,
  CardHeader,
  IconButton,
  IconLabel,
  type IconLabelProps,
} from '@gatepost/ui';
import Ban from 'lucide-react-native/icons/ban';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { getDeliveryAdvice } from '../../../messages/delivery-message.ts';
import { getEndedAccessText } from '../../../messages/ended-access-message.ts';
import type { UnfinishedGateRow } from '../gate-list-rows.ts';

interface InactiveGateCardProps extends Pick<
  UnfinishedGateRow,
  'gateId' | 'gateName' | 'gateType'
> {
  status: string;
  notice: IconLabelProps;
  isDismissible: boolean;
}

function InactiveGateCard({
  gateId,
  gateName,
  gateType,
  status,
  notice,
  isDismissible,
}: InactiveGateCardProps): ReactElement {
  const { t } = useTranslation('places');
  const client = useClient();
  return (
    <Card role="group" aria-label={t('inactiveGate', { gateName, status })}>
      <CardHeader
        icon={GATE_TYPE_ICONS[gateType]}
        tone="neutral"
        title={gateName}
        description={status}
        trailing={
          isDismissible && (
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('dismiss', { gateName })}
              onPress={() => void client.dismissEndedAccess(gateId)}
            />
          )
        }
      />
      <CardFooter>
        <IconLabel {...notice} />
      </CardFooter>
    </Card>
  );
}

export function EndedAccessCard(record: EndedAccessRecord): ReactElement {
  const { title, message } = useTimedClientState((_state, timeMs) =>
    getEndedAccessText(record, timeMs)
  );
  const { id, name, type } = record.gate;
  return (
    <InactiveGateCard
      gateId={id}
      gateName={name}
      gateType={type}
      status={title}
      notice={{ icon: Ban, label: message }}
      isDismissible
    />
  );
}

export function UnfinishedGateCard({
  type,
  ...gate
}: UnfinishedGateRow): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const advice = useClientState(getDeliveryAdvice);
  return (
    <InactiveGateCard
      {...gate}
      gateName={gate.gateName || t(`common:gateTypes.${gate.gateType}`)}
      status={t(`unfinished.${type}.status`)}
      notice={{
        icon: type === 'claim' ? CloudUpload : Hourglass,
        color: 'warning',
        label: t(`unfinished.${type}.message`, { advice }),
      }}
      isDismissible={type === 'removal'}
    />
  );
}
