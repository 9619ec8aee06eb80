import type { NewShare } from '@gatepost/api-schema';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  useWatch,
  type Control,
  type UseFormReturn,
} from 'react-hook-form';
import { z } from 'zod';
import { useClient } from '../../../hooks/use-client.ts';
import {
  convertToNewShare,
  createFormSchema,
  type ShareFormValues,
} from '../share-form-values.ts';

export type ShareForm = UseFormReturn<ShareFormValues, unknown, NewShare>;

export interface ShareFieldProps {
  control: Control<ShareFormValues, unknown, NewShare>;
}

/** Any limit can cause or resolve an error of these fields. */
export const LIMIT_RULES = {
  deps: ['endsAt' as const, 'weekdays' as const, 'dayEnd' as const],
};

export function useShareForm(
  defaultValues: ShareFormValues,
  timeZone: string
): ShareForm {
  const client = useClient();
  return useForm<ShareFormValues, unknown, NewShare>({
    defaultValues,
    mode: 'onChange',
    resolver(...resolverArguments) {
      const timeMs = client.getServerTimeMs();
      const schema = z
        .custom<ShareFormValues>()
        .transform((values): z.input<ReturnType<typeof createFormSchema>> =>
          convertToNewShare(values, timeMs)
        )
        .pipe(createFormSchema(timeZone, timeMs));
      return zodResolver(schema)(...resolverArguments);
    },
  });
}

export function useShareFormValues({
  control,
}: ShareFieldProps): ShareFormValues {
  return useWatch({ control, compute: (values: ShareFormValues) => values });
}
