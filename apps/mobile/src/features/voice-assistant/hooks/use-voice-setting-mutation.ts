import type { VoiceSetting } from '@gatepost/client';
import { showToast } from '@gatepost/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../hooks/use-client.ts';

/** A null setting removes the gate from the voice assistant. */
export function useVoiceSettingMutation(
  gateId: string
): UseMutationResult<void, Error, VoiceSetting | null> {
  const { t } = useTranslation('voice');
  const client = useClient();
  return useMutation({
    mutationFn: (setting) => client.setVoiceSetting(gateId, setting),
    onError: () => showToast('error', t('saveFailed')),
  });
}
