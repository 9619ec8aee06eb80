import {
  createThemedStyles,
  DrawerRow,
  Logo,
  SPACING,
  Text,
} from '@gatepost/ui';
import { router, type Href } from 'expo-router';
import {
  useDrawerProgress,
  type DrawerContentComponentProps,
} from 'expo-router/drawer';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPen from 'lucide-react-native/icons/map-pin-pen';
import Mic from 'lucide-react-native/icons/mic';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ALL_GROUPS_ID, SHARED_GROUP_ID } from '../gate-list-rows.ts';
import { useGateGroups } from '../hooks/use-gate-groups.ts';

const DESTINATIONS = [
  { routeName: 'add-link', icon: Link, labelKey: 'addSharedGate' },
  { routeName: 'places', icon: MapPinPen, labelKey: 'drawer.managePlaces' },
  {
    routeName: 'voice-assistant',
    icon: Mic,
    labelKey: 'drawer.voiceAssistant',
  },
  { routeName: 'account', icon: CircleUser, labelKey: 'drawer.account' },
] as const;

export function DrawerMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const groups = useGateGroups();
  const progress = useDrawerProgress();
  // A closed drawer is only off screen, where keyboard focus would still enter it.
  const visibilityStyle = useAnimatedStyle(() => ({
    display: progress.get() > 0 ? 'flex' : 'none',
  }));

  const route = state.routes[state.index];
  const params: { group?: string } = route?.params ?? {};
  const selectedGroupId =
    groups.find(({ id }) => id === params.group)?.id ?? ALL_GROUPS_ID;
  const activeId = route?.name === 'index' ? selectedGroupId : route?.name;

  function navigateTo(href: Href): void {
    navigation.closeDrawer();
    router.navigate(href);
  }

  function selectGroup(group: string): void {
    navigateTo({ pathname: '/', params: { group } });
  }

  return (
    <Animated.View
      role="navigation"
      aria-label={t('common:menu')}
      style={[
        styles.menu,
        { paddingTop: insets.top, paddingStart: insets.left },
        visibilityStyle,
      ]}
    >
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + SPACING[3] },
        ]}
      >
        <View style={styles.brand}>
          <Logo size={SPACING[10]} />
          <Text variant="heading">{t('common:appName')}</Text>
        </View>
        <Text
          variant="label"
          role="heading"
          color="textSecondary"
          style={styles.heading}
        >
          {t('drawer.places')}
        </Text>
        <DrawerRow
          icon={LayoutGrid}
          label={t('allGates')}
          isActive={activeId === ALL_GROUPS_ID}
          onPress={() => selectGroup(ALL_GROUPS_ID)}
        />
        {groups.map(({ id, name }) => (
          <DrawerRow
            key={id}
            icon={id === SHARED_GROUP_ID ? Users : MapPin}
            label={name}
            isActive={activeId === id}
            onPress={() => selectGroup(id)}
          />
        ))}
        <View style={styles.divider} />
        {DESTINATIONS.map(({ routeName, icon, labelKey }) => (
          <DrawerRow
            key={routeName}
            icon={icon}
            label={t(labelKey)}
            isActive={activeId === routeName}
            onPress={() => navigateTo(`/${routeName}`)}
          />
        ))}
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING[3] },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[3],
    padding: SPACING[3],
  },
  heading: { margin: SPACING[3], marginBottom: SPACING[2] },
  divider: {
    flexGrow: 1,
    margin: SPACING[3],
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
