import { showToast } from '@gatepost/ui';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import type { VoiceSettingChanges } from '../../../voice/own-names.ts';
import { listVoiceGates, type VoiceGate } from '../../../voice/voice-gates.ts';

export function useVoiceGates(): VoiceGate[] {
  const source = useClientState(({ gates, endedAccess, voiceSettings }) => ({
    gates,
    endedAccess,
    voiceSettings,
  }));
  return useMemo(() => listVoiceGates(source), [source]);
}

export function useVoiceSettingsMutation(): UseMutationResult<
  void,
  Error,
  VoiceSettingChanges
> {
  const { t } = useTranslation('voice');
  const client = useClient();
  return useMutation({
    mutationFn: (changes) => client.setVoiceSettings(changes),
    onError: () => showToast('error', t('saveFailed')),
  });
}
