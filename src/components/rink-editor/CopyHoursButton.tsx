import { WEEKDAYS, type Weekday } from '@fresh-sheet/domain/time/localDate';
import { WEEKDAY_LABELS } from '@fresh-sheet/domain/time/timeFormat';
import { type ReactElement, useState } from 'react';
import { WeekdayTiles } from '@/components/schedule-editor/WeekdayTiles';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';

interface CopyHoursButtonProps {
  source: Weekday;
  onCopy: (targets: Weekday[]) => void;
}

export function CopyHoursButton({ source, onCopy }: CopyHoursButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [targets, setTargets] = useState<Weekday[]>([]);
  const otherDays = WEEKDAYS.filter((weekday) => weekday !== source);

  function copyHours(weekdays: Weekday[]): void {
    setIsOpen(false);
    onCopy(weekdays);
  }

  return (
    <>
      <Button
        variant="secondary"
        size="medium"
        icon="copy-outline"
        label="Copy to other days"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={`Copy ${WEEKDAY_LABELS[source].long} to`}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <WeekdayTiles options={otherDays} values={targets} onChange={setTargets} />
        <ButtonRow>
          <Button variant="secondary" label="Every day" onPress={() => copyHours(otherDays)} />
          <Button
            label="Copy"
            isDisabled={targets.length === 0}
            onPress={() => copyHours(targets)}
          />
        </ButtonRow>
      </Sheet>
    </>
  );
}
