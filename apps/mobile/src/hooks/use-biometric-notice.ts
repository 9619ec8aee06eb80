import type { BannerProps } from '@gatepost/ui';
import { useQuery } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useAdapters } from './use-adapters.ts';
import { useOpenSettings } from './use-open-settings.ts';

/** Describes why this phone cannot pass face confirmation. Rechecks on foreground. */
export function useBiometricNotice(): BannerProps | null {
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
  return {
    icon: ScanFace,
    title: t(`open:failures.biometric_${availability}.title`),
    message: t(`biometrics.${availability}`),
    action: availability === 'no_hardware' ? undefined : settingsAction,
  };
}
