import { ResultOverlay } from '@gatepost/ui';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { getOpenFailureText } from '../../../messages/open-outcome-message.ts';
import { useFailureActions } from '../hooks/use-failure-actions.ts';
import { useStaleResultDismissal } from '../hooks/use-stale-result-dismissal.ts';

/** Shows the newest open attempt over every screen. */
export function OpenOverlay(): ReactElement | null {
  const { t } = useTranslation('open');
  const client = useClient();
  const listFailureActions = useFailureActions();
  const attempt = useClientState(({ openAttempts }) =>
    Object.values(openAttempts).at(-1)
  );
  useStaleResultDismissal();
  if (!attempt) return null;

  const { gateId, gateName } = attempt;
  const commonProps = {
    subject: gateName,
    onDismiss: () => client.dismissOpenAttempt(gateId),
  };

  if (attempt.stage === 'opened') {
    // No button: a tap aimed at it could reach an Open button after dismissal.
    return (
      <ResultOverlay
        key={gateId}
        {...commonProps}
        status="success"
        title={t('effects.opened')}
        message={t(`transports.${attempt.outcome.transport}`)}
      />
    );
  }
  if (attempt.stage === 'failed') {
    const { outcome } = attempt;
    const text = getOpenFailureText(outcome, client.getServerTimeMs());
    return (
      <ResultOverlay
        key={gateId}
        {...commonProps}
        {...text}
        status="failure"
        icon={outcome.reason.startsWith('biometric_') ? ScanFace : undefined}
        actions={listFailureActions(gateId, outcome.reason)}
      />
    );
  }
  return (
    <ResultOverlay
      key={gateId}
      {...commonProps}
      status="pending"
      icon={attempt.stage === 'biometric' ? ScanFace : undefined}
      title={t(`stages.${attempt.stage}`)}
      message={
        attempt.transport ? t(`transports.${attempt.transport}`) : undefined
      }
    />
  );
}
