import type { Gate } from '@gatepost/api-schema';
import type { ClaimTarget } from '@gatepost/client';
import { Button, EmptyState } from '@gatepost/ui';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';

export interface PendingStepProps {
  target: ClaimTarget;
  /** `gate` is undefined if the server refused the receipt. */
  onSettled: (gate: Gate | undefined) => void;
}

/** The controller holds the claim, and the server has yet to receive its receipt. */
export function PendingStep({
  target,
  onSettled,
}: PendingStepProps): ReactElement {
  const { t } = useTranslation(['addGate', 'common', 'setup']);
  const client = useClient();
  const isSettled = useClientState(
    ({ pendingClaims }) => Object.keys(pendingClaims).length === 0
  );
  const gate = useClientState(({ gates }) =>
    gates.find(
      ({ controllerId, role }) =>
        controllerId === target.controllerId && role === 'owner'
    )
  );
  const synchronization = useMutation({
    mutationFn: () => client.synchronizeState(),
  });
  const reportResult = useEffectEvent(() => onSettled(gate));

  useEffect(() => {
    if (isSettled) reportResult();
  }, [isSettled]);

  return (
    <StackScreen
      title={t('title')}
      footer={<Button label={t('common:done')} onPress={navigateBack} />}
    >
      <EmptyState
        icon={CloudUpload}
        tone="info"
        title={t('pending')}
        message={t('setup:failures.completion_pending')}
        action={{
          label: t('common:retry'),
          variant: 'ghost',
          isBusy: synchronization.isPending,
          onPress: () => synchronization.mutate(),
        }}
      />
    </StackScreen>
  );
}
