import type { Rink } from '@fresh-sheet/domain/rinks/rink';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function queryPin(rink: Rink) {
  return screen.queryByRole('button', { name: `Pin ${rink.id}` });
}

/** `text` is a pin's value in `TestMapView`, such as "poor 2 solid" or "none". */
export function waitForPin(rink: Rink, text: string): Promise<void> {
  return waitFor(() => expect(queryPin(rink)).toHaveAccessibilityValue({ text }));
}

/** Returns the label of each pin and cluster in view. */
export function listMarkerLabels(): string[] {
  return screen.queryAllByLabelText(/^(Pin|Cluster) /).map(({ props }) => props.accessibilityLabel);
}

export function typeSearch(text: string): void {
  fireEvent(screen.getByRole('searchbox'), 'focus');
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}
