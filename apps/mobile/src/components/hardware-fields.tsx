import type { Gate } from '@gatepost/api-schema';
import {
  GATE_TYPES,
  MAX_RELAY_MS,
  MAX_TRAVEL_TIME_MS,
  MIN_RELAY_MS,
  MIN_TRAVEL_TIME_MS,
  MOTOR_INPUTS,
  type GateType,
} from '@gatepost/protocol';
import { Banner, RadioGroup, SegmentedControl } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DurationField } from './duration-field.tsx';
import { GATE_TYPE_ICONS } from './gate-type-icons.ts';

type HardwareSettings = Pick<
  Gate,
  'type' | 'motorInput' | 'travelTimeMs' | 'relayMs'
>;

export type HardwareFieldsProps = Pick<Gate, 'capabilities'>;

/** Edits the `HardwareSettings` of the form in the enclosing `FormProvider`. */
export function HardwareFields({
  capabilities,
}: HardwareFieldsProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const { control } = useFormContext<HardwareSettings>();
  const gateType = useController({ control, name: 'type' }).field;
  const motorInput = useController({ control, name: 'motorInput' }).field;
  const travelTimeMs = useController({ control, name: 'travelTimeMs' }).field;
  const relayMs = useController({ control, name: 'relayMs' }).field;
  const isToggle = motorInput.value === 'toggle';

  function changeType(type: GateType): void {
    gateType.onChange(type);
    // A door lock has no motor.
    if (type === 'door') motorInput.onChange('open_only');
  }

  return (
    <>
      <SegmentedControl
        label={t('typeLabel')}
        options={GATE_TYPES.map((type) => ({
          value: type,
          label: t(`common:gateTypes.${type}`),
          icon: GATE_TYPE_ICONS[type],
        }))}
        value={gateType.value}
        onChange={changeType}
      />
      {(gateType.value !== 'door' || isToggle) && (
        <RadioGroup
          label={t('motor.label')}
          hint={t('motor.hint')}
          options={MOTOR_INPUTS.map((value) => ({
            value,
            label: t(`motor.${value}.label`),
            description: t(`motor.${value}.description`),
          }))}
          value={motorInput.value}
          onChange={motorInput.onChange}
        />
      )}
      {isToggle && !capabilities.includes('toggle_motor') && (
        <Banner
          title={t('common:notices.needsUpdate')}
          message={t('motor.unsupported')}
        />
      )}
      {isToggle && (
        <DurationField
          textKey="travelTime"
          valueMs={travelTimeMs.value}
          minMs={MIN_TRAVEL_TIME_MS}
          maxMs={MAX_TRAVEL_TIME_MS}
          onChange={travelTimeMs.onChange}
        />
      )}
      <DurationField
        textKey="relay"
        valueMs={relayMs.value}
        minMs={MIN_RELAY_MS}
        maxMs={MAX_RELAY_MS}
        onChange={relayMs.onChange}
      />
    </>
  );
}
