import type { Share } from '@gatepost/api-schema';
import { createUuid } from '@gatepost/protocol';
import { Button } from '@gatepost/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { OfflineEditBanner } from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { useShareList } from '../../../hooks/use-share-list.ts';
import { ShareFormFields } from '../components/share-form-fields.tsx';
import { useOwnedGates } from '../hooks/use-owned-gates.ts';
import { useShareForm } from '../hooks/use-share-form.ts';
import {
  createFormValues,
  NEW_SHARE_VALUES,
  type ShareFormValues,
} from '../share-form-values.ts';
import { CreatedShareScreen } from './created-share-screen.tsx';

/** With the `templateId` parameter, the form starts with that share's gates and limits. */
export function NewShareScreen({ gate }: GateProps): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  const shares = useShareList(gate.id).data;
  const [template, setTemplate] = useState<Share | undefined>(
    shares?.find(({ id }) => id === templateId)
  );
  return (
    <NewShareForm
      key={template?.id}
      gate={gate}
      defaultValues={
        template
          ? { ...createFormValues(template), label: '' }
          : NEW_SHARE_VALUES
      }
      onRepeat={setTemplate}
    />
  );
}

interface NewShareFormProps extends GateProps {
  defaultValues: ShareFormValues;
  onRepeat: (share: Share) => void;
}

function NewShareForm({
  gate,
  defaultValues,
  onRepeat,
}: NewShareFormProps): ReactElement {
  const { t } = useTranslation('shares');
  const form = useShareForm(defaultValues, gate.timeZone);
  const { control, handleSubmit, formState } = form;
  const otherGates = useOwnedGates().filter(({ id }) => id !== gate.id);
  const { getRandomBytes } = useAdapters();
  // A retry after a lost response must not create a second share, also if a
  // field or a preset's end has changed since.
  const [idempotencyKey] = useState(() => createUuid(getRandomBytes));
  const mutation = useApiMutation('createShare');
  useResetOnEdit(form, mutation);
  const submitForm = handleSubmit((body) =>
    mutation.mutate({
      params: { id: gate.id },
      body: { ...body, idempotencyKey },
    })
  );

  if (mutation.isSuccess) {
    return (
      <CreatedShareScreen
        gate={gate}
        {...mutation.data}
        onRepeat={() => onRepeat(mutation.data.share)}
      />
    );
  }
  return (
    <StackScreen
      title={t('newShare')}
      subtitle={gate.name}
      footer={
        <>
          <ApiErrorBanner error={mutation.error} />
          <Button
            label={t('form.submit')}
            isBusy={mutation.isPending}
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
        otherGatesLabel={t('form.alsoShare')}
        isReadOnly={mutation.isPending}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </StackScreen>
  );
}
