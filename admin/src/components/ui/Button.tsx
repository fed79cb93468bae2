import type { MouseEvent, ReactElement } from 'react';
import type { IconType } from 'react-icons';

export interface ButtonAppearance {
  label: string;
  icon?: IconType;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
}

interface ButtonProps extends ButtonAppearance {
  type?: 'button' | 'submit';
  isLoading?: boolean;
  onClick?: () => void;
}

export function Button({
  label,
  icon: Icon,
  variant = 'secondary',
  type = 'button',
  isLoading = false,
  onClick,
}: ButtonProps): ReactElement {
  // The `disabled` attribute would take the keyboard focus away from the button.
  function handleClick(event: MouseEvent): void {
    if (isLoading) event.preventDefault();
    else onClick?.();
  }

  return (
    <button
      type={type}
      className={`button ${variant}`}
      aria-disabled={isLoading}
      onClick={handleClick}
    >
      {isLoading ? <span className="spinner" /> : Icon && <Icon aria-hidden />}
      {label}
    </button>
  );
}
