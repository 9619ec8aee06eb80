import { Button, EmptyState, SPACING } from '@gatepost/ui';
import { router } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InitialLoadState } from '../../../components/initial-load-state.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { SHARED_GROUP_ID } from '../gate-list-rows.ts';

export interface GateListPlaceholderProps {
  groupId: string | undefined;
  /** Shows only the actions, below a card that explains why the list has no gate. */
  isCompact: boolean;
  onAddGate: () => void;
}

/** The loading, error and empty states of the gate list. */
export function GateListPlaceholder({
  groupId,
  isCompact,
  onAddGate,
}: GateListPlaceholderProps): ReactElement {
  const { t } = useTranslation('places');
  const hasGateList = useClientState((state) => state.hasGateList);
  if (!hasGateList) return <InitialLoadState />;

  const linkAction = {
    label: t('addSharedGate'),
    icon: Link,
    onPress: () => router.navigate('/add-link'),
  };
  const addAction = { label: t('addGate'), icon: Plus, onPress: onAddGate };
  if (isCompact) {
    return (
      <View style={styles.actions}>
        <Button {...linkAction} variant="secondary" />
        <Button {...addAction} variant="ghost" />
      </View>
    );
  }
  if (groupId === SHARED_GROUP_ID) {
    return (
      <EmptyState
        icon={Users}
        title={t('empty.shared.title')}
        message={t('empty.shared.message')}
        action={linkAction}
      />
    );
  }
  const scope = groupId === undefined ? 'all' : 'place';
  return (
    <>
      <EmptyState
        icon={Fence}
        title={t(`empty.${scope}.title`)}
        message={t(`empty.${scope}.message`)}
        action={addAction}
      />
      {scope === 'all' && <Button {...linkAction} variant="ghost" />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING[2],
    paddingTop: SPACING[6],
  },
});
