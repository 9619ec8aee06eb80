import {
  createRefusal,
  EVENT_ACKNOWLEDGEMENT_FORMAT,
  verifyDocument,
  type BluetoothCommand,
  type BluetoothResponse,
  type Grant,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import { checkAccess } from '../opens/check-access.ts';
import {
  signEventBatch,
  signPolicyAcknowledgement,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';

type OwnerCommand = Extract<
  BluetoothCommand,
  { type: 'set_owner_time' | 'update_wifi' | 'get_status' | 'collect_events' }
>;

// A time outside the grant's validity would lock its own sender out, and shows
// that the phone's clock is wrong.
function setOwnerTime(
  { wallClock, journal }: ControllerContext,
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
  context: ControllerContext,
  { ticket, serverVerifier }: Claim,
  command: Extract<OwnerCommand, { type: 'collect_events' }>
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
    ...signEventBatch(context, ticket.gateId, command.afterSequence),
  };
}

/** Runs a command that needs an unexpired, unrevoked owner grant. */
export function runOwnerCommand(
  context: ControllerContext,
  claim: Claim,
  grant: Grant,
  command: OwnerCommand
): BluetoothResponse {
  const { wallClock, wifi } = context;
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
      return collectEvents(context, claim, command);
    case 'update_wifi':
      if (command.wifi) wifi.joinNetwork(command.wifi);
      else wifi.forgetNetwork();
      return { type: 'accepted' };
    case 'get_status':
      return {
        type: 'status',
        acknowledgement: signPolicyAcknowledgement(context, claim),
        wifiState: wifi.getState(),
      };
  }
}
