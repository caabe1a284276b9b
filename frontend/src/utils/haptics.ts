import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

export function playSuccessHaptic(): void {
  // Feedback is optional, and some devices have no vibrator.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
