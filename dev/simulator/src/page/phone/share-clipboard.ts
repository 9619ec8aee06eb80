import { runControl, useSimulatorStore } from '../simulator-store.ts';

/** Copies what one phone copies to the other phone and to the computer. */
export function shareClipboard(): void {
  let sharedText = '';

  useSimulatorStore.subscribe((current, previous) => {
    const phones = current.snapshot?.phones ?? [];
    phones.forEach(({ settings: { clipboardText } }, index) => {
      const previousText =
        previous.snapshot?.phones[index]?.settings.clipboardText ??
        clipboardText;
      if (clipboardText === previousText || clipboardText === sharedText)
        return;
      sharedText = clipboardText;
      runControl((client) =>
        Promise.all([
          navigator.clipboard.writeText(clipboardText),
          ...phones.map(({ id }) =>
            client.getPhone(id).updateSettings({ clipboardText })
          ),
        ])
      );
    });
  });
}
