import type { Claim } from '@fresh-sheet/domain/claims/claim';
import { approveClaimContract } from '@fresh-sheet/domain/moderation/moderatorContracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { IoCheckmark, IoSwapHorizontal } from 'react-icons/io5';
import { useCallFunction } from '../../api/useCallFunction';
import { ActionButton } from '../ui/ActionButton';
import { DialogButton } from '../ui/DialogButton';
import { FormDialog } from '../ui/FormDialog';
import { useShowToast } from '../ui/ToastProvider';
import { UserLink } from '../users/UserLink';

interface ApproveClaimButtonProps {
  claim: Claim;
  managerId: string | null;
}

function TransferDialog({
  claim: { rinkId, rinkName, userId },
  managerId,
  onClose,
}: ApproveClaimButtonProps & { onClose: () => void }): ReactElement {
  const callFunction = useCallFunction();
  const showToast = useShowToast();
  // Fixed when the dialog opens, so that the server refuses if another moderator acts meanwhile.
  const [expectedManagerId] = useState(managerId);
  const submission = useMutation({
    mutationFn: () => callFunction(approveClaimContract, { rinkId, userId, expectedManagerId }),
    onSuccess: () => showToast({ message: `${rinkName} has a new manager.` }),
  });

  return (
    <FormDialog
      title={`Transfer ${rinkName}?`}
      submitButton={{ label: 'Transfer', variant: 'primary' }}
      submission={submission}
      onSubmit={(event) => {
        event.preventDefault();
        submission.mutate();
      }}
      onClose={onClose}
    >
      <p className="muted">
        <UserLink userId={userId} /> becomes its manager, and{' '}
        <UserLink userId={expectedManagerId} /> loses access at once. We'll tell them both.
      </p>
    </FormDialog>
  );
}

/** Approves at once, or asks first when the approval takes the rink from its manager. */
export function ApproveClaimButton({ claim, managerId }: ApproveClaimButtonProps): ReactElement {
  const { rinkId, userId } = claim;
  const callFunction = useCallFunction();

  if (managerId) {
    return (
      <DialogButton
        label="Transfer"
        icon={IoSwapHorizontal}
        variant="primary"
        renderDialog={(onClose) => (
          <TransferDialog claim={claim} managerId={managerId} onClose={onClose} />
        )}
      />
    );
  }

  return (
    <ActionButton
      label="Approve"
      icon={IoCheckmark}
      variant="primary"
      successMessage="Claim approved. We've told the new manager."
      onRun={() => callFunction(approveClaimContract, { rinkId, userId, expectedManagerId: null })}
    />
  );
}
