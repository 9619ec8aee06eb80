import { IconButton, TextField } from '@gatepost/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface NameSearchFieldProps {
  value: string;
  onChange: (searchText: string) => void;
}

export function NameSearchField({
  value,
  onChange,
}: NameSearchFieldProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'search' });
  return (
    <TextField
      label={t('label')}
      placeholder={t('placeholder')}
      value={value}
      autoComplete="off"
      autoCorrect={false}
      inputMode="search"
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
