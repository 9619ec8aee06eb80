import { Badge } from '@gatepost/ui';
import Check from 'lucide-react-native/icons/check';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface StatusBadgeProps {
  isAdded: boolean;
}

export function StatusBadge({ isAdded }: StatusBadgeProps): ReactElement {
  const { t } = useTranslation('voice');
  return isAdded ? (
    <Badge tone="success" icon={Check} label={t('added')} />
  ) : (
    <Badge icon={MicOff} label={t('notAdded')} />
  );
}
