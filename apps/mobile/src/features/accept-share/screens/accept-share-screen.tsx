import { ApiError } from '@gatepost/client';
import { Button } from '@gatepost/ui';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { QueryPlaceholder } from '../../../components/query-status.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { ShareOffer } from '../components/share-offer.tsx';
import { useSharePreview } from '../hooks/use-share-preview.ts';
import { useShareToken } from '../hooks/use-share-token.ts';
import { LINK_REFUSALS, LinkRefusedScreen } from './link-refused-screen.tsx';
import { ShareAcceptedScreen } from './share-accepted-screen.tsx';

export function AcceptShareScreen(): ReactElement {
  const token = useShareToken();
  return token === null ? (
    <Redirect href="/" />
  ) : (
    <ShareOfferScreen key={token} token={token} />
  );
}

interface ShareOfferScreenProps {
  token: string;
}

function ShareOfferScreen({ token }: ShareOfferScreenProps): ReactElement {
  const { t } = useTranslation('acceptShare');
  const mutation = useApiMutation('acceptShare');
  // An acceptance uses the link even if its response is lost. A new preview
  // would then be refused, whereas a repeated acceptance succeeds.
  const query = useSharePreview(token, mutation.isIdle);
  const error = mutation.isIdle ? query.error : mutation.error;
  const refusal = LINK_REFUSALS.find(
    (code) => error instanceof ApiError && error.code === code
  );

  if (refusal) return <LinkRefusedScreen token={token} refusal={refusal} />;
  if (!query.data) {
    return (
      <StackScreen title={t('title')}>
        <QueryPlaceholder query={query} />
      </StackScreen>
    );
  }
  if (mutation.isSuccess)
    return <ShareAcceptedScreen gate={mutation.data.gate} {...query.data} />;
  return (
    <StackScreen
      title={t('title')}
      footer={
        <>
          <ApiErrorBanner error={mutation.error} />
          <Button
            label={t('accept')}
            isBusy={mutation.isPending}
            onPress={() => mutation.mutate({ body: { token } })}
          />
          <Button
            label={t('decline')}
            variant="ghost"
            isDisabled={mutation.isPending}
            onPress={navigateBack}
          />
        </>
      }
    >
      <ShareOffer {...query.data} />
    </StackScreen>
  );
}
