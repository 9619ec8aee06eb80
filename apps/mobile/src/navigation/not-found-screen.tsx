import { EmptyState } from '@gatepost/ui';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack, StackScreen } from '../components/stack-screen.tsx';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmptyState
        icon={Unlink}
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('close'), onPress: navigateBack }}
      />
    </StackScreen>
  );
}
