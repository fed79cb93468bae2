import * as Haptics from 'expo-haptics';

/** A device without a vibration motor rejects, and the action itself has still succeeded. */
function ignoreHapticError(): void {}

export function playTapHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreHapticError);
}
