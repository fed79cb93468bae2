import { toggleItem } from '@fresh-sheet/domain/lists/toggleItem';
import type { Weekday } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { OptionTiles } from '@/components/ui/OptionTiles';

/** On a narrower screen, each of seven tiles would be narrower than a touch target. */
const SINGLE_ROW_MIN_WIDTH = 384;

interface WeekdayTilesProps {
  options: readonly Weekday[];
  values: readonly Weekday[];
  onChange: (values: Weekday[]) => void;
}

export function WeekdayTiles({ options, values, onChange }: WeekdayTilesProps): ReactElement {
  const rowCount = useWindowDimensions().width < SINGLE_ROW_MIN_WIDTH ? 2 : 1;

  return (
    <OptionTiles
      role="checkbox"
      options={options}
      columnCount={Math.ceil(options.length / rowCount)}
      getLabel={(weekday) => WEEKDAY_LABELS[weekday].short}
      getSpokenLabel={(weekday) => WEEKDAY_LABELS[weekday].long}
      isSelected={(weekday) => values.includes(weekday)}
      onPress={(weekday) => onChange(toggleItem(values, weekday))}
    />
  );
}
