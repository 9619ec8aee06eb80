import type { ShareSheet } from '../ports/app-adapters.ts';

/** The parts of React Native's `Share`, expo-sharing and expo-file-system that the app uses. */
export interface ShareSheetLibrary {
  share(content: { message: string }): Promise<unknown>;
  shareAsync(uri: string, options: { mimeType: string }): Promise<void>;
  File: new (
    directoryUri: string,
    name: string
  ) => { readonly uri: string; write(text: string): Promise<void> };
  Paths: { readonly cache: { readonly uri: string } };
}

export function createShareSheetAdapter(
  library: ShareSheetLibrary
): ShareSheet {
  return {
    // Android ignores `url`, so the link is part of `message`.
    async shareText(message) {
      await library.share({ message });
    },
    // The receiving app can read the file after the sheet has closed, so its
    // deletion is left to the system's cache eviction.
    async shareFile({ name, mimeType, text }) {
      const fileName = name.replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-');
      const file = new library.File(library.Paths.cache.uri, fileName);
      await file.write(text);
      await library.shareAsync(file.uri, { mimeType });
    },
  };
}
