import { Button, useAnnouncement } from '@gatepost/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import {
  navigateBack,
  StackScreen,
} from '../../../components/stack-screen.tsx';
import { assignSpokenName, previewPhrase } from '../../../voice/own-names.ts';
import { LockedOpeningSection } from '../components/locked-opening-section.tsx';
import { PhraseCard } from '../components/phrase-card.tsx';
import { ShortcutsSection } from '../components/shortcuts-section.tsx';
import { SpokenNameRow } from '../components/spoken-name-row.tsx';
import { SpokenNameSheet } from '../components/spoken-name-sheet.tsx';
import { VoiceNotices } from '../components/voice-notices.tsx';
import { VoiceOverview } from '../components/voice-overview.tsx';
import {
  useVoiceGates,
  useVoiceSettingsMutation,
} from '../hooks/use-voice-settings.ts';

export function GateVoiceScreen({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const voiceGates = useVoiceGates();
  const voiceGate = voiceGates.find((entry) => entry.gate.id === gate.id);
  const isAdded = voiceGate !== undefined;
  const preview = previewPhrase(voiceGates, gate);
  const [isEditingName, setIsEditingName] = useState(false);
  const {
    mutate: saveSettings,
    isPending,
    isSuccess,
  } = useVoiceSettingsMutation();
  useAnnouncement(isSuccess ? t(isAdded ? 'added' : 'notAdded') : undefined);

  function addGate(): void {
    if (preview.problem) setIsEditingName(true);
    else saveSettings(assignSpokenName(voiceGates, gate, gate.name));
  }

  const mainButton = isAdded ? (
    <Button key="done" label={t('common:done')} onPress={navigateBack} />
  ) : (
    <Button key="add" label={t('add')} isBusy={isPending} onPress={addGate} />
  );

  return (
    <StackScreen title={t('title')} subtitle={gate.name} footer={mainButton}>
      <PhraseCard {...preview} gateName={gate.name} isAdded={isAdded} />
      <VoiceNotices gate={gate} isAdded={isAdded} />
      {voiceGate ? (
        <>
          <SpokenNameRow
            voiceGate={voiceGate}
            onPress={() => setIsEditingName(true)}
          />
          <LockedOpeningSection gate={gate} setting={voiceGate.setting} />
          <ShortcutsSection gate={gate} />
          <Button
            label={t('remove')}
            variant="ghost"
            isBusy={isPending}
            onPress={() => saveSettings({ [gate.id]: null })}
          />
        </>
      ) : (
        <VoiceOverview gate={gate} />
      )}
      {isEditingName && (
        <SpokenNameSheet
          gate={gate}
          initialName={preview.spokenName}
          isAdded={isAdded}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </StackScreen>
  );
}
