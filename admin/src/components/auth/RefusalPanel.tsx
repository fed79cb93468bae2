import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { AuthPanel } from './AuthPanel';

export function RefusalPanel({ onChangeEmail }: { onChangeEmail: () => void }): ReactElement {
  return (
    <AuthPanel
      title="Moderators only"
      message="That account can't moderate Fresh Sheet. If it should, ask the person who runs it to give you access."
    >
      <Button label="Use another e-mail" variant="primary" onClick={onChangeEmail} />
    </AuthPanel>
  );
}
