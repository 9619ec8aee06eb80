import { Button, EmptyState, ErrorState, Screen } from '@gatepost/ui';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../hooks/use-client.ts';

export interface StorageErrorScreenProps {
  status: 'locked' | 'update_required';
}

/** Unreadable storage is usually transient, so Sign in follows only a failed Retry. */
export function StorageErrorScreen({
  status,
}: StorageErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const [hasRetried, setHasRetried] = useState(false);
  return (
    <Screen>
      {status === 'locked' ? (
        <ErrorState
          icon={LockKeyhole}
          title={t('storageLocked.title')}
          message={t('storageLocked.message')}
          action={{
            label: t('retry'),
            onPress: () =>
              void client.waitUntilLoaded().then(() => setHasRetried(true)),
          }}
        />
      ) : (
        <EmptyState
          icon={CircleArrowUp}
          title={t('updateRequired.title')}
          message={t('updateRequired.message')}
        />
      )}
      {hasRetried && (
        <Button
          variant="secondary"
          label={t('storageLocked.signInAgain')}
          onPress={() => void client.signOut()}
        />
      )}
    </Screen>
  );
}
