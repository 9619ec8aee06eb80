import {
  DoubleTapProvider,
  FONT_ASSETS,
  KeyboardAvoidance,
  ToastProvider,
  useTheme,
} from '@gatepost/ui';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useClientState } from '../hooks/use-client-state.ts';
import { StorageErrorScreen } from './storage-error-screen.tsx';
import { useIncomingLinks } from './use-incoming-links.ts';

void SplashScreen.preventAutoHideAsync();

/** Waits only for local data: the bundled fonts and the stored session. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useClientState(({ session }) => session.status);
  const isReady =
    (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <DoubleTapProvider>
      <StatusBar />
      <KeyboardAvoidance scope="app">
        <ToastProvider>
          {status === 'locked' || status === 'update_required' ? (
            <StorageErrorScreen status={status} />
          ) : (
            <RootNavigator />
          )}
        </ToastProvider>
      </KeyboardAvoidance>
    </DoubleTapProvider>
  );
}

function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const isSignInComplete = useClientState(
    ({ session }) =>
      session.status === 'signed_in' && !session.user.needsDisplayName
  );
  useIncomingLinks();

  return (
    <ThemeProvider
      value={{
        ...baseTheme,
        colors: {
          ...baseTheme.colors,
          background: colors.background,
          card: colors.surface,
        },
      }}
    >
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignInComplete} redirectTo="sign-in">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignInComplete} redirectTo="(signed-in)">
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
