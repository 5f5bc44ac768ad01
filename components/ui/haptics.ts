import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A haptic only accompanies visible feedback, so a device that rejects it needs no error report.

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(noop);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(noop);
}

export function playSelectionHaptic(): void {
  selectionAsync().catch(noop);
}
