export const acceptShareStrings = {
  title: 'Accept share',
  gateCount: '{{gateCount}} gates',
  offer_one: '{{ownerName}} wants to share this with you.',
  offer_other: '{{ownerName}} wants to share these with you.',
  limitsTitle: 'Your access',
  faceRequired: 'You confirm with face recognition before every opening',
  privacyNote_one:
    '{{ownerName}} will see your name and each time you open it.',
  privacyNote_other:
    '{{ownerName}} will see your name and each time you open one.',
  accept: 'Accept',
  decline: 'Not now',
  accepted: {
    title: 'Share accepted',
    location_one: '{{gateNames}} is under Shared with me.',
    location_other: '{{gateNames}} are under Shared with me.',
    offline_one: "When you're near it, it opens even without the internet.",
    offline_other:
      "When you're near them, they open even without the internet.",
    start: 'Your access starts {{time}}.',
    addToVoiceAssistant: 'Add to voice assistant',
  },
  refusals: {
    link_invalid: {
      title: 'This link is no longer valid',
      message: 'It was used, revoked or has expired. Ask for a new link.',
    },
    already_accepted: {
      title: "You've already accepted this share",
      message: 'The gate is under Shared with me.',
    },
    own_share: {
      title: 'This is your own gate',
      message: "The link still works. Send it to the person it's for.",
    },
  },
  biometrics: {
    not_enrolled:
      "Add your face or fingerprint in your phone's Settings before you go.",
    no_hardware: '$t(open:failures.biometric_no_hardware.message)',
    permission_denied: 'Allow Face ID in Settings before you go.',
  },
} as const;
