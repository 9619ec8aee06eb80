import { EmptyState, ErrorState } from '@gatepost/ui';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useClient } from '../../../hooks/use-client.ts';

export const LINK_REFUSALS = [
  'link_invalid',
  'already_accepted',
  'own_share',
] as const;

export interface LinkRefusedScreenProps {
  token: string;
  refusal: (typeof LINK_REFUSALS)[number];
}

export function LinkRefusedScreen({
  token,
  refusal,
}: LinkRefusedScreenProps): ReactElement {
  const { t } = useTranslation(['acceptShare', 'common']);
  const client = useClient();
  const hasAccess = refusal !== 'link_invalid';
  const StateView = hasAccess ? EmptyState : ErrorState;

  // The refusal is final, so the next launch must not return to this screen.
  useEffect(() => void client.releaseShareLink(token), [client, token]);

  return (
    <StackScreen title={t('title')}>
      <StateView
        icon={hasAccess ? CircleCheck : Link2Off}
        title={t(`refusals.${refusal}.title`)}
        message={t(`refusals.${refusal}.message`)}
        action={{
          label: t('common:goToGates'),
          onPress: () => router.dismissTo('/'),
        }}
      />
    </StackScreen>
  );
}
