import { PickerSheet, SelectField, Text, TextField } from '@gatepost/ui';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePhoneZone } from '../hooks/use-phone-zone.ts';
import { getFieldErrorMessage } from '../messages/field-error-message.ts';
import { searchTimeZones } from '../messages/search-time-zones.ts';
import { formatZoneName } from '../time/gate-time.ts';
import { findZoneRecord } from '../time/time-zones.ts';

/** Edits `timeZone` in the enclosing `FormProvider`. An empty value is unset. */
export function TimeZoneField(): ReactElement {
  const { t } = useTranslation('setup', { keyPrefix: 'timeZone' });
  const {
    field: { value, onChange },
    fieldState,
  } = useController<{ timeZone: string }>({ name: 'timeZone' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('label')}
        hint={t('hint')}
        placeholder={t('placeholder')}
        error={getFieldErrorMessage(fieldState.error)}
        icon={Globe}
        value={value ? formatZoneName(value) : undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimeZonePicker
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

function TimeZonePicker({
  value,
  onChange,
  onClose,
}: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const phoneZone = usePhoneZone();
  const [searchText, setSearchText] = useState('');
  const pinnedZones = [value, phoneZone ?? ''].filter(Boolean);
  const options = searchTimeZones(searchText, pinnedZones).map((timeZone) => ({
    value: timeZone,
    label: formatZoneName(timeZone),
    description:
      timeZone === phoneZone
        ? t('timeZone.phoneZone')
        : findZoneRecord(timeZone)?.countryName,
  }));

  return (
    <PickerSheet
      isOpen
      isFullHeight
      title={t('timeZone.label')}
      closeLabel={t('common:cancel')}
      options={options}
      value={value}
      onSelect={onChange}
      onClose={onClose}
      header={
        <TextField
          label={t('timeZone.search')}
          placeholder={t('timeZone.searchPlaceholder')}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      footer={
        options.length > 0 ? undefined : (
          <Text color="textSecondary">{t('timeZone.noMatches')}</Text>
        )
      }
    />
  );
}
