import type { ContentTarget } from '@fresh-sheet/domain/moderation/contentTarget';
import {
  hideContentContract,
  restoreContentContract,
} from '@fresh-sheet/domain/moderation/moderatorContracts';
import type { ReactElement } from 'react';
import { IoEyeOffOutline, IoEyeOutline } from 'react-icons/io5';
import { useCallFunction } from '../../api/useCallFunction';
import { ActionButton } from '../ui/ActionButton';
import type { ButtonAppearance } from '../ui/Button';

interface VisibilityButtonProps extends Pick<ButtonAppearance, 'variant'> {
  target: ContentTarget;
  isHidden?: boolean;
}

export function VisibilityButton({
  target: { kind, id },
  isHidden = false,
  variant,
}: VisibilityButtonProps): ReactElement {
  const callFunction = useCallFunction();

  if (isHidden) {
    return (
      <ActionButton
        label={`Restore ${kind}`}
        icon={IoEyeOutline}
        variant={variant}
        onRun={() => callFunction(restoreContentContract, { kind, id })}
        successMessage={({ isRestored }) =>
          isRestored ? `The ${kind} is back.` : `The ${kind} was deleted while it was hidden.`
        }
      />
    );
  }

  return (
    <ActionButton
      label={`Hide ${kind}`}
      icon={IoEyeOffOutline}
      variant={variant}
      onRun={() => callFunction(hideContentContract, { kind, id })}
      successMessage={`The ${kind} is hidden. You can restore it from Content, under Hidden.`}
    />
  );
}
