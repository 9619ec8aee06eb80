import { ListGroup, ListRow, Logo, SPACING, Text } from '@gatepost/ui';
import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { DeleteAccountSheet } from '../components/delete-account-sheet.tsx';
import { DeviceList } from '../components/device-list.tsx';
import { DisplayNameSheet } from '../components/display-name-sheet.tsx';
import { PreferenceSection } from '../components/preference-section.tsx';
import { PrivacyRow } from '../components/privacy-row.tsx';
import { SignOutSheet } from '../components/sign-out-sheet.tsx';
import { useDevices } from '../hooks/use-devices.ts';

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation('account');
  const { appVersion } = useAdapters().deviceInfo;
  const session = useClientState((state) => state.session);
  const devicesQuery = useDevices();
  const [openSheet, setOpenSheet] = useState<
    'name' | 'signOut' | 'delete' | null
  >(null);
  if (session.status !== 'signed_in') return null;
  const { displayName, email, wantsExpiryReminder } = session.user;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <DrawerScreen title={t('title')} onRefresh={devicesQuery.refetch}>
      <ListGroup>
        <ListRow
          icon={UserRound}
          title={t('name.label')}
          description={displayName}
          onPress={() => setOpenSheet('name')}
        />
        <ListRow icon={Mail} title={t('email')} description={email} />
      </ListGroup>
      <DeviceList query={devicesQuery} currentDeviceId={session.deviceId} />
      <PreferenceSection wantsExpiryReminder={wantsExpiryReminder} />
      <View style={styles.actions}>
        <ListGroup>
          <ListRow
            icon={LifeBuoy}
            title={t('help.title')}
            onPress={() => router.push('/help')}
          />
          <PrivacyRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon={LogOut}
            title={t('signOut.action')}
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t('delete.action')}
            onPress={() => setOpenSheet('delete')}
          />
        </ListGroup>
      </View>
      <View style={styles.about}>
        <Logo size={SPACING[8]} />
        <Text variant="smallStrong" color="textSecondary" isCentered>
          {t('version', { version: appVersion })}
        </Text>
        <Text variant="small" color="textSecondary" isCentered>
          {t('privacy')}
        </Text>
      </View>
      {openSheet === 'name' && (
        <DisplayNameSheet initialName={displayName} onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </DrawerScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING[4], paddingVertical: SPACING[2] },
  about: { alignItems: 'center', gap: SPACING[1] },
});
