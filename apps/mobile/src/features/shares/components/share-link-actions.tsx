import { Button, useAnnouncement } from '@gatepost/ui';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { formatInvitation } from '../format-invitation.ts';
import { useGatesOfShares } from '../hooks/use-owned-gates.ts';
import type { ShareLinkProps } from './share-link-view.tsx';

export function ShareLinkActions({
  gate,
  share,
  shares,
  link,
}: ShareLinkProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'link' });
  const { clipboard, shareSheet } = useAdapters();
  const client = useClient();
  const gateNames = useGatesOfShares([share, ...shares]).map(
    ({ name }) => name
  );
  const message = formatInvitation(
    share,
    gate,
    gateNames,
    client.getServerTimeMs()
  );
  const sendMutation = useMutation({
    mutationFn: () => shareSheet.shareText(`${message}\n${link}`),
  });
  const copyMutation = useMutation({
    mutationFn: () => clipboard.setText(link),
  });
  const isCopied = copyMutation.isSuccess;
  useAnnouncement(isCopied ? t('copied') : undefined);

  return (
    <>
      <ApiErrorBanner error={sendMutation.error ?? copyMutation.error} />
      <Button label={t('send')} icon={Share2} onPress={sendMutation.mutate} />
      <Button
        label={t(isCopied ? 'copied' : 'copy')}
        icon={isCopied ? Check : Copy}
        variant="secondary"
        onPress={copyMutation.mutate}
      />
    </>
  );
}
