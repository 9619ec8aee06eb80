import { displayNameSchema } from '@gatepost/api-schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../components/name-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';

export interface DisplayNameSheetProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameSheet({
  initialName,
  onClose,
}: DisplayNameSheetProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'name' });
  const mutation = useApiMutation('updateAccount', { onSuccess: onClose });
  return (
    <NameSheet
      title={t('title')}
      label={t('label')}
      hint={t('hint')}
      initialName={initialName}
      schema={displayNameSchema}
      mutation={mutation}
      onSave={(displayName) => mutation.mutate({ body: { displayName } })}
      onClose={onClose}
    />
  );
}
