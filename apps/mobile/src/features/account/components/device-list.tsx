import type { Device } from '@gatepost/api-schema';
import { listUndeliveredChanges } from '@gatepost/client';
import {
  Banner,
  IconButton,
  ListGroup,
  ListRow,
  Section,
  showToast,
} from '@gatepost/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UseQueryResult } from '@tanstack/react-query';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '../../../components/query-status.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { formatRelativeTime } from '../../../time/format-relative-time.ts';
import { describeGates } from '../describe-gates.ts';

export interface DeviceListProps {
  query: UseQueryResult<Device[]>;
  currentDeviceId: string;
}

export function DeviceList({
  query,
  currentDeviceId,
}: DeviceListProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'devices' });
  const currentTimeMs = useClient().getServerTimeMs();
  const [deviceToRevoke, setDeviceToRevoke] = useState<Device | null>(null);
  const deliveryWarning = useClientState((state) =>
    describeGates(
      'devices.undeliveredGates',
      state.gates.filter(({ id }) =>
        listUndeliveredChanges(state, id).includes('sign_out')
      )
    )
  );

  const devices = [...(query.data ?? [])].sort(
    (first, second) =>
      Number(second.id === currentDeviceId) -
      Number(first.id === currentDeviceId)
  );

  function renderDevice(device: Device): ReactElement {
    const { id, name, createdAt } = device;
    if (id === currentDeviceId)
      return (
        <ListRow
          key={id}
          icon={Smartphone}
          tone="accent"
          title={name}
          description={t('current')}
        />
      );
    return (
      <ListRow
        key={id}
        icon={Smartphone}
        title={name}
        description={t('signedInAt', {
          time: formatRelativeTime(Date.parse(createdAt), currentTimeMs),
        })}
        trailing={
          <IconButton
            icon={LogOut}
            color="danger"
            label={t('signOutLabel', { name })}
            onPress={() => setDeviceToRevoke(device)}
          />
        }
      />
    );
  }

  return (
    <Section title={t('title')} footnote={t('footnote')}>
      <StaleDataBanner query={query} />
      {deliveryWarning !== null && <Banner message={deliveryWarning} />}
      {query.data ? (
        <ListGroup>{devices.map(renderDevice)}</ListGroup>
      ) : (
        <QueryPlaceholder query={query} isCompact />
      )}
      {deviceToRevoke && (
        <RevokeDeviceSheet
          device={deviceToRevoke}
          onRevoked={query.refetch}
          onClose={() => setDeviceToRevoke(null)}
        />
      )}
    </Section>
  );
}

interface RevokeDeviceSheetProps {
  device: Device;
  /** The sheet stays busy until the promise settles. */
  onRevoked: () => Promise<unknown>;
  onClose: () => void;
}

function RevokeDeviceSheet({
  device,
  onRevoked,
  onClose,
}: RevokeDeviceSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const warning = useClientState(({ gates }) =>
    describeGates(
      'devices.offlineGates',
      gates.filter(({ online }) => !online)
    )
  );
  const mutation = useApiMutation('revokeDevice', {
    async onSuccess() {
      await onRevoked();
      onClose();
      showToast('success', t('devices.done'));
    },
  });
  return (
    <ConfirmMutationSheet
      title={t('devices.confirmTitle', { name: device.name })}
      message={t('devices.confirmMessage')}
      confirmLabel={t('signOut.action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ params: { id: device.id } })}
      onClose={onClose}
    >
      {warning !== null && <Banner message={warning} />}
    </ConfirmMutationSheet>
  );
}
