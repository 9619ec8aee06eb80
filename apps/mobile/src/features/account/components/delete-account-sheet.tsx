import type { ClientState } from '@gatepost/client';
import { Banner, showToast } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { describeGates } from '../describe-gates.ts';

export interface DeleteAccountSheetProps {
  onClose: () => void;
}

function listWarnings(state: ClientState): string[] {
  const ownedGates = state.gates.filter(({ role }) => role === 'owner');
  const unreachableGates = [
    ...ownedGates.filter(
      ({ id, online }) => !online && !state.nearbyGateIds.includes(id)
    ),
    ...state.removedGates
      .filter(({ isDismissed }) => !isDismissed)
      .map(({ gateName }) => ({ name: gateName })),
  ];
  return [
    describeGates('delete.ownedGates', ownedGates),
    describeGates('delete.unreachableGates', unreachableGates),
  ].filter((warning) => warning !== null);
}

export function DeleteAccountSheet({
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'delete' });
  const client = useClient();
  const warnings = useClientState(listWarnings);
  // Its variable holds the confirmed warnings while the gates are removed.
  const mutation = useExclusiveMutation<void, string[]>({
    mutationFn: () => client.deleteAccount(),
    onSuccess: () => showToast('success', t('done')),
  });
  return (
    <ConfirmMutationSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(warnings)}
      onClose={onClose}
    >
      {(mutation.isPending ? mutation.variables : warnings).map((warning) => (
        <Banner key={warning} message={warning} />
      ))}
    </ConfirmMutationSheet>
  );
}
