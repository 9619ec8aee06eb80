export const sharesStrings = {
  title: 'Share',
  newShare: 'New share',
  roles: { family: 'Family', staff: 'Staff', guest: 'Guest' },
  statuses: {
    active: 'Active',
    pending: 'Pending',
    expired: 'Expired',
    revoked: 'Revoked',
  },
  sections: {
    undelivered: 'Waiting for the gate',
    pending: 'Invited',
    active: 'People with access',
    ended: 'Ended',
  },
  empty: {
    title: 'Not shared with anyone',
    message: 'Send a link to let family, staff or a guest open this gate.',
  },
  limits: {
    noEndDate: 'No end date',
    startsAt: 'From {{time}}',
    endsAt: 'Until {{time}}',
    anyTime: 'Any day, any time',
  },
  card: {
    roleAndRecipient: '{{role}} · accepted by {{recipientName}}',
    lastUsed: 'Last used {{time}}',
    neverUsed: 'Not used yet',
    linkExpires: 'Link expires {{time}}',
    linkExpired: 'Link expired {{time}}',
  },
  revocation: {
    title: 'How revoking works',
    explanation:
      'Revoking stops internet opening at once. An online gate stops Bluetooth opening within 10 seconds. An offline gate finds out when it reconnects, or when you open Gatepost beside it. At the latest, Bluetooth access runs out after 7 days, counted from its start for a future share.',
    undeliveredTitle: 'Not yet received by the gate',
    undelivered:
      'Bluetooth may still open it until {{time}}. Open Gatepost beside the gate to stop that now.',
    delivered: 'Received by the gate',
    noAccess: "Can't open the gate",
  },
  revoke: {
    action: 'Revoke',
    actionLabel: 'Revoke {{label}}',
    title: 'Revoke {{label}}?',
    confirm: 'Revoke access',
    unaccepted: 'The link will stop working. Nobody has accepted it.',
    online: 'This share will stop opening {{gateName}} within 10 seconds.',
    offline:
      '{{gateName}} is offline. This share may still open it over Bluetooth for up to 7 days, until the gate reconnects or you open Gatepost beside it.',
    otherShares_one:
      'This person has another share for this gate ({{labels}}), which keeps working.',
    otherShares_other:
      'This person has {{count}} other shares for this gate ({{labels}}), which keep working.',
    done: 'Share revoked',
  },
  replaceLink: {
    action: 'New link',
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
    saveFailed: "The setting wasn't changed",
  },
  form: {
    label: 'Label',
    labelPlaceholder: 'Who is it for?',
    labelHint: 'Shown to you in Share and Activity.',
    role: 'Role',
    roleHints: {
      exempt: 'Family and staff are never asked for face recognition.',
      faceRequired: 'Guests of this gate confirm with face recognition.',
      faceOptional: 'You can require guests to confirm with face recognition.',
    },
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
    message:
      '{{ownerName}} has shared {{gateName}} with you on Gatepost. This link is for one person. Accept it by {{deadline}}:',
  },
} as const;
