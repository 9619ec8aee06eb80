export const linkEntryStrings = {
  title: 'Add a shared gate',
  scan: {
    title: 'Scan the QR code',
    instruction: "Point the camera at the code on the owner's phone.",
    systemCamera:
      "Open your phone's camera, point it at the code and tap the link that appears.",
    denied:
      "Gatepost isn't allowed to use the camera. Allow it in Settings, or paste the link below.",
    start: 'Use the camera',
    viewfinder: 'Camera view',
    invalidCode: "This isn't a Gatepost QR code.",
  },
  paste: {
    label: 'Or paste the link',
    placeholder: 'Link or message',
    hint: 'You can paste the whole message.',
    action: 'Paste',
    empty: 'Copy the link from your message, then paste it here',
    invalid:
      "This doesn't contain a Gatepost link. Check that you copied all of it.",
  },
} as const;
