import { countActiveFilters, type RinkFilters } from '@fresh-sheet/domain/directory/rinkFilters';
import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import { SETTING_LABELS, SURFACE_LABELS } from '@fresh-sheet/domain/rinks/rinkLabels';
import { joinDetails } from '@fresh-sheet/domain/text/joinDetails';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { rinkFiltersAtom } from '@/lib/stores/map';

function isRollerOnly({ surfaces }: RinkFilters): boolean {
  return surfaces.includes('roller') && !surfaces.includes('ice');
}

/** The two filters that depend on the time. They appear in the chip row and in the sheet. */
export function RightNowChips({ isFloating }: { isFloating?: boolean }): ReactElement {
  const [filters, setFilters] = useAtom(rinkFiltersAtom);

  return (
    <>
      <Chip
        label={isRollerOnly(filters) ? 'Good surface' : 'Good ice'}
        isSelected={filters.hasGoodIce}
        isFloating={isFloating}
        onPress={() => setFilters({ ...filters, hasGoodIce: !filters.hasGoodIce })}
      />
      <Chip
        label="Open now"
        isSelected={filters.isOpenNow}
        isFloating={isFloating}
        onPress={() => setFilters({ ...filters, isOpenNow: !filters.isOpenNow })}
      />
    </>
  );
}

interface RinkFilterChipsProps {
  isFloating: boolean;
  onOpenSheet: () => void;
}

export function RinkFilterChips({ isFloating, onOpenSheet }: RinkFilterChipsProps): ReactElement {
  const [filters, setFilters] = useAtom(rinkFiltersAtom);
  const { settings, surfaces } = filters;
  const activeCount = countActiveFilters(filters);

  return (
    <ChipRow>
      <Chip
        role="button"
        icon="options-outline"
        label={joinDetails('Filters', activeCount > 0 && String(activeCount))}
        isSelected={activeCount > 0}
        isFloating={isFloating}
        onPress={onOpenSheet}
      />
      <RightNowChips isFloating={isFloating} />
      <Chip
        label={SETTING_LABELS.outdoor}
        isSelected={settings.includes('outdoor')}
        isFloating={isFloating}
        onPress={() => setFilters({ ...filters, settings: toggleItem(settings, 'outdoor') })}
      />
      <Chip
        label={SURFACE_LABELS.roller}
        isSelected={surfaces.includes('roller')}
        isFloating={isFloating}
        onPress={() => setFilters({ ...filters, surfaces: toggleItem(surfaces, 'roller') })}
      />
    </ChipRow>
  );
}
