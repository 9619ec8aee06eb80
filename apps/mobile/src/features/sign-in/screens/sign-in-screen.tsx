import { useState, type ReactElement } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useHardwareBack } from '../../../hooks/use-hardware-back.ts';
import { CodeStep } from '../components/code-step.tsx';
import { EmailStep } from '../components/email-step.tsx';
import { NameStep } from '../components/name-step.tsx';

/** The root layout leaves this screen once the account has a display name. */
export function SignInScreen(): ReactElement {
  const hasSession = useClientState(
    ({ session }) => session.status === 'signed_in'
  );
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });

  function editEmail(): void {
    setProgress({ email, isCodeSent: false });
  }
  useHardwareBack(isCodeSent && !hasSession ? editEmail : undefined);

  if (hasSession) return <NameStep />;
  if (isCodeSent) return <CodeStep email={email} onBack={editEmail} />;
  return (
    <EmailStep
      defaultEmail={email}
      onCodeSent={(recipient) =>
        setProgress({ email: recipient, isCodeSent: true })
      }
    />
  );
}
