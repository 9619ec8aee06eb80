import { ConfirmSheet, type ConfirmSheetProps } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getApiErrorMessage } from '../messages/api-error-message.ts';

export interface MutationStatus {
  isPending: boolean;
  error: Error | null;
}

export interface ConfirmMutationSheetProps extends Pick<
  ConfirmSheetProps,
  'title' | 'message' | 'confirmLabel' | 'onConfirm' | 'onClose' | 'children'
> {
  mutation: MutationStatus;
}

/** The confirm step of a destructive request. It is open while mounted. */
export function ConfirmMutationSheet({
  mutation,
  ...sheetProps
}: ConfirmMutationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen
      isDestructive
      closeLabel={t('cancel')}
      isBusy={mutation.isPending}
      error={mutation.error ? getApiErrorMessage(mutation.error) : undefined}
    />
  );
}
