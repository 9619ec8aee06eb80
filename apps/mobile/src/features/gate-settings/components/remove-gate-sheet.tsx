import { getLinkStatus } from '@gatepost/client';
import { Banner, showToast } from '@gatepost/ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';

export interface RemoveGateSheetProps extends GateProps {
  onClose: () => void;
}

export function RemoveGateSheet({
  gate,
  onClose,
}: RemoveGateSheetProps): ReactElement {
  const { t } = useTranslation('gateSettings', { keyPrefix: 'remove' });
  const linkStatus = useClientState((state) => getLinkStatus(state, gate.id));
  const mutation = useApiMutation('removeGate', {
    onSuccess() {
      router.dismissTo('/');
      showToast('success', t('done'));
    },
  });
  return (
    <ConfirmMutationSheet
      title={t('title', { gateName: gate.name })}
      message={t('message')}
      confirmLabel={t('action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ params: { id: gate.id } })}
      onClose={onClose}
    >
      <Banner
        tone={linkStatus === 'unreachable' ? 'warning' : 'neutral'}
        message={t(linkStatus)}
      />
    </ConfirmMutationSheet>
  );
}
