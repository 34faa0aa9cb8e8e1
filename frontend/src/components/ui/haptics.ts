import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const EFFECTS = {
  // On Android `selectionAsync` runs the vibration motor even when the user has turned touch feedback off.
  selection: () =>
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  // The promise rejects on a device without a vibration motor, which needs no handling.
  EFFECTS[effect]().catch(() => undefined);
}
