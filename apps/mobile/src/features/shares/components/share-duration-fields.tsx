import { SegmentedControl } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { getFieldErrorMessage } from '../../../messages/field-error-message.ts';
import {
  LIMIT_RULES,
  useShareFormValues,
  type ShareFieldProps,
} from '../hooks/use-share-form.ts';
import {
  computeEndsAt,
  DURATIONS,
  getDuration,
  type Duration,
} from '../share-form-values.ts';
import { ShareDateField } from './share-date-field.tsx';

export interface ShareDurationFieldsProps extends ShareFieldProps {
  timeZone: string;
}

export function ShareDurationFields({
  control,
  timeZone,
}: ShareDurationFieldsProps): ReactElement {
  const { t } = useTranslation('shares');
  const client = useClient();
  const formatTime = useFormatGateTime(timeZone);
  const values = useShareFormValues({ control });
  const preset = useController({
    control,
    name: 'duration',
    rules: LIMIT_RULES,
  });
  const start = useController({
    control,
    name: 'startsAt',
    rules: LIMIT_RULES,
  });
  const end = useController({ control, name: 'endsAt', rules: LIMIT_RULES });
  const duration = getDuration(values);
  const isCustom = duration === 'custom';
  const endsAt = useTimedClientState((_state, timeMs) =>
    computeEndsAt(values, timeMs)
  );
  const endText = endsAt
    ? t('limits.endsAt', { time: formatTime(endsAt) })
    : t('form.untilRevoked');

  function computeDefaultEnd(startsAt: string | null): string | null {
    return computeEndsAt(
      { ...values, startsAt, duration: 'day' },
      client.getServerTimeMs()
    );
  }

  function selectDuration(newDuration: Duration): void {
    // Custom starts from the preset's end, so that it never removes an end unnoticed.
    if (newDuration === 'custom') end.field.onChange(endsAt);
    preset.field.onChange(newDuration);
  }

  function selectStart(startsAt: string | null): void {
    if (
      isCustom &&
      startsAt &&
      endsAt &&
      Date.parse(startsAt) >= Date.parse(endsAt)
    ) {
      end.field.onChange(computeDefaultEnd(startsAt));
    }
    start.field.onChange(startsAt);
  }

  return (
    <>
      <SegmentedControl
        label={t('form.duration')}
        hint={isCustom ? undefined : endText}
        options={DURATIONS.map((value) => ({
          value,
          label: t(`form.durations.${value}`),
        }))}
        value={duration}
        onChange={selectDuration}
      />
      {(isCustom || values.startsAt !== null) && (
        <ShareDateField
          name="startsAt"
          timeZone={timeZone}
          value={values.startsAt}
          onChange={selectStart}
        />
      )}
      {isCustom && (
        <ShareDateField
          name="endsAt"
          timeZone={timeZone}
          value={values.endsAt}
          suggestedValue={computeDefaultEnd(values.startsAt)}
          error={getFieldErrorMessage(end.fieldState.error)}
          onChange={end.field.onChange}
        />
      )}
    </>
  );
}
