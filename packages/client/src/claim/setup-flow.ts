import { NEARBY_WINDOW_MS } from '@gatepost/protocol';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import type { Peer } from '../bluetooth/exchange.ts';
import type { LinkPool } from '../bluetooth/link-pool.ts';
import type { NearbyTracker } from '../bluetooth/nearby-tracker.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import type { SetupFailure, SetupFlow } from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import { findGate } from '../state/selectors.ts';
import { claimGate, type ClaimDependencies } from './claim-gate.ts';
import {
  identifyController,
  normalizeSetupCode,
  verifySetupCode,
} from './identify-controller.ts';
import { createSetupStepRunner } from './setup-step.ts';
import { readWifiReport, scanWifiNetworks, updateWifi } from './wifi-update.ts';

type SetupDependencies = ClaimDependencies &
  Pick<SessionContext, 'bluetooth'> & {
    links: LinkPool;
    nearby: Pick<NearbyTracker, 'waitForPeripheralId'>;
  };

export function createSetupFlow(context: SetupDependencies): SetupFlow {
  const { bluetooth, getState, nearby } = context;
  const runSetupStep = createSetupStepRunner(context);

  async function runOwnerStep<Result>(
    gateId: string,
    runStep: (peer: Peer) => Promise<Result>
  ): Promise<Result | SetupFailure> {
    const radioFailure = findRadioFailure(await bluetooth.getState());
    if (radioFailure) return { status: 'failed', reason: radioFailure };
    const gate = findGate(getState(), gateId);
    const peripheralId =
      gate &&
      (await nearby.waitForPeripheralId(gate.controllerId, NEARBY_WINDOW_MS));
    if (!peripheralId) return { status: 'failed', reason: 'out_of_range' };
    return runSetupStep(peripheralId, (lease) => {
      const grant = findOwnerGrant(getState().credentials[gateId]);
      return runStep({ lease, controller: gate, grant });
    });
  }

  return {
    async readControllerId(peripheralId) {
      const result = await runSetupStep(peripheralId, (lease) =>
        lease.getLink().getChallenge()
      );
      return 'controllerId' in result ? result.controllerId : null;
    },
    identifyController: (peripheralId) =>
      runSetupStep(peripheralId, (lease) => identifyController(context, lease)),
    verifySetupCode: (target, setupCode) =>
      runSetupStep(target.peripheralId, (lease) =>
        verifySetupCode(context, lease, target, setupCode)
      ),
    claimGate: (request) =>
      runSetupStep(request.target.peripheralId, (lease) =>
        claimGate(context, lease, request)
      ),
    readWifiReport: (gateId) =>
      runOwnerStep(gateId, (peer) => readWifiReport(context, peer)),
    scanWifiNetworks: (source) =>
      'gateId' in source
        ? runOwnerStep(source.gateId, (peer) =>
            scanWifiNetworks(context, peer, null)
          )
        : runSetupStep(source.target.peripheralId, (lease) =>
            scanWifiNetworks(
              context,
              { lease, controller: source.target, grant: null },
              normalizeSetupCode(source.setupCode)
            )
          ),
    updateWifi: (gateId, wifi) =>
      runOwnerStep(gateId, (peer) => updateWifi(context, peer, wifi)),
  };
}
