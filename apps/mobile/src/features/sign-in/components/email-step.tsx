import { ROUTES } from '@gatepost/api-schema';
import { Banner } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { useApiMutation } from '../../../hooks/use-api-mutation.ts';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { getRefusalMessage, SignInStep } from './sign-in-step.tsx';

export interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  defaultEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const hasHeldShare = useClientState((state) => state.heldShareToken !== null);
  const signOutCause = useClientState(({ session }) =>
    session.status === 'signed_out' ? session.cause : null
  );
  const form = useForm({
    resolver: zodResolver(ROUTES.requestSignInCode.body),
    defaultValues: { email: defaultEmail },
  });
  const codeRequest = useApiMutation('requestSignInCode', {
    onSuccess: (_response, { body }) => onCodeSent(body.email),
  });

  function submitForm(): void {
    void form.handleSubmit((body) => codeRequest.mutate({ body }))();
  }

  return (
    <SignInStep
      title={t('email.title')}
      message={t('email.message')}
      error={codeRequest.error}
      submitAction={{
        label: t('email.submit'),
        isBusy: codeRequest.isPending,
        onPress: submitForm,
      }}
    >
      {hasHeldShare && (
        <Banner tone="info" icon={Link} message={t('heldShare')} />
      )}
      {signOutCause !== null && (
        <Banner message={t(`signOutCauses.${signOutCause}`)} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        error={getRefusalMessage(codeRequest.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </SignInStep>
  );
}
