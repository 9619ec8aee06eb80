import { ROUTES, type Gate } from '@gatepost/api-schema';
import type { ClientState } from '@gatepost/client';
import { showToast } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { MutationStatus } from '../../../components/confirm-mutation-sheet.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import { i18n } from '../../../i18n/i18n.ts';
import { findGateNameError } from '../../../messages/name-conflicts.ts';

const settingsSchema = ROUTES.updateGate.body
  .omit({ guestBiometric: true })
  .required();

export type GateSettings = z.infer<typeof settingsSchema>;

export interface GateSettingsForm {
  form: UseFormReturn<GateSettings>;
  mutation: MutationStatus;
  saveSettings: () => void;
}

function getSettings(gate: Gate): GateSettings {
  return {
    name: gate.name,
    placeId: gate.placeId ?? '',
    timeZone: gate.timeZone,
    type: gate.type,
    motorInput: gate.motorInput,
    travelTimeMs: gate.travelTimeMs,
    relayMs: gate.relayMs,
    leftOpenAlertMs: gate.leftOpenAlertMs,
    hasOfflineAlert: gate.hasOfflineAlert,
  };
}

function createSettingsSchema(
  { gates, places }: Pick<ClientState, 'gates' | 'places'>,
  gate: Gate
): typeof settingsSchema {
  return settingsSchema.superRefine(({ name, placeId }, context) => {
    // A duplicate that is already saved blocks no other setting.
    if (name === gate.name && placeId === gate.placeId) return;
    const place = places.find(({ id }) => id === placeId);
    if (!place) {
      context.addIssue({
        code: 'custom',
        path: ['placeId'],
        message: i18n.t('setup:place.deleted'),
      });
      return;
    }
    const message = findGateNameError(gates, {
      ...gate,
      name,
      placeName: place.name,
    });
    if (message) context.addIssue({ code: 'custom', path: ['name'], message });
  });
}

/**
 * Unedited fields follow `gate` and are not sent, so a save never reverts a
 * change from the owner's other phone.
 */
export function useGateSettingsForm(gate: Gate): GateSettingsForm {
  const { t } = useTranslation('gateSettings');
  const account = useClientState(({ gates, places }) => ({ gates, places }));
  const form = useForm({
    resolver: zodResolver(createSettingsSchema(account, gate)),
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
  useResetOnEdit(form, mutation);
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
