import {
  approveRinkContract,
  hideRinkContract,
  rejectRinkContract,
  restoreRinkContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import type { ReactElement } from 'react';
import { IoCheckmark, IoCreateOutline, IoEyeOffOutline, IoEyeOutline } from 'react-icons/io5';
import { useCallFunction } from '../../api/useCallFunction';
import { ActionButton } from '../ui/ActionButton';
import { DialogButton } from '../ui/DialogButton';
import { ReasonButton } from '../ui/ReasonButton';
import { RinkEditDialog } from './RinkEditDialog';

/** The buttons that apply to a rink in its current status. */
export function RinkActions({ rink }: { rink: Rink }): ReactElement {
  const { id: rinkId, name, status } = rink;
  const callFunction = useCallFunction();

  return (
    <>
      <DialogButton
        label="Edit"
        icon={IoCreateOutline}
        renderDialog={(onClose) => <RinkEditDialog rink={rink} onClose={onClose} />}
      />
      {status === 'pending' && (
        <>
          <ReasonButton
            label="Reject"
            title={`Reject ${name}?`}
            message="The rink is deleted, and the person who added it reads your reason."
            successMessage="Rink rejected. We've told the person who added it."
            onRun={(reason) => callFunction(rejectRinkContract, { rinkId, reason })}
          />
          <ActionButton
            label="Approve"
            icon={IoCheckmark}
            variant="primary"
            successMessage={`${name} is on the map.`}
            onRun={() => callFunction(approveRinkContract, { rinkId })}
          />
        </>
      )}
      {status === 'active' && (
        <ReasonButton
          label="Hide rink"
          icon={IoEyeOffOutline}
          title={`Hide ${name}?`}
          message="It leaves the app with its schedule, reports and reviews until you restore it. Its upcoming bench openings are hidden too. Only moderators see the reason."
          successMessage={`${name} is hidden.`}
          onRun={(reason) => callFunction(hideRinkContract, { rinkId, reason })}
        />
      )}
      {status === 'hidden' && (
        <ActionButton
          label="Restore rink"
          icon={IoEyeOutline}
          variant="primary"
          successMessage={`${name} is back on the map.`}
          onRun={() => callFunction(restoreRinkContract, { rinkId })}
        />
      )}
    </>
  );
}
