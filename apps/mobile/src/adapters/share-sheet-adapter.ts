import type { ShareSheet } from '../ports/app-adapters.ts';

/** The part of React Native's `Share` that the app uses. */
export interface ShareSheetLibrary {
  share(content: { message: string }): Promise<unknown>;
}

export function createShareSheetAdapter(
  library: ShareSheetLibrary
): ShareSheet {
  return {
    // Android ignores `url`, so the link travels inside `message`.
    async shareText(message) {
      await library.share({ message });
    },
  };
}
