import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import type { SettingAtom } from '../previewSettings';

interface SettingSwitchProps<Value> {
  label: string;
  settingAtom: SettingAtom<Value>;
  options: [value: NoInfer<Value>, label: string][];
}

export function SettingSwitch<Value extends string>({
  label,
  settingAtom,
  options,
}: SettingSwitchProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useAtom(settingAtom);

  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map(([value, optionLabel]) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === selectedValue}
          onClick={() => setSelectedValue(value)}
        >
          {optionLabel}
        </button>
      ))}
    </fieldset>
  );
}
