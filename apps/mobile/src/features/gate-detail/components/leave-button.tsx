import { Button, showToast } from '@gatepost/ui';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';

export function LeaveButton({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('gateDetail');
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveRequest = useApiMutation('leaveGate', {
    onSuccess: () => {
      router.dismissTo('/');
      showToast('success', t('leave.done', { gateName: gate.name }));
    },
  });

  function closeSheet(): void {
    setIsConfirming(false);
    leaveRequest.reset();
  }

  return (
    <>
      <Button
        label={t('leave.action')}
        icon={LogOut}
        variant="destructiveGhost"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmMutationSheet
          title={t('leave.title', { gateName: gate.name })}
          message={t('leave.message', { ownerName: gate.ownerName })}
          confirmLabel={t('leave.confirm')}
          mutation={leaveRequest}
          onConfirm={() => leaveRequest.mutate({ params: { id: gate.id } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
