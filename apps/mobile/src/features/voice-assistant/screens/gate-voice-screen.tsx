import { Button, useAnnouncement } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { DEFAULT_VOICE_SETTING } from '../../../voice/gate-catalog.ts';
import { LockedOpeningSection } from '../components/locked-opening-section.tsx';
import { PhraseCard } from '../components/phrase-card.tsx';
import { ShortcutsSection } from '../components/shortcuts-section.tsx';
import { VoiceNotices } from '../components/voice-notices.tsx';
import { VoiceOverview } from '../components/voice-overview.tsx';
import { useVoiceSettingMutation } from '../hooks/use-voice-setting-mutation.ts';

export function GateVoiceScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const isAdded = useClientState((state) => gate.id in state.voiceSettings);
  const {
    mutate: saveSetting,
    isPending,
    isSuccess,
  } = useVoiceSettingMutation(gate.id);
  useAnnouncement(isSuccess ? t(isAdded ? 'added' : 'notAdded') : undefined);

  const mainButton = isAdded ? (
    <Button label={t('common:done')} onPress={navigateBack} />
  ) : (
    <Button
      label={t('add')}
      isBusy={isPending}
      onPress={() => saveSetting(DEFAULT_VOICE_SETTING)}
    />
  );

  return (
    <StackScreen title={t('title')} subtitle={gate.name} footer={mainButton}>
      <PhraseCard gateId={gate.id} isAdded={isAdded} />
      <VoiceNotices gate={gate} />
      {isAdded ? (
        <>
          <LockedOpeningSection gate={gate} />
          <ShortcutsSection gate={gate} />
          <Button
            label={t('remove')}
            variant="ghost"
            isBusy={isPending}
            onPress={() => saveSetting(null)}
          />
        </>
      ) : (
        <VoiceOverview />
      )}
    </StackScreen>
  );
}
