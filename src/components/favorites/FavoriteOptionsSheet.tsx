import type { Favorite } from '@fresh-sheet/domain/favorites/favorite';
import { FILTER_SESSION_TYPES } from '@fresh-sheet/domain/schedules/sessionFilters';
import { SESSION_TYPE_LABELS } from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { MultiSelectChips } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFavoriteOptions } from '@/hooks/favorites/useFavoriteOptions';

interface FavoriteOptionsSheetProps {
  favorite: Favorite;
  rinkName: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Mutes one favorite or limits it to some session types. Each change is saved at once. */
export function FavoriteOptionsSheet({
  favorite,
  rinkName,
  ...sheetProps
}: FavoriteOptionsSheetProps): ReactElement {
  const { options, changeOptions } = useFavoriteOptions(favorite);
  const sessionTypesHint =
    options.sessionTypes.length === 0
      ? "You'll hear about every session. Pick types to hear about only those."
      : 'Only these sessions, plus new reports.';

  return (
    <Sheet title={rinkName} {...sheetProps}>
      <RowGroup>
        <SwitchRow
          label="Notify me about this rink"
          description="New reports, schedule changes and upcoming sessions"
          isOn={options.notify}
          onChange={(notify) => changeOptions({ notify })}
        />
      </RowGroup>
      {options.notify && (
        <Field label="Session types" hint={sessionTypesHint}>
          <MultiSelectChips
            options={FILTER_SESSION_TYPES}
            getLabel={(sessionType) => SESSION_TYPE_LABELS[sessionType]}
            values={options.sessionTypes}
            onChange={(sessionTypes) => changeOptions({ sessionTypes })}
          />
        </Field>
      )}
    </Sheet>
  );
}
