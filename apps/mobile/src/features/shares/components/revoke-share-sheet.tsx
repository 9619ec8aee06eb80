import type { Gate, Share } from '@gatepost/api-schema';
import { Banner, showToast } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../../components/confirm-mutation-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useCacheShare } from '../hooks/use-shares.ts';
import { findOtherActiveShares } from '../share-list-items.ts';

export interface RevokeShareSheetProps {
  gate: Gate;
  share: Share;
  /** Every share of `gate`. */
  shares: readonly Share[];
  onClose: () => void;
}

export function RevokeShareSheet({
  gate,
  share,
  shares,
  onClose,
}: RevokeShareSheetProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'revoke' });
  const cacheShare = useCacheShare();
  const mutation = useApiMutation('revokeShare', {
    onSuccess(response) {
      cacheShare(response.share);
      onClose();
      showToast('success', t('done'));
    },
  });
  const otherLabels = findOtherActiveShares(share, shares).map(
    ({ label }) => label
  );
  const presence = gate.online ? 'online' : 'offline';

  return (
    <ConfirmMutationSheet
      title={t('title', { label: share.label })}
      message={
        share.recipientId
          ? t(presence, { gateName: gate.name })
          : t('unaccepted')
      }
      confirmLabel={t('confirm')}
      mutation={mutation}
      onConfirm={() => mutation.mutate({ params: { id: share.id } })}
      onClose={onClose}
    >
      {otherLabels.length > 0 && (
        <Banner
          message={t('otherShares', {
            count: otherLabels.length,
            labels: otherLabels.join(', '),
          })}
        />
      )}
    </ConfirmMutationSheet>
  );
}
