export const acceptShareStrings = {
  title: 'Accept share',
  offer: '{{ownerName}} wants to share this with you.',
  limitsTitle: 'Your access',
  faceRequired: 'You confirm with face recognition before every opening',
  privacyNote: '{{ownerName}} will see your name and each time you open it.',
  accept: 'Accept',
  decline: 'Not now',
  accepted: {
    title: 'Share accepted',
    message:
      "{{gateName}} is under Shared with me. When you're near it, it opens even without the internet.",
    futureMessage:
      '{{gateName}} is under Shared with me. Your access starts {{time}}.',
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
