import { splitIntoChunks } from '@fresh-sheet/domain/lists/splitIntoChunks';
import {
  IMPORT_CATEGORIES,
  type ImportCategory,
} from '@fresh-sheet/domain/schedules/importPreview';
import type { ImportReport } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { SPACING } from '@/constants/spacing';
import { useIsNarrowScreen } from '@/hooks/core/useIsNarrowScreen';

const CATEGORY_LABELS: Record<ImportCategory, string> = {
  added: 'Added',
  changed: 'Changed',
  removed: 'Removed',
  skipped: 'Skipped',
};

interface ImportCategoryTilesProps {
  report: ImportReport;
  value: ImportCategory;
  onChange: (category: ImportCategory) => void;
}

export function ImportCategoryTiles({
  report,
  value,
  onChange,
}: ImportCategoryTilesProps): ReactElement {
  const columnCount = useIsNarrowScreen() ? 2 : IMPORT_CATEGORIES.length;

  return (
    <View style={styles.rows}>
      {splitIntoChunks(IMPORT_CATEGORIES, columnCount).map((categories) => (
        <StatTileRow key={categories.join()}>
          {categories.map((category) => (
            <StatTile
              key={category}
              label={CATEGORY_LABELS[category]}
              count={report[category === 'skipped' ? 'skippedRows' : category].length}
              isSelected={category === value}
              onPress={() => onChange(category)}
            />
          ))}
        </StatTileRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
});
