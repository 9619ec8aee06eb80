import { ConfirmSheet, ListGroup, Section, SwitchRow } from '@gatepost/ui';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { canOpenWhileLocked } from '../../../voice/gate-catalog.ts';
import { useVoiceSettingMutation } from '../hooks/use-voice-setting-mutation.ts';

export function LockedOpeningSection({ gate }: GateProps): ReactElement {
  const { t } = useTranslation(['voice', 'common']);
  const { mutate: saveSetting } = useVoiceSettingMutation(gate.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const setting = useClientState((state) => state.voiceSettings[gate.id]);
  const isAvailable = canOpenWhileLocked(gate);
  const isEnabled = isAvailable && setting?.isAllowedWhileLocked === true;
  const description = t(
    isEnabled ? 'locked.onDescription' : 'locked.offDescription'
  );

  function changeSetting(isAllowedWhileLocked: boolean): void {
    if (isAllowedWhileLocked) setIsConfirming(true);
    else saveSetting({ isAllowedWhileLocked });
  }

  function confirmSetting(): void {
    setIsConfirming(false);
    saveSetting({ isAllowedWhileLocked: true });
  }

  return (
    <Section title={t('locked.section')}>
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
        onConfirm={confirmSetting}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
