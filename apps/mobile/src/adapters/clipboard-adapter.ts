import type * as ExpoClipboard from 'expo-clipboard';
import type { Clipboard } from '../ports/app-adapters.ts';

export type ClipboardLibrary = Pick<
  typeof ExpoClipboard,
  'getStringAsync' | 'setStringAsync'
>;

export function createClipboardAdapter(library: ClipboardLibrary): Clipboard {
  return {
    getText: () => library.getStringAsync(),
    async setText(text) {
      await library.setStringAsync(text);
    },
  };
}
