import { gateNameSchema } from '@gatepost/api-schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GateProps } from '../../../components/gate-route.tsx';
import { NameSheet } from '../../../components/name-sheet.tsx';
import { assignSpokenName, checkOwnName } from '../../../voice/own-names.ts';
import {
  useVoiceGates,
  useVoiceSettingsMutation,
} from '../hooks/use-voice-settings.ts';

export interface SpokenNameSheetProps extends GateProps {
  initialName: string;
  isAdded: boolean;
  onClose: () => void;
}

/** Saving also adds the gate to the assistant. It is open while mounted. */
export function SpokenNameSheet({
  gate,
  initialName,
  isAdded,
  onClose,
}: SpokenNameSheetProps): ReactElement {
  const { t } = useTranslation('voice', { keyPrefix: 'spokenName' });
  const voiceGates = useVoiceGates();
  const mutation = useVoiceSettingsMutation();
  const schema = gateNameSchema.superRefine((name, context) => {
    const problem = checkOwnName(voiceGates, gate, name);
    if (problem) context.addIssue(t(problem));
  });
  return (
    <NameSheet
      title={t('sheetTitle')}
      label={t('title')}
      hint={t(isAdded ? 'replaceHint' : 'hint')}
      initialName={initialName}
      schema={schema}
      mutation={mutation}
      onSave={(name) =>
        mutation.mutate(assignSpokenName(voiceGates, gate, name), {
          onSuccess: onClose,
        })
      }
      onClose={onClose}
    />
  );
}
