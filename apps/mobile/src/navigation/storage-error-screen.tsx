import { EmptyState, ErrorState, Screen } from '@gatepost/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../hooks/use-client.ts';

export interface StorageErrorScreenProps {
  status: 'locked' | 'update_required';
}

/** Unreadable storage is not a sign-out, so it must not lead to Sign in. */
export function StorageErrorScreen({
  status,
}: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  return (
    <Screen>
      {status === 'locked' ? (
        <ErrorState
          icon={LockKeyhole}
          title={t('storageLocked.title')}
          message={t('storageLocked.message')}
          action={{
            label: t('retry'),
            onPress: () => void client.synchronizeState(),
          }}
        />
      ) : (
        <EmptyState
          icon={CircleArrowUp}
          title={t('updateRequired.title')}
          message={t('updateRequired.message')}
        />
      )}
    </Screen>
  );
}
