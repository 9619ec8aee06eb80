import { showToast } from '@gatepost/ui';
import { useTranslation } from 'react-i18next';
import type { SettingsPage } from '../ports/app-adapters.ts';
import { useAdapters } from './use-adapters.ts';

/** Returns a function that opens a page of the system's Settings app. */
export function useOpenSettings(): (page: SettingsPage) => void {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  return (page) => {
    linking
      .openSettings(page)
      .catch(() => showToast('error', t('errors.settingsUnavailable')));
  };
}
