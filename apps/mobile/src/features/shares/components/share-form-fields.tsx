import type { Gate } from '@gatepost/api-schema';
import { SHARE_ROLES } from '@gatepost/protocol';
import {
  Fieldset,
  IconLabel,
  ListGroup,
  SegmentedControl,
  SwitchRow,
} from '@gatepost/ui';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { useClient } from '../../../hooks/use-client.ts';
import { formatList } from '../../../messages/format-list.ts';
import { formatZoneName } from '../../../time/gate-time.ts';
import {
  LIMIT_RULES,
  useShareFormValues,
  type ShareFieldProps,
} from '../hooks/use-share-form.ts';
import { convertToNewShare } from '../share-form-values.ts';
import { outlastsOneGrant } from '../share-state.ts';
import { AdditionalGatesField } from './additional-gates-field.tsx';
import { RenewalNotice } from './renewal-notice.tsx';
import { ROLE_ICONS } from './role-icons.ts';
import { ShareDurationFields } from './share-duration-fields.tsx';
import {
  ShareHoursField,
  ShareWeekdaysField,
} from './share-schedule-fields.tsx';

export interface ShareFormFieldsProps extends ShareFieldProps {
  gate: Gate;
  /** The choices for `additionalGateIds`. */
  otherGates: Gate[];
  otherGatesLabel: string;
  isReadOnly: boolean;
}

/** The fields of New share and Edit share. */
export function ShareFormFields({
  control,
  gate,
  otherGates,
  otherGatesLabel,
  isReadOnly,
}: ShareFormFieldsProps): ReactElement {
  const { t } = useTranslation('shares');
  const timeMs = useClient().getServerTimeMs();
  const values = useShareFormValues({ control });
  const role = useController({ control, name: 'role', rules: LIMIT_RULES });
  const bluetoothOnly = useController({ control, name: 'isBluetoothOnly' });
  const selectedGates = [
    gate,
    ...otherGates.filter(({ id }) => values.additionalGateIds.includes(id)),
  ];
  const needsRenewal = outlastsOneGrant(
    convertToNewShare(values, timeMs),
    timeMs
  );
  const faceGateNames = selectedGates
    .filter(({ guestBiometric }) => guestBiometric)
    .map(({ name }) => name);
  const guestHintKey =
    faceGateNames.length > 0 ? 'faceRequired' : 'faceOptional';

  return (
    <Fieldset isReadOnly={isReadOnly}>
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
      <SegmentedControl
        label={t('form.role')}
        hint={t(
          `form.roleHints.${values.role === 'guest' ? guestHintKey : 'exempt'}`,
          { gateNames: formatList(faceGateNames) }
        )}
        options={SHARE_ROLES.map((value) => ({
          value,
          label: t(`roles.${value}`),
          icon: ROLE_ICONS[value],
        }))}
        value={values.role}
        onChange={role.field.onChange}
      />
      <AdditionalGatesField
        control={control}
        label={otherGatesLabel}
        gates={otherGates}
      />
      <ShareDurationFields control={control} timeZone={gate.timeZone} />
      <RenewalNotice
        audience="owner"
        gateNames={selectedGates
          .filter(({ hasConnected }) => needsRenewal && !hasConnected)
          .map(({ name }) => name)}
      />
      <ShareWeekdaysField control={control} />
      <ShareHoursField control={control} />
      <ListGroup>
        <SwitchRow
          title={t('limits.bluetoothOnly')}
          description={t('form.bluetoothOnlyHint')}
          value={values.isBluetoothOnly}
          onChange={bluetoothOnly.field.onChange}
        />
      </ListGroup>
      <IconLabel
        icon={Globe}
        label={t('form.zoneNote', { zoneName: formatZoneName(gate.timeZone) })}
      />
    </Fieldset>
  );
}
