import type { User } from '@fresh-sheet/domain/accounts/user';
import {
  reinstateUserContract,
  suspendUserContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { ReactElement } from 'react';
import { IoBanOutline, IoLockOpenOutline } from 'react-icons/io5';
import { useCallFunction } from '../../api/useCallFunction';
import { useServices } from '../../services';
import { ActionButton } from '../ui/ActionButton';
import { ReasonButton } from '../ui/ReasonButton';

export function SuspensionButton({ user }: { user: User }): ReactElement | null {
  const { auth } = useServices();
  const callFunction = useCallFunction();
  const { id: userId, displayName } = user;

  if (userId === auth.currentUser?.uid || user.status === 'deleting') return null;

  if (user.status === 'suspended') {
    return (
      <ActionButton
        label="Reinstate"
        icon={IoLockOpenOutline}
        variant="primary"
        successMessage={`${displayName} is reinstated.`}
        onRun={() => callFunction(reinstateUserContract, { userId })}
      />
    );
  }

  return (
    <ReasonButton
      label="Suspend"
      icon={IoBanOutline}
      title={`Suspend ${displayName}?`}
      message="They can only browse, and their listing and openings leave the board. Their reports and reviews stay unless you hide them. Only moderators see the reason."
      successMessage={`${displayName} is suspended.`}
      onRun={(reason) => callFunction(suspendUserContract, { userId, reason })}
    />
  );
}
