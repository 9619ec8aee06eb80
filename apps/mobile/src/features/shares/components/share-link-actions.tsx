import { Button, useAnnouncement } from '@gatepost/ui';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { formatGateDateTime } from '../../../time/gate-time.ts';
import type { ShareLinkProps } from './share-link-view.tsx';

export function ShareLinkActions({
  gate,
  share,
  link,
}: ShareLinkProps): ReactElement {
  const { t } = useTranslation('shares', { keyPrefix: 'link' });
  const { clipboard, shareSheet } = useAdapters();
  const message = t('message', {
    ownerName: gate.ownerName,
    gateName: gate.name,
    deadline: formatGateDateTime(
      Date.parse(share.linkExpiresAt),
      gate.timeZone
    ),
  });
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
