import { Banner } from '@gatepost/ui';
import { useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useOpenSettings } from '../../../hooks/use-open-settings.ts';

/** Warns if this phone cannot pass face confirmation. Rechecks on foreground. */
export function BiometricWarning(): ReactElement | null {
  const { t } = useTranslation(['acceptShare', 'open', 'common']);
  const { biometrics } = useAdapters();
  const openSettings = useOpenSettings();
  const { data: availability = 'available' } = useQuery({
    queryKey: ['biometricAvailability'],
    queryFn: () => biometrics.checkAvailability(),
  });
  if (availability === 'available') return null;

  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () =>
      openSettings(availability === 'not_enrolled' ? 'biometrics' : 'app'),
  };
  return (
    <Banner
      icon={ScanFace}
      title={t(`open:failures.biometric_${availability}.title`)}
      message={t(`biometrics.${availability}`)}
      action={availability === 'no_hardware' ? undefined : settingsAction}
    />
  );
}
