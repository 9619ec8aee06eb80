import { SHARE_ROLES, createUuid } from '@gatepost/protocol';
import { Button, IconLabel, SegmentedControl } from '@gatepost/ui';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import { FormTextField } from '../../../components/form-text-field.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { formatZoneName } from '../../../time/gate-time.ts';
import { ShareDateField } from '../components/share-date-field.tsx';
import { ShareLinkActions } from '../components/share-link-actions.tsx';
import {
  ShareLinkView,
  type ShareLinkProps,
} from '../components/share-link-view.tsx';
import {
  ShareHoursField,
  ShareWeekdaysField,
} from '../components/share-schedule-fields.tsx';
import { useShareForm } from '../hooks/use-share-form.ts';
import { useCacheShare } from '../hooks/use-shares.ts';

export function NewShareScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('shares');
  const { control, handleSubmit, formState } = useShareForm();
  const { random } = useAdapters();
  // A retry after a lost response must not create a second share.
  const [idempotencyKey] = useState(() => createUuid(random));
  const cacheShare = useCacheShare();
  const mutation = useApiMutation('createShare', {
    onSuccess: ({ share }) => cacheShare(share),
  });
  const submitForm = handleSubmit((body) =>
    mutation.mutate({
      params: { id: gate.id },
      body: { ...body, idempotencyKey },
    })
  );
  const guestHintKey = gate.guestBiometric ? 'faceRequired' : 'faceOptional';

  if (mutation.isSuccess)
    return <CreatedShareScreen gate={gate} {...mutation.data} />;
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
      <FormTextField
        control={control}
        name="label"
        label={t('form.label')}
        placeholder={t('form.labelPlaceholder')}
        hint={t('form.labelHint')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <SegmentedControl
            label={t('form.role')}
            hint={t(
              `form.roleHints.${field.value === 'guest' ? guestHintKey : 'exempt'}`
            )}
            options={SHARE_ROLES.map((role) => ({
              value: role,
              label: t(`roles.${role}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ShareDateField
        control={control}
        name="startsAt"
        timeZone={gate.timeZone}
      />
      <ShareDateField
        control={control}
        name="endsAt"
        timeZone={gate.timeZone}
      />
      <ShareWeekdaysField control={control} />
      <ShareHoursField control={control} />
      <IconLabel
        icon={Globe}
        label={t('form.zoneNote', { zoneName: formatZoneName(gate.timeZone) })}
      />
      <DiscardGuard isDirty={formState.isDirty} />
    </StackScreen>
  );
}

function CreatedShareScreen(linkProps: ShareLinkProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  return (
    <StackScreen
      title={t('link.title', { label: linkProps.share.label })}
      subtitle={linkProps.gate.name}
      headerActions={
        <Button
          label={t('common:done')}
          variant="ghost"
          isCompact
          onPress={navigateBack}
        />
      }
      footer={<ShareLinkActions {...linkProps} />}
    >
      <ShareLinkView {...linkProps} />
    </StackScreen>
  );
}
