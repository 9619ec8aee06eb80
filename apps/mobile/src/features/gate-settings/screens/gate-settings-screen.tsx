import {
  Banner,
  Button,
  Fieldset,
  ListGroup,
  ListRow,
  Section,
} from '@gatepost/ui';
import { router } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState, type ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DiscardGuard } from '../../../components/discard-guard.tsx';
import { FormTextField } from '../../../components/form-text-field.tsx';
import type { GateProps } from '../../../components/gate-route.tsx';
import { HardwareFields } from '../../../components/hardware-fields.tsx';
import { NEW_PLACE_ID, PlaceField } from '../../../components/place-field.tsx';
import { OfflineEditBanner } from '../../../components/query-status.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { TimeZoneField } from '../../../components/time-zone-field.tsx';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { isOutcomeUnknown } from '../../../messages/api-error-message.ts';
import { getUndeliveredMessage } from '../../../messages/delivery-message.ts';
import { NewPlaceSheet } from '../../places-manager/components/new-place-sheet.tsx';
import { AlertFields } from '../components/alert-fields.tsx';
import { RemoveGateSheet } from '../components/remove-gate-sheet.tsx';
import { useGateSettingsForm } from '../hooks/use-gate-settings-form.ts';

export function GateSettingsScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['gateSettings', 'common']);
  const { form, mutation, saveSettings } = useGateSettingsForm(gate);
  const { control } = form;
  const { isDirty, errors } = form.formState;
  const placeId = useController({
    control,
    name: 'placeId',
    rules: { deps: 'name' },
  }).field;
  const undeliveredMessage = useTimedClientState((state, timeMs) =>
    getUndeliveredMessage(state, gate, timeMs)
  );
  const [openSheet, setOpenSheet] = useState<'newPlace' | 'remove' | null>(
    null
  );

  return (
    <StackScreen
      title={t('title')}
      subtitle={gate.name}
      footer={
        isDirty ? (
          <>
            <ApiErrorBanner error={mutation.error} />
            <Button
              label={t('common:save')}
              isBusy={mutation.isPending}
              onPress={saveSettings}
            />
          </>
        ) : (
          undeliveredMessage !== null && <Banner message={undeliveredMessage} />
        )
      }
    >
      <OfflineEditBanner />
      <FormProvider {...form}>
        <Fieldset isReadOnly={mutation.isPending}>
          <FormTextField
            control={control}
            name="name"
            label={t('nameLabel')}
            autoComplete="off"
            enterKeyHint="done"
          />
          <PlaceField
            value={placeId.value}
            error={errors.placeId?.message}
            onChange={(value) =>
              value === NEW_PLACE_ID
                ? setOpenSheet('newPlace')
                : placeId.onChange(value)
            }
          />
          <TimeZoneField />
          <HardwareFields capabilities={gate.capabilities} />
          <AlertFields gate={gate} />
        </Fieldset>
      </FormProvider>
      <Section title={t('controller')}>
        <ListGroup>
          <ListRow
            icon={Wifi}
            title={t('wifi.title')}
            description={t('wifi.description')}
            onPress={() => router.navigate(`/gates/${gate.id}/wifi`)}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t('remove.action')}
            description={t('remove.description')}
            onPress={() => setOpenSheet('remove')}
          />
        </ListGroup>
      </Section>
      {openSheet === 'newPlace' && (
        <NewPlaceSheet
          onCreated={({ id }) => placeId.onChange(id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'remove' && (
        <RemoveGateSheet gate={gate} onClose={() => setOpenSheet(null)} />
      )}
      <DiscardGuard
        isDirty={isDirty}
        message={
          isOutcomeUnknown(mutation.error)
            ? t('common:discard.unconfirmed')
            : undefined
        }
      />
    </StackScreen>
  );
}
