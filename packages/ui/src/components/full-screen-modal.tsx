import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { DoubleTapBoundary } from './double-tap-boundary.tsx';

export interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  /** Called for the system Back action. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent modal that extends behind the system bars. */
export function FullScreenModal({
  label,
  onDismiss,
  children,
}: FullScreenModalProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default, an iPhone rotates to portrait while a modal is open.
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <DoubleTapBoundary>{children}</DoubleTapBoundary>
    </Modal>
  );
}
