import { Icon, ListRow, showToast } from '@gatepost/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../../hooks/use-adapters.ts';

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'privacyPage' });
  const { linking } = useAdapters();

  function openPage(): void {
    linking
      .openSitePage('/privacy')
      .catch(() => showToast('error', t('failed')));
  }

  return (
    <ListRow
      role="link"
      icon={Shield}
      title={t('title')}
      description={t('description')}
      trailing={<Icon icon={ExternalLink} />}
      onPress={openPage}
    />
  );
}
