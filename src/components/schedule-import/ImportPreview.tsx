import {
  formatRowNumbers,
  groupPreviewItems,
  IMPORT_CATEGORIES,
  type ImportCategory,
  listUntypedTitles,
  type PreviewItem,
} from '@fresh-sheet/domain/schedules/importPreview';
import type {
  ImportReport,
  TitleType,
} from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { formatNumber } from '@fresh-sheet/domain/text/countFormat';
import type { LocalDate } from '@fresh-sheet/domain/time/localDate';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { CardList } from '@/components/ui/CardList';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/spacing';
import { useItemSheet } from '@/hooks/core/useItemSheet';
import type { ImportOptions } from '@/hooks/manager/useScheduleImport';
import { ImportCategoryTiles } from './ImportCategoryTiles';
import { PreviewSessionCard } from './PreviewSessionCard';
import { TypeCorrectionSheet } from './TypeCorrectionSheet';

const TYPE_HINT = 'Tap a session to change its type.';
const CATEGORY_TEXTS: Record<ImportCategory, { hint: string; empty: string }> = {
  added: { hint: TYPE_HINT, empty: 'This file adds no sessions.' },
  changed: { hint: TYPE_HINT, empty: 'This file changes no sessions.' },
  removed: {
    hint: "These came from an earlier import and aren't in this file.",
    empty: 'No sessions will be removed.',
  },
  skipped: {
    hint: 'Fix any that belong here and import again.',
    empty: 'Every row could be read.',
  },
};

interface ImportPreviewProps {
  report: ImportReport;
  today: LocalDate;
  header: ReactNode;
  options: ImportOptions;
  onChangeOptions: (changes: Partial<ImportOptions>) => void;
}

export function ImportPreview({
  report,
  today,
  header,
  options,
  onChangeOptions,
}: ImportPreviewProps): ReactElement {
  const itemsByCategory = useMemo(() => groupPreviewItems(report), [report]);
  const [category, setCategory] = useState(
    IMPORT_CATEGORIES.find((candidate) => itemsByCategory[candidate].length > 0) ?? 'added',
  );
  const typeSheet = useItemSheet<TitleType>();
  const [untypedTitle] = listUntypedTitles(report, options.typeCorrections);
  const items = itemsByCategory[category];

  function correctType(correction: TitleType): void {
    const others = options.typeCorrections.filter(({ title }) => title !== correction.title);
    typeSheet.close();
    onChangeOptions({ typeCorrections: [...others, correction] });
  }

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if ('rowNumbers' in item) {
      return (
        <Banner
          icon="alert-circle-outline"
          title={item.reason}
          message={formatRowNumbers(item.rowNumbers)}
        />
      );
    }
    if (category === 'removed') return <PreviewSessionCard {...item} today={today} />;
    return (
      <PreviewSessionCard
        {...item}
        today={today}
        onChangeType={() => typeSheet.open(item.session)}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      {header}
      {untypedTitle && (
        <Banner
          icon="help-circle-outline"
          title={`What is “${untypedTitle.title}”?`}
          message="Skaters filter by type. It's listed as Other unless you choose one."
          action={{ label: 'Choose a type', onPress: () => typeSheet.open(untypedTitle) }}
        />
      )}
      <ImportCategoryTiles report={report} value={category} onChange={setCategory} />
      <AppText variant="secondary" color="foregroundMuted">
        {CATEGORY_TEXTS[category][items.length > 0 ? 'hint' : 'empty']}
        {report.unchangedCount > 0 &&
          ` Already up to date: ${formatNumber(report.unchangedCount)}.`}
        {report.endedCount > 0 && ` Already over: ${formatNumber(report.endedCount)}.`}
      </AppText>
      {category === 'removed' && (items.length > 0 || options.shouldKeepAbsent) && (
        <RowGroup>
          <SwitchRow
            label="Keep earlier sessions"
            description="If this file is a partial schedule"
            isOn={options.shouldKeepAbsent}
            onChange={(shouldKeepAbsent) => onChangeOptions({ shouldKeepAbsent })}
          />
        </RowGroup>
      )}
    </View>
  );

  return (
    <>
      <CardList data={items} renderItem={renderItem} ListHeaderComponent={listHeader} />
      {typeSheet.item && (
        <TypeCorrectionSheet
          titleType={typeSheet.item}
          isOpen={typeSheet.isOpen}
          onSelect={correctType}
          onClose={typeSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
