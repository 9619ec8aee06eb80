import { Button } from '@gatepost/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { StackScreen } from '../../../components/stack-screen.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { DEFAULT_VOICE_SETTING } from '../../../voice/gate-catalog.ts';
import { GateNotices } from '../components/gate-notices.tsx';
import { LockedOpeningSection } from '../components/locked-opening-section.tsx';
import { PhraseCard } from '../components/phrase-card.tsx';
import { ShortcutsSection } from '../components/shortcuts-section.tsx';
import { VoiceOverview } from '../components/voice-overview.tsx';
import { useVoiceSettingMutation } from '../hooks/use-voice-setting-mutation.ts';

export function GateVoiceScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation('voice');
  const isAdded = useClientState((state) => gate.id in state.voiceSettings);
  const { mutate: saveSetting, isPending } = useVoiceSettingMutation(gate.id);

  return (
    <StackScreen
      title={t('title')}
      subtitle={gate.name}
      footer={
        <Button
          label={t(isAdded ? 'remove' : 'add')}
          variant={isAdded ? 'secondary' : 'primary'}
          isBusy={isPending}
          onPress={() => saveSetting(isAdded ? null : DEFAULT_VOICE_SETTING)}
        />
      }
    >
      <PhraseCard gateId={gate.id} isAdded={isAdded} />
      {isAdded ? (
        <>
          <GateNotices gate={gate} />
          <LockedOpeningSection gate={gate} />
          <ShortcutsSection gate={gate} />
        </>
      ) : (
        <VoiceOverview />
      )}
    </StackScreen>
  );
}
