import type { ComponentProps, ReactElement } from 'react';
import { IoSearch } from 'react-icons/io5';

export function SearchInput({
  label,
  ...inputProps
}: { label: string } & ComponentProps<'input'>): ReactElement {
  return (
    <div className="search-input">
      <IoSearch aria-hidden />
      <input
        type="search"
        autoComplete="off"
        aria-label={label}
        placeholder={label}
        {...inputProps}
      />
    </div>
  );
}
