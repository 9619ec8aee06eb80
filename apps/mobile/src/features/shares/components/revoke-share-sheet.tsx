import { Banner, Button, Sheet, showToast, Text } from '@gatepost/ui';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { useFormatGateTime } from '../../../hooks/use-format-gate-time.ts';
import { useShareList } from '../../../hooks/use-share-list.ts';
import { formatList } from '../../../messages/format-list.ts';
import { useGatesOfShares } from '../hooks/use-owned-gates.ts';
import {
  findOtherShares,
  getLastGrantExpiry,
  type RevocableShare,
} from '../other-shares.ts';
import type { ShareProps } from './share-route.tsx';

export interface RevokeShareSheetProps extends ShareProps {
  onClose: () => void;
}

export function RevokeShareSheet({
  gate,
  share,
  onClose,
}: RevokeShareSheetProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const client = useClient();
  const formatTime = useFormatGateTime(gate.timeZone);
  const isConnected = useClientState(
    (state) => state.isOnline && state.isServerReachable
  );
  const gateShares = useShareList(gate.id).data ?? [];
  // Each revocation shortens the list, which must not change the busy sheet.
  const [submittedShares, setSubmittedShares] = useState<
    RevocableShare[] | null
  >(null);
  const otherShares =
    submittedShares ??
    findOtherShares(share, gateShares, client.getServerTimeMs());
  const allShares = [share, ...otherShares];
  const otherGates = useGatesOfShares(otherShares);
  const offlineGates = useGatesOfShares(
    allShares.filter(({ grantsExpireAt }) => grantsExpireAt)
  ).filter(({ online }) => !online);
  const lastGrantExpiry = getLastGrantExpiry(allShares, offlineGates);

  const mutation = useExclusiveMutation({
    mutationFn: (shares: RevocableShare[]) => client.revokeShares(shares),
    onMutate: () => setSubmittedShares(otherShares),
    onSuccess(result, shares) {
      onClose();
      if (result === 'sent')
        showToast('success', t('revoke.done', { count: shares.length }));
    },
  });
  const pendingCount = mutation.isPending ? mutation.variables.length : 0;
  const offlineKey = gate.capabilities.includes('owner_revocation')
    ? 'offline'
    : 'offlineUnsupported';

  return (
    <Sheet
      isOpen
      title={t('revoke.title', { label: share.label })}
      closeLabel={t('common:cancel')}
      isBusy={mutation.isPending}
      onClose={onClose}
    >
      <Text color="textSecondary">
        {share.recipientId
          ? t(`revoke.accepted.${isConnected ? 'online' : offlineKey}`)
          : t(`revoke.unaccepted.${isConnected ? 'online' : 'offline'}`)}
      </Text>
      {otherShares.length > 0 && (
        <Banner
          tone="info"
          icon={UsersRound}
          message={t('revoke.otherShares', {
            count: otherShares.length,
            gateNames: formatList(otherGates.map(({ name }) => name)),
          })}
        />
      )}
      {isConnected && lastGrantExpiry !== undefined && (
        <Banner
          message={t('revoke.offlineGates', {
            count: offlineGates.length,
            gateNames: formatList(offlineGates.map(({ name }) => name)),
            time: formatTime(lastGrantExpiry),
          })}
        />
      )}
      <ApiErrorBanner error={mutation.error} />
      <Button
        label={
          allShares.length === 2
            ? t('revoke.confirmBoth')
            : t('revoke.confirm', { count: allShares.length })
        }
        variant="destructive"
        isBusy={pendingCount === allShares.length}
        onPress={() => mutation.mutate(allShares)}
      />
      {otherShares.length > 0 && (
        <Button
          label={t('revoke.confirmOnlyThis')}
          variant="destructiveGhost"
          isBusy={pendingCount === 1}
          onPress={() => mutation.mutate([share])}
        />
      )}
    </Sheet>
  );
}
