import { Banner } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { describeGates } from '../describe-gates.ts';

export interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const isOnline = useClientState((state) => state.isOnline);
  const revocationWarning = useClientState(({ gates, offlineRevocations }) =>
    describeGates(
      'signOut.unsentRevocations',
      gates.filter(({ id }) =>
        offlineRevocations.some(
          ({ gateId, isReceivedByServer }) =>
            gateId === id && !isReceivedByServer
        )
      )
    )
  );
  const mutation = useExclusiveMutation({ mutationFn: useClient().signOut });
  return (
    <ConfirmMutationSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    >
      {revocationWarning !== null && (
        <Banner tone="danger" message={revocationWarning} />
      )}
      {!isOnline && <Banner message={t('offline')} />}
    </ConfirmMutationSheet>
  );
}
