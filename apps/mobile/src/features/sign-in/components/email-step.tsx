import { ROUTES } from '@gatepost/api-schema';
import { Banner } from '@gatepost/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form-text-field.tsx';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useResetOnEdit } from '../../../hooks/use-reset-on-edit.ts';
import {
  getRefusalMessage,
  SignInStep,
  type CodeRequest,
} from './sign-in-step.tsx';

export interface EmailStepProps {
  defaultEmail: string;
  codeRequest: CodeRequest;
}

export function EmailStep({
  defaultEmail,
  codeRequest,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const hasHeldShare = useClientState(
    (state) => state.heldShareTokens.length > 0
  );
  const signOutCause = useClientState(({ session }) =>
    session.status === 'signed_out' ? session.cause : null
  );
  const form = useForm({
    resolver: zodResolver(ROUTES.requestSignInCode.body),
    defaultValues: { email: defaultEmail },
  });
  useResetOnEdit(form, codeRequest);

  function submitForm(): void {
    void form.handleSubmit(({ email }) => codeRequest.mutate(email))();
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
