import { usePathname } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useClientState } from '../../../hooks/use-client-state.ts';

/** Longer than the interval of a double tap. */
const GUARD_DURATION_MS = 500;

const IsGuardedContext = createContext(false);

/** Activates every `TapGuard` when the route changes or a failure overlay closes. */
export function TapGuardProvider({
  children,
}: PropsWithChildren): ReactElement {
  const pathname = usePathname();
  const hasFailure = useClientState(({ openAttempts }) =>
    Object.values(openAttempts).some(({ stage }) => stage === 'failed')
  );
  const [guard, setGuard] = useState({ pathname, hasFailure, isActive: false });
  if (guard.pathname !== pathname || guard.hasFailure !== hasFailure) {
    setGuard({ pathname, hasFailure, isActive: true });
  }

  useEffect(() => {
    if (!guard.isActive) return undefined;
    const timer = setTimeout(
      () => setGuard({ ...guard, isActive: false }),
      GUARD_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [guard]);

  return <IsGuardedContext value={guard.isActive}>{children}</IsGuardedContext>;
}

/**
 * Ignores touches just after `children` is uncovered, so that the second tap of
 * a double tap on Close or Done cannot open a gate.
 */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  return (
    <View collapsable={false} style={use(IsGuardedContext) && styles.guarded}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ guarded: { pointerEvents: 'none' } });
