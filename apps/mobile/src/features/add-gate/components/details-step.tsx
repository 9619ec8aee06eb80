import { GATE_TYPES } from '@gatepost/protocol';
import { Banner, Button, SegmentedControl } from '@gatepost/ui';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { GATE_TYPE_ICONS } from '../../../components/gate-type-icons.ts';
import { PlaceField } from '../../../components/place-field.tsx';
import { RelayDurationField } from '../../../components/relay-duration-field.tsx';
import { StepHeading } from '../../../components/step-heading.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { NEW_PLACE_ID, type GateDetails } from '../gate-details-schema.ts';
import type { GateDetailsForm } from '../hooks/use-gate-details-form.ts';
import { WizardStep } from './wizard-step.tsx';

export interface DetailsStepProps {
  form: GateDetailsForm;
  onSubmit: (details: GateDetails) => void;
  onBack: () => void;
}

export function DetailsStep({
  form,
  onSubmit,
  onBack,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation(['addGate', 'common']);
  const { control } = form;
  const hasPlaces = useClientState(({ places }) => places.length > 0);
  const { value: placeId, onChange: setPlaceId } = useController({
    control,
    name: 'placeId',
  }).field;
  const { value: gateType, onChange: setGateType } = useController({
    control,
    name: 'type',
  }).field;
  const { value: relayMs, onChange: setRelayMs } = useController({
    control,
    name: 'relayMs',
  }).field;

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
      <StepHeading title={t('details.title')} message={t('details.message')} />
      <FormTextField
        control={control}
        name="name"
        label={t('details.nameLabel')}
        placeholder={t('details.namePlaceholder')}
        autoComplete="off"
        enterKeyHint="done"
      />
      {hasPlaces && (
        <PlaceField
          value={placeId}
          newPlaceValue={NEW_PLACE_ID}
          onChange={setPlaceId}
        />
      )}
      {placeId === NEW_PLACE_ID && (
        <FormTextField
          control={control}
          name="placeName"
          label={t(
            hasPlaces ? 'details.newPlaceLabel' : 'details.firstPlaceLabel'
          )}
          placeholder={t('details.placePlaceholder')}
          autoComplete="off"
          enterKeyHint="done"
        />
      )}
      <SegmentedControl
        label={t('details.typeLabel')}
        options={GATE_TYPES.map((type) => ({
          value: type,
          label: t(`common:gateTypes.${type}`),
          icon: GATE_TYPE_ICONS[type],
        }))}
        value={gateType}
        onChange={setGateType}
      />
      <RelayDurationField value={relayMs} onChange={setRelayMs} />
      {gateType !== 'door' && (
        <Banner tone="info" icon={Cable} message={t('details.wiringAdvice')} />
      )}
    </WizardStep>
  );
}
