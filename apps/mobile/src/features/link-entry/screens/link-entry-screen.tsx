import { Button, TextField } from '@gatepost/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiErrorBanner } from '../../../components/api-error-banner.tsx';
import { DrawerScreen } from '../../../components/drawer-screen.tsx';
import { useAdapters } from '../../../hooks/use-adapters.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { QrScannerCard } from '../components/qr-scanner-card.tsx';

/** Holds a scanned or pasted link; the signed-in layout then opens Accept share. */
export function LinkEntryScreen(): ReactElement {
  const { t } = useTranslation(['linkEntry', 'common']);
  const client = useClient();
  const { clipboard } = useAdapters();
  const [text, setText] = useState('');
  const holdMutation = useMutation({
    mutationFn: (linkText: string) => client.holdShareLink(linkText),
    onSuccess: (isHeld, linkText) => setText(isHeld ? '' : linkText),
  });
  const pasteMutation = useMutation({
    mutationFn: () => clipboard.getText(),
    onSettled: (clipboardText) => holdMutation.mutate(clipboardText || text),
  });
  const errorKey = text.trim() === '' ? 'paste.empty' : 'paste.invalid';

  function submitText(): void {
    holdMutation.mutate(text);
  }

  return (
    <DrawerScreen
      title={t('title')}
      footer={
        <>
          <ApiErrorBanner error={holdMutation.error} />
          <Button label={t('common:continue')} onPress={submitText} />
        </>
      }
    >
      <QrScannerCard onScan={holdMutation.mutate} />
      <TextField
        label={t('paste.label')}
        placeholder={t('paste.placeholder')}
        hint={t('paste.hint')}
        error={holdMutation.data === false ? t(errorKey) : undefined}
        value={text}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="url"
        enterKeyHint="go"
        onChangeText={(newText) => {
          setText(newText);
          holdMutation.reset();
        }}
        onSubmitEditing={submitText}
        trailing={
          <Button
            label={t('paste.action')}
            variant="ghost"
            isCompact
            onPress={pasteMutation.mutate}
          />
        }
      />
    </DrawerScreen>
  );
}
