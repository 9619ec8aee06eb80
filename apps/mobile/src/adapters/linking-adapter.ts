import type * as ExpoLinking from 'expo-linking';
import type { Linking, Platform, SettingsPage } from '../ports/app-adapters.ts';

export type LinkingLibrary = Pick<
  typeof ExpoLinking,
  | 'getLinkingURL'
  | 'clearInitialURL'
  | 'openSettings'
  | 'openURL'
  | 'sendIntent'
> & {
  addEventListener(
    type: 'url',
    listener: (event: { url: string }) => void
  ): { remove(): void };
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  // BIOMETRIC_ENROLL exists only from Android 11.
  biometrics: 'android.settings.SECURITY_SETTINGS',
} satisfies Partial<Record<SettingsPage, string>>;

export function createLinkingAdapter(
  library: LinkingLibrary,
  platform: Platform,
  serverUrl: string
): Linking {
  return {
    subscribeToUrls(listener) {
      function deliverUrl(url: string | null): void {
        if (url === null) return;
        // The library retains the last URL, which a later subscriber would replay.
        library.clearInitialURL();
        listener(url);
      }
      const subscription = library.addEventListener('url', ({ url }) =>
        deliverUrl(url)
      );
      deliverUrl(library.getLinkingURL());
      return () => subscription.remove();
    },
    // iOS has a public link only to the app's own page in Settings.
    openSettings: (page) =>
      platform === 'android' && page !== 'app'
        ? library.sendIntent(ANDROID_SETTINGS_ACTIONS[page])
        : library.openSettings(),
    async openSitePage(path) {
      await library.openURL(serverUrl + path);
    },
  };
}
