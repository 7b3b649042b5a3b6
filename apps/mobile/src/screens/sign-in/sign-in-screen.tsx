import { useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { sessionAtom } from '../../state/atoms';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';

/** The first screen, and also where a user whose session has ended signs in again. */
export function SignInScreen({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const endedSession = useAtomValue(sessionAtom);
  const [email, setEmail] = useState(endedSession?.user.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} onSignedIn={onSignedIn} />;
  return <EmailStep initialEmail={email} onCodeSent={showCodeStep} />;
}
