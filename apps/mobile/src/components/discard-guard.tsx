import { ConfirmSheet } from '@gatepost/ui';
import { router, useIsFocused, usePreventRemove } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export interface DiscardGuardProps {
  isDirty: boolean;
  /** Replaces the statement that nothing has been saved. */
  message?: string;
}

/** Asks for confirmation before navigation removes a screen with unsaved input. */
export function DiscardGuard({
  isDirty,
  message,
}: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const [blockedNavigation, setBlockedNavigation] = useState<{
    repeat: () => void;
  } | null>(null);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isFocused = useIsFocused();

  usePreventRemove(isDirty && !isDiscarded, (navigation) => {
    // An incoming link can put another screen above the form; reveal the form.
    if (!isFocused) router.back();
    setBlockedNavigation(navigation);
  });

  function discardInput(): void {
    setIsDiscarded(true);
    setBlockedNavigation(null);
    blockedNavigation?.repeat();
  }

  return (
    <ConfirmSheet
      isOpen={isFocused && blockedNavigation !== null}
      title={t('discard.title')}
      message={message ?? t('discard.message')}
      closeLabel={t('discard.keepEditing')}
      confirmLabel={t('discard.confirm')}
      isDestructive
      onConfirm={discardInput}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
