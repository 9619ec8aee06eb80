import { Screen, type ScreenProps } from '@gatepost/ui';
import { useIsFocused, useNavigation } from 'expo-router';
import type { DrawerNavigationProp } from 'expo-router/drawer';
import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export type DrawerScreenProps = Omit<ScreenProps, 'navigationButton'>;

export function DrawerScreen(screenProps: DrawerScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation =
    useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return (
    <Screen
      {...screenProps}
      isFocused={useIsFocused()}
      navigationButton={{
        icon: Menu,
        label: t('menu'),
        onPress: () => navigation.openDrawer(),
      }}
    />
  );
}
