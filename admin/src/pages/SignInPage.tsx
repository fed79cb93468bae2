import { type ReactElement, useState } from 'react';
import { CodeStep } from '../components/auth/CodeStep';
import { EmailStep } from '../components/auth/EmailStep';

export function SignInPage(): ReactElement {
  const [email, setEmail] = useState<string | null>(null);

  if (email === null) return <EmailStep onCodeSent={setEmail} />;
  return <CodeStep email={email} onChangeEmail={() => setEmail(null)} />;
}
