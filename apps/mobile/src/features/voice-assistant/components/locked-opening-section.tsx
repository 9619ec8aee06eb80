import type { VoiceSetting } from '@gatepost/client';
import { ConfirmSheet, ListGroup, Section, SwitchRow } from '@gatepost/ui';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { canOpenWhileLocked } from '../../../voice/locked-opening.ts';
import { useVoiceSettingsMutation } from '../hooks/use-voice-settings.ts';

export interface LockedOpeningSectionProps extends GateProps {
  setting: VoiceSetting;
}

export function LockedOpeningSection({
  gate,
  setting,
}: LockedOpeningSectionProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { mutate: saveSettings } = useVoiceSettingsMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const isAvailable = canOpenWhileLocked(gate);
  const isEnabled = setting.isAllowedWhileLocked;
  const hasGuestShare = gate.shares.some(({ role }) => role === 'guest');
  const description = t(
    isEnabled ? 'locked.onDescription' : 'locked.offDescription'
  );

  function saveSetting(isAllowedWhileLocked: boolean): void {
    setIsConfirming(false);
    saveSettings({ [gate.id]: { ...setting, isAllowedWhileLocked } });
  }

  function changeSetting(isAllowedWhileLocked: boolean): void {
    if (isAllowedWhileLocked) setIsConfirming(true);
    else saveSetting(false);
  }

  return (
    <Section
      title={t('locked.section')}
      footnote={isEnabled && hasGuestShare ? t('locked.guestShare') : undefined}
    >
      <ListGroup>
        <SwitchRow
          icon={isEnabled ? LockOpen : Lock}
          tone={isEnabled ? 'warning' : 'neutral'}
          title={t('locked.title')}
          description={isAvailable ? description : t('locked.guestDescription')}
          value={isEnabled}
          isDisabled={!isAvailable}
          onChange={changeSetting}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('locked.confirmTitle')}
        message={t('locked.confirmMessage', { gateName: gate.name })}
        confirmLabel={t('locked.confirm')}
        closeLabel={t('common:cancel')}
        isDestructive={false}
        onConfirm={() => saveSetting(true)}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
