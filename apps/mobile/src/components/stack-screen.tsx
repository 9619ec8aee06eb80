import { Screen, type ScreenProps } from '@gatepost/ui';
import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface StackScreenProps extends Omit<
  ScreenProps,
  'navigationButton'
> {
  /** Replaces the Back button's navigation, as for the steps of one screen. */
  onBack?: () => void;
}

export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function StackScreen({
  onBack = navigateBack,
  ...screenProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      {...screenProps}
      isFocused={useIsFocused()}
      navigationButton={{ icon: ArrowLeft, label: t('back'), onPress: onBack }}
    />
  );
}
