import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface ResettableMutation {
  isPending: boolean;
  reset: () => void;
}

/** Clears the failure of a form's submission when the user edits a field. */
export function useResetOnEdit<Values extends FieldValues>(
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
  { isPending, reset }: ResettableMutation
): void {
  useEffect(() => {
    if (isPending) return undefined;
    return subscribe({
      formState: { values: true },
      // An update of the whole form, such as from the server, has no `name`.
      callback: ({ name }) => name && reset(),
    });
  }, [isPending, reset, subscribe]);
}
