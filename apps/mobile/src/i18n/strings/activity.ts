import type { OpenFailureReason } from '@gatepost/client';
import type { RefusalReason } from '@gatepost/protocol';

/** An event whose reason is not listed shows only its result. */
const reasons = {
  outside_window: 'Outside the allowed hours',
  not_started: "Access hadn't started",
  expired: 'Access had expired',
  share_ended: 'Access had ended',
  grant_expired: 'Offline access had expired',
  revoked: 'Access was revoked',
  access_revoked: 'Access was revoked',
  biometric_required: 'Face confirmation was missing',
  rate_limited: 'Too soon after the last opening',
  clock_unset: "The gate's clock wasn't set",
  controller_clock_unset: "The gate's clock wasn't set",
  controller_clock_wrong: 'The gate and the phone disagreed on the time',
  invalid_grant: "The gate didn't recognise the phone",
  invalid_signature: "The gate didn't recognise the phone",
  not_claimed: 'The controller had been reset',
  wrong_gate: 'The controller had been reset',
  controller_not_responding: 'Controller not responding',
  controller_error: 'The controller had a fault',
  storage_failure: 'The controller had a fault',
  outcome_unknown: 'The controller lost power, and may have opened',
  deadline_exceeded: 'The request arrived too late',
  out_of_range_and_offline: 'The phone was out of range and offline',
  bluetooth_off: "The phone's Bluetooth was off",
  bluetooth_failed: 'The Bluetooth connection failed',
  server_unreachable: "The phone couldn't reach the server",
} as const satisfies Partial<Record<OpenFailureReason | RefusalReason, string>>;

export const activityStrings = {
  title: 'Activity',
  today: 'Today',
  yesterday: 'Yesterday',
  loadMore: 'Show earlier activity',
  zoneNote: "Times are in the gate's time zone, {{zoneName}}.",
  empty: {
    title: 'No openings yet',
    message: 'Every opening appears here. Only you can see this list.',
  },
  noMatches: {
    title: 'Nothing matches',
    message: 'Try another person or date.',
  },
  filters: {
    label: 'Filters',
    person: 'Person',
    everyone: 'Everyone',
    owner: 'You',
    date: 'Date',
    anyDate: 'Any date',
    selection: '{{filter}}: {{value}}',
    clear: 'Clear filters',
  },
  collection: {
    collectedAt: 'Last collected from the gate {{time}}',
    never: 'Nothing collected from the gate yet',
    message:
      'The gate is offline, so recent openings may be missing. Open Gatepost beside it to collect them.',
  },
  event: {
    unknownPerson: 'Former member',
    summary: '{{result}} · {{method}}',
    repeatedSummary: '{{result}} {{count}} times · {{method}}',
    faceConfirmed: 'Face confirmed',
    gapTitle_one: '{{count}} opening not recorded',
    gapTitle_other: '{{count}} openings not recorded',
    gapMessage: "The controller's log was full.",
  },
  methods: { ble: 'Bluetooth', internet: 'Internet', voice: 'Voice' },
  results: {
    opened: 'Opened',
    denied: 'Denied',
    timeout: 'Timed out',
    error: 'Failed',
  },
  reasons,
} as const;
