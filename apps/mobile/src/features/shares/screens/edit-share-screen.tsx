import { Button, showToast } from '@gatepost/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { OfflineEditBanner } from '../../../components/query-status.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { ShareFormFields } from '../components/share-form-fields.tsx';
import { ShareRoute, type ShareProps } from '../components/share-route.tsx';
import { useGatesOfShares } from '../hooks/use-owned-gates.ts';
import { useShareForm } from '../hooks/use-share-form.ts';
import { createFormValues, getShareChanges } from '../share-form-values.ts';

export function EditShareScreen({ gate }: GateProps): ReactElement {
  return <ShareRoute gate={gate} screen={EditShareForm} />;
}

function EditShareForm({
  gate,
  share: currentShare,
}: ShareProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  // Changes are relative to what the form started with, so that a save does not
  // undo an edit that another phone made meanwhile.
  const [share] = useState(currentShare);
  const form = useShareForm(createFormValues(share), gate.timeZone);
  const { control, handleSubmit, formState } = form;
  const otherGates = useGatesOfShares(share.relatedShares);
  const mutation = useApiMutation('updateShare', {
    onSuccess: () => showToast('success', t('edit.done')),
  });
  useResetOnEdit(form, mutation);
  const submitForm = handleSubmit((edited) =>
    mutation.mutate({
      params: { id: share.id },
      body: getShareChanges(share, edited),
    })
  );

  // The guard must have been released before the navigation.
  const isSaved = mutation.isSuccess;
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <StackScreen
      title={t('edit.title')}
      subtitle={gate.name}
      footer={
        <>
          <ApiErrorBanner error={mutation.error} />
          <Button
            label={t('common:save')}
            isBusy={mutation.isPending || isSaved}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <OfflineEditBanner />
      <ShareFormFields
        control={control}
        gate={gate}
        otherGates={otherGates}
        otherGatesLabel={t('form.alsoApply')}
        isReadOnly={mutation.isPending}
      />
      <DiscardGuard isDirty={formState.isDirty && !isSaved} />
    </StackScreen>
  );
}
