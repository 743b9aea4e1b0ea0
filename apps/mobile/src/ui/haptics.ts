import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSaveHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function playWarningHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Warning);
}

export function playStepHaptic(): void {
  void selectionAsync();
}
