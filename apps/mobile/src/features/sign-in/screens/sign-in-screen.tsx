import { useState, type ReactElement } from 'react';
import { useClientState } from '../../../hooks/use-client-state.ts';
import { useClient } from '../../../hooks/use-client.ts';
import { useExclusiveMutation } from '../../../hooks/use-exclusive-mutation.ts';
import { useHardwareBack } from '../../../hooks/use-hardware-back.ts';
import { CodeStep } from '../components/code-step.tsx';
import { EmailStep } from '../components/email-step.tsx';
import { NameStep } from '../components/name-step.tsx';

/** The root layout leaves this screen once the account has a display name. */
export function SignInScreen(): ReactElement {
  const client = useClient();
  const hasSession = useClientState(
    ({ session }) => session.status === 'signed_in'
  );
  const email = useClientState((state) => state.pendingSignIn?.email);
  const [defaultEmail, setDefaultEmail] = useState('');
  const codeRequest = useExclusiveMutation({
    mutationFn: (recipient: string) => client.requestSignInCode(recipient),
  });

  function editEmail(): void {
    setDefaultEmail(email ?? '');
    codeRequest.reset();
    void client.cancelSignIn();
  }
  useHardwareBack(email !== undefined && !hasSession ? editEmail : undefined);

  if (hasSession) return <NameStep />;
  return email === undefined ? (
    <EmailStep defaultEmail={defaultEmail} codeRequest={codeRequest} />
  ) : (
    <CodeStep email={email} codeRequest={codeRequest} onBack={editEmail} />
  );
}
