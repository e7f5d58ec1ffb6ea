import * as Haptics from 'expo-haptics';

// Feedback is optional, so a phone without a vibration motor must not fail the action.
const ignoreError = (): void => undefined;

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}
