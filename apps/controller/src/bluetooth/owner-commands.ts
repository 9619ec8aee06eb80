import {
  createRefusal,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  getMaxValueBytes,
  MAX_EVENTS_PER_BATCH,
  verifyDocument,
  type BluetoothCommand,
  type BluetoothResponse,
  type Grant,
} from '@gatepost/protocol';
import type { ClaimManager } from '../claim/claim-manager.ts';
import type { ControllerContext } from '../context/controller-context.ts';
import { checkAccess } from '../opens/check-access.ts';
import {
  describeStatus,
  signAcknowledgement,
  signEventBatch,
  type ReportContext,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';

type OwnerCommand = Extract<
  BluetoothCommand,
  {
    type:
      | 'set_owner_time'
      | 'update_wifi'
      | 'get_status'
      | 'collect_events'
      | 'revoke_shares'
      | 'scan_wifi';
  }
>;

type OwnerContext = ReportContext &
  Pick<ControllerContext, 'journal'> & { claimManager: ClaimManager };

/** About 3 s of reads, so that a short visit collects whole batches. */
const FRAGMENTS_PER_BATCH = 50;
const TYPICAL_ENTRY_BYTES = 70;
const MAX_LISTED_NETWORK_COUNT = 20;

export function listWifiNetworks({
  wifi,
}: Pick<ControllerContext, 'wifi'>): BluetoothResponse {
  const networks = wifi.scanNetworks().slice(0, MAX_LISTED_NETWORK_COUNT);
  return { type: 'wifi_networks', networks };
}

function getMaxEntryCount(mtu: number): number {
  const batchBytes = FRAGMENTS_PER_BATCH * getMaxValueBytes(mtu);
  return Math.min(
    Math.floor(batchBytes / TYPICAL_ENTRY_BYTES),
    MAX_EVENTS_PER_BATCH
  );
}

// A time outside the grant's validity would lock its own sender out, and shows
// that the phone's clock is wrong.
function setOwnerTime(
  { wallClock, journal }: OwnerContext,
  { accessWindow }: Grant,
  timeMs: number
): BluetoothResponse {
  if (wallClock.readTime().isClockSet) return { type: 'accepted' };
  if (
    timeMs < Math.max(journal.counters.timeBoundMs, accessWindow.notBeforeMs) ||
    timeMs >= accessWindow.notAfterMs
  ) {
    return createRefusal('invalid_document');
  }
  wallClock.setTime(timeMs, 0);
  return { type: 'accepted' };
}

function collectEvents(
  context: OwnerContext,
  { ticket, serverVerifier }: Claim,
  command: Extract<OwnerCommand, { type: 'collect_events' }>,
  mtu: number
): BluetoothResponse {
  for (const acknowledgement of command.acknowledgements) {
    const range = verifyDocument(
      EVENT_ACKNOWLEDGEMENT_FORMAT,
      acknowledgement,
      serverVerifier
    );
    if (range === null) return createRefusal('invalid_document');
    if (
      range.controllerId !== ticket.controllerId ||
      range.gateId !== ticket.gateId
    ) {
      return createRefusal('wrong_gate');
    }
    context.eventLog.deleteRange(range);
  }
  return {
    type: 'events',
    ...signEventBatch(
      context,
      ticket.gateId,
      command.afterSequence,
      getMaxEntryCount(mtu)
    ),
  };
}

/** Runs a command that needs an unexpired, unrevoked owner grant. */
export function runOwnerCommand(
  context: OwnerContext,
  command: OwnerCommand,
  { claim, grant, mtu }: { claim: Claim; grant: Grant; mtu: number }
): BluetoothResponse {
  const { wallClock, wifi, claimManager } = context;
  if (grant.role !== 'owner') return createRefusal('role_not_allowed');
  const decision = checkAccess(
    claim,
    { credential: grant, userVerified: false },
    wallClock.readTime()
  );
  if (!decision.isAllowed) return createRefusal(decision.reason);

  switch (command.type) {
    case 'set_owner_time':
      return setOwnerTime(context, grant, command.timeMs);
    case 'collect_events':
      return collectEvents(context, claim, command, mtu);
    case 'revoke_shares':
      return claimManager.revokeShares(claim, {
        shareIds: command.shareIds,
        deviceId: grant.deviceId,
      });
    case 'scan_wifi':
      return listWifiNetworks(context);
    case 'update_wifi':
      if (command.wifi) wifi.joinNetwork(command.wifi);
      else wifi.forgetNetwork();
      return { type: 'accepted' };
    case 'get_status':
      return {
        type: 'status',
        acknowledgement: signAcknowledgement(
          context,
          describeStatus(context, claim)
        ),
        wifiState: wifi.getState(),
      };
  }
}
