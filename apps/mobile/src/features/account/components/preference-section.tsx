import { ListGroup, Section, SwitchRow } from '@gatepost/ui';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';

export interface PreferenceSectionProps {
  wantsExpiryReminder: boolean;
}

export function PreferenceSection({
  wantsExpiryReminder,
}: PreferenceSectionProps): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'preferences' });
  const client = useClient();
  const { confirmsRemoteOpen } = useClientState((state) => state.preferences);
  const localUpdate = useExclusiveMutation({
    mutationFn: client.setPreferences,
  });
  const accountUpdate = useApiMutation('updateAccount');
  const pendingBody = accountUpdate.isPending
    ? accountUpdate.variables.body
    : undefined;

  return (
    <Section title={t('title')}>
      <ListGroup>
        <SwitchRow
          icon={Hand}
          title={t('confirmTitle')}
          description={t('confirmDescription')}
          value={confirmsRemoteOpen}
          onChange={(value) =>
            localUpdate.mutate({ confirmsRemoteOpen: value })
          }
        />
        <SwitchRow
          icon={BellRing}
          title={t('reminderTitle')}
          description={t('reminderDescription')}
          value={pendingBody?.wantsExpiryReminder ?? wantsExpiryReminder}
          isDisabled={accountUpdate.isPending}
          onChange={(value) =>
            accountUpdate.mutate({ body: { wantsExpiryReminder: value } })
          }
        />
      </ListGroup>
      <ApiErrorBanner error={accountUpdate.error ?? localUpdate.error} />
    </Section>
  );
}
