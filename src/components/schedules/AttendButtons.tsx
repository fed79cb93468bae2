import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { HIGHLIGHT_CONTROL_COLOR } from '@/constants/colors';

interface AttendButtonsProps {
  /** True when getting to the rink is the screen's main action. */
  isProminent: boolean;
  onOpenDirections: () => void;
  onAddToCalendar: () => void;
}

/** Directions and Add to calendar, in the colors of a `HighlightCard`. */
export function AttendButtons({
  isProminent,
  onOpenDirections,
  onAddToCalendar,
}: AttendButtonsProps): ReactElement {
  return (
    <ButtonRow>
      <Button
        size="medium"
        variant={isProminent ? 'primary' : 'secondary'}
        icon="navigate"
        label="Directions"
        onPress={onOpenDirections}
        style={!isProminent && styles.secondary}
      />
      <Button
        size="medium"
        variant="secondary"
        icon="calendar-outline"
        label="Calendar"
        aria-label="Add to calendar"
        onPress={onAddToCalendar}
        style={styles.secondary}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  secondary: { backgroundColor: HIGHLIGHT_CONTROL_COLOR },
});
