import type { Gate, Share } from '@gatepost/api-schema';
import { Button, Sheet, Text } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { getShareState } from '../share-state.ts';
import { ShareLinkActions } from './share-link-actions.tsx';
import { ShareLinkView } from './share-link-view.tsx';

export interface ReplaceLinkSheetProps {
  gate: Gate;
  share: Share;
  onClose: () => void;
}

export function ReplaceLinkSheet({
  gate,
  share,
  onClose,
}: ReplaceLinkSheetProps): ReactElement {
  const { t } = useTranslation(['shares', 'common']);
  const client = useClient();
  const mutation = useApiMutation('replaceShareLink');

  return (
    <Sheet
      isOpen
      title={t('replaceLink.actionLabel', { label: share.label })}
      closeLabel={t(mutation.isSuccess ? 'common:done' : 'common:cancel')}
      isBusy={mutation.isPending}
      isDismissible={!mutation.isSuccess}
      onClose={onClose}
    >
      {mutation.isSuccess ? (
        <>
          <ShareLinkView gate={gate} {...mutation.data} />
          <ShareLinkActions gate={gate} {...mutation.data} />
        </>
      ) : (
        <>
          <Text color="textSecondary">
            {t(
              getShareState(share, client.getServerTimeMs()) === 'invited'
                ? 'replaceLink.pending'
                : 'replaceLink.expired'
            )}
          </Text>
          <ApiErrorBanner error={mutation.error} />
          <Button
            label={t('replaceLink.confirm')}
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate({ params: { id: share.id } })}
          />
        </>
      )}
    </Sheet>
  );
}
