import { Banner, showToast } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';

export interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const ownedGateCount = useClientState(
    ({ gates }) => gates.filter(({ role }) => role === 'owner').length
  );
  const mutation = useApiMutation('deleteAccount', {
    onSuccess: () => showToast('success', t('done')),
  });
  return (
    <ConfirmMutationSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({})}
      onClose={onClose}
    >
      {ownedGateCount > 0 && (
        <Banner message={t('ownedGates', { count: ownedGateCount })} />
      )}
    </ConfirmMutationSheet>
  );
}
