import {
  FIELD_MESSAGES,
  newShareSchema,
  type NewShare,
} from '@gatepost/api-schema';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useClient } from '../../../hooks/use-client.ts';

type ShareFormValues = z.input<typeof newShareSchema>;

export interface ShareFieldProps {
  control: Control<ShareFormValues, unknown, NewShare>;
}

// Guest is the default because it is the only role that face confirmation covers.
const DEFAULT_VALUES: NewShare = {
  label: '',
  role: 'guest',
  startsAt: null,
  endsAt: null,
  weekdays: null,
  dayStart: null,
  dayEnd: null,
};

export function useShareForm(): UseFormReturn<
  ShareFormValues,
  unknown,
  NewShare
> {
  const client = useClient();
  const schema = newShareSchema.refine(
    ({ endsAt }) => !endsAt || Date.parse(endsAt) > client.getServerTimeMs(),
    { path: ['endsAt'], error: FIELD_MESSAGES.endInPast }
  );
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: DEFAULT_VALUES,
    mode: 'onChange',
  });
}
