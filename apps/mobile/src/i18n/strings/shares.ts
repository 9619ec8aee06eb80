export const sharesStrings = {
  title: 'Share',
  newShare: 'New share',
  roles: { family: 'Family', staff: 'Staff', guest: 'Guest' },
  list: { middle: '{{start}}, {{item}}', last: '{{start}} and {{item}}' },
  gateAtPlace: '{{gateName}} at {{placeName}}',
  /** date-fns format patterns. */
  datePatterns: { thisYear: 'd MMMM', otherYear: 'd MMMM yyyy' },
  states: {
    invited: 'Invited',
    upcoming: 'Starts {{date}}',
    active: 'Active',
    link_expired: 'Not accepted',
    expired: 'Ended',
    revoked: 'Revoked',
    left: 'Left',
    account_deleted: 'Account deleted',
    gate_removed: 'Ended',
  },
  history: {
    invited: 'Link expires {{time}}',
    upcoming: 'Last used {{time}}',
    active: 'Last used {{time}}',
    link_expired: 'Link expired {{time}}',
    expired: 'Expired {{time}}',
    revoked: 'Revoked {{time}}',
    left: 'Left {{time}}',
    account_deleted: 'Account deleted {{time}}',
    gate_removed: 'Gate removed {{time}}',
  },
  roleAndRecipient: '{{role}} · accepted by {{recipientName}}',
  neverUsed: 'Not used yet',
  tabs: {
    current: {
      label: 'Current {{shareCount}}',
      empty: 'Nobody else has access now.',
    },
    invited: {
      label: 'Invited {{shareCount}}',
      empty: 'No link is waiting to be accepted.',
    },
    ended: {
      label: 'Ended {{shareCount}}',
      empty: 'No share has ended in the last 90 days.',
    },
  },
  search: {
    label: 'Search',
    placeholder: 'Name',
    clear: 'Clear search',
    noMatches: 'Nobody here matches. Try another name.',
  },
  empty: {
    title: 'Not shared with anyone',
    message: 'Send a link to let family, staff or a guest open this gate.',
  },
  missing: {
    title: "This share isn't listed",
    message: "Go back to see this gate's shares.",
  },
  limits: {
    noEndDate: 'No end date',
    startsAt: 'From {{time}}',
    endsAt: 'Until {{time}}',
    anyTime: 'Any day, any time',
    bluetoothOnly: 'Only when nearby',
  },
  detail: {
    title: 'Share details',
    limits: 'Access',
    formerLimits: 'Limits it had',
    otherGates: 'Their other gates',
  },
  edit: {
    action: 'Edit',
    extend: 'Extend',
    title: 'Edit share',
    done: 'Share saved',
  },
  renewal: {
    title_one: '{{gateNames}} has no Wi-Fi',
    title_other: '{{gateNames}} have no Wi-Fi',
    owner:
      'For a stay this long, they must open Gatepost with an internet connection at least every 6 days.',
    member:
      'To keep your access, open Gatepost with an internet connection at least every 6 days.',
  },
  revocationNote: {
    summary: 'Revoking can take longer at an offline gate',
    explanation:
      'Revoking stops internet opening at once. An online gate stops Bluetooth opening within 10 seconds. An offline gate finds out when it reconnects, or when you open Gatepost beside it, even with no signal. At the latest, Bluetooth access runs out after 7 days, counted from its start for a future share.',
  },
  delivery: {
    link_still_valid: {
      title: 'Saved only on this phone',
      message: 'The link can still be accepted until this phone is online.',
    },
    phone_only: {
      title: 'Not yet received by the gate',
      message:
        "The server hasn't confirmed it either, so this share may still open the gate. Open Gatepost beside the gate to stop that. If the gate is online, going online also does.",
    },
    relay_unsupported: {
      title: 'Not yet received by the gate',
      message:
        'This share may still open it. Go online: the controller needs an update to take a revocation from an offline phone.',
    },
    gate_only: {
      title: 'Received by the gate',
      message:
        'The gate refuses this share. The server finds out when this phone or the gate is online.',
    },
    server_only: {
      title: 'Not yet received by the gate',
      message:
        'Internet opening has stopped. Bluetooth may still open it until {{time}}. Open Gatepost beside the gate to stop that now.',
    },
    revocation_received: 'Received by the gate',
    no_grant: "This share can't open the gate",
    narrowing_unsupported: {
      title: 'The controller needs an update',
      message:
        'Without it, Bluetooth may still open the gate under the old limits until {{time}}. Revoking works without an update.',
    },
    narrowing_undelivered: {
      title: 'Not yet received by the gate',
      message:
        'Bluetooth may still open it under the old limits until {{time}}. Open Gatepost beside the gate to stop that now.',
    },
    otherGates_one:
      "{{gateNames}} hasn't yet received a revoked or reduced share. Open Gatepost beside it.",
    otherGates_other:
      "{{gateNames}} haven't yet received a revoked or reduced share. Open Gatepost beside each.",
    narrowing_received: 'New limits received by the gate',
  },
  revoke: {
    action: 'Revoke',
    actionLabel: 'Revoke {{label}}',
    title: 'Revoke {{label}}?',
    confirm_one: 'Revoke access',
    confirm_other: 'Revoke all {{count}} shares',
    confirmBoth: 'Revoke both shares',
    confirmOnlyThis: 'Revoke only this share',
    accepted: {
      online:
        "Internet opening stops at once. Bluetooth opening stops when the gate receives this, and you'll see here when it has.",
      offline:
        "This phone can't reach the server. It passes this to the gate when you're beside it, and to the server when you're online.",
      offlineUnsupported:
        "This phone can't reach the server, and the controller needs an update to take this directly. It's sent when you're online.",
    },
    unaccepted: {
      online: 'The link will stop working. Nobody has accepted it.',
      offline:
        "This phone can't reach the server. The link stops working when you're online.",
    },
    offlineGates_one:
      '{{gateNames}} is offline. Unless it reconnects or you open Gatepost beside it, Bluetooth may open it until {{time}}.',
    offlineGates_other:
      '{{gateNames}} are offline. Unless they reconnect or you open Gatepost beside them, Bluetooth may open them until {{time}}.',
    otherShares_one: 'This person has another share, for {{gateNames}}.',
    otherShares_other:
      'This person has {{count}} other shares, for {{gateNames}}.',
    done_one: 'Share revoked',
    done_other: '{{count}} shares revoked',
  },
  replaceLink: {
    action: 'New link',
    hint: 'If the first one was lost or has expired',
    actionLabel: 'New link for {{label}}',
    pending: 'The link you sent before will stop working.',
    expired:
      'The new link has the same role and limits as the one that expired.',
    confirm: 'Create new link',
  },
  face: {
    title: 'Guests confirm with face recognition',
    description:
      'Applies to guests, not family or staff. A phone without face recognition uses its fingerprint.',
    saving: 'Saving…',
    deliveredOn: 'Turned on at the gate.',
    deliveredOff: 'Turned off at the gate.',
    undelivered:
      "The gate hasn't received this change yet. It will when it reconnects, or when you open Gatepost beside it.",
  },
  form: {
    label: 'Label',
    labelPlaceholder: 'Who is it for?',
    labelHint: 'Shown to you in Share and Activity.',
    role: 'Role',
    roleHints: {
      exempt: 'Family and staff are never asked for face recognition.',
      faceRequired: 'Guests confirm with face recognition at {{gateNames}}.',
      faceOptional: 'You can require guests to confirm with face recognition.',
    },
    alsoShare: 'Also share',
    alsoApply: 'Apply changes also to',
    duration: 'Duration',
    durations: {
      hour: '1 hour',
      day: '1 day',
      week: '1 week',
      unlimited: 'No end',
      custom: 'Custom',
    },
    untilRevoked: 'Until you revoke it',
    bluetoothOnlyHint: 'Over Bluetooth, never from a distance',
    startsAt: {
      label: 'Starts',
      placeholder: 'Now',
      clear: 'Clear start date',
    },
    endsAt: {
      label: 'Ends',
      placeholder: 'No end date',
      clear: 'Clear end date',
    },
    limitDays: 'Only on certain days',
    days: 'Days',
    limitHours: 'Only at certain hours',
    dayStart: 'From',
    dayEnd: 'Until',
    overnight: 'Runs overnight, until {{time}} the next day.',
    zoneNote: "Dates and hours are in the gate's time zone, {{zoneName}}.",
    submit: 'Create link',
  },
  link: {
    title: 'Link for {{label}}',
    qrCode: 'QR code of the link',
    terms: 'For one person. It must be accepted by {{deadline}}.',
    shownOnce: "It won't be shown again, but you can create a new one.",
    send: 'Send link',
    copy: 'Copy link',
    copied: 'Link copied',
    repeat: 'Another link like this',
    repeatHint: 'The same gates and limits, for someone else',
  },
  invitation: {
    gates: '{{ownerName}} has shared {{gateNames}} with you on Gatepost.',
    now: 'now',
    period: 'Your access runs from {{start}} until {{end}}.',
    openPeriod: 'Your access runs from {{start}}, with no end date.',
    schedule: 'It works {{schedule}}.',
    deadline: 'This link is for one person. Accept it by {{deadline}}:',
  },
} as const;
