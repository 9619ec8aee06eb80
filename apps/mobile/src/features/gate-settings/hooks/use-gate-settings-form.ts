import { ROUTES, type Gate } from '@gatepost/api-schema';
import { showToast } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { MutationStatus } from '../../../components/confirm-mutation-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';

const settingsSchema = ROUTES.updateGate.body
  .omit({ guestBiometric: true })
  .required();

type GateSettings = z.infer<typeof settingsSchema>;

export interface GateSettingsForm {
  form: UseFormReturn<GateSettings>;
  mutation: MutationStatus;
  saveSettings: () => void;
}

function getSettings({ name, placeId, timeZone, relayMs }: Gate): GateSettings {
  return { name, placeId: placeId ?? '', timeZone, relayMs };
}

/**
 * Unedited fields follow `gate` and are not sent, so a save never reverts a
 * change from the owner's other phone.
 */
export function useGateSettingsForm(gate: Gate): GateSettingsForm {
  const { t } = useTranslation('gateSettings');
  const form = useForm({
    resolver: zodResolver(settingsSchema),
    values: getSettings(gate),
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields } = form.formState;
  const mutation = useApiMutation('updateGate', {
    onSuccess(response) {
      form.reset(getSettings(response.gate), { keepDirtyValues: false });
      showToast('success', t('saved'));
    },
  });
  const submitForm = form.handleSubmit((settings) => {
    const changes = Object.entries(settings).filter(
      ([name]) => dirtyFields[name as keyof GateSettings]
    );
    mutation.mutate({
      params: { id: gate.id },
      body: Object.fromEntries(changes),
    });
  });
  return { form, mutation, saveSettings: () => void submitForm() };
}
