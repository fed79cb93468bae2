import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Section';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import {
  type ThemePreference,
  themePreferenceAtom,
  type UnitPreference,
  unitPreferenceAtom,
} from '@/lib/stores/preferences';

const THEME_LABELS: Record<ThemePreference, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

const UNIT_LABELS: Record<UnitPreference, string> = {
  automatic: 'Automatic',
  km: 'Kilometers',
  mi: 'Miles',
};

/** The settings that belong to the phone, which a guest has too. */
export function PreferenceSections(): ReactElement {
  const [theme, setTheme] = useAtom(themePreferenceAtom);
  const [unit, setUnit] = useAtom(unitPreferenceAtom);

  return (
    <>
      <Section title="Theme">
        <SegmentedTabs
          options={['system', 'light', 'dark']}
          getLabel={(option) => THEME_LABELS[option]}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      <Section title="Distances">
        <SegmentedTabs
          options={['automatic', 'km', 'mi']}
          getLabel={(option) => UNIT_LABELS[option]}
          value={unit}
          onChange={setUnit}
        />
        <AppText variant="secondary" color="foregroundMuted">
          Automatic: miles in the US, kilometers in Canada.
        </AppText>
      </Section>
    </>
  );
}
