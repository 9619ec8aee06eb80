import { ErrorState, Screen } from '@gatepost/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: () => void retry() }}
      />
    </Screen>
  );
}
