import type { ReactElement, ReactNode } from 'react';
import { Banner } from './banner.tsx';
import { Button } from './button.tsx';
import { Sheet, type SheetControlProps } from './sheet.tsx';
import { Text } from './text.tsx';

export interface ConfirmSheetProps extends SheetControlProps {
  message: string;
  confirmLabel: string;
  /** Does not close the sheet, so that it can show `isBusy` and then `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  /** Further content, between the message and the button. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isBusy = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} isBusy={isBusy}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isBusy={isBusy}
        onPress={onConfirm}
      />
    </Sheet>
  );
}
