import type { DateOrder } from '@fresh-sheet/domain/schedules/scheduleImportContracts';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StepHeader } from '@/components/ui/StepHeader';

interface DateOrderQuestionProps {
  /** Names the date in the file that can be read either way. */
  message: string;
  onAnswer: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ message, onAnswer }: DateOrderQuestionProps): ReactElement {
  return (
    <>
      <StepHeader icon="calendar-number-outline" title="Month or day first?">
        {message}
      </StepHeader>
      <RowGroup>
        <ListRow
          label="Month first"
          description="03/04 is March 4"
          onPress={() => onAnswer('month-first')}
        />
        <ListRow
          label="Day first"
          description="03/04 is April 3"
          onPress={() => onAnswer('day-first')}
        />
      </RowGroup>
    </>
  );
}
