import { POSITION_LABELS, POSITIONS } from '@fresh-sheet/domain/free-agency/position';
import { formatRadius, RADIUS_OPTIONS_KM } from '@fresh-sheet/domain/free-agency/radius';
import { SKILL_DESCRIPTIONS, SKILL_LABELS, SKILLS } from '@fresh-sheet/domain/free-agency/skill';
import { formatTownName, type Town } from '@fresh-sheet/domain/geo/town';
import { WEEKDAYS } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { boardFiltersAtom } from '@/lib/stores/freeAgency';

interface BoardFilterChipsProps {
  /** Null when the search is around the device. */
  town: Town | null;
  onChooseTown: () => void;
}

export function BoardFilterChips({ town, onChooseTown }: BoardFilterChipsProps): ReactElement {
  const [filters, setFilters] = useAtom(boardFiltersAtom);
  const unit = useDistanceUnit();

  return (
    <ChipRow>
      {town && (
        <Chip
          role="button"
          aria-label={`Search near: ${town.city}`}
          label={town.city}
          icon="location"
          iconColor="link"
          hasChevron
          onPress={onChooseTown}
        />
      )}
      <FilterChip
        name="Position"
        options={[null, ...POSITIONS]}
        getLabel={(position) => (position ? POSITION_LABELS[position] : 'Any position')}
        getDescription={(position) => (position === 'skater' ? 'Forward or defense' : null)}
        value={filters.position}
        onChange={(position) => setFilters({ ...filters, position })}
      />
      <FilterChip
        name="Skill"
        options={[null, ...SKILLS]}
        getLabel={(skill) => (skill ? SKILL_LABELS[skill] : 'Any level')}
        getDescription={(skill) => skill && SKILL_DESCRIPTIONS[skill]}
        value={filters.skill}
        onChange={(skill) => setFilters({ ...filters, skill })}
      />
      <FilterChip
        name="Day"
        options={[null, ...WEEKDAYS]}
        getLabel={(weekday) => (weekday ? WEEKDAY_LABELS[weekday].long : 'Any day')}
        value={filters.weekday}
        onChange={(weekday) => setFilters({ ...filters, weekday })}
      />
      <FilterChip
        name="Distance"
        options={RADIUS_OPTIONS_KM}
        getLabel={(radiusKm) => formatRadius(radiusKm, unit)}
        value={filters.radiusKm}
        onChange={(radiusKm) => setFilters({ ...filters, radiusKm })}
        relatedSetting={{
          icon: 'map-outline',
          label: 'Search near',
          value: town ? formatTownName(town) : 'Your location',
          onPress: onChooseTown,
        }}
      />
    </ChipRow>
  );
}
