import type { ClaimTarget } from '@gatepost/client';
import { Button, RadioGroup } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { HardwareFields } from '../../../components/hardware-fields.tsx';
import { NEW_PLACE_ID, PlaceField } from '../../../components/place-field.tsx';
import { StepHeading } from '../../../components/step-heading.tsx';
import { TimeZoneField } from '../../../components/time-zone-field.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { usePhoneZone } from '../../../hooks/use-phone-zone.ts';
import type { GateDetailsForm } from '../hooks/use-gate-details-form.ts';
import { WizardStep } from './wizard-step.tsx';

export interface DetailsStepProps {
  form: GateDetailsForm;
  target: ClaimTarget;
  onSubmit: () => void;
  onBack: () => void;
}

export function DetailsStep({
  form,
  target,
  onSubmit,
  onBack,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation(['addGate', 'common']);
  const { control } = form;
  const { existingGate, shareCount, capabilities } = target;
  const hasPhoneZone = usePhoneZone() !== null;
  const shouldKeepShares = useController({
    control,
    name: 'shouldKeepShares',
  }).field;
  const headingKey = existingGate ? 'existingGate' : 'details';

  return (
    <WizardStep
      name="details"
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => void form.handleSubmit(onSubmit)()}
        />
      }
    >
      <FormProvider {...form}>
        <StepHeading
          title={t(`${headingKey}.title`)}
          message={t(`${headingKey}.message`)}
        />
        {shareCount > 0 && (
          <RadioGroup
            label={t('existingGate.shares', { count: shareCount })}
            options={(['keep', 'revoke'] as const).map((choice) => ({
              value: choice === 'keep',
              label: t(`existingGate.${choice}.label`),
              description: t(`existingGate.${choice}.description`),
            }))}
            value={shouldKeepShares.value}
            onChange={shouldKeepShares.onChange}
          />
        )}
        <FormTextField
          control={control}
          name="name"
          label={t('details.nameLabel')}
          placeholder={t('details.namePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
        <PlaceFields form={form} />
        {(existingGate !== null || !hasPhoneZone) && <TimeZoneField />}
        <HardwareFields capabilities={capabilities} />
      </FormProvider>
    </WizardStep>
  );
}

function PlaceFields({ form }: Pick<DetailsStepProps, 'form'>): ReactElement {
  const { t } = useTranslation('addGate');
  const { control } = form;
  const places = useClientState((state) => state.places);
  const placeId = useController({ control, name: 'placeId' }).field;
  const hasPlaces = places.length > 0;
  const isNewPlace = !places.some(({ id }) => id === placeId.value);

  function selectPlace(selectedId: string): void {
    placeId.onChange(selectedId);
    // If another phone deletes the place, its name becomes that of a new one.
    form.setValue(
      'placeName',
      places.find(({ id }) => id === selectedId)?.name ?? ''
    );
    form.clearErrors(['name', 'placeName']);
  }

  return (
    <>
      {hasPlaces && (
        <PlaceField
          value={isNewPlace ? NEW_PLACE_ID : placeId.value}
          onChange={selectPlace}
        />
      )}
      {isNewPlace && (
        <FormTextField
          control={control}
          name="placeName"
          label={t(
            hasPlaces ? 'details.newPlaceLabel' : 'details.firstPlaceLabel'
          )}
          placeholder={t('details.placePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
          onChangeText={() => form.clearErrors('name')}
        />
      )}
    </>
  );
}
