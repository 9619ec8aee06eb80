import { PickerSheet, SelectField, Text, TextField } from '@gatepost/ui';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { formatZoneName } from '../../../time/gate-time.ts';
import { searchTimeZones } from '../search-time-zones.ts';

export interface TimeZoneFieldProps {
  /** An IANA time zone name. */
  value: string;
  onChange: (timeZone: string) => void;
}

export function TimeZoneField(fieldProps: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('gateSettings', { keyPrefix: 'timeZone' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('label')}
        hint={t('hint')}
        icon={Globe}
        value={formatZoneName(fieldProps.value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimeZonePicker
          {...fieldProps}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface TimeZonePickerProps extends TimeZoneFieldProps {
  onClose: () => void;
}

function TimeZonePicker({
  value,
  onChange,
  onClose,
}: TimeZonePickerProps): ReactElement {
  const { t } = useTranslation(['gateSettings', 'common']);
  const phoneZone = useAdapters().deviceInfo.getTimeZone();
  const [searchText, setSearchText] = useState('');
  const options = searchTimeZones(searchText, [value, phoneZone]).map(
    (timeZone) => ({
      value: timeZone,
      label: formatZoneName(timeZone),
      description:
        timeZone === phoneZone
          ? t('timeZone.phoneZone')
          : timeZone.split('/')[0],
    })
  );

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
