import type { TitleType } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import { SESSION_TYPE_LABELS, sessionTypeSchema } from '@fresh-sheet/domain/schedules/sessionType';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SESSION_TYPE_COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';

interface TypeCorrectionSheetProps {
  titleType: TitleType;
  isOpen: boolean;
  onSelect: (correction: TitleType) => void;
  onClose: () => void;
}

export function TypeCorrectionSheet({
  titleType,
  isOpen,
  onSelect,
  onClose,
}: TypeCorrectionSheetProps): ReactElement {
  const { title } = titleType;

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <Section title="Type of every session with this title">
        <RowGroup>
          {sessionTypeSchema.options.map((type) => (
            <ChoiceRow
              key={type}
              role="radio"
              leading={
                <View style={[styles.dot, { backgroundColor: SESSION_TYPE_COLORS[type] }]} />
              }
              label={SESSION_TYPE_LABELS[type]}
              isChecked={type === titleType.type}
              onPress={() => onSelect({ title, type })}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  dot: { width: SPACING.md, height: SPACING.md, borderRadius: RADII.round },
});
