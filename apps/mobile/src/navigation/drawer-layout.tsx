import { useTheme } from '@gatepost/ui';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrawerMenu } from '../features/places/components/drawer-menu.tsx';

export function DrawerLayout(): ReactElement {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  return (
    <Drawer
      drawerContent={(contentProps) => <DrawerMenu {...contentProps} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('drawer.close'),
      }}
    >
      <Drawer.Screen name="index" />
      <Drawer.Screen name="add-link" />
      <Drawer.Screen name="places" />
      <Drawer.Screen name="voice-assistant" />
      <Drawer.Screen name="account" />
    </Drawer>
  );
}
