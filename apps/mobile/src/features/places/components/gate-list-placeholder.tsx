import { Button, EmptyState } from '@gatepost/ui';
import { router } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialLoadState } from '../../../components/initial-load-state.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { SHARED_GROUP_ID } from '../gate-list-rows.ts';

export interface GateListPlaceholderProps {
  groupId: string | undefined;
  onAddGate: () => void;
}

/** The loading, error and empty states of the gate list. */
export function GateListPlaceholder({
  groupId,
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
        action={{ label: t('addGate'), icon: Plus, onPress: onAddGate }}
      />
      {scope === 'all' && <Button {...linkAction} variant="ghost" />}
    </>
  );
}
