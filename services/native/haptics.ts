import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../Services';

export const haptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),

  playTick() {
    // On Android, `impactAsync` runs the vibrator, which expo-haptics advises against for touches.
    if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
    else void impactAsync(ImpactFeedbackStyle.Light);
  },
};
