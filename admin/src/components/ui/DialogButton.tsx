import { type ReactElement, useState } from 'react';
import { Button, type ButtonAppearance } from './Button';

interface DialogButtonProps extends ButtonAppearance {
  renderDialog: (onClose: () => void) => ReactElement;
}

export function DialogButton({ renderDialog, ...appearance }: DialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button {...appearance} onClick={() => setIsOpen(true)} />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}
