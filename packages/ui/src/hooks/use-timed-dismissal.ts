import { useEffect, useEffectEvent, useState } from 'react';

const DISPLAY_DURATION_MS = 1600;
/** Longer than the user's reaction time. */
const HIDDEN_DURATION_MS = 400;

/**
 * Calls `onDismiss` after a timeout, and returns true shortly before. The caller
 * is then invisible but still receives touches, so that a tap which was meant to
 * dismiss it cannot activate a control beneath.
 */
export function useTimedDismissal(
  isEnabled: boolean,
  onDismiss: () => void
): boolean {
  const [isHidden, setIsHidden] = useState(false);
  const handleTimeout = useEffectEvent(onDismiss);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timer = setTimeout(() => {
      setIsHidden(true);
      timer = setTimeout(() => handleTimeout(), HIDDEN_DURATION_MS);
    }, DISPLAY_DURATION_MS);
    return () => {
      clearTimeout(timer);
      setIsHidden(false);
    };
  }, [isEnabled]);

  return isHidden;
}
