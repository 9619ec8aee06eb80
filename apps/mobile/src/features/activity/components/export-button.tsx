import type { ActivityFilter } from '@gatepost/api-schema';
import { MINUTE_MS } from '@gatepost/protocol';
import { Button, showToast } from '@gatepost/ui';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { getLoadErrorMessage } from '../../../messages/api-error-message.ts';
import { useRuntime } from '../../../runtime/runtime-context.ts';

export interface ExportButtonProps extends GateProps {
  query: ActivityFilter;
}

const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

export function ExportButton({ gate, query }: ExportButtonProps): ReactElement {
  const { t } = useTranslation('activity');
  const { adapters, client } = useRuntime();

  async function shareExport(): Promise<void> {
    const csv = await client.sendRequest(
      'exportEvents',
      { params: { id: gate.id }, query },
      { timeoutMs: EXPORT_TIMEOUT_MS }
    );
    const nameParts = [gate.name, t('title'), query.firstDate, query.lastDate];
    await adapters.shareSheet.shareFile({
      name: `${nameParts.filter(Boolean).join(' ')}.csv`,
      mimeType: 'text/csv',
      // Decoding the response can remove the byte order mark, which Excel needs.
      text: csv.replace(/^\ufeff?/, '\ufeff'),
    });
  }

  const mutation = useExclusiveMutation({
    mutationFn: shareExport,
    onError: (error) => showToast('error', getLoadErrorMessage(error)),
  });
  return (
    <Button
      label={t('export.action')}
      accessibilityLabel={t('export.actionLabel')}
      icon={Share2}
      variant="ghost"
      isCompact
      isBusy={mutation.isPending}
      onPress={() => mutation.mutate(undefined)}
    />
  );
}
