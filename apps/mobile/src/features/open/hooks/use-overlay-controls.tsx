import {
  findGate,
  getExpectedAccess,
  getGateControl,
  type GateControl,
  type OpenAttempt,
  type OpenOptions,
} from '@gatepost/client';
import { OpenButton, type Action, type ResultOverlayProps } from '@gatepost/ui';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import { canBluetoothHelp, canRetryHelp } from '../failure-kinds.ts';
import { useFailureRemedy } from './use-failure-remedy.ts';
import { useOpenGate } from './use-open-gate.ts';

type OverlayControls = Pick<ResultOverlayProps, 'status'> &
  Partial<ResultOverlayProps>;

/** What the overlay offers at the stage of `attempt`. */
export function useOverlayControls(attempt: OpenAttempt): OverlayControls {
  const { gateId, gateName, intent } = attempt;
  const { t } = useTranslation(['open', 'common']);
  const openGate = useOpenGate();
  const remedyAction = useFailureRemedy(
    attempt.stage === 'failed' ? attempt.outcome.reason : null
  );
  const { gateControl, isNearby, isToggleMotor, ...conditions } =
    useTimedClientState((state, timeMs) => {
      const gate = findGate(state, gateId);
      return {
        gateControl: gate && getGateControl(state, gate, timeMs),
        isAccessAllowed:
          gate !== undefined &&
          getExpectedAccess(state, gate, timeMs).status === 'allowed',
        isBluetoothOn: state.bluetoothState === 'on',
        isNearby: state.nearbyGateIds.includes(gateId),
        isToggleMotor: gate?.motorInput === 'toggle',
      };
    });
  const { action = 'open' } = intent;
  const repeatedControl: GateControl =
    action === 'open' && gateControl === 'toggle' ? gateControl : action;

  function createAction(label: string, options: OpenOptions): Action {
    return { label, onPress: () => openGate(gateId, options) };
  }

  // It avoids the position of Retry, where a repeated tap would add a pulse.
  const newRequestAction = createAction(
    t(`followUpActions.${repeatedControl}`),
    { action, isNewRequest: true }
  );

  switch (attempt.stage) {
    case 'opened':
      if (attempt.outcome.ageMs === undefined) return { status: 'success' };
      return {
        status: 'success',
        topAction:
          action === 'open' || action === gateControl
            ? newRequestAction
            : undefined,
        dismissLabel: t('dismissals.done'),
      };
    case 'unchanged':
      return {
        status: 'info',
        mainAction:
          gateControl === 'stop' ||
          (gateControl === 'close' && attempt.outcome.reason === 'already_open')
            ? createAction(t(`followUpActions.${gateControl}`), {
                action: gateControl,
              })
            : undefined,
        dismissLabel: t('dismissals.done'),
      };
    case 'requires_confirmation':
      return {
        status: 'question',
        mainAction: createAction(
          t(`confirmations.${attempt.outcome.reason}.action`),
          { ...intent, isConfirmed: true }
        ),
        dismissLabel: t('common:cancel'),
      };
    case 'failed': {
      const { isRetrySafe, outcome } = attempt;
      // Beside a door that can close, "Close" would be ambiguous.
      const dismissLabel = t(
        isToggleMotor ? 'dismissals.dismiss' : 'common:close'
      );
      if (isNearby && canBluetoothHelp(outcome.reason)) {
        const { label, onPress } = isRetrySafe
          ? createAction(t(`common:controls.${repeatedControl}`), { action })
          : newRequestAction;
        return {
          status: 'info',
          title: t('inRange'),
          message: undefined,
          control: (
            <OpenButton
              size="large"
              label={label}
              accessibilityLabel={t('common:controlName', {
                label,
                gateName,
              })}
              onPress={onPress}
            />
          ),
          dismissLabel,
        };
      }
      const nextAction = isRetrySafe
        ? createAction(t('common:retry'), { ...intent, isNewRequest: false })
        : newRequestAction;
      const position = isRetrySafe || remedyAction ? 'mainAction' : 'topAction';
      return {
        status: 'failure',
        icon: outcome.reason.startsWith('biometric_') ? ScanFace : undefined,
        topAction: remedyAction,
        ...(canRetryHelp(outcome, conditions) && { [position]: nextAction }),
        dismissLabel,
      };
    }
    default:
      return {
        status: 'pending',
        icon: attempt.stage === 'biometric' ? ScanFace : undefined,
        dismissLabel: t('dismissals.hide'),
      };
  }
}
